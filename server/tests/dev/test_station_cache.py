import pytest
from sqlalchemy import text

from dev.station_cache import reset_station_cache
from tests.support.factories import build_record
from tests.support.rows import count_rows, insert_report

URL = "https://a.example/api/interpreter"
OTHER_URL = "https://b.example/api/interpreter"


@pytest.fixture(autouse=True)
def drop_dev_schema(database):
    yield
    database.execute(text("DROP SCHEMA dev CASCADE"))


@pytest.mark.parametrize(
    ("first_url", "second_url", "expected_count"),
    [(URL, URL, 1), (URL, OTHER_URL, 0), (URL, None, 0), (None, URL, 0), (None, None, 0)],
)
async def test_keeps_the_cache_only_for_the_same_overpass_url(
    database, store_stations, first_url, second_url, expected_count
):
    reset_station_cache(database, overpass_url=first_url)
    await store_stations(build_record("node/1"))

    reset_station_cache(database, overpass_url=second_url)

    assert count_rows(database, "stations") == expected_count


def test_keeps_reports(database):
    insert_report(database)

    reset_station_cache(database, overpass_url=None)

    assert count_rows(database, "reports") == 1
