"""The production entry point as a real process, with a stand-in Overpass."""

import pytest

from dev.api_process import run_api_process, wait_until
from dev.overpass_server import build_json_reply, run_overpass_server
from tests.support.processes import open_process_client
from tests.support.rows import count_advisory_locks


@pytest.fixture(scope="session")
def overpass_server():
    with run_overpass_server() as server:
        yield server


@pytest.fixture(scope="session")
def start_api(database_url, overpass_server):
    defaults = {
        "DATABASE_URL": database_url,
        "OVERPASS_URL": overpass_server.url,
        "OVERPASS_DAILY_QUERY_LIMIT": "1000",
        "WRITE_RATE_LIMIT": "100000/hour",
    }
    return lambda **options: run_api_process(**defaults | options)


@pytest.fixture(scope="session")
def api(start_api):
    with start_api() as api:
        yield api


@pytest.fixture
def overpass(database, overpass_server):
    overpass_server.reply = build_json_reply()
    overpass_server.boxes.clear()
    yield overpass_server
    overpass_server.may_reply.set()
    wait_until(lambda: count_advisory_locks(database) == 0)


@pytest.fixture
async def client(api, overpass):
    async with open_process_client(api) as client:
        yield client
