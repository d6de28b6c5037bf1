"""Building the JSON of a search from stored facts and live fields."""

from collections.abc import Iterable
from datetime import datetime

from dumpscout.hours.schedule import get_schedule
from dumpscout.reports.public import build_public_reports
from dumpscout.stations.schemas import LiveFields
from dumpscout.stations.search_query import SearchRow

# What most stations have, serialized once.
EMPTY_LIVE_JSON = LiveFields(
    reports=[], status_override=None, confirmed_on=None, confirmation_count=0, schedule=None
).model_dump_json()


def serialize_stations(rows: Iterable[SearchRow], *, now: datetime) -> str:
    """Return a JSON array of `Station`."""
    stations = (_merge_objects(row.facts_json, _serialize_live_fields(row, now)) for row in rows)
    return f"[{','.join(stations)}]"


def _serialize_live_fields(row: SearchRow, now: datetime) -> str:
    if not (row.report_entries or row.status_override or row.confirmed_on or row.opening_hours):
        return EMPTY_LIVE_JSON
    return LiveFields(
        reports=build_public_reports(row.report_entries),
        status_override=row.status_override,
        confirmed_on=row.confirmed_on,
        confirmation_count=row.confirmation_count,
        schedule=get_schedule(
            row.opening_hours,
            time_zone=row.time_zone,
            is_facility_hours=row.is_facility_hours,
            is_seasonal=row.is_seasonal,
            now=now,
        ),
    ).model_dump_json()


def _merge_objects(first_json: str, second_json: str) -> str:
    """Join two compact, non-empty JSON objects without parsing them."""
    return f"{first_json.removesuffix('}')},{second_json.removeprefix('{')}"
