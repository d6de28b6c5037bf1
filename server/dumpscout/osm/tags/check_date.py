"""When a mapper last checked a station."""

import re
from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, date, datetime

from dumpscout.osm.elements import Tags
from dumpscout.osm.tags.features import STATION
from dumpscout.osm.tags.values import get_keywords

CHECK_DATE_KEYS = ("check_date", "survey:date", f"check_date:{STATION}", f"{STATION}:check_date")
EARLIEST_CHECK_DATE = date(2000, 1, 1)
TIME_OF_DAY = re.compile(r"[t ]\d\d:.*")
DATE_FORMATS = (
    *("%Y %m %d", "%Y %m", "%Y", "%m %d %Y", "%d %m %Y"),
    *("%b %d %Y", "%B %d %Y", "%d %b %Y", "%d %B %Y", "%b %Y", "%B %Y"),
)


def parse_check_date(tag_sets: Sequence[Tags], *, today: date) -> date | None:
    """Return the latest check date between `EARLIEST_CHECK_DATE` and `today`."""
    dates = (
        _parse_date(value) for tags in tag_sets for value in get_keywords(tags, *CHECK_DATE_KEYS)
    )
    return max(
        (checked for checked in dates if checked and EARLIEST_CHECK_DATE <= checked <= today),
        default=None,
    )


def _parse_date(value: str) -> date | None:
    """A missing month or day counts as the first. An ambiguous date, like 01/02/2025, is None."""
    text = " ".join(re.findall(r"\w+", TIME_OF_DAY.sub("", value)))
    readings = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            readings.add(datetime.strptime(text, date_format).replace(tzinfo=UTC).date())
    return readings.pop() if len(readings) == 1 else None
