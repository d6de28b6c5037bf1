"""A phone whose cache holds a former station id."""

import pytest

from tests.support.factories import build_record, build_report
from tests.support.rows import insert_confirmation, insert_override, insert_report


@pytest.fixture(autouse=True)
async def twice_redrawn_station(store_stations):
    for station_id in ("node/1", "node/2", "node/3"):
        await store_stations(build_record(station_id))


async def test_report_for_a_former_id_is_stored_under_the_current_one(client):
    response = await client.post("/reports", json=build_report(stationId="node/1"))

    assert response.json()["stationId"] == "node/3"


async def test_id_that_returns_is_current_again(client, store_stations):
    await store_stations(build_record("node/1"))

    response = await client.post("/reports", json=build_report(stationId="node/1"))

    assert response.json()["stationId"] == "node/1"


async def test_former_id_has_the_current_reports(client, database):
    insert_report(database, station_id="node/3")

    assert len((await client.get("/stations/node/1/reports")).json()) == 1


async def test_former_id_has_the_current_confirmations(client, database):
    insert_confirmation(database, station_id="node/3")

    assert (await client.get("/stations/node/1/confirmations")).json()["confirmationCount"] == 1


async def test_override_is_returned_under_the_requested_id(client, database):
    insert_override(database, station_id="node/3")

    overrides = (await client.get("/overrides?ids=node/1")).json()

    assert [override["stationId"] for override in overrides] == ["node/1"]
