import pytest

from tests.support.app_client import get_error
from tests.support.rows import insert_override


def join_ids(count):
    return ",".join(f"node/{number}" for number in range(count))


async def test_returns_the_overrides_of_the_requested_stations(client, database):
    insert_override(database, station_id="node/1", note="Capped", set_at="2025-06-01T12:00:00Z")
    insert_override(database, station_id="node/2")

    response = await client.get("/overrides", params={"ids": "node/1, way/7,node/1"})

    assert response.json() == [
        {
            "stationId": "node/1",
            "status": "closed",
            "setAt": "2025-06-01T12:00:00Z",
            "note": "Capped",
        }
    ]


@pytest.mark.parametrize("id_count", [0, 200])
async def test_accepts_up_to_200_ids(client, id_count):
    assert (await client.get("/overrides", params={"ids": join_ids(id_count)})).json() == []


@pytest.mark.parametrize(
    "ids", [pytest.param(join_ids(201), id="201 ids"), "node/1,123", "node/1\0"]
)
async def test_refuses_invalid_ids(client, ids):
    response = await client.get("/overrides", params={"ids": ids})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith("ids: ")
