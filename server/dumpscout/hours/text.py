"""Opening hours in words."""

import re
from collections.abc import Sequence

from dumpscout.hours.rules import MONTH, WEEKDAY, Rule
from dumpscout.hours.season import WHOLE_YEAR
from dumpscout.hours.spelling import ALL_DAY_SPAN

EN_DASH = "\N{EN DASH}"
WEEKDAY_NAMES = {name[:2]: name for name in ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")}
ORDINALS = {"1": "1st", "2": "2nd", "3": "3rd", "4": "4th", "5": "5th", "-1": "last"}
NTH_WEEKDAY = re.compile(rf"(?:({MONTH}) )?({WEEKDAY})\[(.+?)\]")
DATE_WITH_YEAR = re.compile(r"(\d{4}) ?(.+)")
MONTHS_WITH_YEAR = re.compile(rf"(\d{{4}}) ?({MONTH}(?:-{MONTH})?)")


def format_rules(rules: Sequence[Rule]) -> str:
    """Return one line per rule, such as "May-Sep: Tue-Sun, 8 AM-8 PM" with en dashes."""
    lines = (_format_rule(rule) for rule in rules)
    return "\n".join(line[0].upper() + line[1:] for line in lines)


def _format_rule(rule: Rule) -> str:
    dates = ", ".join(_format_date_range(date_range) for date_range in rule.dates)
    weekdays = _format_weekdays(rule.weekdays)
    times = ", ".join(_format_time_span(span) for span in rule.times)
    days = _join_parts(", ", dates, weekdays)
    comment = rule.comment and f"({rule.comment})"

    if rule.is_closed:
        line = _join_parts(" ", "closed", _join_parts(", ", days, times), comment)
    elif times:
        if not days and rule.times != (ALL_DAY_SPAN,):
            weekdays = "daily"
        qualifier = "(unconfirmed)" if rule.modifier == "unknown" else None
        line = _join_parts(
            " ", _join_parts(": ", dates, _join_parts(", ", weekdays, times)), comment or qualifier
        )
    elif rule.comment or rule.modifier == "unknown":
        line = _join_parts(": ", days, rule.comment or "hours not listed")
    else:
        line = _join_parts(" ", "open", days)
    return f"otherwise {line}" if rule.separator == "||" else line


def _format_date_range(date_range: str) -> str:
    if date_range in WHOLE_YEAR:
        return "all year"
    if match := MONTHS_WITH_YEAR.fullmatch(date_range):
        return f"{match[2].replace('-', EN_DASH)} {match[1]}"
    separator = " to " if "[" in date_range else EN_DASH
    return separator.join(_format_date(date) for date in re.split(r"(?<!\[)-", date_range))


def _format_date(date: str) -> str:
    text = NTH_WEEKDAY.sub(_format_nth_weekday, date).replace("easter", "Easter")
    return DATE_WITH_YEAR.sub(r"\2, \1", text)


def _format_weekdays(weekday_ranges: Sequence[str]) -> str:
    if "Mo-Su" in weekday_ranges:
        return "daily"
    ordered = sorted(weekday_ranges, key=lambda weekday_range: weekday_range == "PH")
    return ", ".join(_format_weekday_range(weekday_range) for weekday_range in ordered)


def _format_weekday_range(weekday_range: str) -> str:
    if weekday_range == "PH":
        return "holidays"
    if match := NTH_WEEKDAY.fullmatch(weekday_range):
        return _format_nth_weekday(match)
    return EN_DASH.join(WEEKDAY_NAMES[weekday] for weekday in weekday_range.split("-"))


def _format_nth_weekday(match: re.Match[str]) -> str:
    month, weekday, numbers = match.groups()
    ordinals = (
        ORDINALS.get(number) or f"{ORDINALS[number.removeprefix('-')]} to last"
        for number in numbers.split(",")
    )
    return f"{' and '.join(ordinals)} {WEEKDAY_NAMES[weekday]} of {month or 'the month'}"


def _format_time_span(span: str) -> str:
    if span == ALL_DAY_SPAN:
        return "open 24 hours"
    text = EN_DASH.join(_format_time(time) for time in span.removesuffix("+").split("-"))
    if not span.endswith("+"):
        return text
    return f"{text} or later" if "-" in span else f"from {text}"


def _format_time(time: str) -> str:
    if ":" not in time:
        return time
    hour, minute = int(time[:2]) % 24, time[3:]
    if minute == "00" and hour in (0, 12):
        return "noon" if hour else "midnight"
    clock_time = f"{hour % 12 or 12}:{minute}".removesuffix(":00")
    return f"{clock_time} {'AM' if hour < 12 else 'PM'}"


def _join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(part for part in parts if part)
