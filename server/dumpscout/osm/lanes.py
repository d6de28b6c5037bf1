"""Records that are lanes of one station."""

from collections.abc import Sequence

from dumpscout.geography.spatial_index import SpatialIndex
from dumpscout.osm.elements import Element

LANE_DISTANCE_METERS = 50


def group_lanes(elements: Sequence[Element]) -> list[list[Element]]:
    """Group elements that a chain of 50 m steps connects. Groups and lanes are in id order."""
    index = SpatialIndex(elements, [element.bounds for element in elements])
    grouped_ids: set[str] = set()
    groups = []
    for first in sorted(elements, key=_get_id_order):
        if first.id in grouped_ids:
            continue
        grouped_ids.add(first.id)
        lanes, unvisited = [first], [first]
        while unvisited:
            lane = unvisited.pop()
            for _, neighbor in index.find_within(lane.lat, lane.lon, LANE_DISTANCE_METERS):
                if neighbor.id not in grouped_ids:
                    grouped_ids.add(neighbor.id)
                    lanes.append(neighbor)
                    unvisited.append(neighbor)
        groups.append(sorted(lanes, key=_get_id_order))
    return groups


def _get_id_order(element: Element) -> tuple[int, str]:
    return element.number, element.type
