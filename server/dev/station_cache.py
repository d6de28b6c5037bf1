"""Keeping the station cache in step with the source that the dev entry uses."""

from hashlib import sha256

from sqlalchemy import Column, Connection, MetaData, Table, Text, delete, insert, select
from sqlalchemy.schema import CreateSchema

from dev.fixture_source import FixtureSource
from dumpscout.database import create_fetch_engine
from dumpscout.geography.coverage import get_country_code
from dumpscout.stations.models import OverpassQueryRow, StationRow, TileRow
from dumpscout.stations.tile_fetcher import TileFetcher
from dumpscout.stations.tiles import get_tile

MAX_TILE_SPAN = 8

# In a schema of its own, where Alembic does not compare it with the models.
cached_source = Table("cached_source", MetaData(schema="dev"), Column("url_hash", Text))


def reset_station_cache(connection: Connection, *, overpass_url: str | None) -> None:
    """Empty the cache unless it came from `overpass_url`. Reports and overrides stay.

    A fixture's cache is always emptied, since the file or the samples' dates may have changed.
    """
    connection.execute(CreateSchema("dev", if_not_exists=True))
    cached_source.create(connection, checkfirst=True)
    url_hash = sha256(overpass_url.encode()).hexdigest() if overpass_url else None
    if url_hash and url_hash == connection.scalar(select(cached_source.c.url_hash)):
        return
    for table in (StationRow, TileRow, OverpassQueryRow, cached_source):
        connection.execute(delete(table))
    connection.execute(insert(cached_source).values(url_hash=url_hash))


async def fill_station_cache(database_url: str, source: FixtureSource) -> None:
    """Cache the fixture's tiles, so that a report queued before a restart finds its station."""
    fetcher = TileFetcher(create_fetch_engine(database_url), source, daily_query_limit=None)
    tiles = {
        get_tile(item.lat, item.lon)
        for item in source.get_reply().candidates
        if get_country_code(item.lat, item.lon)
    }
    while tiles:
        tiles -= await fetcher.fetch_next_group(
            sorted(tiles), is_urgent=True, max_span=MAX_TILE_SPAN
        )
