import pytest

from dumpscout.stations.schemas import Station
from tests.support.app_client import (
    get_error,
    get_nearest_station,
    search_station_ids,
    search_stations,
)
from tests.support.factories import LAT, LON, build_record, get_date
from tests.support.rows import insert_confirmation, insert_override, insert_report


async def test_lists_stations_nearest_first(client, store_stations):
    await store_stations(
        build_record("node/1", lat=LAT + 0.2),
        build_record("node/2", lon=LON + 0.1),
        build_record("node/3", lat=LAT - 0.1),
    )

    assert await search_station_ids(client) == ["node/2", "node/3", "node/1"]


@pytest.mark.parametrize(
    ("lat_offset", "lon_offset", "expected_ids"),
    [(0.361, 0, ["node/1"]), (0.363, 0, []), (0, -0.486, ["node/1"]), (0.3, 0.4, [])],
)
async def test_cuts_off_at_the_radius(client, store_stations, lat_offset, lon_offset, expected_ids):
    await store_stations(build_record("node/1", lat=LAT + lat_offset, lon=LON + lon_offset))

    assert await search_station_ids(client, radius_miles=25) == expected_ids


async def test_finds_stations_in_neighboring_tiles(client, store_stations):
    await store_stations(
        build_record("node/1", lat=43.99, lon=-104.01), build_record("node/2", lat=44.1, lon=-103.9)
    )

    assert await search_station_ids(client, lat=44, lon=-104) == ["node/1", "node/2"]


async def test_finds_a_station_across_the_antimeridian(client, store_stations):
    await store_stations(build_record("node/1", lat=51.6, lon=-178.7))

    assert await search_station_ids(client, lat=51.95, lon=179.6, radius_miles=100) == ["node/1"]


async def test_returns_the_nearest_thousand(client, store_stations):
    await store_stations(*(build_record(f"node/{n}", lat=LAT + n / 10_000) for n in range(1001)))

    assert await search_station_ids(client) == [f"node/{n}" for n in range(1000)]


async def test_response_is_what_the_station_model_would_write(client, database, store_stations):
    await store_stations(build_record("node/1", name='Café "}{" 🚐', opening_hours="08:00-16:00"))
    insert_report(database, days_ago=3)
    insert_confirmation(database)
    insert_override(database, note="Capped")

    station = await get_nearest_station(client)

    assert station == Station.model_validate(station).model_dump(mode="json")


@pytest.mark.parametrize(
    ("insert_row", "field"),
    [
        (insert_report, "reports"),
        (insert_confirmation, "confirmedOn"),
        (insert_override, "statusOverride"),
    ],
)
async def test_shows_new_activity_at_once(client, database, stored_stations, insert_row, field):
    assert not (await get_nearest_station(client))[field]

    insert_row(database)

    assert (await get_nearest_station(client))[field]


async def test_includes_current_reports_confirmations_and_override(
    client, database, stored_stations
):
    await search_stations(client)
    insert_report(database, type="fee_wrong")
    insert_confirmation(database)
    insert_override(database, status="seasonal")

    station = await get_nearest_station(client)

    assert [report["type"] for report in station["reports"]] == ["fee_wrong"]
    assert (station["confirmedOn"], station["confirmationCount"]) == (get_date(), 1)
    assert station["statusOverride"]["status"] == "seasonal"


async def test_leaves_out_the_activity_of_other_stations(client, database, stored_stations):
    insert_report(database, station_id="node/2", type="other")
    insert_confirmation(database, station_id="node/2")
    insert_override(database, station_id="node/2")

    station = await get_nearest_station(client)

    assert station["reports"] == []
    assert (station["confirmedOn"], station["confirmationCount"]) == (None, 0)
    assert station["statusOverride"] is None


async def test_includes_the_schedule_in_the_station_time_zone(client, store_stations):
    await store_stations(build_record("node/1", opening_hours="08:00-16:00"))

    periods = (await get_nearest_station(client))["schedule"]["periods"]

    opening_times = {period["startsAt"][11:] for period in periods[1:] if period["state"] == "open"}
    assert opening_times in (
        {"08:00:00-07:00"},
        {"08:00:00-06:00"},
        {"08:00:00-07:00", "08:00:00-06:00"},
    )


async def test_has_no_schedule_for_the_office_hours_of_a_campground(client, store_stations):
    await store_stations(build_record("node/1", opening_hours="24/7", is_facility_hours=True))

    assert (await get_nearest_station(client))["schedule"] is None


async def test_has_no_schedule_when_the_hours_omit_the_season(client, store_stations):
    await store_stations(build_record("node/1", opening_hours="24/7", is_seasonal=True))

    assert (await get_nearest_station(client))["schedule"] is None


async def test_compresses_the_response(client, stored_stations):
    assert (await search_stations(client)).headers["Content-Encoding"] == "gzip"


async def test_refuses_a_center_outside_coverage_without_a_query(client, source):
    response = await search_stations(client, lat=25.67, lon=-100.31)

    assert get_error(response) == (422, "outside_coverage")
    assert source.boxes == []


@pytest.mark.parametrize(
    ("query", "parameter"),
    [
        ("lon=-106&radiusMiles=25", "lat"),
        ("lat=NaN&lon=-106&radiusMiles=25", "lat"),
        ("lat=91&lon=-106&radiusMiles=25", "lat"),
        ("lat=42&lon=-181&radiusMiles=25", "lon"),
        ("lat=42&lon=west&radiusMiles=25", "lon"),
        ("lat=42&lon=-106", "radiusMiles"),
        ("lat=42&lon=-106&radiusMiles=0", "radiusMiles"),
        ("lat=42&lon=-106&radiusMiles=100.1", "radiusMiles"),
        ("lat=42&lon=-106&radiusMiles=inf", "radiusMiles"),
    ],
)
async def test_names_the_invalid_parameter(client, query, parameter):
    response = await client.get(f"/stations?{query}")

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"{parameter}: ")
