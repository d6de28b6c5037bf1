import pytest

from dumpscout.osm.facts import Facility
from tests.osm.replies import (
    CAMPGROUND,
    STANDALONE,
    TAGGED_CAMPGROUND,
    build_area,
    build_node,
    build_only_station,
    build_records,
)

PARK = {"leisure": "park", "name": "Big Park"}


def build_station_beside(facility_tags, *, meters_north=20, tags=STANDALONE):
    facility = build_node(2, facility_tags, meters_north=meters_north)
    return build_only_station([build_node(1, tags)], [facility])


@pytest.mark.parametrize(
    ("meters_north", "expected"),
    [
        (99, "Aspen Camp"),
        (101, "Near Aspen Camp"),
        (299, "Near Aspen Camp"),
        (301, "Station near Piedmont"),
    ],
)
def test_the_title_follows_the_distance_to_the_facility(meters_north, expected):
    assert build_station_beside(CAMPGROUND, meters_north=meters_north).title == expected


def test_chooses_the_smallest_facility_that_contains_the_station():
    facilities = [
        build_area(2, PARK, margin_degrees=0.1),
        build_area(3, CAMPGROUND, margin_degrees=0.01),
        build_node(4, {"amenity": "fuel", "name": "Corner Fuel"}, meters_north=10),
    ]

    station = build_only_station([build_node(1)], facilities)

    assert station.facility == Facility(name="Aspen Camp", type="camp_site", proximity="at")


def test_passes_over_a_single_site_for_its_campground():
    facilities = [
        build_node(2, CAMPGROUND | {"name": "Site 14"}, meters_north=10),
        build_node(3, CAMPGROUND, meters_north=60),
    ]

    assert build_only_station([build_node(1)], facilities).title == "Aspen Camp"


def test_a_tagged_facility_is_its_own_station():
    station = build_only_station([build_node(1, TAGGED_CAMPGROUND)])

    assert station.facility == Facility(name="Aspen Camp", type="camp_site", proximity="same")


def test_a_tagged_facility_gives_way_to_its_mapped_station():
    (record,) = build_records([build_node(1, TAGGED_CAMPGROUND, meters_north=250), build_node(2)])

    assert (record.facts.id, record.merged_ids) == ("node/2", ("node/1",))
    assert record.facts.facility.proximity == "at"


def test_a_tagged_park_around_the_stations_campground_is_not_listed():
    park = PARK | {"sanitary_dump_station": "yes"}
    candidates = [build_node(1), build_node(2, park, meters_north=5000, type="way")]
    facilities = [
        build_area(2, park, margin_degrees=0.1),
        build_area(3, CAMPGROUND, margin_degrees=0.01),
    ]

    assert build_only_station(candidates, facilities).title == "Aspen Camp"


def test_a_second_tagged_campground_nearby_stays_listed():
    candidates = [
        build_node(1),
        build_node(2, TAGGED_CAMPGROUND, meters_north=60),
        build_node(3, TAGGED_CAMPGROUND, meters_north=-250),
    ]

    assert [record.facts.id for record in build_records(candidates)] == ["node/1", "node/3"]


@pytest.mark.parametrize(
    ("tags", "field", "expected"),
    [
        ({"phone": "605-555-0100"}, "phone", "605-555-0100"),
        ({"website": "aspen.example"}, "website", "https://aspen.example"),
        ({"addr:street": "Elm Road"}, "address", "Elm Road"),
        ({"operator": "County Parks"}, "operator", "County Parks"),
        ({"access": "private"}, "access", "customers"),
        ({"sanitary_dump_station": "customers"}, "access", "customers"),
        ({"sanitary_dump_station:charge": "7 USD"}, "fee_amount", "$7"),
        ({"sanitary_dump_station:opening_hours": "24/7"}, "is_open_24h", True),
    ],
)
def test_an_at_facility_supplies(tags, field, expected):
    assert getattr(build_station_beside(CAMPGROUND | tags), field) == expected


def test_a_facility_keeps_its_own_fee_hours_water_and_public_access():
    own_tags = {"fee": "yes", "opening_hours": "24/7", "drinking_water": "yes", "access": "yes"}

    assert build_station_beside(CAMPGROUND | own_tags) == build_station_beside(CAMPGROUND)


def test_a_near_facility_supplies_nothing():
    tags = CAMPGROUND | {"phone": "605-555-0100", "access": "customers"}

    station = build_station_beside(tags, meters_north=200)

    assert (station.phone, station.access) == (None, "unknown")


@pytest.mark.parametrize(
    ("name", "expected"), [("Oak Dump", "Oak Dump"), ("RV Dump", "Aspen Camp")]
)
def test_the_stations_own_name_comes_first_unless_it_is_generic(name, expected):
    assert build_station_beside(CAMPGROUND, tags=STANDALONE | {"name": name}).title == expected


@pytest.mark.parametrize(("meters_north", "expected_count"), [(99, 0), (101, 1)])
def test_a_station_at_a_closed_facility_is_gone(meters_north, expected_count):
    tags = CAMPGROUND | {"name": "Aspen Camp (closed)"}
    facility = build_node(2, tags, meters_north=meters_north)

    assert len(build_records([build_node(1)], [facility])) == expected_count
