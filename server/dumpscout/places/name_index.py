"""Exact, prefix and one-typo lookup of names."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA

from dumpscout.places.normalization import build_name_key, expand_abbreviations, split_words

MIN_PREFIX_LENGTH = 3
MIN_TYPO_LENGTH = 4
LAST_CODE_POINT = "\U0010ffff"


class NameIndex:
    """Each method takes a query's words and returns indexes into `names`, in no order."""

    def __init__(self, names: Iterable[str]) -> None:
        word_lists = [expand_abbreviations(split_words(name)) for name in names]
        keys = [build_name_key(words) for words in word_lists]
        self._phrases = _PrefixIndex([" ".join(words) for words in word_lists])
        self._keys = _PrefixIndex(keys)
        self._later_words = _PrefixIndex([" ".join(words[1:]) for words in word_lists])
        self._typo_buckets: dict[tuple[str, int], list[str]] = defaultdict(list)
        for key in set(keys):
            for edge in _get_edges(key):
                self._typo_buckets[edge, len(key)].append(key)

    def find_exact(self, words: Sequence[str]) -> list[int]:
        return self._keys.find_equal(build_name_key(words))

    def find_by_prefix(self, words: Sequence[str]) -> list[int]:
        expanded = expand_abbreviations(words)
        # The last word may be unfinished: "ste" also starts "Steamboat Springs".
        prefixes = {" ".join(expanded), " ".join([*expanded[:-1], words[-1]])}
        return [index for prefix in prefixes for index in self._phrases.find_by_prefix(prefix)]

    def find_by_prefix_ignoring_spaces(self, words: Sequence[str]) -> list[int]:
        key = build_name_key(words)
        # "stgeorge" starts with an abbreviation.
        prefixes = {key, build_name_key([key[:2], key[2:]])}
        return [index for prefix in prefixes for index in self._keys.find_by_prefix(prefix)]

    def find_without_first_word(self, words: Sequence[str]) -> list[int]:
        """Find "West Yellowstone" for "yellowstone", and "Lake Havasu City" for "havasu"."""
        phrase = " ".join(expand_abbreviations(words))
        if len(phrase) < MIN_PREFIX_LENGTH:
            return []
        return self._later_words.find_equal(phrase) + self._later_words.find_by_prefix(f"{phrase} ")

    def find_with_typo(self, words: Sequence[str]) -> list[int]:
        """Find names that differ by one missing, extra, wrong or transposed letter."""
        key = build_name_key(words)
        if len(key) < MIN_TYPO_LENGTH:
            return []
        # One edit changes the length by at most 1, and keeps the first or the last letter.
        return [
            index
            for edge in _get_edges(key)
            for length in range(len(key) - 1, len(key) + 2)
            for match, _, _ in process.extract_iter(
                key, self._typo_buckets.get((edge, length), []), scorer=OSA.distance, score_cutoff=1
            )
            for index in self._keys.find_equal(match)
        ]


class _PrefixIndex:
    def __init__(self, texts: Sequence[str]) -> None:
        self._indexes = sorted(range(len(texts)), key=texts.__getitem__)
        self._sorted_texts = [texts[index] for index in self._indexes]

    def find_equal(self, text: str) -> list[int]:
        return self._find_range(text, text + "\0")

    def find_by_prefix(self, prefix: str) -> list[int]:
        if len(prefix) < MIN_PREFIX_LENGTH:
            return []
        return self._find_range(prefix, prefix + LAST_CODE_POINT)

    def _find_range(self, start: str, stop: str) -> list[int]:
        texts = self._sorted_texts
        return self._indexes[bisect_left(texts, start) : bisect_left(texts, stop)]


def _get_edges(key: str) -> tuple[str, str]:
    return f"^{key[0]}", f"{key[-1]}$"
