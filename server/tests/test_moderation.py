"""Runs the SQL of docs/moderation.md as it is written there."""

import re

import pytest
from sqlalchemy.exc import IntegrityError

from dev.databases import SERVER_DIRECTORY
from tests.support.app_client import get_nearest_station
from tests.support.factories import DEVICE_ID, LAT, LON
from tests.support.rows import insert_override, insert_report, select_values

DOCUMENT = (SERVER_DIRECTORY.parent / "docs" / "moderation.md").read_text(encoding="utf-8")

pytestmark = pytest.mark.usefixtures("stored_stations")


def get_sql(heading):
    sql = re.search(rf"^## {heading}$.*?```sql\n(.*?)```", DOCUMENT, re.DOTALL | re.MULTILINE)[1]
    return sql.replace("node/123", "node/1")


def read_queue(database):
    return database.exec_driver_sql(get_sql("Read the queue")).all()


def test_queue_describes_a_report(database):
    report_id = insert_report(database, note="Chained off")

    [row] = read_queue(database)

    assert (row.report_id, row.type, row.note) == (report_id, "closed", "Chained off")
    assert (row.station_title, row.map_url) == ("Sage Flat", "https://www.openstreetmap.org/node/1")
    assert (row.proposed_map_url, row.moved_meters) == (None, None)


def test_queue_shows_how_far_a_location_moved(database):
    insert_report(database, type="location_wrong", proposed_lat=LAT + 0.01, proposed_lon=LON + 0.01)

    [row] = read_queue(database)

    assert row.moved_meters == 1385
    assert row.proposed_map_url == "https://www.openstreetmap.org/?mlat=42.01&mlon=-105.99"


def test_queue_puts_the_most_devices_first(database):
    for _ in range(3):
        insert_report(database, type="closed", device_id=DEVICE_ID)
    for _ in range(2):
        insert_report(database, type="other")

    agreement = [(row.type, row.device_count) for row in read_queue(database)]

    assert agreement == [("other", 2)] * 2 + [("closed", 1)] * 3


def test_queue_leaves_out_moderated_reports(database):
    insert_report(database)
    insert_report(database, state="rejected")

    assert [row.device_count for row in read_queue(database)] == [1]


def test_queue_keeps_the_report_of_a_station_that_is_gone(database):
    insert_report(database, station_id="node/999")

    assert [row.station_title for row in read_queue(database)] == [None]


async def test_closing_sets_the_override_and_resolves_the_closed_reports(client, database):
    insert_override(database, status="open")
    for report_type in ("closed", "not_a_dump_station", "fee_wrong"):
        insert_report(database, type=report_type)

    database.exec_driver_sql(get_sql("Close a station"))

    station = await get_nearest_station(client)
    assert station["statusOverride"]["status"] == "closed"
    assert [report["type"] for report in station["reports"]] == ["fee_wrong"]


def test_resolving_a_fact_affects_one_type_of_one_station(database):
    report_id = insert_report(database, type="fee_wrong")
    insert_report(database, type="closed")
    insert_report(database, type="fee_wrong", station_id="node/2")

    database.exec_driver_sql(get_sql("Resolve a wrong fact"))

    assert select_values(database, "SELECT id FROM reports WHERE state = 'resolved'") == [report_id]


def test_rejecting_affects_one_report(database):
    report_id = insert_report(database)
    insert_report(database)

    database.exec_driver_sql(get_sql("Reject a report").replace("REPORT_ID", report_id))

    assert select_values(database, "SELECT id FROM reports WHERE state = 'rejected'") == [report_id]


async def test_setting_an_override_shows_its_note(client, database):
    database.exec_driver_sql(get_sql("Set an override"))

    override = (await get_nearest_station(client))["statusOverride"]
    assert override["status"] == "seasonal"
    assert override["note"] == "The water is off from October to April."


async def test_clearing_an_override(client, database):
    insert_override(database)

    database.exec_driver_sql(get_sql("Clear an override"))

    assert (await get_nearest_station(client))["statusOverride"] is None


@pytest.mark.parametrize(
    "sql",
    [
        "UPDATE reports SET state = 'Resolved'",
        "INSERT INTO station_overrides (station_id, status) VALUES ('node/1', 'shut')",
        "INSERT INTO station_overrides (station_id, status) VALUES ('123', 'closed')",
    ],
)
def test_mistyped_value_is_rejected(database, sql):
    insert_report(database)

    with pytest.raises(IntegrityError):
        database.exec_driver_sql(sql)
