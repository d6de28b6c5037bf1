"""The invented sample stations, with their dates moved so that they keep their age."""

import re
from dataclasses import replace
from datetime import date
from pathlib import Path

from dev.fixture_source import read_fixture
from dumpscout.hours.rules import MONTH
from dumpscout.osm.elements import Element
from dumpscout.osm.source import OverpassReply

SAMPLES_PATH = Path(__file__).with_name("stations.json")
REFERENCE_DATE = date(2026, 1, 15)
"""The day that the dates and seasons in stations.json treat as today."""
MONTHS = ("Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec")


def load_samples(today: date) -> OverpassReply:
    reply = read_fixture(SAMPLES_PATH)
    return replace(reply, candidates=[_shift_dates(item, today) for item in reply.candidates])


def _shift_dates(element: Element, today: date) -> Element:
    offset = today - REFERENCE_DATE
    tags = dict(element.tags)
    if "check_date" in tags:
        tags["check_date"] = (date.fromisoformat(tags["check_date"]) + offset).isoformat()
    if "opening_hours" in tags:
        tags["opening_hours"] = _shift_months(
            tags["opening_hours"], today.month - REFERENCE_DATE.month
        )
    return replace(
        element, tags=tags, updated_at=element.updated_at and element.updated_at + offset
    )


def _shift_months(hours: str, month_count: int) -> str:
    return re.sub(MONTH, lambda match: MONTHS[(MONTHS.index(match[0]) + month_count) % 12], hours)
