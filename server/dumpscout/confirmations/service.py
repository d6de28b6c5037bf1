from sqlalchemy.ext.asyncio import AsyncSession

from dumpscout.confirmations.models import ConfirmationRow
from dumpscout.confirmations.schemas import ConfirmationCreate, ConfirmationSummary
from dumpscout.confirmations.summary import select_confirmation_summary
from dumpscout.errors import ApiError
from dumpscout.stations.aliases import select_current_id
from dumpscout.submissions.service import begin_device_write, lock_submission, store_submission


async def store_confirmation(
    session: AsyncSession, confirmation: ConfirmationCreate
) -> ConfirmationRow:
    duplicate_error = ApiError(409, "duplicate_confirmation", "You already confirmed this today.")
    return await store_submission(
        session, ConfirmationRow, confirmation, duplicate_error=duplicate_error
    )


async def delete_confirmation(
    session: AsyncSession, *, confirmation_id: str, device_id: str
) -> None:
    async with begin_device_write(session, device_id):
        confirmation = await lock_submission(
            session, ConfirmationRow, submission_id=confirmation_id, device_id=device_id
        )
        await session.delete(confirmation)


async def summarize_confirmations(session: AsyncSession, *, station_id: str) -> ConfirmationSummary:
    result = await session.execute(select_confirmation_summary(select_current_id(station_id)))
    return ConfirmationSummary.model_validate(result.one())
