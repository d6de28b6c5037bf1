"""The words after a town's name that restrict it to a state, province or country."""

from collections import defaultdict
from collections.abc import Mapping, Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA

from dumpscout.places.normalization import split_words
from dumpscout.places.regions import CANADIAN_PROVINCES, MEXICAN_STATES, US_STATES

Regions = frozenset[str]

MEXICO = "MX"
"""The one region code that stands for all of Mexico."""

INFORMAL_NAMES = (
    ("FL", "Fla"),
    ("NL", "Newfoundland"),
    ("NT", "NWT"),
    ("PE", "PEI"),
    ("QC", "PQ"),
    ("YT", "Yukon Territory"),
)
MIN_TYPO_LENGTH = 4


def parse_qualifier(words: Sequence[str]) -> Regions:
    """Return the regions that `words` name in full, such as `sd` or `alberta canada`."""
    return QUALIFIERS.get("".join(words), frozenset())


def parse_inexact_qualifier(words: Sequence[str]) -> Regions:
    """Return the regions that `words` name with the end missing or with one typo."""
    key = "".join(words)
    if key in QUALIFIER_PREFIXES:
        return QUALIFIER_PREFIXES[key]
    if len(key) < MIN_TYPO_LENGTH:
        return frozenset()
    match = process.extractOne(key, QUALIFIER_KEYS, scorer=OSA.distance, score_cutoff=1)
    return QUALIFIERS[match[0]] if match else frozenset()


def _build_qualifiers() -> dict[str, Regions]:
    countries = (
        (("US", "USA", "United States"), list(US_STATES.items())),
        (("Canada",), list(CANADIAN_PROVINCES.items())),
        (("Mexico",), [(MEXICO, name) for name in MEXICAN_STATES]),
    )
    qualifiers = {name: frozenset([code]) for code, name in INFORMAL_NAMES}
    for country_names, regions in countries:
        qualifiers |= dict.fromkeys(country_names, frozenset(code for code, _ in regions))
        for code, name in regions:
            for suffix in ("", *country_names):
                qualifiers[f"{code} {suffix}"] = qualifiers[f"{name} {suffix}"] = frozenset([code])
    return {"".join(split_words(text)): regions for text, regions in qualifiers.items()}


def _build_prefixes(qualifiers: Mapping[str, Regions]) -> dict[str, Regions]:
    prefixes: dict[str, Regions] = defaultdict(frozenset)
    for key, regions in qualifiers.items():
        for length in range(1, len(key) + 1):
            prefixes[key[:length]] |= regions
    return dict(prefixes)


QUALIFIERS = _build_qualifiers()
QUALIFIER_KEYS = list(QUALIFIERS)
QUALIFIER_PREFIXES = _build_prefixes(QUALIFIERS)
