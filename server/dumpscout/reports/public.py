"""The view of a station's reports that every traveler gets."""

from collections.abc import Sequence

from sqlalchemy import JSON, ScalarSelect, SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from dumpscout.reports.models import ReportRow
from dumpscout.reports.schemas import PublicReport
from dumpscout.sql import inline_constant

REPORT_WINDOW_DAYS = 180
MAX_REPORTS_PER_TYPE = 20

# [type, seen_on, created_at, device_id]
ReportEntry = Sequence[str]


def select_report_entries(
    station_id: SQLColumnExpression[str],
) -> ScalarSelect[list[ReportEntry] | None]:
    """Select the station's public reports as a JSON array, newest first, or NULL for none."""
    rank = func.row_number().over(
        partition_by=ReportRow.type,
        order_by=(ReportRow.seen_on.desc(), ReportRow.created_at.desc()),
    )
    recent = (
        select(
            ReportRow.type,
            ReportRow.seen_on,
            ReportRow.created_at,
            ReportRow.device_id,
            rank.label("rank"),
        )
        .where(
            ReportRow.station_id == station_id,
            ReportRow.state == inline_constant("submitted"),
            ReportRow.seen_on >= func.current_date() - inline_constant(REPORT_WINDOW_DAYS),
        )
        .correlate_except(ReportRow)
        .subquery("recent")
    )
    entry = func.json_build_array(
        recent.c.type, recent.c.seen_on, recent.c.created_at, recent.c.device_id
    )
    newest_first = aggregate_order_by(entry, recent.c.seen_on.desc(), recent.c.created_at.desc())
    return (
        select(func.json_agg(newest_first, type_=JSON))
        .where(recent.c.rank <= inline_constant(MAX_REPORTS_PER_TYPE))
        .scalar_subquery()
    )


def build_public_reports(entries: Sequence[ReportEntry] | None) -> list[PublicReport]:
    """Replace each device id with an index.

    Indexes follow first appearance. Sorting by device id would reveal how two ids compare.
    """
    indexes: dict[str, int] = {}
    return [
        PublicReport(
            type=report_type,
            seen_on=seen_on,
            created_at=created_at,
            reporter_index=indexes.setdefault(device_id, len(indexes)),
        )
        for report_type, seen_on, created_at, device_id in entries or ()
    ]
