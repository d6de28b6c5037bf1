"""The JSON that Overpass sends in reply to query.ql."""

import json
import logging
import re
from datetime import UTC, datetime
from typing import Any

from dumpscout.geography.bounding_box import BoundingBox, build_point_box
from dumpscout.osm.elements import Element, Tags
from dumpscout.osm.source import OverpassReply, SourceError

logger = logging.getLogger(__name__)

MAX_TAG_LENGTH = 255
"""OpenStreetMap's own limit."""
MAX_ID = 2**63 - 1

# Control characters, direction overrides and lone surrogates. PostgreSQL and UTF-8 refuse some.
UNPRINTABLE = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x9f\u200b\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufeff]"
)


def parse_reply(content: bytes) -> OverpassReply:
    """Read a complete reply, skipping malformed elements. Raise `SourceError` for any other."""
    try:
        body = json.loads(content)
    except (ValueError, RecursionError) as error:
        raise SourceError(f"the content is not JSON ({error})") from error
    if not isinstance(body, dict) or not isinstance(body.get("elements"), list):
        raise SourceError('the JSON has no "elements" array')
    if "remark" in body:
        raise SourceError(f"the result is incomplete, with remark {body['remark']!r:.200}")

    candidates: list[Element] = []
    facilities: list[Element] = []
    section = candidates
    skipped_indexes = []
    for index, item in enumerate(body["elements"]):
        if isinstance(item, dict) and item.get("type") == "count":
            section = facilities
        elif isinstance(item, dict) and (element := _parse_element(item)):
            section.append(element)
        else:
            skipped_indexes.append(index)
    if skipped_indexes:
        logger.warning(
            "Skipped %d elements without a valid type, id or position, first elements[%d]",
            len(skipped_indexes),
            skipped_indexes[0],
        )
    return OverpassReply(candidates, facilities)


def _parse_element(item: dict[str, Any]) -> Element | None:
    element_type, number, bounds = item.get("type"), item.get("id"), _parse_bounds(item)
    if element_type not in ("node", "way", "relation") or bounds is None:
        return None
    if type(number) is not int or not 0 < number <= MAX_ID:
        return None
    return Element(
        element_type,
        number,
        bounds,
        _parse_tags(item.get("tags")),
        _parse_timestamp(item.get("timestamp")),
    )


def _parse_bounds(item: dict[str, Any]) -> BoundingBox | None:
    """Read a node's own position, or the `center` or `bounds` of a way or relation."""
    point = _parse_point(item, "lat", "lon") or _parse_point(item.get("center"), "lat", "lon")
    if point:
        return build_point_box(*point)
    southwest = _parse_point(item.get("bounds"), "minlat", "minlon")
    northeast = _parse_point(item.get("bounds"), "maxlat", "maxlon")
    if southwest is None or northeast is None:
        return None
    box = BoundingBox(*southwest, *northeast)
    return box if box.south <= box.north and box.west <= box.east else None


def _parse_point(item: object, lat_key: str, lon_key: str) -> tuple[float, float] | None:
    if not isinstance(item, dict):
        return None
    lat, lon = item.get(lat_key), item.get(lon_key)
    if not isinstance(lat, int | float) or not isinstance(lon, int | float):
        return None
    return (float(lat), float(lon)) if -90 <= lat <= 90 and -180 <= lon <= 180 else None


def _parse_tags(tags: object) -> Tags:
    if not isinstance(tags, dict):
        return {}
    return {
        key: text
        for key, value in tags.items()
        if isinstance(value, str)
        and len(value) <= MAX_TAG_LENGTH
        and (text := UNPRINTABLE.sub("", value).strip())
    }


def _parse_timestamp(value: object) -> datetime | None:
    if not isinstance(value, str):
        return None
    try:
        return datetime.fromisoformat(value).astimezone(UTC)
    except (ValueError, OverflowError):
        return None
