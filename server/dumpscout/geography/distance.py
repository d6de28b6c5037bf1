"""Distances on the Earth's surface."""

from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_METERS = 6_371_008.8
METERS_PER_MILE = 1609.344


def compute_distance_meters(lat1: float, lon1: float, lat2: float, lon2: float) -> float:
    """Return the great-circle distance between two points, by the haversine formula."""
    haversine = (
        sin(radians(lat2 - lat1) / 2) ** 2
        + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lon2 - lon1) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * asin(min(1.0, sqrt(haversine)))
