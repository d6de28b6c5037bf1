"""Common ways of writing hours whose literal meaning is not the intended one."""

import re
from dataclasses import replace

from dumpscout.hours.rules import Rule, parse_rules

FIXED_SPAN = re.compile(r"(\d\d:\d\d)-(\d\d:\d\d)")


def interpret_hours(value: str) -> list[Rule] | None:
    """Return the rules that the mapper meant by `value`, or None if it is malformed."""
    rules = parse_rules(value)
    if rules is None or rules in ([Rule(modifier="open")], [Rule(modifier="unknown")]):
        return None
    if any(_has_twelve_hour_span(rule) for rule in rules):
        return None
    return _apply_bare_season(_move_exceptions_last(_drop_closed_default(rules)))


def _has_twelve_hour_span(rule: Rule) -> bool:
    """Detect a span whose "PM" was left out. Literally `9:00-5:00` and `1:00-5:00` end at 5 AM."""
    return not rule.is_closed and any(
        "03:00" <= end <= start < "12:00" or "01:00" <= start < end <= "06:00"
        for start, end in FIXED_SPAN.findall(",".join(rule.times))
    )


def _drop_closed_default(rules: list[Rule]) -> list[Rule]:
    """Read `May-Sep open; closed` as "otherwise closed". Literally it means "always closed"."""
    if len(rules) < 2:
        return rules
    *earlier, last = rules
    is_default = last.separator == "||" or all(rule.dates for rule in earlier)
    return earlier if is_default and last == Rule(last.separator, modifier="closed") else rules


def _move_exceptions_last(rules: list[Rule]) -> list[Rule]:
    """Read `Nov-Mar off; 08:00-17:00` as closed in winter. Literally the last rule wins."""
    if any(rule.dates and not _is_exception(rule) for rule in rules):
        return rules
    return sorted(rules, key=lambda rule: rule.has_only_dates)


def _apply_bare_season(rules: list[Rule]) -> list[Rule]:
    """Read `Apr-Oct; Mo-Fr 08:00-16:00` as `Apr-Oct Mo-Fr 08:00-16:00`."""
    dated = [rule for rule in rules if rule.dates and not _is_exception(rule)]
    has_undated_times = any(rule.times and not rule.dates and not rule.is_closed for rule in rules)
    if len(dated) != 1 or not dated[0].has_only_dates or dated[0].comment or not has_undated_times:
        return rules
    season = dated[0]
    return [
        rule if _is_exception(rule) else replace(rule, dates=season.dates)
        for rule in rules
        if rule is not season
    ]


def _is_exception(rule: Rule) -> bool:
    return rule.is_closed or (rule.modifier == "unknown" and rule.has_only_dates)
