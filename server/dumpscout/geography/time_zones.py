"""Time zones by position."""

from functools import cache
from importlib import resources

import tzfpy


def get_time_zone(lat: float, lon: float) -> str:
    """Return the IANA name of the time zone that contains the point."""
    return tzfpy.get_tz(lon, lat)


@cache
def get_time_zone_country(time_zone: str) -> str | None:
    """Return the ISO code of the country that the IANA database lists for `time_zone`."""
    table = resources.files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8")
    rows = (line.split("\t") for line in table.splitlines() if not line.startswith("#"))
    return next((country for country, _, name, *_ in rows if name == time_zone), None)
