import pytest

from dumpscout.geography.time_zones import get_time_zone, get_time_zone_country


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        pytest.param(33.6639, -114.23, "America/Phoenix", id="Quartzsite"),
        pytest.param(33.6103, -114.5963, "America/Los_Angeles", id="Blythe"),
        pytest.param(35.1678, -114.573, "America/Los_Angeles", id="Laughlin"),
        pytest.param(35.1478, -114.5683, "America/Phoenix", id="Bullhead City"),
    ],
)
def test_follows_zone_boundaries(lat, lon, expected):
    assert get_time_zone(lat, lon) == expected


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("America/Denver", "US"), ("America/Edmonton", "CA"), ("Etc/GMT+9", None)],
)
def test_finds_the_country_of_a_zone(time_zone, expected):
    assert get_time_zone_country(time_zone) == expected
