"""The grid of 4° tiles by which stations are fetched and cached."""

import math
from collections.abc import Collection, Iterator
from datetime import timedelta
from functools import cache
from typing import NamedTuple

from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.geography.coverage import intersects_coverage

TILE_DEGREES = 4
COLUMN_COUNT = 360 // TILE_DEGREES
TILE_LIFETIME = timedelta(hours=24)
# About 5 km, so that lanes and facilities on both sides of a tile's edge are merged.
QUERY_MARGIN_DEGREES = 0.05


class Tile(NamedTuple):
    """Row 0 starts at the equator and column 0 at 180° W."""

    row: int
    column: int

    @property
    def id(self) -> int:
        return self.row * COLUMN_COUNT + self.column

    @property
    def box(self) -> BoundingBox:
        south = self.row * TILE_DEGREES
        west = self.column * TILE_DEGREES - 180
        return BoundingBox(south, west, south + TILE_DEGREES, west + TILE_DEGREES)


def get_tile(lat: float, lon: float) -> Tile:
    """Return the tile that contains the point. A tile includes its south and west edges."""
    return Tile(_get_row(lat), _get_column(lon) % COLUMN_COUNT)


def list_tiles(box: BoundingBox) -> list[Tile]:
    """List the tiles in coverage that overlap `box`, from southwest to northeast."""
    tiles = (
        Tile(row, column % COLUMN_COUNT)
        for row in range(_get_row(box.south), _get_row(box.north) + 1)
        for column in range(_get_column(box.west), _get_column(box.east) + 1)
    )
    return [tile for tile in tiles if _is_in_coverage(tile)]


def list_coverage_tiles() -> list[Tile]:
    return list_tiles(BoundingBox(south=0, west=-180, north=87, east=179))


def group_tiles(tiles: Collection[Tile], *, max_span: int) -> Iterator[list[Tile]]:
    """Partition `tiles` into full rectangles of at most `max_span` rows and columns.

    Each rectangle grows east and then north from the first tile that is left. None crosses the
    antimeridian.
    """
    remaining = set(tiles)
    for corner in tiles:
        if corner not in remaining:
            continue
        width = 1
        while width < max_span and Tile(corner.row, corner.column + width) in remaining:
            width += 1
        group: list[Tile] = []
        for row in range(corner.row, corner.row + max_span):
            row_tiles = [Tile(row, corner.column + offset) for offset in range(width)]
            if not remaining.issuperset(row_tiles):
                break
            group += row_tiles
        remaining.difference_update(group)
        yield group


def get_query_box(group: Collection[Tile]) -> BoundingBox:
    """Return the box of a rectangle of tiles, with the margin."""
    southwest, northeast = min(group).box, max(group).box
    return BoundingBox(
        south=southwest.south - QUERY_MARGIN_DEGREES,
        west=max(southwest.west - QUERY_MARGIN_DEGREES, -180),
        north=northeast.north + QUERY_MARGIN_DEGREES,
        east=min(northeast.east + QUERY_MARGIN_DEGREES, 180),
    )


def _get_row(lat: float) -> int:
    return math.floor(lat / TILE_DEGREES)


def _get_column(lon: float) -> int:
    return math.floor((lon + 180) / TILE_DEGREES)


@cache
def _is_in_coverage(tile: Tile) -> bool:
    return intersects_coverage(tile.box)
