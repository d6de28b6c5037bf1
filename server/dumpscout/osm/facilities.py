"""The facility that a standalone station belongs to."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from dumpscout.geography.spatial_index import SpatialIndex
from dumpscout.osm.elements import Element
from dumpscout.osm.facts import Facility
from dumpscout.osm.lanes import LANE_DISTANCE_METERS
from dumpscout.osm.tags.features import STATION, get_facility_type, is_tagged_facility
from dumpscout.osm.tags.names import get_distinctive_text
from dumpscout.osm.tags.values import get_first, get_text

AT_DISTANCE_METERS = 100
NEAR_DISTANCE_METERS = 300


@dataclass(frozen=True, slots=True)
class FacilityMatch:
    facility: Facility | None
    hosts: Sequence[Element] = ()
    """The features that the station is at. They supply missing facts and are not listed again."""


class FacilityIndex:
    def __init__(self, elements: Iterable[Element]) -> None:
        facilities = list(elements)
        self._index = SpatialIndex(facilities, [facility.bounds for facility in facilities])

    def match_station(self, station: Element) -> FacilityMatch:
        """Choose the smallest named facility that contains `station`, else the nearest."""
        neighbors = self._index.find_within(station.lat, station.lon, NEAR_DISTANCE_METERS)
        facility = None
        hosts = []
        for distance, element in sorted(neighbors, key=_rank_neighbor):
            is_tagged = is_tagged_facility(element.tags)
            name = get_distinctive_text(element.tags, "name")
            facility_type = get_facility_type(element.tags)
            if facility is None and name and facility_type:
                is_at = is_tagged or distance <= AT_DISTANCE_METERS
                facility = Facility(
                    name=name, type=facility_type, proximity="at" if is_at else "near"
                )
            else:
                # An unnamed campground nearer than the facility, or a tagged park around it.
                is_at = is_tagged and (facility is None or distance <= LANE_DISTANCE_METERS)
            if is_at:
                hosts.append(element)
        return FacilityMatch(facility, hosts)


def describe_own_facility(lanes: Sequence[Element]) -> FacilityMatch:
    """Describe a facility that is listed as a station because of its own tag."""
    name = get_first(get_text(lane.tags, "name") for lane in lanes)
    facility_type = get_facility_type(lanes[0].tags) or STATION
    return FacilityMatch(Facility(name=name, type=facility_type, proximity="same"))


def _rank_neighbor(neighbor: tuple[float, Element]) -> tuple[float, float, str]:
    distance, element = neighbor
    box = element.bounds
    return distance, (box.north - box.south) * (box.east - box.west), element.id
