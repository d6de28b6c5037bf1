"""Which candidates are dump stations that an RV can use."""

import re

from dumpscout.osm.elements import Tags
from dumpscout.osm.tags.features import (
    FEATURE_KEYS,
    STATION,
    is_standalone_station,
    is_tagged_facility,
)
from dumpscout.osm.tags.values import get_keywords, get_text

SINGLE_SITE_TYPES = {"camp_pitch", "caravan_pitch"}
BOAT_TYPES = {"marina", "dock", "boat_rental"}

# "(Closed)" and "Oak Park - closed", but not "(closed in winter)" or "Closed Creek".
CLOSED_NAME = re.compile(
    r"(^|[-(\[:,\u2013]) ?(closed|abandoned|defunct|removed) ?($|[-)\]:\u2013])"
    r"|permanently closed|closed permanently",
    re.IGNORECASE,
)
NEVER_OPEN = re.compile(r"((24/7|Mo-Su) )?(closed|off)", re.IGNORECASE)


def is_usable_station(tags: Tags) -> bool:
    is_station = is_standalone_station(tags) or is_tagged_facility(tags)
    return is_station and not (
        _is_private(tags) or _is_single_site(tags) or _is_boat_pump_out(tags) or is_gone(tags)
    )


def _is_private(tags: Tags) -> bool:
    return any(
        get_keywords(tags, key) <= {"private", "no"}
        for key in ("access", f"{STATION}:access")
        if key in tags
    )


def _is_single_site(tags: Tags) -> bool:
    return bool(get_keywords(tags, "tourism") & SINGLE_SITE_TYPES)


def _is_boat_pump_out(tags: Tags) -> bool:
    if get_keywords(tags, *FEATURE_KEYS, "waterway") & BOAT_TYPES:
        return True
    serves_boats = "yes" in get_keywords(tags, f"{STATION}:pump-out") or "seamark:type" in tags
    has_drain = "yes" in get_keywords(tags, f"{STATION}:round_drain", f"{STATION}:gravity")
    return serves_boats and not has_drain


def is_gone(tags: Tags) -> bool:
    hours = get_text(tags, f"{STATION}:opening_hours", "opening_hours") or ""
    return (
        NEVER_OPEN.fullmatch(hours) is not None
        or "yes" in get_keywords(tags, "disused", "abandoned")
        or CLOSED_NAME.search(get_text(tags, "name") or "") is not None
    )
