"""A stand-in for Overpass on loopback, for the fault tests and the benchmark."""

import contextlib
import json
import re
import threading
from collections.abc import Iterator, Sequence
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any, NamedTuple
from urllib.parse import unquote_plus

from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.stations.tiles import Tile, list_coverage_tiles

BOX_PATTERN = re.compile(r"\((-?[\d.]+),(-?[\d.]+),(-?[\d.]+),(-?[\d.]+)\)")
COUNT_ELEMENT = {"type": "count", "id": 0, "tags": {}}
MAX_HOLD_SECONDS = 60


class HttpReply(NamedTuple):
    status_code: int
    content_type: str
    body: str


def build_json_reply(candidates: Sequence[dict[str, Any]] = (), **fields: str) -> HttpReply:
    document = {"version": 0.6, "elements": [*candidates, COUNT_ELEMENT], **fields}
    return HttpReply(200, "application/json", json.dumps(document))


class OverpassServer(ThreadingHTTPServer):
    """Answers every query with `reply`, as soon as `may_reply` is set."""

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _QueryHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/api/interpreter"
        self.reply: HttpReply | None = build_json_reply()
        """None closes the connection without a reply."""
        self.may_reply = threading.Event()
        self.may_reply.set()
        self.boxes: list[BoundingBox] = []

    def list_queried_tiles(self) -> list[Tile]:
        """List each tile once for every query that covered it."""
        return [
            tile for box in self.boxes for tile in list_coverage_tiles() if _contains(box, tile.box)
        ]


class _QueryHandler(BaseHTTPRequestHandler):
    server: OverpassServer

    def do_POST(self) -> None:
        query = unquote_plus(self.rfile.read(int(self.headers["Content-Length"])).decode())
        self.server.boxes.append(BoundingBox(*map(float, BOX_PATTERN.findall(query)[0])))
        self.server.may_reply.wait(MAX_HOLD_SECONDS)
        if (reply := self.server.reply) is None:
            return
        with contextlib.suppress(ConnectionError):  # A test may have killed the client.
            self.send_response(reply.status_code)
            self.send_header("Content-Type", reply.content_type)
            self.end_headers()
            self.wfile.write(reply.body.encode())

    def log_message(self, *_arguments: object) -> None:
        pass


@contextlib.contextmanager
def run_overpass_server() -> Iterator[OverpassServer]:
    with OverpassServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.02}).start()
        try:
            yield server
        finally:
            server.may_reply.set()
            server.shutdown()


def _contains(outer: BoundingBox, inner: BoundingBox) -> bool:
    return (
        outer.south <= inner.south
        and outer.west <= inner.west
        and outer.north >= inner.north
        and outer.east >= inner.east
    )
