import pytest

from tests.support.app_client import get_nearest_station
from tests.support.factories import DEVICE_ID, OTHER_DEVICE_ID, build_report, get_date
from tests.support.rows import insert_report

pytestmark = pytest.mark.usefixtures("stored_stations")


async def list_field(client, field):
    return [report[field] for report in (await client.get("/stations/node/1/reports")).json()]


@pytest.mark.parametrize("station_id", ["node/1", "node%2F1"])
async def test_shows_no_id_note_or_position(client, station_id):
    stored = (await client.post("/reports", json=build_report(note="Private"))).json()

    response = await client.get(f"/stations/{station_id}/reports")

    assert response.json() == [
        {
            "type": "closed",
            "seenOn": stored["seenOn"],
            "createdAt": stored["createdAt"],
            "reporterIndex": 0,
        }
    ]


async def test_search_carries_the_same_list(client, database):
    insert_report(database, days_ago=1)
    insert_report(database, type="other")

    reports = (await client.get("/stations/node/1/reports")).json()

    assert (await get_nearest_station(client))["reports"] == reports


async def test_leaves_out_moderated_reports(client, database):
    insert_report(database, state="resolved")
    insert_report(database, state="rejected")

    assert await list_field(client, "type") == []


async def test_covers_the_last_180_days(client, database):
    insert_report(database, days_ago=180)
    insert_report(database, days_ago=181)

    assert await list_field(client, "seenOn") == [get_date(days_ago=180)]


async def test_keeps_the_newest_twenty_of_each_type(client, database):
    for days_ago in range(25):
        insert_report(database, type="other", days_ago=days_ago)
    insert_report(database, type="closed", days_ago=30)

    expected_dates = [get_date(days_ago=days_ago) for days_ago in [*range(20), 30]]
    assert await list_field(client, "seenOn") == expected_dates


@pytest.mark.parametrize(
    "device_ids",
    [(DEVICE_ID, OTHER_DEVICE_ID, DEVICE_ID), (OTHER_DEVICE_ID, DEVICE_ID, OTHER_DEVICE_ID)],
)
async def test_numbers_devices_without_revealing_their_order(client, database, device_ids):
    for days_ago, device_id in enumerate(device_ids):
        insert_report(database, device_id=device_id, days_ago=days_ago)

    assert await list_field(client, "reporterIndex") == [0, 1, 0]
