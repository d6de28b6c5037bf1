"""Whether a name tells one station from another."""

import re

from dumpscout.osm.elements import Tags
from dumpscout.osm.tags.values import get_first, get_text

GENERIC_WORDS = re.compile(
    r"""rvs?|trailer|camper|motorhome|dump(ing|station)?|sani(dump|tary|tation)?|station|septic
      |sewage|sewer|waste(water)?|disposal|toilet|service|water|fill|free|public|and|the
      |area|camp(ground|site)?|site|loop|group|hiker|biker|yurt|private|fhu|upper|lower
      |main|tent|camping|parking|lot|host|electric|bathhouse|de|vidange|\w|\w{0,2}\d+\w?""",
    re.IGNORECASE | re.VERBOSE,
)
NUMERIC_BRANDS = ("76",)


def get_distinctive_text(tags: Tags, key: str) -> str | None:
    """Return the first listed value that is not generic like "RV Dump", "Loop B" or "Site 14"."""
    names = (name.strip() for name in (get_text(tags, key) or "").split(";"))
    return get_first(name for name in names if not _is_generic(name))


def _is_generic(name: str) -> bool:
    words = re.findall(r"\w+", name)
    return name not in NUMERIC_BRANDS and all(GENERIC_WORDS.fullmatch(word) for word in words)
