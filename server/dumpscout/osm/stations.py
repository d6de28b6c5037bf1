"""From an Overpass reply to stations."""

from collections.abc import Iterator
from datetime import date

from dumpscout.geography.coverage import get_country_code
from dumpscout.geography.time_zones import get_time_zone
from dumpscout.osm.elements import Element
from dumpscout.osm.facilities import FacilityIndex, FacilityMatch, describe_own_facility
from dumpscout.osm.facts import StationRecord
from dumpscout.osm.fields import build_facts
from dumpscout.osm.inclusion import is_gone, is_usable_station
from dumpscout.osm.lanes import group_lanes
from dumpscout.osm.source import OverpassReply
from dumpscout.osm.tags.features import is_standalone_station


def build_stations(reply: OverpassReply, *, today: date) -> list[StationRecord]:
    """Return one record per usable station in the US and Canada. CPU-bound."""
    records = []
    for lanes, match, merged_ids in _group_candidates(reply):
        country_code = get_country_code(lanes[0].lat, lanes[0].lon)
        if country_code is not None:
            facts = build_facts(lanes, match, country_code=country_code, today=today)
            records.append(StationRecord(facts, get_time_zone(facts.lat, facts.lon), merged_ids))
    return records


def _group_candidates(
    reply: OverpassReply,
) -> Iterator[tuple[list[Element], FacilityMatch, tuple[str, ...]]]:
    """Yield each station's lanes, its facility and the ids that it absorbed."""
    usable = {item.id: item for item in reply.candidates if is_usable_station(item.tags)}
    standalone = [item for item in usable.values() if is_standalone_station(item.tags)]
    unclaimed = {item.id: item for item in usable.values() if not is_standalone_station(item.tags)}
    # An element in both parts of the reply has its bounds in the second.
    facilities = FacilityIndex((unclaimed | {item.id: item for item in reply.facilities}).values())

    for lanes in group_lanes(standalone):
        match = facilities.match_station(lanes[0])
        if match.hosts and all(is_gone(host.tags) for host in match.hosts):
            continue
        claimed = [unclaimed.pop(host.id) for host in match.hosts if host.id in unclaimed]
        yield lanes, match, tuple(item.id for item in (*lanes[1:], *claimed))
    for lanes in group_lanes(list(unclaimed.values())):
        yield lanes, describe_own_facility(lanes), tuple(item.id for item in lanes[1:])
