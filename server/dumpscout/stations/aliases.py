"""Following a station from a former id to its current one."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from dumpscout.confirmations.models import ConfirmationRow
from dumpscout.overrides.models import OverrideRow
from dumpscout.reports.models import ReportRow
from dumpscout.sql import is_any_of
from dumpscout.stations.models import StationAliasRow


def select_current_id(station_id: str | SQLColumnExpression[str]) -> ColumnElement[str]:
    """Select the id that replaced `station_id`, or `station_id` itself."""
    successor_id = select(StationAliasRow.station_id).where(StationAliasRow.former_id == station_id)
    return func.coalesce(successor_id.scalar_subquery(), station_id)


async def move_station_id(connection: AsyncConnection, *, former_id: str, station_id: str) -> None:
    """Move everything that refers to `former_id` to `station_id`.

    If both have an override, that of `station_id` applies and the other stays where it is.
    """
    for model in (ReportRow, ConfirmationRow, StationAliasRow):
        await connection.execute(
            update(model).where(model.station_id == former_id).values(station_id=station_id)
        )
    successor_override = aliased(OverrideRow)
    await connection.execute(
        update(OverrideRow)
        .where(
            OverrideRow.station_id == former_id,
            ~exists().where(successor_override.station_id == station_id),
        )
        .values(station_id=station_id)
    )
    await connection.execute(
        insert(StationAliasRow).values(former_id=former_id, station_id=station_id)
    )


async def delete_aliases(connection: AsyncConnection, *, former_ids: Collection[str]) -> None:
    await connection.execute(
        delete(StationAliasRow).where(is_any_of(StationAliasRow.former_id, former_ids))
    )
