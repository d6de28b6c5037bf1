"""Which date ranges of an opening_hours value are seasons."""

import re
from collections.abc import Sequence

from dumpscout.hours.rules import MONTH, Rule

WHOLE_YEAR = ("Jan-Dec", "Jan 1-Dec 31")


def is_season(date_range: str) -> bool:
    """Return whether `date_range` is whole months or spans months, unlike `Dec 24-Dec 26`."""
    is_whole_months = re.fullmatch(rf"[\d ]*{MONTH}(-{MONTH})?", date_range) is not None
    spans_months = len(set(re.findall(f"{MONTH}|easter", date_range))) > 1
    return (is_whole_months or spans_months) and date_range not in WHOLE_YEAR


def has_season(rules: Sequence[Rule]) -> bool:
    """Return whether the rules hold a month range, or leave whole months closed."""
    is_limited_by_dates = all(rule.dates for rule in rules if not rule.is_closed)
    return any(
        is_season(date_range) and ("-" in date_range or rule.is_closed or is_limited_by_dates)
        for rule in rules
        for date_range in rule.dates
    )
