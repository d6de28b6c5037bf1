import asyncio

import pytest

from dumpscout.stations.query_budget import DailyLimitError
from dumpscout.stations.tile_fetcher import SourceBusyError, TileFetcher
from dumpscout.stations.tiles import get_tile
from tests.support.factories import TILE
from tests.support.rows import count_advisory_locks, insert_past_queries
from tests.support.waiting import wait_in_background_until

OTHER_TILE = get_tile(34, -112)


@pytest.fixture
def fetch_tile(fetch_engine, source):
    fetcher = TileFetcher(fetch_engine, source, daily_query_limit=100)
    return lambda tile, is_urgent: fetcher.fetch_next_group([tile], is_urgent=is_urgent, max_span=1)


@pytest.fixture
async def running_query(fetch_tile, source):
    source.may_reply.clear()
    task = asyncio.create_task(fetch_tile(TILE, is_urgent=True))
    await wait_in_background_until(lambda: source.boxes)
    yield
    source.may_reply.set()
    await task


async def test_background_fetch_yields_to_a_running_query(fetch_tile, running_query):
    with pytest.raises(SourceBusyError):
        await fetch_tile(OTHER_TILE, is_urgent=False)


async def test_urgent_fetch_reuses_the_result_of_a_running_query(
    database, fetch_tile, running_query, source
):
    task = asyncio.create_task(fetch_tile(TILE, is_urgent=True))
    await wait_in_background_until(lambda: count_advisory_locks(database, is_granted=False))

    source.may_reply.set()

    assert await task == {TILE}
    assert len(source.boxes) == 1


async def test_background_fetch_leaves_a_quarter_of_the_limit(database, fetch_tile):
    insert_past_queries(database, 75)

    with pytest.raises(DailyLimitError):
        await fetch_tile(TILE, is_urgent=False)
