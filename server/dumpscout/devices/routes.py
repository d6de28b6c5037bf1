from fastapi import APIRouter

from dumpscout.database import SessionDependency
from dumpscout.devices.service import delete_device_submissions
from dumpscout.errors import COMMON_ERRORS, declare_errors
from dumpscout.identifiers import DeviceIdPath

router = APIRouter(tags=["devices"], responses=declare_errors(COMMON_ERRORS))


@router.delete("/devices/{deviceId}", status_code=204)
async def delete_device_data(session: SessionDependency, device_id: DeviceIdPath) -> None:
    """Delete the device's reports and confirmations, whether or not it has any."""
    await delete_device_submissions(session, device_id=device_id)
