import asyncio

import pytest

from dev.api_process import wait_until
from dev.overpass_server import build_json_reply
from tests.support.app_client import get_error, search_station_ids, search_stations
from tests.support.factories import EXPIRED_AGE, TILE, build_overpass_node, build_record
from tests.support.overpass_replies import FAILURE_REPLIES
from tests.support.processes import open_process_client, reserve_refusing_port
from tests.support.rows import select_values
from tests.support.waiting import wait_in_background_until

NEW_AREA_LAT = 38


def read_cache(database):
    return [
        select_values(database, f"SELECT {table_name}::text FROM {table_name}")
        for table_name in ("stations", "station_tiles")
    ]


async def test_successful_reply_becomes_stations(client, overpass):
    overpass.reply = build_json_reply([build_overpass_node(1, tags={"name": "Sage Flat"})])

    [station] = (await search_stations(client)).json()

    assert (station["id"], station["title"]) == ("node/1", "Sage Flat")


@pytest.mark.parametrize("failure", FAILURE_REPLIES)
async def test_failure_gives_a_new_area_a_503(client, database, overpass, failure):
    overpass.reply = FAILURE_REPLIES[failure]

    assert get_error(await search_stations(client)) == (503, "source_unavailable")
    assert read_cache(database) == [[], []]


@pytest.mark.parametrize("failure", FAILURE_REPLIES)
async def test_failed_refresh_changes_no_stored_row(
    client, database, overpass, store_stations, failure
):
    await store_stations(build_record("node/1"), tiles=[TILE], age=EXPIRED_AGE)
    expected_cache = read_cache(database)
    overpass.reply = FAILURE_REPLIES[failure]

    assert await search_station_ids(client) == ["node/1"]
    wait_until(lambda: overpass.boxes)
    # This search queues behind the refresh, so its response marks the end of the refresh.
    await search_stations(client, lat=NEW_AREA_LAT)

    assert read_cache(database) == expected_cache


async def test_refused_connection_gives_a_new_area_a_503(database, start_api):
    with reserve_refusing_port() as port, start_api(OVERPASS_URL=f"http://127.0.0.1:{port}") as api:
        async with open_process_client(api) as client:
            assert get_error(await search_stations(client)) == (503, "source_unavailable")


async def test_hang_blocks_only_new_areas_and_ends_before_the_app_timeout(
    client, overpass, store_stations
):
    await store_stations(build_record("node/1"), tiles=[TILE])
    overpass.may_reply.clear()
    # More than the pool has connections.
    waiting = [asyncio.create_task(search_stations(client, lat=NEW_AREA_LAT)) for _ in range(25)]
    await wait_in_background_until(lambda: overpass.boxes)

    assert await search_station_ids(client) == ["node/1"]
    assert not any(task.done() for task in waiting)

    responses = await asyncio.gather(*waiting)
    assert {get_error(response) for response in responses} == {(503, "source_unavailable")}
    assert {response.headers["Retry-After"] for response in responses} == {"5"}
