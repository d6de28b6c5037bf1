import pytest

from tests.support.factories import DEVICE_ID, build_confirmation, get_date
from tests.support.rows import insert_confirmation, insert_report


async def get_summary(client):
    summary = (await client.get("/stations/node/1/confirmations")).json()
    return summary["confirmedOn"], summary["confirmationCount"]


async def test_station_starts_unconfirmed(client):
    assert await get_summary(client) == (None, 0)


async def test_counts_a_confirmation_at_once(client, stored_stations):
    await client.post("/confirmations", json=build_confirmation(seenOn=get_date(days_ago=2)))

    assert await get_summary(client) == (get_date(days_ago=2), 1)


async def test_counts_each_device_once(client, database):
    insert_confirmation(database, device_id=DEVICE_ID, days_ago=5)
    insert_confirmation(database, device_id=DEVICE_ID, days_ago=1)
    insert_confirmation(database, days_ago=3)

    assert await get_summary(client) == (get_date(days_ago=1), 2)


@pytest.mark.parametrize(("days_ago", "expected_count"), [(90, 1), (91, 0)])
async def test_count_covers_90_days_and_the_date_has_no_limit(
    client, database, days_ago, expected_count
):
    insert_confirmation(database, days_ago=days_ago)

    assert await get_summary(client) == (get_date(days_ago=days_ago), expected_count)


@pytest.mark.parametrize("report_type", ["closed", "not_a_dump_station"])
async def test_counts_only_confirmations_later_than_a_contradicting_report(
    client, database, report_type
):
    insert_report(database, type=report_type, days_ago=5)
    for days_ago in (6, 5, 4):
        insert_confirmation(database, days_ago=days_ago)

    assert await get_summary(client) == (get_date(days_ago=4), 1)


@pytest.mark.parametrize(
    "report", [{"type": "fee_wrong"}, {"state": "rejected"}, {"station_id": "node/2"}]
)
async def test_other_reports_do_not_contradict(client, database, report):
    insert_confirmation(database, days_ago=1)
    insert_report(database, **report)

    assert await get_summary(client) == (get_date(days_ago=1), 1)
