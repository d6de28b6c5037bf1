"""A station's facts, from the tags of its lanes and its facility."""

from collections.abc import Sequence
from datetime import UTC, date, datetime

from dumpscout.geography.coverage import CountryCode
from dumpscout.osm.elements import Element, Tags
from dumpscout.osm.facilities import FacilityMatch
from dumpscout.osm.facts import Facility, StationFacts
from dumpscout.osm.tags.access import get_most_restrictive, parse_access
from dumpscout.osm.tags.check_date import parse_check_date
from dumpscout.osm.tags.contact import parse_address, parse_phone, parse_website
from dumpscout.osm.tags.features import STATION
from dumpscout.osm.tags.fee import combine_fees, parse_fee
from dumpscout.osm.tags.hours import parse_hours
from dumpscout.osm.tags.names import get_distinctive_text
from dumpscout.osm.tags.values import get_first, get_text
from dumpscout.osm.tags.water import parse_potable_water
from dumpscout.places.nearest import find_nearest_town

# OpenStreetMap's first day. A record with no valid timestamp counts as stale, never as fresh.
EARLIEST_EDIT = datetime(2004, 8, 9, tzinfo=UTC)


def build_facts(
    lanes: Sequence[Element], match: FacilityMatch, *, country_code: CountryCode, today: date
) -> StationFacts:
    """Take each fact from the first lane that has it, and then from the facility."""
    station = lanes[0]
    lane_tags = [lane.tags for lane in lanes]
    all_tags = lane_tags + [host.tags for host in match.hosts]
    # A facility's fee, water and hours are its own, unless the tag names the dump station.
    station_tags = lane_tags + [_select_station_tags(host.tags) for host in match.hosts]

    own_name = get_first(get_distinctive_text(tags, "name") for tags in lane_tags)
    town = find_nearest_town(station.lat, station.lon, country_code)
    fee = combine_fees([parse_fee(tags) for tags in station_tags])
    hours = parse_hours(station_tags)
    return StationFacts(
        id=station.id,
        lat=station.lat,
        lon=station.lon,
        title=own_name or _get_facility_title(match.facility) or f"Station near {town.name}",
        name=own_name or get_first(get_text(tags, "name") for tags in lane_tags),
        operator=get_first(get_distinctive_text(tags, "operator") for tags in all_tags),
        address=get_first(map(parse_address, all_tags)),
        phone=get_first(map(parse_phone, all_tags)),
        website=get_first(map(parse_website, all_tags)),
        description=get_first(
            tags.get(key)
            for key in (f"{STATION}:description", "description")
            for tags in station_tags
        ),
        fee=fee.fee if fee else "unknown",
        fee_amount=fee.amount if fee else None,
        potable_water=parse_potable_water(station_tags),
        access=get_most_restrictive(map(parse_access, all_tags)),
        facility=match.facility,
        opening_hours=hours.value,
        hours_text=hours.text,
        is_open_24h=hours.is_open_24h,
        is_facility_hours=hours.is_facility_hours,
        is_seasonal=hours.is_seasonal,
        source_updated_at=max(lane.updated_at or EARLIEST_EDIT for lane in lanes),
        check_date=parse_check_date(station_tags, today=today),
        country_code=country_code,
        nearest_town=f"{town.name}, {town.region}",
    )


def _select_station_tags(tags: Tags) -> Tags:
    return {key: value for key, value in tags.items() if key.startswith(f"{STATION}:")}


def _get_facility_title(facility: Facility | None) -> str | None:
    if facility is None or facility.proximity == "same":
        return None
    return f"Near {facility.name}" if facility.proximity == "near" else facility.name
