from fastapi import APIRouter, Depends

from dumpscout.database import SessionDependency
from dumpscout.errors import COMMON_ERRORS, declare_errors
from dumpscout.identifiers import DeviceIdHeader, DeviceIdPath, StationIdPath, SubmissionIdPath
from dumpscout.reports import service
from dumpscout.reports.models import ReportRow
from dumpscout.reports.schemas import PublicReport, Report, ReportCreate
from dumpscout.submissions.rate_limit import enforce_write_rate_limit
from dumpscout.submissions.responses import CREATE_ERRORS
from dumpscout.submissions.service import list_submissions

router = APIRouter(tags=["reports"], responses=declare_errors(COMMON_ERRORS))


@router.post(
    "/reports",
    status_code=201,
    dependencies=[Depends(enforce_write_rate_limit)],
    responses=declare_errors(
        CREATE_ERRORS | {409: "`duplicate_report`", 422: "`invalid_request`, `location_too_far`"}
    ),
)
async def create_report(session: SessionDependency, report: ReportCreate) -> Report:
    """Store a report. Sending the same id again returns the stored report."""
    return Report.model_validate(await service.store_report(session, report))


@router.delete(
    "/reports/{id}", status_code=204, responses=declare_errors({409: "`already_moderated`"})
)
async def withdraw_report(
    session: SessionDependency, report_id: SubmissionIdPath, device_id: DeviceIdHeader
) -> None:
    """Delete a submitted report. Another device's report gives a 404."""
    await service.delete_report(session, report_id=report_id, device_id=device_id)


@router.get("/stations/{id:path}/reports")
async def list_station_reports(
    session: SessionDependency, station_id: StationIdPath
) -> list[PublicReport]:
    """List the submitted reports seen in the last 180 days, the newest 20 of each type."""
    return await service.list_public_reports(session, station_id=station_id)


@router.get("/devices/{deviceId}/reports")
async def list_device_reports(session: SessionDependency, device_id: DeviceIdPath) -> list[Report]:
    """List the device's reports in every state, newest first."""
    rows = await list_submissions(session, ReportRow, device_id=device_id)
    return [Report.model_validate(row) for row in rows]
