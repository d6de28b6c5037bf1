import asyncio
from contextlib import ExitStack

import pytest
from sqlalchemy import text

from dev.overpass_server import build_json_reply
from tests.support.app_client import get_error, search_station_ids, search_stations
from tests.support.factories import build_overpass_node, build_report
from tests.support.processes import open_process_client
from tests.support.rows import count_rows, end_pause
from tests.support.tcp_relay import TcpRelay
from tests.support.waiting import wait_in_background_until

UNAVAILABLE = (503, "database_unavailable")


def terminate_other_connections(database):
    database.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )
    )


@pytest.fixture
async def relay(database_url):
    async with TcpRelay(database_url).listen() as relay:
        yield relay


@pytest.fixture
async def relayed_client(relay, start_api):
    with ExitStack() as stack:
        # The relay runs on this event loop, and the process connects to it while it starts.
        api = await asyncio.to_thread(
            stack.enter_context, start_api(DATABASE_URL=relay.database_url)
        )
        async with open_process_client(api) as client:
            yield client


async def test_one_failed_request_replaces_every_terminated_connection(
    client, database, stored_stations
):
    await asyncio.gather(*(search_stations(client) for _ in range(20)))

    terminate_other_connections(database)

    assert get_error(await client.get("/health")) == UNAVAILABLE
    responses = await asyncio.gather(*(search_stations(client) for _ in range(20)))
    assert {response.status_code for response in responses} == {200}


async def test_process_that_lost_its_lock_stores_nothing_and_recovers(client, database, overpass):
    overpass.reply = build_json_reply([build_overpass_node(1)])
    overpass.may_reply.clear()
    search = asyncio.create_task(search_stations(client))
    await wait_in_background_until(lambda: overpass.boxes)

    terminate_other_connections(database)
    overpass.may_reply.set()

    assert get_error(await search) == UNAVAILABLE
    assert count_rows(database, "stations") == 0
    end_pause(database)
    assert await search_station_ids(client) == ["node/1"]


async def test_outage_gives_503_and_then_recovers(relay, relayed_client, stored_stations):
    async def send_requests():
        return [
            await relayed_client.get("/health"),
            await search_stations(relayed_client),
            await relayed_client.post("/reports", json=build_report()),
        ]

    await search_stations(relayed_client)

    relay.cut()
    assert [get_error(response) for response in await send_requests()] == [UNAVAILABLE] * 3

    relay.restore()
    assert [response.status_code for response in await send_requests()] == [200, 200, 201]
