"""Place search over the gazetteer."""

import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import chain

from dumpscout.places.gazetteer import Gazetteer, Town, load_gazetteer
from dumpscout.places.name_index import NameIndex
from dumpscout.places.normalization import build_name_key, split_words
from dumpscout.places.qualifiers import MEXICO, Regions, parse_inexact_qualifier, parse_qualifier

MAX_SUGGESTIONS = 8
MAX_QUALIFIER_WORDS = 5
TRAILING_POSTAL_CODE = re.compile(r"\b(\d{5}(-\d{4})?|[a-z]\d[a-z] ?\d[a-z]\d)\s*$", re.IGNORECASE)
INNER_COMMA = re.compile(r"\w\W*,\W*\w")


class OutsideCoverageError(Exception):
    """The query names a town in Mexico."""


@dataclass(frozen=True, slots=True)
class _Interpretation:
    """One way to divide a query into a town's name and the regions it may be in."""

    words: Sequence[str]
    regions: Regions | None = None

    def allows_region(self, region: str) -> bool:
        return self.regions is None or region in self.regions


class PlaceSearch:
    def __init__(self, gazetteer: Gazetteer) -> None:
        self._towns = gazetteer.towns
        self._index = NameIndex(town.name for town in gazetteer.towns)
        self._mexican_keys = {build_name_key(split_words(name)) for name in gazetteer.mexican_names}

    def find_towns(self, query: str) -> list[Town]:
        """Return suggestions, exact names first and then by population.

        Each looser way of matching applies only when the stricter ones found nothing.
        """
        words = split_words(TRAILING_POSTAL_CODE.sub("", query))
        if not words:
            return []
        exact = _split_off_qualifier(words, parse_qualifier)
        inexact = _split_off_qualifier(words, parse_inexact_qualifier)
        # The comma shows that "Lake, MI" is not the start of "Lake Milton".
        if not (inexact and INNER_COMMA.search(query)):
            exact.append(_Interpretation(words))

        for interpretations in (exact, inexact):
            if towns := self._find_by_name(interpretations):
                return towns
            self._reject_mexican_town(interpretations)

        for find, interpretations in (
            (self._index.find_by_prefix_ignoring_spaces, exact),
            (self._index.find_without_first_word, exact),
            (self._index.find_with_typo, exact),
            (self._index.find_with_typo, inexact),
        ):
            if towns := _take_distinct(self._find_matches(find, interpretations)):
                return towns
        return []

    def _find_by_name(self, interpretations: Sequence[_Interpretation]) -> list[Town]:
        return _take_distinct(
            chain(
                self._find_matches(self._index.find_exact, interpretations),
                self._find_matches(self._index.find_by_prefix, interpretations),
            )
        )

    def _find_matches(
        self, find: Callable[[Sequence[str]], list[int]], interpretations: Sequence[_Interpretation]
    ) -> Iterator[Town]:
        """Return matching towns in the gazetteer's order, which is by population."""
        indexes = [
            index
            for interpretation in interpretations
            for index in find(interpretation.words)
            if interpretation.allows_region(self._towns[index].region)
        ]
        return (self._towns[index] for index in sorted(indexes))

    def _reject_mexican_town(self, interpretations: Sequence[_Interpretation]) -> None:
        for interpretation in interpretations:
            # A partial qualifier such as "m" allows US states too, and is no evidence of Mexico.
            # "BC" is also Baja California.
            if interpretation.regions not in (None, {MEXICO}, {"BC"}):
                continue
            if build_name_key(interpretation.words) in self._mexican_keys:
                raise OutsideCoverageError


@cache
def load_place_search() -> PlaceSearch:
    return PlaceSearch(load_gazetteer())


def _split_off_qualifier(
    words: Sequence[str], parse: Callable[[Sequence[str]], Regions]
) -> list[_Interpretation]:
    return [
        _Interpretation(words[:index], regions)
        for index in range(max(1, len(words) - MAX_QUALIFIER_WORDS), len(words))
        if (regions := parse(words[index:]))
    ]


def _take_distinct(towns: Iterable[Town]) -> list[Town]:
    """Keep the first town of each name and region, since a traveler cannot tell them apart."""
    distinct: dict[tuple[str, str], Town] = {}
    for town in towns:
        distinct.setdefault((town.name, town.region), town)
        if len(distinct) == MAX_SUGGESTIONS:
            break
    return list(distinct.values())
