"""The one statement that reads everything a search needs."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any, NamedTuple

from sqlalchemy import ARRAY, JSON, Integer, Select, any_, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dumpscout.confirmations.summary import select_confirmation_summary
from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.overrides.models import OverrideRow
from dumpscout.reports.public import ReportEntry, select_report_entries
from dumpscout.stations.models import StationRow, TileRow
from dumpscout.stations.tiles import Tile


class SearchRow(NamedTuple):
    lat: float
    lon: float
    facts_json: str
    opening_hours: str | None
    is_facility_hours: bool
    is_seasonal: bool
    time_zone: str
    report_entries: list[ReportEntry] | None
    status_override: dict[str, Any] | None
    confirmed_on: date | None
    confirmation_count: int


class SearchResult(NamedTuple):
    rows: list[SearchRow]
    oldest_fetched_at: datetime | None
    """None if a tile is missing."""


def _build_statement() -> Select[*tuple[Any, ...]]:
    tile_ids = bindparam("tile_ids", type_=ARRAY(Integer))
    tile_state = (
        select(func.count().label("tile_count"), func.min(TileRow.fetched_at).label("fetched_at"))
        .where(TileRow.id == any_(tile_ids))
        .subquery("tile_state")
    )
    overrides = OverrideRow.__table__.alias("override")
    override = select(func.to_json(overrides.table_valued(), type_=JSON)).where(
        overrides.c.station_id == StationRow.id
    )
    confirmations = select_confirmation_summary(StationRow.id).lateral("summary")
    stations = (
        select(
            StationRow.lat,
            StationRow.lon,
            StationRow.facts_json,
            StationRow.opening_hours,
            StationRow.is_facility_hours,
            StationRow.is_seasonal,
            StationRow.time_zone,
            select_report_entries(StationRow.id).label("report_entries"),
            override.scalar_subquery().label("status_override"),
            confirmations,
        )
        .join_from(StationRow, confirmations, true())
        .where(
            StationRow.tile_id == any_(tile_ids),
            StationRow.lat.between(bindparam("south"), bindparam("north")),
            StationRow.lon.between(bindparam("west"), bindparam("east")),
        )
        .subquery("found")
    )
    # The outer join yields the tiles' state even if there is no station.
    return select(tile_state, stations).outerjoin_from(tile_state, stations, true())


SEARCH_STATEMENT = _build_statement()


async def read_stations(
    session: AsyncSession, box: BoundingBox, tiles: Sequence[Tile]
) -> SearchResult:
    """Read the stations of `tiles` in `box`, and the tiles' age, in one round trip."""
    # Across the antimeridian, the tiles alone limit the longitude.
    west, east = (box.west, box.east) if box.west >= -180 and box.east <= 180 else (-180.0, 180.0)
    connection = await session.connection()
    result = await connection.execute(
        SEARCH_STATEMENT,
        {
            "tile_ids": [tile.id for tile in tiles],
            "south": box.south,
            "north": box.north,
            "west": west,
            "east": east,
        },
    )
    rows = result.all()
    tile_count, oldest_fetched_at = rows[0][:2]
    return SearchResult(
        rows=[SearchRow(*row[2:]) for row in rows if row[2] is not None],
        oldest_fetched_at=oldest_fetched_at if tile_count == len(tiles) else None,
    )
