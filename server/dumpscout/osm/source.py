"""The interface between the tile cache and a provider of OpenStreetMap data."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.osm.elements import Element


@dataclass(frozen=True, slots=True)
class OverpassReply:
    """The two parts of a reply to query.ql. An element can be in both."""

    candidates: Sequence[Element] = ()
    facilities: Sequence[Element] = ()


class SourceError(Exception):
    """The source gave no complete reply."""


class StationSource(Protocol):
    async def fetch_elements(self, box: BoundingBox) -> OverpassReply:
        """Return the station candidates in `box` and their facilities, or raise `SourceError`."""
        ...
