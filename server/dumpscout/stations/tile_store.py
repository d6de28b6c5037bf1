"""Reading the age of tiles and replacing their stations."""

from collections.abc import Collection, Iterable
from datetime import datetime
from typing import Any

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from dumpscout.locks import STATION_IDS_LOCK
from dumpscout.osm.facts import StationRecord
from dumpscout.sql import is_any_of
from dumpscout.stations.aliases import delete_aliases, move_station_id
from dumpscout.stations.models import StationRow, TileRow
from dumpscout.stations.schemas import CachedFacts
from dumpscout.stations.successors import StoredStation, find_successor
from dumpscout.stations.tiles import TILE_LIFETIME, Tile, get_tile


async def list_due_tiles(
    connection: AsyncConnection, tiles: Collection[Tile], *, include_expired: bool
) -> list[Tile]:
    """List the missing tiles among `tiles`, followed by the expired ones if asked for."""
    rows = await connection.execute(
        select(TileRow.id, TileRow.fetched_at < func.now() - TILE_LIFETIME).where(
            TileRow.id.in_([tile.id for tile in tiles])
        )
    )
    is_expired_by_id = dict(rows.all())
    missing = [tile for tile in tiles if tile.id not in is_expired_by_id]
    expired = [tile for tile in tiles if is_expired_by_id.get(tile.id)]
    return missing + expired if include_expired else missing


async def replace_tiles(
    connection: AsyncConnection,
    tiles: Collection[Tile],
    records: Iterable[StationRecord],
    *,
    fetched_at: datetime,
) -> None:
    """Replace the stations of `tiles` within the caller's transaction.

    A record outside `tiles` comes from the query's margin. It is stored only if it continues one
    of the replaced stations, which would otherwise be absent until its new tile is refreshed.
    """
    records_by_id = {record.facts.id: record for record in records}
    tile_ids = {tile.id for tile in tiles}
    new_records = {
        station_id: record
        for station_id, record in records_by_id.items()
        if _get_tile_id(record) in tile_ids
    }

    await connection.execute(select(func.pg_advisory_xact_lock(STATION_IDS_LOCK)))
    for stored in await _delete_replaced_stations(connection, tile_ids, new_records.values()):
        successor = find_successor(stored, records_by_id)
        if successor is None:
            continue
        new_records[successor.facts.id] = successor
        if successor.facts.id != stored.id:
            await move_station_id(connection, former_id=stored.id, station_id=successor.facts.id)

    await _write_stations(connection, new_records, fetched_at)
    await connection.execute(delete(TileRow).where(TileRow.id.in_(tile_ids)))
    await connection.execute(
        insert(TileRow), [{"id": tile_id, "fetched_at": fetched_at} for tile_id in tile_ids]
    )


async def _delete_replaced_stations(
    connection: AsyncConnection, tile_ids: Collection[int], records: Iterable[StationRecord]
) -> list[StoredStation]:
    """Delete the stations of the tiles, and those of other tiles that `records` absorbed."""
    merged_ids = (merged_id for record in records for merged_id in record.merged_ids)
    rows = await connection.execute(
        delete(StationRow)
        .where(StationRow.tile_id.in_(tile_ids) | is_any_of(StationRow.id, merged_ids))
        .returning(StationRow.id, StationRow.lat, StationRow.lon, StationRow.merged_ids)
    )
    return [StoredStation(*row) for row in rows]


async def _write_stations(
    connection: AsyncConnection, records_by_id: dict[str, StationRecord], fetched_at: datetime
) -> None:
    if not records_by_id:
        return
    # An id may still be stored under a neighboring tile, or as a former id.
    await connection.execute(delete(StationRow).where(is_any_of(StationRow.id, records_by_id)))
    await delete_aliases(connection, former_ids=records_by_id)
    await connection.execute(
        insert(StationRow), [_build_row(record, fetched_at) for record in records_by_id.values()]
    )


def _build_row(record: StationRecord, fetched_at: datetime) -> dict[str, Any]:
    facts = record.facts
    return {
        "id": facts.id,
        "tile_id": _get_tile_id(record),
        "lat": facts.lat,
        "lon": facts.lon,
        "title": facts.title,
        "opening_hours": facts.opening_hours,
        "is_facility_hours": facts.is_facility_hours,
        "is_seasonal": facts.is_seasonal,
        "time_zone": record.time_zone,
        "merged_ids": list(record.merged_ids),
        "facts_json": CachedFacts(**dict(facts), fetched_at=fetched_at).model_dump_json(),
    }


def _get_tile_id(record: StationRecord) -> int:
    return get_tile(record.facts.lat, record.facts.lon).id
