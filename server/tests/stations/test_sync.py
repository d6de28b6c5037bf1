import pytest

from dumpscout.osm.source import SourceError
from dumpscout.stations import query_budget
from dumpscout.stations.sync import SyncProgress, partition_within_budget, sync_tiles
from dumpscout.stations.tile_fetcher import TileFetcher
from dumpscout.stations.tiles import get_tile, list_coverage_tiles
from tests.support.factories import EXPIRED_AGE

# From south to north, with no two adjacent.
SEPARATE_TILES = [get_tile(lat, -106) for lat in (34, 42, 50, 58)]


@pytest.fixture
def run_sync(fetch_engine, source):
    def run(daily_query_limit=100, on_progress=lambda progress: None):
        fetcher = TileFetcher(fetch_engine, source, daily_query_limit)
        return sync_tiles(fetcher, on_progress=on_progress)

    return run


@pytest.fixture
async def four_missing_tiles(store_stations):
    await store_stations(tiles=set(list_coverage_tiles()) - set(SEPARATE_TILES))


@pytest.mark.parametrize("query_count", [75, 40])
def test_all_of_coverage_fits_in_the_budget(query_count):
    groups = partition_within_budget(list_coverage_tiles(), query_count=query_count)

    assert len(groups) <= query_count


def test_large_budget_gives_one_query_per_tile():
    tiles = list_coverage_tiles()

    assert len(partition_within_budget(tiles, query_count=1000)) == len(tiles)


async def test_reports_progress_after_each_query(four_missing_tiles, run_sync):
    fetched_counts = []

    await run_sync(on_progress=lambda progress: fetched_counts.append(progress.fetched_count))

    assert fetched_counts == [0, 1, 2, 3, 4]


async def test_stops_at_three_quarters_of_the_limit(four_missing_tiles, run_sync):
    result = await run_sync(daily_query_limit=4)

    assert result == SyncProgress(due_count=4, fetched_count=3, has_reached_limit=True)


async def test_resumes_where_it_stopped(four_missing_tiles, run_sync, source):
    await run_sync(daily_query_limit=4)

    await run_sync()

    assert [box.south for box in source.boxes] == [31.95, 39.95, 47.95, 55.95]


async def test_fetches_missing_tiles_before_expired_ones(run_sync, source, store_stations):
    await store_stations(tiles=set(list_coverage_tiles()) - {SEPARATE_TILES[1]})
    await store_stations(tiles=[SEPARATE_TILES[0]], age=EXPIRED_AGE)

    await run_sync()

    assert [box.south for box in source.boxes] == [39.95, 31.95]


async def test_stops_after_three_groups_fail(four_missing_tiles, run_sync, source, monkeypatch):
    monkeypatch.setattr(query_budget, "MIN_PAUSE_SECONDS", 0.05)
    source.error = SourceError("HTTP 504")

    result = await run_sync()

    assert result == SyncProgress(due_count=4, failure_count=3)
    assert [box.south for box in source.boxes] == [31.95, 39.95, 47.95]
