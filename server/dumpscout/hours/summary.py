"""The facts that follow from an opening_hours value, whatever the date."""

from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from zoneinfo import ZoneInfo

from opening_hours import OpeningHours, State

from dumpscout.hours.expressions import build_hours_expression
from dumpscout.hours.idioms import interpret_hours
from dumpscout.hours.rules import Rule
from dumpscout.hours.season import has_season
from dumpscout.hours.spelling import ALL_DAY_SPAN
from dumpscout.hours.text import format_rules

# A leap year, so that it holds every date.
REFERENCE_YEAR = [datetime(year, 1, 1, tzinfo=ZoneInfo("UTC")) for year in (2000, 2001)]


@dataclass(frozen=True, slots=True)
class HoursSummary:
    text: str
    is_open_24h: bool
    is_seasonal: bool


@lru_cache(maxsize=4096)
def summarize_hours(value: str) -> HoursSummary | None:
    """Describe an opening_hours value, or return None if it is malformed."""
    rules = interpret_hours(value)
    if rules is None:
        return None
    return HoursSummary(format_rules(rules), _is_always_open(rules), has_season(rules))


def _is_always_open(rules: list[Rule]) -> bool:
    # Holidays and ranges with a year do not fall in the reference year, hence the first check.
    if any(rule.is_closed or rule.times != (ALL_DAY_SPAN,) for rule in rules):
        return False
    intervals = OpeningHours(build_hours_expression(rules)).intervals(*REFERENCE_YEAR)
    return all(state == State.OPEN for _, _, state, _ in intervals)
