"""Fetching tiles from the source, one query at a time across all processes."""

import asyncio
import logging
from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from dumpscout.locks import OVERPASS_LOCK
from dumpscout.logs import format_redacted_traceback
from dumpscout.osm.source import SourceError, StationSource
from dumpscout.osm.stations import build_stations
from dumpscout.stations.query_budget import (
    QueryDeferredError,
    load_budget,
    record_query_failure,
    record_query_start,
)
from dumpscout.stations.tile_store import list_due_tiles, replace_tiles
from dumpscout.stations.tiles import Tile, get_query_box, group_tiles

logger = logging.getLogger(__name__)

BUSY_RETRY_SECONDS = 1


class SourceBusyError(QueryDeferredError):
    """Another process is running a query."""


class QueryFailedError(QueryDeferredError):
    """The query ran and changed no stored row."""


@dataclass(frozen=True)
class TileFetcher:
    engine: AsyncEngine
    """From `create_fetch_engine`, so that closing a connection releases OVERPASS_LOCK."""
    source: StationSource
    daily_query_limit: int | None

    async def fetch_next_group(
        self, tiles: Collection[Tile], *, is_urgent: bool, max_span: int
    ) -> set[Tile]:
        """Run at most one query, and return those of `tiles` that need no further one.

        An urgent call is for a waiting search: it fetches only missing tiles, queues for the
        lock and may use the whole daily limit. Raises `QueryDeferredError`.
        """
        async with self.engine.connect() as connection:
            await _acquire_overpass_lock(connection, is_urgent=is_urgent)
            # Read under the lock, since its previous holder may have fetched these tiles.
            due_tiles = await list_due_tiles(connection, tiles, include_expired=not is_urgent)
            group = next(group_tiles(due_tiles, max_span=max_span), [])
            if group:
                await self._run_counted_query(connection, group, is_urgent=is_urgent)
        return set(tiles).difference(due_tiles).union(group)

    async def _run_counted_query(
        self, connection: AsyncConnection, group: list[Tile], *, is_urgent: bool
    ) -> None:
        budget = await load_budget(connection, daily_limit=self.daily_query_limit)
        budget.check_query_allowed(is_urgent=is_urgent)
        query_id = await record_query_start(connection)
        await connection.commit()
        try:
            await self._fetch_and_store(connection, group)
        except Exception as error:
            is_expected = isinstance(error, SourceError)
            reason = str(error) if is_expected else f"\n{format_redacted_traceback(error)}"
            logger.warning("Failed to fetch %d tiles: %s", len(group), reason)
            await record_query_failure(connection, query_id)
            await connection.commit()
            budget = await load_budget(connection, daily_limit=self.daily_query_limit)
            raise QueryFailedError(budget.get_pause_seconds()) from error

    async def _fetch_and_store(self, connection: AsyncConnection, group: list[Tile]) -> None:
        reply = await self.source.fetch_elements(get_query_box(group))
        fetched_at = datetime.now(UTC).replace(microsecond=0)
        records = await asyncio.to_thread(build_stations, reply, today=fetched_at.date())
        # On the lock's own connection: a process that has lost the lock cannot write.
        async with connection.begin():
            await replace_tiles(connection, group, records, fetched_at=fetched_at)


async def _acquire_overpass_lock(connection: AsyncConnection, *, is_urgent: bool) -> None:
    # PostgreSQL hands a released lock to a queued caller, so urgent calls go first.
    if is_urgent:
        await connection.execute(select(func.pg_advisory_lock(OVERPASS_LOCK)))
    elif not await connection.scalar(select(func.pg_try_advisory_lock(OVERPASS_LOCK))):
        raise SourceBusyError(BUSY_RETRY_SECONDS)
    await connection.commit()
