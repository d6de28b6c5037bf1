"""Building the JSON of a search from stored facts and live fields."""

from collections.abc import Iterable
from datetime import datetime

from dumpscout.hours.schedule import get_schedule
from dumpscout.reports.public import build_public_reports
from dumpscout.stations.schemas import LiveFields
from dumpscout.stations.search_query import SearchRow


def serialize_stations(rows: Iterable[SearchRow], *, now: datetime) -> str:
    """Return a JSON array of `Station`."""
    return f"[{','.join(_serialize_station(row, now) for row in rows)}]"


def _serialize_station(row: SearchRow, now: datetime) -> str:
    live_json = LiveFields(
        reports=build_public_reports(row.report_entries),
        status_override=row.status_override,
        confirmed_on=row.confirmed_on,
        confirmation_count=row.confirmation_count,
        schedule=get_schedule(
            row.opening_hours,
            time_zone=row.time_zone,
            is_facility_hours=row.is_facility_hours,
            now=now,
        ),
    ).model_dump_json()
    # Joins the two objects into one.
    return f"{row.facts_json.removesuffix('}')},{live_json.removeprefix('{')}"
