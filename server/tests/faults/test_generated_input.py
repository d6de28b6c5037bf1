import asyncio

import httpx
import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks
from sqlalchemy import text

from dev.overpass_server import build_json_reply
from dumpscout.cli import OPENAPI_PATH
from dumpscout.stations.schemas import Station
from tests.support.app_client import search_stations
from tests.support.factories import LAT, build_overpass_node, build_record
from tests.support.rows import insert_confirmation, insert_override, insert_report

CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

TAG_KEYS = [
    *("name", "operator", "description", "note", "phone", "website", "fee", "charge"),
    *("opening_hours", "seasonal", "check_date", "water_point", "addr:street", "addr:city"),
]
# Unlike the default alphabet, this one has NUL and lone surrogates among its likely values.
tag_values = st.text(st.characters(exclude_categories=()) | st.sampled_from('\0\ud800"\\{}%'))

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def active_station(database, store_stations):
    """A station with every optional part, at the position of the OpenAPI file's examples."""
    record = build_record("node/1", lat=44.08, lon=-103.23, opening_hours="08:00-16:00")
    asyncio.run(store_stations(record))
    insert_report(database, type="other")
    insert_confirmation(database)
    insert_override(database)


@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_every_response_is_declared(api, active_station, case):
    case.call_and_validate(base_url=api.url, checks=CHECKS)


@given(tag_sets=st.lists(st.dictionaries(st.sampled_from(TAG_KEYS), tag_values), max_size=10))
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_no_tag_value_fails_a_tile(api, database, overpass, tag_sets):
    database.execute(text("DELETE FROM station_tiles; DELETE FROM overpass_queries"))
    # The last node has no generated tags, some of which rightly exclude a station.
    nodes = [
        build_overpass_node(index + 1, lat=LAT + index / 100, tags=tags)
        for index, tags in enumerate([*tag_sets, {}])
    ]
    overpass.reply = build_json_reply(nodes)

    with httpx.Client(base_url=api.url, timeout=30) as client:
        response = search_stations(client)

    assert response.status_code == 200
    stations = [Station.model_validate(station) for station in response.json()]
    assert stations[-1].id == f"node/{len(nodes)}"
