"""Expressions for opening-hours-py that claim only what the rules state.

By the syntax, `Apr-Oct` is open all night and `Nov-Apr off` is never open. Mappers mean neither.
"""

import re
from collections.abc import Sequence

from dumpscout.hours.rules import SOLAR_EVENT, Modifier, Rule
from dumpscout.hours.season import is_season


def build_hours_expression(rules: Sequence[Rule]) -> str:
    """Return an expression that is `open` only at times that a rule spells out."""
    primary_rules = [rule for rule in rules if rule.separator != "||"]
    parts = []
    if all(rule.is_closed for rule in primary_rules):
        parts.append("24/7 unknown")
    for rule in primary_rules:
        if parts:
            parts.append(f"{rule.separator} ")
        parts.append(_format_rule(rule))
    return "".join(parts)


def build_season_expression(rules: Sequence[Rule]) -> str:
    """Return an expression that is `closed` on the days out of season, and `open` on the rest."""
    parts = ["24/7"] if all(rule.is_closed for rule in rules) else []
    for rule in rules:
        if not rule.is_closed:
            parts.append(",".join(rule.dates) or "24/7")
        elif rule.has_only_dates and (seasons := ",".join(filter(is_season, rule.dates))):
            parts.append(f"{seasons} closed")
    return "; ".join(parts)


def _format_rule(rule: Rule) -> str:
    # Solar times depend on the position, and an open end ("14:00+") has no closing time.
    has_fixed_times = bool(rule.times) and not re.search(rf"{SOLAR_EVENT}|\+", "".join(rule.times))
    modifier: Modifier
    if rule.is_closed and (has_fixed_times or not rule.times):
        modifier = "closed"
    elif has_fixed_times:
        # A comment without "open" is a condition, as in `08:00-16:00 "by appointment"`.
        modifier = rule.modifier or ("unknown" if rule.comment else "open")
    else:
        modifier = "unknown"
    selectors = (rule.dates, rule.weekdays, rule.times if has_fixed_times else ())
    text = " ".join(",".join(selector) for selector in selectors if selector)
    return f"{text or '24/7'} {modifier}"
