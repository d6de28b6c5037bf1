"""An in-memory index for radius queries."""

from collections.abc import Sequence
from typing import Generic, TypeVar

import shapely

from dumpscout.geography.bounding_box import BoundingBox, build_box_around
from dumpscout.geography.distance import compute_distance_meters

Item = TypeVar("Item")


class SpatialIndex(Generic[Item]):
    """Items by their bounds. The bounds of a point have no area."""

    def __init__(self, items: Sequence[Item], bounds: Sequence[BoundingBox]) -> None:
        self._items = items
        self._bounds = bounds
        self._tree = shapely.STRtree(
            shapely.box(
                [box.west for box in bounds],
                [box.south for box in bounds],
                [box.east for box in bounds],
                [box.north for box in bounds],
            )
        )

    def find_within(self, lat: float, lon: float, radius_meters: float) -> list[tuple[float, Item]]:
        """Return `(distance in meters, item)` pairs, nearest first.

        The distance is to the edge of the item's bounds, and 0 inside them.
        """
        distances = sorted(
            (_compute_distance_to_box(lat, lon, self._bounds[index]), index)
            for part in build_box_around(lat, lon, radius_meters).split_at_antimeridian()
            for index in self._tree.query(
                shapely.box(part.west, part.south, part.east, part.north)
            ).tolist()
        )
        return [
            (distance, self._items[index])
            for distance, index in distances
            if distance <= radius_meters
        ]


def _compute_distance_to_box(lat: float, lon: float, box: BoundingBox) -> float:
    nearest_lat = min(max(lat, box.south), box.north)
    nearest_lon = min(max(lon, box.west), box.east)
    return compute_distance_meters(lat, lon, nearest_lat, nearest_lon)
