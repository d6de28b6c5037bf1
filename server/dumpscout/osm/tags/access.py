"""Who may use a station."""

from collections.abc import Iterable

from dumpscout.osm.elements import Tags
from dumpscout.osm.facts import Access
from dumpscout.osm.tags.features import STATION, is_standalone_station
from dumpscout.osm.tags.values import get_keywords

RESTRICTED = {
    *("customers", "permit", "destination", "private", "no"),
    *("customer", "guests", "campers", "members", "residents", "military"),
}
PUBLIC = {"yes", "public", "permissive"}


def parse_access(tags: Tags) -> Access:
    """Read the access of a station, or of the facility that it is at."""
    # In sanitary_dump_station itself, "yes" and "no" say whether there is a station.
    station_access = get_keywords(tags, f"{STATION}:access") | (
        get_keywords(tags, STATION) - {"yes", "no"}
    )
    general_access = get_keywords(tags, "access")
    if is_standalone_station(tags):
        station_access |= general_access

    if station_access & RESTRICTED:
        return "customers"
    if station_access & PUBLIC:
        has_condition = "access:conditional" in tags or f"{STATION}:access:conditional" in tags
        return "unknown" if has_condition else "public"
    return "customers" if general_access & RESTRICTED else "unknown"


def get_most_restrictive(accesses: Iterable[Access]) -> Access:
    order: list[Access] = ["customers", "public", "unknown"]
    return min(accesses, key=order.index)
