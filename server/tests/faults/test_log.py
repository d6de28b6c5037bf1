"""What `uvicorn dumpscout.main:app` writes to its log."""

import pytest
from sqlalchemy import text

from dev.api_process import wait_until
from tests.support.app_client import get_error, search_stations
from tests.support.factories import DEVICE_ID, build_report

REPORT = build_report(
    type="location_wrong", note="Private note", proposedLat=42.00123, proposedLon=-106.00456
)
PRIVATE_VALUES = [REPORT["id"], DEVICE_ID, "Private note", "node/1", "42.00123", "106.00456"]

pytestmark = pytest.mark.usefixtures("stored_stations")


@pytest.fixture
def read_log_until(api):
    """Waits for a line, and returns what has been logged since the test started."""
    offset = len(api.read_log())

    def read_until(line):
        wait_until(lambda: line in api.read_log()[offset:])
        return api.read_log()[offset:]

    return read_until


def list_private_values(log):
    return [value for value in PRIVATE_VALUES if value in log]


@pytest.fixture
def failing_insert(database):
    """PostgreSQL quotes the whole row when it reports a violated constraint."""
    database.execute(text("ALTER TABLE reports ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    database.execute(text("ALTER TABLE reports DROP CONSTRAINT always_fails"))


async def test_requests_are_logged_by_route_template(client, read_log_until):
    await search_stations(client, lat=42.00123, lon=-106.00456)
    await client.post("/reports", json=REPORT)
    await client.get("/stations/node/1/reports")
    await client.get(f"/devices/{DEVICE_ID}/unknown")
    await client.delete(f"/reports/{REPORT['id']}", headers={"X-Device-Id": DEVICE_ID})
    await client.delete(f"/devices/{DEVICE_ID}")

    assert list_private_values(read_log_until("DELETE /devices/{deviceId} 204")) == []


async def test_unexpected_error_is_logged_without_its_values(
    client, read_log_until, failing_insert
):
    response = await client.post("/reports", json=REPORT)

    assert get_error(response) == (500, "internal_error")
    log = read_log_until("POST /reports 500")
    assert "psycopg.errors.CheckViolation" in log
    assert list_private_values(log) == []


async def test_websocket_handshake_is_logged_without_its_url(client, read_log_until):
    headers = {
        "Connection": "Upgrade",
        "Upgrade": "websocket",
        "Sec-WebSocket-Key": "A" * 22 + "==",
        "Sec-WebSocket-Version": "13",
    }

    await client.get(f"/devices/{DEVICE_ID}/reports", headers=headers)

    assert list_private_values(read_log_until("connection rejected")) == []
