import asyncio
from urllib.parse import parse_qs

import httpx
import pytest

from dumpscout import __version__
from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.osm.overpass import OverpassSource, build_query
from dumpscout.osm.source import SourceError
from tests.osm.replies import build_node, encode_reply

BOX = BoundingBox(43.95, -104.05, 48.05, -99.95)
ERROR_PAGE = "<html><body><p>Error</p></body></html>"


def fetch_elements(handler, **options):
    source = OverpassSource(
        url="https://overpass.example/api/interpreter",
        contact="ops@dumpscout.example",
        transport=httpx.MockTransport(handler),
        **options,
    )
    return source.fetch_elements(BOX)


async def capture_request():
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx.Response(200, content=encode_reply([]))

    await fetch_elements(handle_request)
    return requests[0]


async def test_returns_the_elements():
    reply = await fetch_elements(
        lambda _: httpx.Response(200, content=encode_reply([build_node(1)]))
    )

    assert [item.id for item in reply.candidates] == ["node/1"]


async def test_identifies_the_app_and_its_contact():
    request = await capture_request()

    assert request.headers["User-Agent"] == f"DumpScout/{__version__} (ops@dumpscout.example)"


async def test_posts_the_query_with_the_box():
    request = await capture_request()

    (query,) = parse_qs(request.content.decode())["data"]
    assert "nwr[amenity=sanitary_dump_station](43.95,-104.05,48.05,-99.95)" in query


def test_wraps_a_longitude_past_the_antimeridian():
    assert "(48,179.95,52,-176)" in build_query(BoundingBox(48, -180.05, 52, -176))


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(httpx.Response(400, html=ERROR_PAGE), id="syntax error"),
        pytest.param(httpx.Response(429, html=ERROR_PAGE), id="rate limited"),
        pytest.param(httpx.Response(504, html=ERROR_PAGE), id="busy"),
        pytest.param(httpx.Response(500, json={"elements": []}), id="error status with JSON"),
        pytest.param(httpx.Response(200, html=ERROR_PAGE), id="duplicate query"),
        pytest.param(httpx.Response(200, json={"elements": [], "remark": "x"}), id="out of memory"),
        pytest.param(
            httpx.Response(200, json={"elements": [build_node(1)], "remark": "x"}), id="partial"
        ),
        pytest.param(httpx.Response(200, text='{"elements": [{"type"'), id="truncated"),
        pytest.param(httpx.Response(200, json={"version": 0.6}), id="no elements"),
        pytest.param(httpx.Response(200, json=[]), id="not an object"),
    ],
)
async def test_a_failed_reply_raises(response):
    with pytest.raises(SourceError):
        await fetch_elements(lambda _: response)


async def test_a_refused_connection_raises():
    def refuse_connection(_request):
        raise httpx.ConnectError("refused")

    with pytest.raises(SourceError, match="refused"):
        await fetch_elements(refuse_connection)


async def test_a_reply_that_never_arrives_raises():
    with pytest.raises(SourceError, match="no reply"):
        await fetch_elements(lambda _: asyncio.Event().wait(), timeout_seconds=0.01)
