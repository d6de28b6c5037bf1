from hypothesis import given
from hypothesis import strategies as st

from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.stations.tiles import Tile, get_query_box, get_tile, group_tiles, list_tiles

tile_lists = st.lists(st.builds(Tile, st.integers(0, 5), st.integers(0, 5)), unique=True)


def test_tile_includes_its_south_and_west_edges():
    assert get_tile(44, -104).box == BoundingBox(44, -104, 48, -100)


def test_both_spellings_of_the_antimeridian_are_one_tile():
    assert get_tile(52, 180) == get_tile(52, -180)


def test_lists_tiles_on_both_sides_of_the_antimeridian():
    tiles = list_tiles(BoundingBox(51, 179, 51.9, 181))

    assert [tile.box.west for tile in tiles] == [176, -180]


def test_leaves_out_tiles_wholly_outside_coverage():
    tiles = list_tiles(BoundingBox(23, -99, 26, -97))

    assert [tile.box for tile in tiles] == [BoundingBox(24, -100, 28, -96)]


def test_query_margin_stops_at_the_antimeridian():
    assert get_query_box([get_tile(51, 179)]).east == 180
    assert get_query_box([get_tile(51, -179)]).west == -180


@given(tile_lists, st.integers(1, 4))
def test_each_tile_is_in_exactly_one_group(tiles, max_span):
    groups = group_tiles(tiles, max_span=max_span)

    assert sorted(tile for group in groups for tile in group) == sorted(tiles)


@given(tile_lists, st.integers(1, 4))
def test_groups_are_full_rectangles_within_the_span(tiles, max_span):
    for group in group_tiles(tiles, max_span=max_span):
        height = max(group).row - min(group).row + 1
        width = max(group).column - min(group).column + 1
        assert len(group) == height * width
        assert max(height, width) <= max_span
