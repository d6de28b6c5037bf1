"""When a mapper last checked a station."""

import re
from collections.abc import Sequence
from datetime import date

from dumpscout.osm.elements import Tags
from dumpscout.osm.tags.features import STATION
from dumpscout.osm.tags.values import get_keywords

CHECK_DATE_KEYS = ("check_date", "survey:date", f"check_date:{STATION}", f"{STATION}:check_date")
YEAR_FIRST_DATE = re.compile(r"(20\d\d)(?:[-/.](\d\d?)(?:[-/.](\d\d?)(?:[t ].*)?)?)?")


def parse_check_date(tag_sets: Sequence[Tags], *, today: date) -> date | None:
    """Return the latest check date that is not in the future."""
    dates = (
        _parse_date(value) for tags in tag_sets for value in get_keywords(tags, *CHECK_DATE_KEYS)
    )
    return max((checked for checked in dates if checked and checked <= today), default=None)


def _parse_date(value: str) -> date | None:
    """A missing month or day counts as the first."""
    match = YEAR_FIRST_DATE.fullmatch(value)
    if match is None:
        return None
    try:
        return date(*(int(number) for number in match.groups("1")))
    except ValueError:
        return None
