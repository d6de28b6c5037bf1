"""Reports, confirmations and overrides for the sample stations."""

from datetime import UTC, date, datetime, time, timedelta

from sqlalchemy import Connection
from sqlalchemy.dialects.postgresql import insert

from dumpscout.confirmations.models import ConfirmationRow
from dumpscout.overrides.models import OverrideRow
from dumpscout.reports.models import ReportRow
from dumpscout.submissions.models import SubmissionRow

FAIRGROUNDS = "node/90000000003"
OLD_MILL = "node/90000000006"
BOXELDER = "node/90000000007"
HILLTOP = "node/90000000008"
EASTSIDE_PLANT = "node/90000000013"
GRANITE_RIDGE = "node/90000000014"
COPPER_SUN = "node/90000000031"

# Station, age in days, type, note. Each comes from a different device.
REPORTS = (
    (FAIRGROUNDS, 2, "closed", "The gate was chained and the drain is capped."),
    (FAIRGROUNDS, 5, "closed", ""),
    (BOXELDER, 9, "fee_wrong", "They asked for $10 at the counter."),
    (BOXELDER, 21, "other", "The drain is on a slope, so the tank does not empty."),
    (COPPER_SUN, 14, "hours_wrong", "The lane is coned off after 10 PM."),
)
# Station, age in days.
CONFIRMATIONS = ((HILLTOP, 2), (HILLTOP, 2), (HILLTOP, 2))
# Station, age in days, status, note.
OVERRIDES = (
    (OLD_MILL, 12, "closed", "The owner has closed the dump station for a septic repair."),
    (EASTSIDE_PLANT, 20, "open", "Plant staff say that the RV lane is open to everyone."),
    (GRANITE_RIDGE, 40, "seasonal", "The water is shut off whenever there is a risk of frost."),
)


def seed_samples(connection: Connection, *, today: date) -> None:
    """Insert the sample rows, or renew their dates. A moderator's changes to them are kept."""
    for index, (station_id, age_days, report_type, note) in enumerate(REPORTS):
        seen_on = today - timedelta(days=age_days)
        _upsert_submission(
            connection,
            ReportRow,
            index,
            seen_on,
            station_id=station_id,
            type=report_type,
            note=note,
        )
    for index, (station_id, age_days) in enumerate(CONFIRMATIONS):
        seen_on = today - timedelta(days=age_days)
        _upsert_submission(connection, ConfirmationRow, index, seen_on, station_id=station_id)
    for station_id, age_days, status, note in OVERRIDES:
        set_at = _get_noon(today - timedelta(days=age_days))
        connection.execute(
            insert(OverrideRow)
            .values(station_id=station_id, status=status, note=note, set_at=set_at)
            .on_conflict_do_update(
                index_elements=[OverrideRow.station_id],
                set_={"set_at": set_at},
                where=(OverrideRow.status == status) & (OverrideRow.note == note),
            )
        )


def _upsert_submission(
    connection: Connection, model: type[SubmissionRow], index: int, seen_on: date, **values: str
) -> None:
    dates = {"seen_on": seen_on, "created_at": _get_noon(seen_on)}
    connection.execute(
        insert(model)
        .values(id=f"sample-submission-{index:04}", device_id=f"sample-device-{index:08}")
        .values(**dates, **values)
        .on_conflict_do_update(index_elements=[model.id], set_=dates)
    )


def _get_noon(day: date) -> datetime:
    return datetime.combine(day, time(12), UTC)
