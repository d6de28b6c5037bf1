import asyncio
from datetime import UTC, datetime, timedelta

import hypothesis
import pytest
from sqlalchemy import delete

from dev.databases import create_temporary_database, get_database_url
from dumpscout.database import Base, create_fetch_engine, create_sync_engine
from dumpscout.stations.tile_store import replace_tiles
from dumpscout.stations.tiles import list_coverage_tiles
from tests.support.app_client import open_app_client
from tests.support.factories import build_record
from tests.support.fake_source import FakeSource

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_database_url()) as database_url:
        yield database_url


@pytest.fixture
def database(database_url):
    """An autocommit connection to the test database, whose tables start empty."""
    with create_sync_engine(database_url).connect() as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT")
        for table in Base.metadata.sorted_tables:
            connection.execute(delete(table))
        yield connection


@pytest.fixture
def fetch_engine(database, database_url):
    return create_fetch_engine(database_url)


@pytest.fixture
def store_stations(fetch_engine):
    """Stores records as a fetch of `tiles` would. By default, that is all of coverage."""

    async def store(*records, tiles=None, age=timedelta()):
        async with fetch_engine.begin() as connection:
            await replace_tiles(
                connection,
                tiles or list_coverage_tiles(),
                records,
                fetched_at=datetime.now(UTC) - age,
            )

    return store


@pytest.fixture
def stored_stations(store_stations):
    """node/1 at the default position, and node/2 about 11 km north of it."""
    asyncio.run(store_stations(build_record("node/1"), build_record("node/2", lat=42.1)))


@pytest.fixture
def source():
    return FakeSource()


@pytest.fixture
async def client(database, database_url, source):
    async with open_app_client(database_url, source) as client:
        yield client
