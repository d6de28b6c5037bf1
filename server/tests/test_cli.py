import asyncio
import json

import pytest
from typer.testing import CliRunner

from dev.overpass_server import build_json_reply, run_overpass_server
from dumpscout.app import build_openapi_document
from dumpscout.cli import OPENAPI_PATH, app
from dumpscout.stations.tiles import list_coverage_tiles
from tests.support.factories import TILE, build_overpass_node
from tests.support.overpass_replies import FAILURE_REPLIES
from tests.support.rows import list_stored_ids


@pytest.fixture
def overpass(database, database_url, monkeypatch):
    with run_overpass_server() as server:
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setenv("OVERPASS_URL", server.url)
        monkeypatch.delenv("OVERPASS_DAILY_QUERY_LIMIT", raising=False)
        yield server


@pytest.fixture
def one_missing_tile(store_stations):
    asyncio.run(store_stations(tiles=set(list_coverage_tiles()) - {TILE}))


def run_sync():
    return CliRunner().invoke(app, ["sync-stations"])


def test_committed_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_bytes()) == build_openapi_document()


def test_sync_covers_everything_within_the_default_limit(database, overpass):
    overpass.reply = build_json_reply([build_overpass_node(1)])

    result = run_sync()

    assert result.exit_code == 0
    assert sorted(overpass.list_queried_tiles()) == list_coverage_tiles()
    assert list_stored_ids(database) == ["node/1"]


def test_sync_says_when_the_limit_is_reached(overpass, monkeypatch):
    monkeypatch.setenv("OVERPASS_DAILY_QUERY_LIMIT", "2")

    result = run_sync()

    assert result.exit_code == 0
    assert "OVERPASS_DAILY_QUERY_LIMIT is used" in result.output


def test_sync_fails_if_a_query_fails(one_missing_tile, overpass):
    overpass.reply = FAILURE_REPLIES["busy"]

    result = run_sync()

    assert result.exit_code == 1
    assert "Fetched 0 of 1 missing or expired tiles." in result.output


def test_sync_names_a_missing_variable(overpass, monkeypatch):
    monkeypatch.delenv("OVERPASS_URL")

    [line] = run_sync().output.splitlines()

    assert line.startswith("OVERPASS_URL is not set.")
