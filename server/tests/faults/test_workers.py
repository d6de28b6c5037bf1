"""Several API processes on one database."""

import asyncio

import pytest
from sqlalchemy import text

from dev.api_process import wait_until
from dev.overpass_server import build_json_reply
from dumpscout.database import create_sync_engine
from tests.support.app_client import search_station_ids, search_stations
from tests.support.factories import EXPIRED_AGE, TILE, build_overpass_node, build_record
from tests.support.processes import open_process_client
from tests.support.rows import count_advisory_locks, count_rows, list_stored_ids
from tests.support.waiting import wait_in_background_until


@pytest.fixture
def second_api(start_api):
    with start_api() as api:
        yield api


@pytest.fixture
async def second_client(second_api):
    async with open_process_client(second_api) as client:
        yield client


@pytest.fixture
async def outdated_tile(overpass, store_stations):
    await store_stations(build_record("node/1"), tiles=[TILE], age=EXPIRED_AGE)
    overpass.reply = build_json_reply([build_overpass_node(2, lat=42.1)])


def kill_process(api):
    api.process.kill()
    api.process.wait()


async def test_two_processes_fetch_a_new_area_once(client, database, overpass, second_client):
    overpass.reply = build_json_reply([build_overpass_node(1)])
    overpass.may_reply.clear()
    searches = asyncio.gather(*map(search_station_ids, [client, second_client] * 20))
    await wait_in_background_until(lambda: count_advisory_locks(database, is_granted=False))

    overpass.may_reply.set()

    assert await searches == [["node/1"]] * 40
    assert overpass.list_queried_tiles() == [TILE]


async def test_another_process_takes_over_from_one_killed_during_its_query(
    client, database, outdated_tile, overpass, second_api, second_client
):
    overpass.may_reply.clear()
    await search_stations(second_client)
    wait_until(lambda: overpass.boxes)

    kill_process(second_api)
    overpass.may_reply.set()

    assert await search_station_ids(client) == ["node/1"]
    wait_until(lambda: list_stored_ids(database) == ["node/2"])


async def test_process_killed_during_its_write_leaves_the_tile_whole_and_no_lock(
    database, database_url, outdated_tile, second_api, second_client
):
    with create_sync_engine(database_url).begin() as blocker:
        # Stops the refresh after it has replaced the stations and before it updates the tile.
        blocker.execute(text("LOCK TABLE station_tiles IN SHARE MODE"))
        await search_stations(second_client)
        blocked_locks = "pg_locks WHERE relation = 'station_tiles'::regclass AND NOT granted"
        wait_until(lambda: count_rows(database, blocked_locks))
        kill_process(second_api)

    wait_until(lambda: count_advisory_locks(database) == 0)
    assert list_stored_ids(database) == ["node/1"]
    assert count_rows(database, "station_tiles WHERE fetched_at < now() - interval '1 day'") == 1
