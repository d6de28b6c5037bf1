import json
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.app_client import get_error
from tests.support.factories import DEVICE_ID, LAT, LON, build_report
from tests.support.rows import insert_report

pytestmark = pytest.mark.usefixtures("stored_stations")


def post_report(client, **fields):
    # Unlike httpx, json.dumps can write NaN and lone surrogates.
    return client.post(
        "/reports",
        content=json.dumps(build_report(**fields)),
        headers={"Content-Type": "application/json"},
    )


async def test_returns_the_stored_report(client):
    report = build_report(type="location_wrong", note="Gate", proposedLat=42.001, proposedLon=LON)

    response = await client.post("/reports", json=report)

    created_at = response.json()["createdAt"]
    assert response.status_code == 201
    assert response.json() == report | {"state": "submitted", "createdAt": created_at}


async def test_ignores_the_state_and_creation_time_that_are_sent(client):
    report = (await post_report(client, state="resolved", createdAt="2001-01-01T00:00:00Z")).json()

    assert report["state"] == "submitted"
    assert datetime.now(UTC) - datetime.fromisoformat(report["createdAt"]) < timedelta(minutes=5)


async def test_same_type_twice_in_a_day_is_a_duplicate(client):
    await post_report(client)

    assert get_error(await post_report(client)) == (409, "duplicate_report")


async def test_another_type_is_no_duplicate(client):
    await post_report(client, type="closed")

    assert (await post_report(client, type="fee_wrong")).status_code == 201


@pytest.mark.parametrize("note", ["🚐" * 500, "'); DROP TABLE reports; -- %s\n<b>é</b>"])
async def test_stores_the_note_unchanged(client, note):
    assert (await post_report(client, note=note)).json()["note"] == note


async def test_accepts_a_location_just_within_2_km(client):
    response = await post_report(
        client, type="location_wrong", proposedLat=LAT + 0.0179, proposedLon=LON
    )

    assert response.status_code == 201


async def test_refuses_a_location_just_beyond_2_km(client):
    response = await post_report(
        client, type="location_wrong", proposedLat=LAT + 0.0181, proposedLon=LON
    )

    assert get_error(response) == (422, "location_too_far")


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"type": "broken"}, "type"),
        ({"note": "🚐" * 501}, "note"),
        ({"note": "a\0b"}, "note"),
        ({"note": "a\ud83db"}, "note"),
        ({"type": "location_wrong", "proposedLat": LAT}, "proposedLon"),
        ({"type": "location_wrong", "proposedLon": LON}, "proposedLat"),
        ({"type": "location_wrong", "proposedLat": float("nan"), "proposedLon": 0}, "proposedLat"),
        ({"type": "location_wrong", "proposedLat": 0, "proposedLon": 10**400}, "proposedLon"),
        ({"type": "closed", "proposedLat": LAT, "proposedLon": LON}, "location_wrong"),
    ],
)
async def test_names_the_invalid_field(client, fields, field_name):
    response = await post_report(client, **fields)

    assert get_error(response) == (422, "invalid_request")
    assert field_name in response.json()["message"]


@pytest.mark.parametrize("state", ["resolved", "rejected"])
async def test_moderated_report_cannot_be_withdrawn(client, database, state):
    report_id = insert_report(database, device_id=DEVICE_ID, state=state)

    response = await client.delete(f"/reports/{report_id}", headers={"X-Device-Id": DEVICE_ID})

    assert get_error(response) == (409, "already_moderated")


async def test_device_sees_the_moderator_decision(client, database):
    insert_report(database, device_id=DEVICE_ID, state="rejected")

    reports = (await client.get(f"/devices/{DEVICE_ID}/reports")).json()

    assert [report["state"] for report in reports] == ["rejected"]
