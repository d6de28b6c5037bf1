"""The radius search."""

import math
from datetime import UTC, datetime
from operator import itemgetter

from sqlalchemy.ext.asyncio import AsyncSession

from dumpscout.errors import ApiError
from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.geography.coverage import get_country_code
from dumpscout.geography.distance import EARTH_RADIUS_METERS, compute_distance_meters
from dumpscout.stations.search_query import SearchRow, read_stations
from dumpscout.stations.tile_queue import TileQueue
from dumpscout.stations.tiles import TILE_LIFETIME, list_tiles

MAX_STATION_COUNT = 1000


async def find_stations(
    session: AsyncSession, tile_queue: TileQueue, *, lat: float, lon: float, radius_meters: float
) -> list[SearchRow]:
    """Return the stations within `radius_meters` of the point, nearest first."""
    if get_country_code(lat, lon) is None:
        raise ApiError(422, "outside_coverage", "Coverage is US and Canada only")

    rows = await _load_stations(session, tile_queue, _enclose_circle(lat, lon, radius_meters))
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


def _enclose_circle(lat: float, lon: float, radius_meters: float) -> BoundingBox:
    """Return the smallest box around a circle that does not contain a pole."""
    angle = radius_meters / EARTH_RADIUS_METERS
    lat_delta = math.degrees(angle)
    lon_delta = math.degrees(math.asin(math.sin(angle) / math.cos(math.radians(lat))))
    return BoundingBox(lat - lat_delta, lon - lon_delta, lat + lat_delta, lon + lon_delta)
