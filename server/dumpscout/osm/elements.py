"""OpenStreetMap elements, as the rest of the package sees them."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from dumpscout.geography.bounding_box import BoundingBox

ElementType = Literal["node", "way", "relation"]
Tags = Mapping[str, str]


@dataclass(frozen=True, slots=True)
class Element:
    """A node, way or relation with a valid position and printable, non-empty tag values."""

    type: ElementType
    number: int
    bounds: BoundingBox
    """A box with no area when only a position is known."""
    tags: Tags
    updated_at: datetime | None = None

    @property
    def id(self) -> str:
        return f"{self.type}/{self.number}"

    @property
    def lat(self) -> float:
        return round((self.bounds.south + self.bounds.north) / 2, 7)

    @property
    def lon(self) -> float:
        return round((self.bounds.west + self.bounds.east) / 2, 7)
