from hypothesis import given
from hypothesis import strategies as st

from dumpscout.geography.bounding_box import BoundingBox, build_point_box
from dumpscout.geography.distance import compute_distance_meters
from dumpscout.geography.spatial_index import SpatialIndex

POINTS = st.tuples(st.floats(-89, 89), st.floats(-180, 180))


def test_distance_is_zero_inside_bounds():
    index = SpatialIndex(["park"], [BoundingBox(44, -104, 45, -103)])

    assert index.find_within(44.9, -103.1, 10) == [(0, "park")]


def test_finds_items_across_the_antimeridian():
    index = SpatialIndex(["east"], [build_point_box(52, 179.999)])

    assert [item for _, item in index.find_within(52, -179.999, 300)] == ["east"]


@given(st.lists(POINTS, unique=True), POINTS, st.floats(1, 5_000_000))
def test_agrees_with_a_linear_search(points, center, radius_meters):
    index = SpatialIndex(points, [build_point_box(*point) for point in points])
    expected = {
        point for point in points if compute_distance_meters(*center, *point) <= radius_meters
    }

    assert {point for _, point in index.find_within(*center, radius_meters)} == expected
