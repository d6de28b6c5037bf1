"""The tiles that this process's searches need, and the task that fetches them."""

import asyncio
import contextlib
import logging
from collections.abc import AsyncIterator, Iterable

from dumpscout.logs import format_redacted_traceback
from dumpscout.stations.query_budget import QueryDeferredError
from dumpscout.stations.tile_fetcher import SourceBusyError, TileFetcher
from dumpscout.stations.tiles import Tile

logger = logging.getLogger(__name__)

# Below the app's 15 s timeout.
TILE_WAIT_SECONDS = 12
DEFAULT_RETRY_SECONDS = 5
REFRESH_DELAY_SECONDS = 2
MAX_GROUP_SPAN = 3


class TileQueue:
    """Fetches missing tiles before expired ones. A fetch outlives the searches that wait for it."""

    def __init__(self, fetcher: TileFetcher) -> None:
        self._fetcher = fetcher
        # Each future resolves to the seconds to wait before a retry, which is 0 after success.
        self._missing: dict[Tile, asyncio.Future[float]] = {}
        self._expired: set[Tile] = set()
        self._has_tiles = asyncio.Event()
        self._has_missing_tiles = asyncio.Event()

    @contextlib.asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            task = task_group.create_task(self._process_tiles())
            yield
            task.cancel()

    async def wait_for_tiles(self, tiles: Iterable[Tile]) -> float:
        """Wait up to TILE_WAIT_SECONDS for the missing ones among `tiles`.

        Returns the seconds after which to retry if a tile is still missing.
        """
        futures = [self._missing.setdefault(tile, asyncio.Future()) for tile in tiles]
        self._has_tiles.set()
        self._has_missing_tiles.set()
        done, _ = await asyncio.wait(futures, timeout=TILE_WAIT_SECONDS)
        return max([DEFAULT_RETRY_SECONDS, *(future.result() for future in done)])

    def request_refresh(self, tiles: Iterable[Tile]) -> None:
        """Have the expired ones among `tiles` fetched in the background."""
        self._expired.update(tiles)
        self._has_tiles.set()

    async def _process_tiles(self) -> None:
        while True:
            if self._missing:
                await self._fetch_missing_tiles()
            elif self._expired:
                await self._refresh_expired_tiles()
            else:
                self._has_tiles.clear()
                await self._has_tiles.wait()

    async def _fetch_missing_tiles(self) -> None:
        tiles = list(self._missing)
        try:
            resolved_tiles = await self._fetch_next_group(tiles, is_urgent=True)
            retry_after_seconds = 0.0
        except QueryDeferredError as error:
            resolved_tiles = set(tiles)
            retry_after_seconds = error.retry_after_seconds
        for tile in resolved_tiles:
            self._missing.pop(tile).set_result(retry_after_seconds)

    async def _refresh_expired_tiles(self) -> None:
        try:
            self._expired -= await self._fetch_next_group(sorted(self._expired), is_urgent=False)
        except SourceBusyError:
            await self._delay_refreshes()
        except QueryDeferredError:
            # The next search of each tile asks again.
            self._expired.clear()
            await self._delay_refreshes()

    async def _fetch_next_group(self, tiles: list[Tile], *, is_urgent: bool) -> set[Tile]:
        try:
            return await self._fetcher.fetch_next_group(
                tiles, is_urgent=is_urgent, max_span=MAX_GROUP_SPAN
            )
        except QueryDeferredError:
            raise
        except Exception as error:  # The task must survive a database outage.
            logger.error("Failed to update tiles:\n%s", format_redacted_traceback(error))
            raise QueryDeferredError(DEFAULT_RETRY_SECONDS) from error

    async def _delay_refreshes(self) -> None:
        """Sleep for REFRESH_DELAY_SECONDS, unless a tile is missing."""
        if self._missing:
            return
        self._has_missing_tiles.clear()
        with contextlib.suppress(TimeoutError):
            await asyncio.wait_for(self._has_missing_tiles.wait(), REFRESH_DELAY_SECONDS)
