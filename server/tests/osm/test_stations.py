from datetime import UTC, datetime

from hypothesis import given
from hypothesis import strategies as st

from dumpscout.osm.tags.check_date import CHECK_DATE_KEYS
from dumpscout.osm.tags.water import TEXT_KEYS
from tests.hours.strategies import HOURS_VALUES
from tests.osm.replies import (
    CAMPGROUND,
    STANDALONE,
    build_node,
    build_only_station,
    build_records,
)

FACT_KEYS = [
    *("name", "operator", "fee", "charge", "phone", "website", "opening_hours", "seasonal"),
    *("addr:street", "addr:full", "sanitary_dump_station:charge", *TEXT_KEYS, *CHECK_DATE_KEYS),
]
TAG_VALUES = st.one_of(
    st.text(st.characters(exclude_categories=()), max_size=300),
    st.text("0123456789$.,-:;/ USD\0\ud800\u0663\u00b2"),
    HOURS_VALUES,
)
TAGS = st.dictionaries(st.sampled_from(FACT_KEYS), TAG_VALUES)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda values: st.lists(values) | st.dictionaries(st.sampled_from(["lat", "lon"]), values),
    max_leaves=4,
)
ELEMENT_FIELDS = st.sampled_from(
    ["type", "id", "lat", "lon", "center", "bounds", "timestamp", "tags"]
)


def test_a_record_with_no_other_tag_gets_its_location_facts():
    (record,) = build_records([build_node(1)])

    assert record.time_zone == "America/Denver"
    assert record.facts.model_dump(exclude_defaults=True) == {
        "id": "node/1",
        "lat": 44.22,
        "lon": -103.37,
        "title": "Station near Piedmont",
        "sourceUpdatedAt": datetime(2026, 5, 1, 12, tzinfo=UTC),
        "countryCode": "US",
        "nearestTown": "Piedmont, SD",
    }


def test_is_open_24h_keeps_its_spelling_in_json():
    station = build_only_station([build_node(1, STANDALONE | {"opening_hours": "24/7"})])

    assert station.model_dump()["isOpen24h"] is True


def test_leaves_out_a_station_in_mexico():
    assert build_records([build_node(1, lat=31.69, lon=-106.42)]) == []


def test_a_record_with_no_timestamp_is_old():
    assert build_only_station([build_node(1, timestamp=None)]).source_updated_at.year == 2004


@given(TAGS, TAGS)
def test_no_tag_value_loses_a_station_or_makes_it_unstorable(station_tags, facility_tags):
    # These two can legitimately mark a station as gone.
    is_open = {"name": "Oak", "sanitary_dump_station:opening_hours": "?"}
    station = build_only_station(
        [build_node(1, station_tags | STANDALONE | is_open)],
        [build_node(2, CAMPGROUND | facility_tags)],
    )

    assert b"\\u0000" not in station.model_dump_json().encode()


@given(st.dictionaries(ELEMENT_FIELDS, JSON_VALUES))
def test_no_malformed_element_loses_another_station(fields):
    malformed = build_node(2, meters_north=5000) | fields

    titles = [
        record.facts.title for record in build_records([build_node(1), malformed], [malformed])
    ]

    assert "Station near Piedmont" in titles
