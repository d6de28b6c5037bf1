"""The behavior that reports and confirmations share."""

import asyncio
from collections import Counter

import pytest
from sqlalchemy import func, select, text

from dumpscout import database as database_module
from dumpscout.locks import STATION_IDS_LOCK
from tests.support.app_client import get_error
from tests.support.factories import BODY_BUILDERS, DEVICE_ID, OTHER_DEVICE_ID, get_date
from tests.support.rows import count_rows

pytestmark = [
    pytest.mark.usefixtures("stored_stations"),
    pytest.mark.parametrize("path", BODY_BUILDERS),
]

DUPLICATE_CODES = {"/reports": "duplicate_report", "/confirmations": "duplicate_confirmation"}


@pytest.fixture
def table_name(path):
    return path.removeprefix("/")


@pytest.fixture
def submit(client, path):
    return lambda **fields: client.post(path, json=BODY_BUILDERS[path](**fields))


@pytest.fixture
async def stored(submit):
    return (await submit()).json()


async def test_retry_returns_the_stored_row(database, stored, submit, table_name):
    response = await submit(id=stored["id"])

    assert (response.status_code, response.json()) == (201, stored)
    assert count_rows(database, table_name) == 1


async def test_retry_succeeds_after_the_station_is_gone(store_stations, stored, submit):
    await store_stations()

    assert (await submit(id=stored["id"])).status_code == 201


async def test_id_of_another_device_reveals_nothing(path, stored, submit):
    response = await submit(id=stored["id"], deviceId=OTHER_DEVICE_ID)

    assert get_error(response) == (409, DUPLICATE_CODES[path])
    assert DEVICE_ID not in response.text


@pytest.mark.parametrize(("age", "expected_status"), [("23:59:00", 409), ("24:01:00", 201)])
async def test_duplicate_window_is_24_hours(
    database, stored, submit, table_name, age, expected_status
):
    database.execute(text(f"UPDATE {table_name} SET created_at = now() - interval '{age}'"))

    assert (await submit()).status_code == expected_status


@pytest.mark.parametrize("fields", [{"deviceId": OTHER_DEVICE_ID}, {"stationId": "node/2"}])
async def test_another_device_or_station_is_no_duplicate(stored, submit, fields):
    assert (await submit(**fields)).status_code == 201


async def test_twenty_simultaneous_duplicates_give_one_201(submit):
    responses = await asyncio.gather(*(submit() for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}


async def test_simultaneous_retries_all_succeed(database, submit, table_name):
    responses = await asyncio.gather(*(submit(id="a" * 21) for _ in range(10)))

    assert {response.status_code for response in responses} == {201}
    assert count_rows(database, table_name) == 1


async def test_unknown_station_gives_404(submit):
    assert get_error(await submit(stationId="node/999")) == (404, "station_not_found")


@pytest.mark.parametrize(("days_ahead", "expected_status"), [(1, 201), (2, 422)])
async def test_seen_on_may_be_one_day_ahead(submit, days_ahead, expected_status):
    response = await submit(seenOn=get_date(days_ago=-days_ahead))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "a" * 20),
        ("id", "a" * 65),
        ("deviceId", "a" * 21 + "\n"),
        ("stationId", "node/1' OR '1'='1"),
        ("seenOn", "2025-02-30"),
    ],
)
async def test_names_the_invalid_field(submit, field, value):
    response = await submit(**{field: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"{field}: ")


async def test_blocked_write_times_out_and_stores_nothing(
    database, submit, table_name, monkeypatch
):
    monkeypatch.setattr(database_module, "WRITE_TIMEOUT_SECONDS", 0.2)
    database.execute(select(func.pg_advisory_lock(STATION_IDS_LOCK)))

    response = await submit()
    database.execute(select(func.pg_advisory_unlock(STATION_IDS_LOCK)))

    assert get_error(response) == (503, "database_unavailable")
    assert count_rows(database, table_name) == 0


async def test_device_lists_only_its_own_rows(client, path, stored, submit):
    await submit(deviceId=OTHER_DEVICE_ID)

    assert (await client.get(f"/devices/{DEVICE_ID}{path}")).json() == [stored]


async def test_withdrawal_deletes_the_row(client, database, path, stored, table_name):
    response = await client.delete(f"{path}/{stored['id']}", headers={"X-Device-Id": DEVICE_ID})

    assert response.status_code == 204
    assert count_rows(database, table_name) == 0


async def test_another_device_cannot_withdraw(client, database, path, stored, table_name):
    headers = {"X-Device-Id": OTHER_DEVICE_ID}

    response = await client.delete(f"{path}/{stored['id']}", headers=headers)

    assert get_error(response) == (404, "not_found")
    assert count_rows(database, table_name) == 1


async def test_withdrawal_needs_the_device_header(client, path, stored):
    response = await client.delete(f"{path}/{stored['id']}")

    assert response.json() == {"code": "invalid_request", "message": "X-Device-Id: Field required"}
