"""A station source that answers from an Overpass reply on disk."""

from collections.abc import Callable, Sequence
from pathlib import Path

from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.osm.elements import Element
from dumpscout.osm.reply import parse_reply
from dumpscout.osm.source import OverpassReply, SourceError
from dumpscout.settings import ConfigurationError


class FixtureSource:
    def __init__(self, get_reply: Callable[[], OverpassReply]) -> None:
        self.get_reply = get_reply

    async def fetch_elements(self, box: BoundingBox) -> OverpassReply:
        reply = self.get_reply()
        return OverpassReply(
            _select_overlapping(reply.candidates, box), _select_overlapping(reply.facilities, box)
        )


def read_fixture(path: Path) -> OverpassReply:
    """Parse the file, or raise `ConfigurationError` with one line that says what is wrong."""
    try:
        reply = parse_reply(path.read_bytes())
    except OSError as error:
        raise _build_fixture_error(path, error.strerror) from None
    except SourceError as error:
        raise _build_fixture_error(path, str(error)) from None
    if not reply.candidates:
        raise _build_fixture_error(path, "no element has a type, an id and a position")
    return reply


def _build_fixture_error(path: Path, reason: str | None) -> ConfigurationError:
    return ConfigurationError(
        f"Cannot use {path}: {reason}. "
        "Set STATION_FIXTURE_PATH to an Overpass reply in JSON, or unset it to use the samples."
    )


def _select_overlapping(elements: Sequence[Element], box: BoundingBox) -> list[Element]:
    parts = box.split_at_antimeridian()
    return [item for item in elements if any(item.bounds.intersects(part) for part in parts)]
