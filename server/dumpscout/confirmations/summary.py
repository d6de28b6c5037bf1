"""The view of a station's confirmations that every traveler gets."""

from datetime import date

from sqlalchemy import Select, SQLColumnExpression, exists, func, select

from dumpscout.confirmations.models import ConfirmationRow
from dumpscout.reports.models import ReportRow
from dumpscout.sql import inline_constant

COUNT_WINDOW_DAYS = 90
CONTRADICTING_REPORT_TYPES = ("closed", "not_a_dump_station")


def select_confirmation_summary(station_id: SQLColumnExpression[str]) -> Select[date, int]:
    """Select one row with the fields of `ConfirmationSummary`."""
    is_contradicted = exists().where(
        ReportRow.station_id == ConfirmationRow.station_id,
        ReportRow.seen_on >= ConfirmationRow.seen_on,
        ReportRow.state == inline_constant("submitted"),
        ReportRow.type.in_(
            [inline_constant(report_type) for report_type in CONTRADICTING_REPORT_TYPES]
        ),
    )
    is_recent = ConfirmationRow.seen_on >= func.current_date() - inline_constant(COUNT_WINDOW_DAYS)
    device_count = func.count(ConfirmationRow.device_id.distinct()).filter(is_recent)
    return (
        select(
            func.max(ConfirmationRow.seen_on).label("confirmed_on"),
            device_count.label("confirmation_count"),
        )
        .where(ConfirmationRow.station_id == station_id, ~is_contradicted)
        .correlate_except(ConfirmationRow)
    )
