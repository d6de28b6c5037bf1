"""Fetching every missing or expired tile in coverage."""

import asyncio
from collections.abc import Callable, Collection
from dataclasses import dataclass

from dumpscout.stations.query_budget import DailyLimitError, QueryDeferredError, load_budget
from dumpscout.stations.tile_fetcher import QueryFailedError, TileFetcher
from dumpscout.stations.tile_store import list_due_tiles
from dumpscout.stations.tiles import Tile, group_tiles, list_coverage_tiles

MAX_GROUP_SPAN = 5
MAX_CONSECUTIVE_FAILURES = 3


@dataclass
class SyncProgress:
    due_count: int
    fetched_count: int = 0
    failure_count: int = 0
    has_reached_limit: bool = False


async def sync_tiles(
    fetcher: TileFetcher, *, on_progress: Callable[[SyncProgress], None]
) -> SyncProgress:
    """Fetch due tiles, missing ones first, until none is left or no further query is possible.

    Each group is committed by itself, so the next call resumes where this one stopped.
    """
    groups = await _plan_groups(fetcher)
    progress = SyncProgress(due_count=sum(len(group) for group in groups))
    on_progress(progress)
    consecutive_failure_count = 0
    for group in groups:
        try:
            await _fetch_group(fetcher, group)
        except DailyLimitError:
            progress.has_reached_limit = True
            break
        except QueryFailedError:
            # Moving on keeps a group that always fails from blocking the others.
            progress.failure_count += 1
            consecutive_failure_count += 1
            if consecutive_failure_count == MAX_CONSECUTIVE_FAILURES:
                break
        else:
            consecutive_failure_count = 0
            progress.fetched_count += len(group)
            on_progress(progress)
    return progress


def partition_within_budget(tiles: Collection[Tile], *, query_count: float) -> list[list[Tile]]:
    """Group `tiles` as finely as `query_count` allows, since a small query rarely times out."""
    for max_span in range(1, MAX_GROUP_SPAN + 1):
        groups = list(group_tiles(tiles, max_span=max_span))
        if len(groups) <= query_count:
            break
    return groups


async def _plan_groups(fetcher: TileFetcher) -> list[list[Tile]]:
    async with fetcher.engine.connect() as connection:
        due_tiles = await list_due_tiles(connection, list_coverage_tiles(), include_expired=True)
        budget = await load_budget(connection, daily_limit=fetcher.daily_query_limit)
    return partition_within_budget(due_tiles, query_count=budget.count_remaining(is_urgent=False))


async def _fetch_group(fetcher: TileFetcher, group: list[Tile]) -> None:
    """Fetch the group, waiting for other processes' queries and for the pause after a failure."""
    remaining = set(group)
    while remaining:
        try:
            remaining -= await fetcher.fetch_next_group(
                sorted(remaining), is_urgent=False, max_span=MAX_GROUP_SPAN
            )
        except (DailyLimitError, QueryFailedError):
            raise
        except QueryDeferredError as error:
            await asyncio.sleep(error.retry_after_seconds)
