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
    """A node, way or relation with a valid position and printable tags."""

    type: ElementType
    number: int
    lat: float
    lon: float
    tags: Tags
    bounds: BoundingBox | None = None
    updated_at: datetime | None = None

    @property
    def id(self) -> str:
        return f"{self.type}/{self.number}"
