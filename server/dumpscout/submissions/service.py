"""Storing, listing and withdrawing a device's submissions."""

from collections.abc import AsyncIterator, Callable, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dumpscout.database import begin_write
from dumpscout.errors import ApiError
from dumpscout.locks import DEVICE_LOCK_CLASS, STATION_IDS_LOCK
from dumpscout.stations.aliases import select_current_id
from dumpscout.stations.models import StationRow
from dumpscout.submissions.models import SubmissionRow
from dumpscout.submissions.schemas import SubmissionCreate

DUPLICATE_WINDOW = timedelta(hours=24)

RowT = TypeVar("RowT", bound=SubmissionRow)


@asynccontextmanager
async def begin_device_write(session: AsyncSession, device_id: str) -> AsyncIterator[None]:
    """Open a transaction that overlaps no other write of the device and no tile refresh."""
    async with begin_write(session):
        await session.execute(select(func.pg_advisory_xact_lock_shared(STATION_IDS_LOCK)))
        await session.execute(
            select(func.pg_advisory_xact_lock(DEVICE_LOCK_CLASS, func.hashtext(device_id)))
        )
        yield


async def store_submission(
    session: AsyncSession,
    model: type[RowT],
    submission: SubmissionCreate,
    *,
    duplicate_error: ApiError,
    duplicate_conditions: Sequence[ColumnElement[bool]] = (),
    check_station: Callable[[StationRow], None] | None = None,
) -> RowT:
    """Store `submission`, or return the row that an earlier try with the same id stored.

    A duplicate is a row of the same device and station, created within DUPLICATE_WINDOW, that
    also meets `duplicate_conditions`.
    """
    async with begin_device_write(session, submission.device_id):
        stored_row = await _find_submission(session, model, submission.id, submission.device_id)
        if stored_row is not None:
            return stored_row

        station = await _get_station(session, submission.station_id)
        if check_station is not None:
            check_station(station)

        has_duplicate = exists().where(
            model.device_id == submission.device_id,
            model.station_id == station.id,
            model.created_at > func.now() - DUPLICATE_WINDOW,
            *duplicate_conditions,
        )
        if await session.scalar(select(has_duplicate)):
            raise duplicate_error

        values = submission.model_dump(by_alias=False) | {"station_id": station.id}
        new_row = await session.scalar(
            insert(model).values(values).on_conflict_do_nothing().returning(model)
        )
        if new_row is None:  # Another device has used the id.
            raise duplicate_error
        return new_row


async def list_submissions(
    session: AsyncSession, model: type[RowT], *, device_id: str
) -> Sequence[RowT]:
    rows = await session.scalars(
        select(model).where(model.device_id == device_id).order_by(model.created_at.desc())
    )
    return rows.all()


async def lock_submission(
    session: AsyncSession, model: type[RowT], *, submission_id: str, device_id: str
) -> RowT:
    """Lock the device's submission until the transaction ends, or raise a 404."""
    row = await _find_submission(session, model, submission_id, device_id)
    if row is None:
        raise ApiError(404, "not_found", "This device has no submission with this id.")
    return row


async def _find_submission(
    session: AsyncSession, model: type[RowT], submission_id: str, device_id: str
) -> RowT | None:
    return await session.scalar(
        select(model)
        .where(model.id == submission_id, model.device_id == device_id)
        .with_for_update()
    )


async def _get_station(session: AsyncSession, station_id: str) -> StationRow:
    station = await session.scalar(
        select(StationRow).where(StationRow.id == select_current_id(station_id))
    )
    if station is None:
        raise ApiError(404, "station_not_found", f"No station has the stationId {station_id}.")
    return station
