"""A rectangle of latitudes and longitudes."""

from dataclasses import dataclass
from math import asin, cos, degrees, radians, sin

from dumpscout.geography.distance import EARTH_RADIUS_METERS


@dataclass(frozen=True, slots=True)
class BoundingBox:
    """Edges in degrees, with `west <= east`.

    A box that crosses the antimeridian has one longitude beyond ±180.
    """

    south: float
    west: float
    north: float
    east: float

    def intersects(self, other: "BoundingBox") -> bool:
        """Return whether the boxes share a point. Both must have longitudes within ±180."""
        return (
            self.south <= other.north
            and other.south <= self.north
            and self.west <= other.east
            and other.west <= self.east
        )

    def split_at_antimeridian(self) -> list["BoundingBox"]:
        """Return one or two boxes that cover the same area with longitudes within ±180."""
        parts = [
            BoundingBox(
                self.south, max(self.west + shift, -180), self.north, min(self.east + shift, 180)
            )
            for shift in (0, 360, -360)
        ]
        return [part for part in parts if part.west < part.east] or [self]


def build_box_around(lat: float, lon: float, radius_meters: float) -> BoundingBox:
    """Return the smallest box that contains the circle."""
    angle = radius_meters / EARTH_RADIUS_METERS
    south, north = lat - degrees(angle), lat + degrees(angle)
    if south <= -90 or north >= 90:
        return BoundingBox(max(south, -90), -180, min(north, 90), 180)
    lon_delta = degrees(asin(min(1.0, sin(angle) / cos(radians(lat)))))
    return BoundingBox(south, lon - lon_delta, north, lon + lon_delta)


def build_point_box(lat: float, lon: float) -> BoundingBox:
    return BoundingBox(lat, lon, lat, lon)
