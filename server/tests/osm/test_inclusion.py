import pytest

from dumpscout.osm.inclusion import is_usable_station
from tests.osm.replies import CAMPGROUND, STANDALONE, TAGGED_CAMPGROUND


@pytest.mark.parametrize(
    "tags",
    [
        STANDALONE,
        TAGGED_CAMPGROUND,
        {"highway": "rest_area", "sanitary_dump_station": "public"},
        {"shop": "caravan", "sanitary_dump_station": "Customers"},
        STANDALONE | {"access": "customers"},
        STANDALONE | {"seamark:type": "x", "sanitary_dump_station:round_drain": "yes"},
        STANDALONE
        | {"sanitary_dump_station:pump-out": "yes", "sanitary_dump_station:gravity": "yes"},
        STANDALONE | {"name": "Closed Creek Dump"},
        STANDALONE | {"name": "Oak Park (closed in winter)"},
        STANDALONE | {"opening_hours": "Dec-Feb closed"},
    ],
)
def test_includes(tags):
    assert is_usable_station(tags)


@pytest.mark.parametrize(
    "tags",
    [
        {"sanitary_dump_station": "yes"},
        CAMPGROUND | {"sanitary_dump_station": "no"},
        STANDALONE | {"access": "private"},
        STANDALONE | {"access": "No"},
        TAGGED_CAMPGROUND | {"sanitary_dump_station:access": "private"},
        {"tourism": "camp_pitch", "sanitary_dump_station": "yes"},
        {"tourism": "caravan_pitch", "sanitary_dump_station": "yes"},
        {"leisure": "marina", "sanitary_dump_station": "yes"},
        {"amenity": "boat_rental", "sanitary_dump_station": "yes"},
        STANDALONE | {"waterway": "dock"},
        STANDALONE | {"sanitary_dump_station:pump-out": "yes"},
        STANDALONE | {"seamark:type": "small_craft_facility"},
        STANDALONE | {"opening_hours": "closed"},
        STANDALONE | {"opening_hours": "off"},
        STANDALONE | {"opening_hours": "24/7 closed"},
        STANDALONE | {"disused": "yes"},
        STANDALONE | {"name": "(Closed)"},
        STANDALONE | {"name": "Oak Park - CLOSED"},
    ],
)
def test_excludes(tags):
    assert not is_usable_station(tags)
