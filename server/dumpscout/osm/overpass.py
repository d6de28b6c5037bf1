"""The Overpass API as a station source."""

import asyncio
from pathlib import Path

import httpx

from dumpscout import __version__
from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.osm.reply import parse_reply
from dumpscout.osm.source import OverpassReply, SourceError

QUERY_TEMPLATE = Path(__file__).with_name("query.ql").read_text(encoding="utf-8")

# Overpass queues a query for up to 15 s, then runs it for up to the 90 s that query.ql allows.
TIMEOUT_SECONDS = 120
CONNECT_TIMEOUT_SECONDS = 10


class OverpassSource:
    def __init__(
        self,
        *,
        url: str,
        contact: str = "",
        timeout_seconds: float = TIMEOUT_SECONDS,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        product = f"DumpScout/{__version__}"
        self._user_agent = f"{product} ({contact})" if contact else product
        self._url = url
        self._timeout_seconds = timeout_seconds
        self._transport = transport

    async def fetch_elements(self, box: BoundingBox) -> OverpassReply:
        """Run query.ql once. Error messages omit the URL, which may hold an API key."""
        try:
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._post_query(build_query(box))
        except TimeoutError as error:
            raise SourceError(f"no reply within {self._timeout_seconds} s") from error
        except httpx.HTTPError as error:
            raise SourceError(f"the request failed with {error!r}") from error
        if response.status_code != httpx.codes.OK:
            raise SourceError(f"the reply has HTTP status {response.status_code}")
        return await asyncio.to_thread(parse_reply, response.content)

    async def _post_query(self, query: str) -> httpx.Response:
        async with httpx.AsyncClient(
            headers={"User-Agent": self._user_agent},
            timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
            transport=self._transport,
        ) as client:
            return await client.post(self._url, data={"data": query})


def build_query(box: BoundingBox) -> str:
    """Fill in query.ql. Overpass reads `west > east` as a box across the antimeridian."""
    is_global = box.east - box.west >= 360
    west, east = (-180, 180) if is_global else map(_wrap_longitude, (box.west, box.east))
    edges = (max(box.south, -90), west, min(box.north, 90), east)
    return QUERY_TEMPLATE.replace("{{bbox}}", ",".join(f"{edge:.7g}" for edge in edges))


def _wrap_longitude(lon: float) -> float:
    return lon if -180 <= lon <= 180 else (lon + 180) % 360 - 180
