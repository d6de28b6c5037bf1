from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dumpscout.confirmations.models import ConfirmationRow
from dumpscout.reports.models import ReportRow
from dumpscout.submissions.service import begin_device_write


async def delete_device_submissions(session: AsyncSession, *, device_id: str) -> None:
    async with begin_device_write(session, device_id):
        for model in (ReportRow, ConfirmationRow):
            await session.execute(delete(model).where(model.device_id == device_id))
