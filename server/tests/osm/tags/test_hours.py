import pytest

from dumpscout.osm.tags.hours import StationHours, parse_hours
from tests.osm.replies import STANDALONE, TAGGED_CAMPGROUND


@pytest.mark.parametrize(
    ("tags", "expected"),
    [(TAGGED_CAMPGROUND, True), (STANDALONE, False), ({"amenity": "fuel"}, False)],
)
def test_only_a_campgrounds_hours_are_facility_hours(tags, expected):
    assert parse_hours([tags | {"opening_hours": "09:00-17:00"}]).is_facility_hours is expected


def test_the_dump_stations_hours_come_before_the_campgrounds():
    tags = TAGGED_CAMPGROUND | {
        "opening_hours": "Apr-Oct",
        "sanitary_dump_station:opening_hours": "24/7",
    }

    assert parse_hours([tags]) == StationHours("24/7", "Open 24 hours", is_open_24h=True)


def test_malformed_hours_are_unknown():
    assert parse_hours([{"opening_hours": "ask Bob"}]) == StationHours()


@pytest.mark.parametrize(("seasonal", "expected"), [("summer", True), ("yes", True), ("no", False)])
def test_reads_the_seasonal_tag(seasonal, expected):
    assert parse_hours([{"seasonal": seasonal}]).is_seasonal is expected


def test_a_seasonal_station_is_not_open_24h():
    assert parse_hours([{"opening_hours": "24/7", "seasonal": "summer"}]).is_open_24h is False


def test_hours_with_a_condition_are_unknown():
    tags = {"opening_hours": "24/7", "opening_hours:conditional": "off @ (Nov-Mar)"}

    assert parse_hours([tags]) == StationHours()


def test_a_campground_keeps_its_season_despite_a_condition():
    tags = {"opening_hours": "Apr-Oct", "opening_hours:conditional": "off @ snow"}

    assert parse_hours([TAGGED_CAMPGROUND | tags]).is_seasonal is True
