"""Reading tag values."""

from collections.abc import Iterable
from typing import TypeVar

from dumpscout.osm.elements import Tags

Value = TypeVar("Value")


def get_text(tags: Tags, *keys: str) -> str | None:
    """Return the value of the first of `keys` that is present, on one line."""
    return get_first(" ".join(tags[key].split()) for key in keys if key in tags)


def get_keywords(tags: Tags, *keys: str) -> set[str]:
    """Return the values of all `keys` in lowercase, with `;` lists split."""
    return {part.strip() for key in keys if key in tags for part in tags[key].lower().split(";")}


def get_first(values: Iterable[Value | None]) -> Value | None:
    return next((value for value in values if value is not None), None)
