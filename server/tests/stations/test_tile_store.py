import pytest

from tests.support.factories import TILE, build_record
from tests.support.rows import (
    insert_confirmation,
    insert_override,
    insert_report,
    list_stored_ids,
    select_values,
)

# TILE ends at 44° N.
INSIDE_LAT, MARGIN_LAT = 43.9999, 44.0001


def insert_activity(database, station_id):
    insert_report(database, station_id=station_id)
    insert_confirmation(database, station_id=station_id)
    insert_override(database, station_id=station_id)


def list_activity_station_ids(database):
    return [
        station_id
        for table_name in ("reports", "confirmations", "station_overrides")
        for station_id in select_values(database, f"SELECT station_id FROM {table_name}")
    ]


async def test_replaces_only_the_given_tiles(database, store_stations):
    await store_stations(build_record("node/1"), build_record("node/2", lat=46))

    await store_stations(build_record("node/3", lat=41), tiles=[TILE])

    assert list_stored_ids(database) == ["node/2", "node/3"]


async def test_ignores_a_new_station_in_the_margin(database, store_stations):
    await store_stations(build_record("node/1", lat=MARGIN_LAT), tiles=[TILE])

    assert list_stored_ids(database) == []


@pytest.mark.parametrize(
    ("old_lat", "new_lat"), [(INSIDE_LAT, MARGIN_LAT), (MARGIN_LAT, INSIDE_LAT)]
)
async def test_follows_a_station_across_the_edge(database, store_stations, old_lat, new_lat):
    await store_stations(build_record("node/1", lat=old_lat))

    await store_stations(build_record("node/1", lat=new_lat), tiles=[TILE])

    assert select_values(database, "SELECT lat FROM stations") == [new_lat]


async def test_keeps_the_activity_of_a_deleted_station(database, store_stations):
    await store_stations(build_record("node/1"))
    insert_activity(database, "node/1")

    await store_stations(build_record("node/2", lat=42.001))

    assert list_activity_station_ids(database) == ["node/1"] * 3


@pytest.mark.parametrize(
    ("old_record", "new_record"),
    [
        pytest.param(
            build_record("node/1", merged_ids=["node/2"]),
            build_record("node/2", lat=42.0008),
            id="lane deleted",
        ),
        pytest.param(
            build_record("way/1"),
            build_record("node/2", lat=42.003, merged_ids=["way/1"]),
            id="campground's station gets a node",
        ),
        pytest.param(build_record("node/1"), build_record("way/2", lat=42.0001), id="redrawn"),
        pytest.param(
            build_record("node/1", lat=INSIDE_LAT, merged_ids=["node/2"]),
            build_record("node/2", lat=MARGIN_LAT),
            id="successor in the next tile",
        ),
        pytest.param(
            build_record("way/1", lat=MARGIN_LAT),
            build_record("node/2", lat=INSIDE_LAT, merged_ids=["way/1"]),
            id="predecessor in the next tile",
        ),
    ],
)
async def test_moves_activity_to_the_new_id(database, store_stations, old_record, new_record):
    await store_stations(old_record)
    insert_activity(database, old_record.facts.id)

    await store_stations(new_record, tiles=[TILE])

    assert list_stored_ids(database) == [new_record.facts.id]
    assert list_activity_station_ids(database) == [new_record.facts.id] * 3


async def test_does_not_move_activity_between_two_stations_of_a_campground(
    database, store_stations
):
    second_station = build_record("node/2", lat=42.003, merged_ids=["way/9"])
    await store_stations(build_record("node/1", merged_ids=["way/9"]), second_station)
    insert_activity(database, "node/1")

    await store_stations(second_station)

    assert list_activity_station_ids(database) == ["node/1"] * 3


async def test_keeps_both_overrides_when_stations_merge(database, store_stations):
    await store_stations(build_record("node/1"), build_record("node/2", lat=42.001))
    insert_override(database, station_id="node/1", status="open")
    insert_override(database, station_id="node/2", status="closed")

    await store_stations(build_record("node/1", merged_ids=["node/2"]))

    statuses = select_values(database, "SELECT status FROM station_overrides ORDER BY station_id")
    assert statuses == ["open", "closed"]
