"""The radius search."""

import math
from datetime import UTC, datetime
from operator import itemgetter

from sqlalchemy.ext.asyncio import AsyncSession

from dumpscout.errors import ApiError, build_coverage_error
from dumpscout.geography.bounding_box import BoundingBox, build_box_around
from dumpscout.geography.coverage import get_country_code
from dumpscout.geography.distance import compute_distance_meters
from dumpscout.stations.search_query import SearchRow, read_stations
from dumpscout.stations.tile_queue import TileQueue
from dumpscout.stations.tiles import TILE_LIFETIME, list_tiles

MAX_STATION_COUNT = 1000


async def find_stations(
    session: AsyncSession, tile_queue: TileQueue, *, lat: float, lon: float, radius_meters: float
) -> list[SearchRow]:
    """Return the stations within `radius_meters` of the point, nearest first."""
    if get_country_code(lat, lon) is None:
        raise build_coverage_error()

    rows = await _load_stations(session, tile_queue, build_box_around(lat, lon, radius_meters))
    matches = [
        (distance_meters, row)
        for row in rows
        if (distance_meters := compute_distance_meters(lat, lon, row.lat, row.lon)) <= radius_meters
    ]
    matches.sort(key=itemgetter(0))
    return [row for _, row in matches[:MAX_STATION_COUNT]]


async def _load_stations(
    session: AsyncSession, tile_queue: TileQueue, box: BoundingBox
) -> list[SearchRow]:
    """Read the stations in `box`, waiting for missing tiles but never for expired ones."""
    tiles = list_tiles(box)
    result = await read_stations(session, box, tiles)
    if result.oldest_fetched_at is None:
        await session.close()  # A waiting search must not hold a pooled connection.
        retry_after_seconds = await tile_queue.wait_for_tiles(tiles)
        result = await read_stations(session, box, tiles)
        if result.oldest_fetched_at is None:
            raise ApiError(
                503,
                "source_unavailable",
                "Station data is busy, try again shortly",
                headers={"Retry-After": str(math.ceil(retry_after_seconds))},
            )
    if datetime.now(UTC) - result.oldest_fetched_at > TILE_LIFETIME:
        tile_queue.request_refresh(tiles)
    return result.rows
