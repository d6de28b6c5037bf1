"""How searches cause tiles to be fetched."""

import asyncio
from datetime import timedelta

import pytest

from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.osm.source import SourceError
from dumpscout.stations import tile_queue
from tests.support.app_client import get_error, open_app_client, search_station_ids, search_stations
from tests.support.factories import EXPIRED_AGE, TILE, build_element, build_record
from tests.support.rows import count_rows, end_pause, insert_past_queries, list_stored_ids
from tests.support.waiting import wait_in_background_until


async def test_fetches_a_missing_tile_with_a_margin(client, source):
    source.elements = [build_element(1)]

    assert await search_station_ids(client) == ["node/1"]
    assert source.boxes == [BoundingBox(39.95, -108.05, 44.05, -103.95)]


async def test_caches_a_tile_that_has_no_stations(client, source):
    await search_stations(client)

    assert await search_station_ids(client) == []
    assert len(source.boxes) == 1


async def test_fetches_adjacent_tiles_in_one_query(client, source):
    await search_stations(client, lat=44, lon=-104)

    assert source.boxes == [BoundingBox(39.95, -108.05, 48.05, -99.95)]


async def test_fetches_only_the_missing_tiles_of_a_search(client, source, store_stations):
    await store_stations(tiles=[TILE])

    await search_stations(client, lat=44)

    assert source.boxes == [BoundingBox(43.95, -108.05, 48.05, -103.95)]


async def test_simultaneous_searches_share_one_query(client, source):
    source.elements = [build_element(1)]

    results = await asyncio.gather(*(search_station_ids(client) for _ in range(30)))

    assert results == [["node/1"]] * 30
    assert len(source.boxes) == 1


async def test_fetch_outlives_the_search_that_started_it(client, database, source, monkeypatch):
    monkeypatch.setattr(tile_queue, "TILE_WAIT_SECONDS", 0.01)
    source.elements = [build_element(1)]
    source.may_reply.clear()
    assert get_error(await search_stations(client)) == (503, "source_unavailable")

    source.may_reply.set()

    await wait_in_background_until(lambda: list_stored_ids(database) == ["node/1"])
    assert len(source.boxes) == 1


async def test_serves_an_expired_tile_while_it_is_refreshed(
    client, database, source, store_stations
):
    await store_stations(build_record("node/1"), age=EXPIRED_AGE)
    source.elements = [build_element(2, lat=42.1)]
    source.may_reply.clear()
    assert await search_station_ids(client) == ["node/1"]

    source.may_reply.set()

    await wait_in_background_until(lambda: list_stored_ids(database) == ["node/2"])


async def test_does_not_refresh_a_tile_before_it_expires(client, source, store_stations):
    await store_stations(tiles=[TILE], age=timedelta(hours=23))

    await search_stations(client)
    await search_stations(client, lat=38)

    assert [box.south for box in source.boxes] == [35.95]


async def test_fetches_a_missing_tile_before_an_expired_one(client, source, store_stations):
    await store_stations(tiles=[TILE], age=EXPIRED_AGE)
    source.may_reply.clear()
    first_search = asyncio.create_task(search_stations(client, lat=46))
    await wait_in_background_until(lambda: source.boxes)

    await search_stations(client, lat=42)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(tile_queue, "TILE_WAIT_SECONDS", 0)
        await search_stations(client, lat=38)
    source.may_reply.set()
    await first_search

    await wait_in_background_until(lambda: len(source.boxes) == 3)
    assert [box.south for box in source.boxes] == [43.95, 35.95, 39.95]


@pytest.mark.parametrize("error", [SourceError("HTTP 504"), KeyError("unexpected")])
async def test_failure_gives_a_503_with_the_pause_as_retry_after(client, source, error):
    source.error = error

    response = await search_stations(client)

    assert get_error(response) == (503, "source_unavailable")
    assert 20 <= int(response.headers["Retry-After"]) <= 30


async def test_failure_pauses_queries_for_every_tile(client, source):
    source.error = SourceError("HTTP 429")
    await search_stations(client)
    source.error = None

    assert get_error(await search_stations(client, lat=38)) == (503, "source_unavailable")
    assert len(source.boxes) == 1


async def test_queries_resume_after_the_pause(client, database, source):
    source.error = SourceError("HTTP 429")
    await search_stations(client)
    source.error = None

    end_pause(database)

    assert await search_station_ids(client) == []


async def test_missing_tile_may_use_the_last_query_of_the_day(client, database):
    insert_past_queries(database, 99)

    assert await search_station_ids(client) == []


async def test_runs_no_query_beyond_the_daily_limit(client, database, source):
    insert_past_queries(database, 100)

    assert get_error(await search_stations(client)) == (503, "source_unavailable")
    assert source.boxes == []


async def test_forgets_queries_after_a_day(client, database):
    insert_past_queries(database, 100, age=EXPIRED_AGE)

    assert await search_station_ids(client) == []
    assert count_rows(database, "overpass_queries") == 1


async def test_source_without_a_limit_is_always_queried(database, database_url, source):
    insert_past_queries(database, 200)

    async with open_app_client(database_url, source, overpass_daily_query_limit=None) as client:
        assert await search_station_ids(client) == []
