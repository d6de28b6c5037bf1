from datetime import UTC, datetime

import pytest

from dumpscout.osm.reply import parse_reply
from tests.osm.replies import build_node, encode_reply


def parse_candidates(*elements):
    return parse_reply(encode_reply(elements)).candidates


def test_the_count_element_separates_candidates_from_facilities():
    reply = parse_reply(encode_reply([build_node(1)], [build_node(2)]))

    assert [item.id for item in reply.candidates] == ["node/1"]
    assert [item.id for item in reply.facilities] == ["node/2"]


@pytest.mark.parametrize(
    "position",
    [
        {"lat": 44.5, "lon": -103.5},
        {"center": {"lat": 44.5, "lon": -103.5}},
        {"bounds": {"minlat": 44, "minlon": -104, "maxlat": 45, "maxlon": -103}},
    ],
)
def test_reads_each_form_of_position(position):
    (element,) = parse_candidates({"type": "way", "id": 1} | position)

    assert (element.lat, element.lon) == (44.5, -103.5)


@pytest.mark.parametrize(
    "element",
    [
        None,
        build_node("1"),
        build_node(10**30),
        build_node(1, type="area"),
        build_node(1, lat=float("nan")),
        build_node(1, lon=181),
        {"type": "way", "id": 1},
    ],
)
def test_skips_a_malformed_element(element):
    assert [item.id for item in parse_candidates(element, build_node(2))] == ["node/2"]


def test_logs_which_element_it_skipped(caplog):
    parse_candidates(build_node(1), None)

    assert "elements[1]" in caplog.text


def test_removes_characters_that_cannot_be_stored():
    (element,) = parse_candidates(build_node(1, {"name": " Caf\0é\ud800 \u202e🚐"}))

    assert element.tags == {"name": "Café 🚐"}


@pytest.mark.parametrize("value", ["", " ", "x" * 256, 5, None])
def test_drops_an_unusable_tag_value(value):
    assert parse_candidates(build_node(1, {"name": value}))[0].tags == {}


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [("2026-05-01T12:00:00Z", datetime(2026, 5, 1, 12, tzinfo=UTC)), ("May", None), (5, None)],
)
def test_reads_the_timestamp(timestamp, expected):
    assert parse_candidates(build_node(1, timestamp=timestamp))[0].updated_at == expected


def test_keeps_no_mapper_name():
    assert "a_mapper" not in repr(parse_candidates(build_node(1, user="a_mapper", uid=7)))
