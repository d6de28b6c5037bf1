from fastapi import APIRouter, Depends

from dumpscout.confirmations import service
from dumpscout.confirmations.models import ConfirmationRow
from dumpscout.confirmations.schemas import Confirmation, ConfirmationCreate, ConfirmationSummary
from dumpscout.database import SessionDependency
from dumpscout.errors import COMMON_ERRORS, declare_errors
from dumpscout.identifiers import DeviceIdHeader, DeviceIdPath, StationIdPath, SubmissionIdPath
from dumpscout.submissions.rate_limit import enforce_write_rate_limit
from dumpscout.submissions.responses import CREATE_ERRORS
from dumpscout.submissions.service import list_submissions

router = APIRouter(tags=["confirmations"], responses=declare_errors(COMMON_ERRORS))


@router.post(
    "/confirmations",
    status_code=201,
    dependencies=[Depends(enforce_write_rate_limit)],
    responses=declare_errors(CREATE_ERRORS | {409: "`duplicate_confirmation`"}),
)
async def create_confirmation(
    session: SessionDependency, confirmation: ConfirmationCreate
) -> Confirmation:
    """Record that a station worked. Sending the same id again returns the stored confirmation."""
    return Confirmation.model_validate(await service.store_confirmation(session, confirmation))


@router.delete("/confirmations/{id}", status_code=204)
async def withdraw_confirmation(
    session: SessionDependency, confirmation_id: SubmissionIdPath, device_id: DeviceIdHeader
) -> None:
    """Delete a confirmation. Another device's confirmation gives a 404."""
    await service.delete_confirmation(session, confirmation_id=confirmation_id, device_id=device_id)


@router.get("/stations/{id:path}/confirmations")
async def get_confirmation_summary(
    session: SessionDependency, station_id: StationIdPath
) -> ConfirmationSummary:
    return await service.summarize_confirmations(session, station_id=station_id)


@router.get("/devices/{deviceId}/confirmations")
async def list_device_confirmations(
    session: SessionDependency, device_id: DeviceIdPath
) -> list[Confirmation]:
    """List the device's confirmations, newest first."""
    rows = await list_submissions(session, ConfirmationRow, device_id=device_id)
    return [Confirmation.model_validate(row) for row in rows]
