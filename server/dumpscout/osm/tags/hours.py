"""A station's opening hours and season."""

from collections.abc import Sequence
from dataclasses import dataclass

from dumpscout.hours.summary import summarize_hours
from dumpscout.osm.elements import Tags
from dumpscout.osm.tags.features import STATION, is_campground
from dumpscout.osm.tags.values import get_keywords, get_text


@dataclass(frozen=True, slots=True)
class StationHours:
    value: str | None = None
    text: str | None = None
    is_facility_hours: bool = False
    is_open_24h: bool = False
    is_seasonal: bool = False


def parse_hours(tag_sets: Sequence[Tags]) -> StationHours:
    """Read the first well-formed hours, preferring those of the dump station itself."""
    is_tagged_seasonal = any(
        get_keywords(tags, "seasonal", f"{STATION}:seasonal") - {"no"} for tags in tag_sets
    )
    for key in (f"{STATION}:opening_hours", "opening_hours"):
        for tags in tag_sets:
            value = get_text(tags, key)
            is_facility_hours = key == "opening_hours" and is_campground(tags)
            # Conditions are not evaluated. A campground's hours never claim "open" anyway.
            if f"{key}:conditional" in tags and not is_facility_hours:
                continue
            if value and (summary := summarize_hours(value)):
                return StationHours(
                    value,
                    summary.text,
                    is_facility_hours=is_facility_hours,
                    is_open_24h=summary.is_open_24h and not is_tagged_seasonal,
                    is_seasonal=summary.is_seasonal or is_tagged_seasonal,
                )
    return StationHours(is_seasonal=is_tagged_seasonal)
