import pytest

from dumpscout.geography.distance import compute_distance_meters


def test_one_degree_of_latitude_is_111_km():
    assert compute_distance_meters(44, -103, 45, -103) == pytest.approx(111_195, abs=1)


def test_measures_the_short_way_across_the_antimeridian():
    assert compute_distance_meters(0, 179.5, 0, -179.5) == pytest.approx(111_195, abs=1)
