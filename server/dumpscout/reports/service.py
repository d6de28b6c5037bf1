from functools import partial

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dumpscout.errors import ApiError
from dumpscout.geography.distance import compute_distance_meters
from dumpscout.reports.models import ReportRow
from dumpscout.reports.public import build_public_reports, select_report_entries
from dumpscout.reports.schemas import PublicReport, ReportCreate
from dumpscout.stations.aliases import select_current_id
from dumpscout.stations.models import StationRow
from dumpscout.submissions.service import begin_device_write, lock_submission, store_submission

MAX_PROPOSED_DISTANCE_METERS = 2000


async def store_report(session: AsyncSession, report: ReportCreate) -> ReportRow:
    return await store_submission(
        session,
        ReportRow,
        report,
        duplicate_error=ApiError(409, "duplicate_report", "You already reported this today."),
        duplicate_conditions=[ReportRow.type == report.type],
        check_station=partial(_check_proposed_distance, report),
    )


async def delete_report(session: AsyncSession, *, report_id: str, device_id: str) -> None:
    async with begin_device_write(session, device_id):
        report = await lock_submission(
            session, ReportRow, submission_id=report_id, device_id=device_id
        )
        if report.state != "submitted":
            raise ApiError(409, "already_moderated", f"The report is already {report.state}.")
        await session.delete(report)


async def list_public_reports(session: AsyncSession, *, station_id: str) -> list[PublicReport]:
    entries = await session.scalar(select(select_report_entries(select_current_id(station_id))))
    return build_public_reports(entries)


def _check_proposed_distance(report: ReportCreate, station: StationRow) -> None:
    if report.proposed_lat is None or report.proposed_lon is None:
        return
    distance_meters = compute_distance_meters(
        station.lat, station.lon, report.proposed_lat, report.proposed_lon
    )
    if distance_meters > MAX_PROPOSED_DISTANCE_METERS:
        raise ApiError(
            422, "location_too_far", "The proposed location must be within 2 km of the station."
        )
