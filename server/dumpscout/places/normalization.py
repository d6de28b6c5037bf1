"""The spelling-independent form in which place names are compared."""

import re
import unicodedata
from collections.abc import Iterable

ABBREVIATIONS = {
    "st": "saint",
    "ste": "sainte",
    "ft": "fort",
    "mt": "mount",
    "mtn": "mountain",
    "spgs": "springs",
    "n": "north",
    "s": "south",
    "e": "east",
    "w": "west",
}

# Combining accents, apostrophes and the Hawaiian okina do not separate words.
IGNORED_CHARACTERS = re.compile("[\u0300-\u036f'`\u00b4\u2018\u2019\u02bb\u02bc]")
WORD = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    """Return the lowercase words of `text`, without accents or punctuation."""
    decomposed = unicodedata.normalize("NFKD", IGNORED_CHARACTERS.sub("", text))
    return WORD.findall(IGNORED_CHARACTERS.sub("", decomposed).casefold().replace("œ", "oe"))


def expand_abbreviations(words: Iterable[str]) -> list[str]:
    return [ABBREVIATIONS.get(word, word) for word in words]


def build_name_key(words: Iterable[str]) -> str:
    """Join the words without spaces, so that "La Crosse" and "LaCrosse" share a key."""
    return "".join(expand_abbreviations(words))
