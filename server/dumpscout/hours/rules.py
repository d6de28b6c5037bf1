"""The rules of an opening_hours value, divided into their selectors.

opening-hours-py validates and evaluates rules but exposes no syntax tree, so the selectors are
read from its canonical spelling of each rule.
"""

import re
from dataclasses import dataclass
from typing import Literal

from opening_hours import OpeningHours, validate

from dumpscout.hours.spelling import ALL_DAY_SPAN, normalize_spelling

MONTH = r"(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)"
WEEKDAY = r"(?:Mo|Tu|We|Th|Fr|Sa|Su)"
SOLAR_EVENT = r"(?:sunrise|sunset|dawn|dusk)"
YEAR = r"(?:\d{4} ?)?"
DAY = rf"{YEAR}(?:{MONTH} (?:\d\d?(?![\d:])|{WEEKDAY}\[-?\d\])|easter)"
DATE_RANGE = rf"{DAY}(?:-{DAY})?|{YEAR}{MONTH}(?:-{MONTH})?"
WEEKDAY_RANGE = rf"{WEEKDAY}(?:-{WEEKDAY}|\[-?\d(?:,-?\d)*\])?|PH"
# opening-hours-py keeps a span that ends at 48:00 open past the last day of its rule.
TIME = rf"(?:(?!48)\d\d:\d\d|{SOLAR_EVENT})"
TIME_SPAN = rf"{TIME}(?:-{TIME})?\+?"

CANONICAL_RULE = re.compile(
    rf"(?:24/7)?(?P<dates>(?:,?(?:{DATE_RANGE}))*)"
    rf" ?(?P<weekdays>(?:,?(?:{WEEKDAY_RANGE}))*)"
    rf" ?(?P<times>(?:,?{TIME_SPAN})*)"
    r" ?(?P<modifier>closed|unknown)?"
)
# A comma separates rules only after a time, a modifier or a comment. Elsewhere it extends a list.
SEPARATOR = re.compile(
    r"""(;|\|\||
         (?:(?<=:\d\d)|(?<=[+"])|(?<=off|set|usk)|(?<=open)|(?<=closed)|(?<=[\d\ ][ap]m))
         \ ?,(?=\ ?(?!sunrise|sunset|dawn|dusk)[a-z]))
        (?=(?:[^"]*"[^"]*")*[^"]*$)  # outside quotes""",
    re.VERBOSE | re.IGNORECASE,
)
SELECTORS_AND_COMMENT = re.compile(r'([^"]*)(?:"([^"]*)")?')

Modifier = Literal["open", "closed", "unknown"]


@dataclass(frozen=True, slots=True)
class Rule:
    """One rule. An empty selector matches every date, weekday or time."""

    separator: str = ";"
    """What precedes the rule: `;` overrides earlier rules, `,` adds to them, `||` fills gaps."""
    dates: tuple[str, ...] = ()
    weekdays: tuple[str, ...] = ()
    times: tuple[str, ...] = ()
    modifier: Modifier | None = None
    comment: str | None = None

    @property
    def is_closed(self) -> bool:
        return self.modifier == "closed"

    @property
    def has_only_dates(self) -> bool:
        return bool(self.dates) and not self.weekdays and not self.times


def parse_rules(value: str) -> list[Rule] | None:
    """Return the rules of `value`, or None if one is malformed or uses an unsupported selector."""
    parts = [";", *SEPARATOR.split(value)]
    rules = []
    for separator, text in zip(parts[::2], parts[1::2], strict=True):
        if not text.strip():
            continue
        rule = _parse_rule(separator.strip(), text.strip())
        if rule is None:
            return None
        rules.append(rule)
    return rules or None


def _parse_rule(separator: str, text: str) -> Rule | None:
    parts = SELECTORS_AND_COMMENT.fullmatch(text)
    if parts is None:
        return None
    selectors, comment = normalize_spelling(parts[1]), " ".join((parts[2] or "").split()) or None
    if not selectors:
        return Rule(separator, comment=comment) if comment else None
    match = CANONICAL_RULE.fullmatch(str(OpeningHours(selectors))) if validate(selectors) else None
    if match is None:
        return None

    # The canonical spelling omits "open" and "00:00-24:00", and both carry meaning here.
    modifier: Modifier | None = "open" if selectors.endswith("open") else None
    if match["modifier"]:
        modifier = "closed" if match["modifier"] == "closed" else "unknown"
    is_all_day = ALL_DAY_SPAN in selectors
    times = () if is_all_day else tuple(re.findall(TIME_SPAN, match["times"]))
    return Rule(
        separator,
        dates=tuple(re.findall(DATE_RANGE, match["dates"])),
        weekdays=tuple(re.findall(WEEKDAY_RANGE, match["weekdays"])),
        times=(ALL_DAY_SPAN,) if is_all_day and modifier != "closed" else times,
        modifier=modifier,
        comment=comment,
    )
