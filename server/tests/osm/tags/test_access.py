import pytest

from dumpscout.osm.tags.access import parse_access
from tests.osm.replies import STANDALONE, TAGGED_CAMPGROUND


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"access": "yes"}, "public"),
        ({"access": "permissive"}, "public"),
        ({"access": "customers"}, "customers"),
        ({"access": "permit;yes"}, "customers"),
        ({"access": "yes", "sanitary_dump_station:access": "destination"}, "customers"),
        ({"access": "yes", "sanitary_dump_station:access": "members"}, "customers"),
        ({"access": "military"}, "customers"),
        ({"access": "yes", "access:conditional": "customers @ (Sa-Su)"}, "unknown"),
        ({"sanitary_dump_station": "yes"}, "unknown"),
    ],
)
def test_reads_a_standalone_station(tags, expected):
    assert parse_access(STANDALONE | tags) == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"access": "yes"}, "unknown"),
        ({"access": "permit"}, "customers"),
        ({"sanitary_dump_station": "customers"}, "customers"),
        ({"sanitary_dump_station": "public"}, "public"),
        ({"sanitary_dump_station": "public", "access": "customers"}, "public"),
    ],
)
def test_reads_a_campground(tags, expected):
    assert parse_access(TAGGED_CAMPGROUND | tags) == expected
