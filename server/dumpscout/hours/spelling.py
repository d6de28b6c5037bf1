"""Unambiguous misspellings of the opening_hours syntax."""

import re

DASH = re.compile(r" ?[-\u2010-\u2015] ?| to ", re.IGNORECASE)
COMMA = re.compile(r" ?, ?")
LONG_WEEKDAY = re.compile(
    r"\b(mon|tues?|wed|wednes|thur?s?|fri|sat|satur|sun)(day)?\b", re.IGNORECASE
)
LONG_MONTH = re.compile(
    r"\b(january|february|march|april|june|july|august|sept|september|october|november|december)\b",
    re.IGNORECASE,
)
DAY_PAST_MONTH_END = re.compile(r"(Apr|Jun|Sep|Nov) ?31|Feb ?3[01]", re.IGNORECASE)
TWELVE_HOUR_TIME = re.compile(r"\b(1[0-2]|0?[1-9])(:[0-5]\d)? ?([ap])\.?m\b\.?", re.IGNORECASE)
ALL_DAY = re.compile(r"(open )?(24/7|24 hours)|\b0?0:00-(23:59|24:00|0?0:00)", re.IGNORECASE)
KEYWORD = re.compile(r"\b(open|closed|off|unknown|sunrise|sunset|dawn|dusk)\b", re.IGNORECASE)

ALL_DAY_SPAN = "00:00-24:00"


def normalize_spelling(selectors: str) -> str:
    """Rewrite a rule without its comment, such as `Mon to Fri 8am-4pm`, in the standard syntax."""
    text = COMMA.sub(",", DASH.sub("-", " ".join(selectors.split())))
    text = LONG_WEEKDAY.sub(lambda match: match[0][:2].title(), text)
    text = LONG_MONTH.sub(lambda match: match[0][:3].title(), text)
    text = DAY_PAST_MONTH_END.sub(_clamp_to_month_end, text)
    text = TWELVE_HOUR_TIME.sub(_convert_to_24_hour_time, text)
    text = KEYWORD.sub(lambda match: match[0].lower(), text)
    return ALL_DAY.sub(ALL_DAY_SPAN, text)


def _clamp_to_month_end(match: re.Match[str]) -> str:
    return f"{match[1]} 30" if match[1] else "Feb 29"


def _convert_to_24_hour_time(match: re.Match[str]) -> str:
    hour = int(match[1]) % 12 + (12 if match[3].lower() == "p" else 0)
    return f"{hour:02}{match[2] or ':00'}"
