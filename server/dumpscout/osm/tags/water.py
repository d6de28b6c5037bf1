"""Whether a station has drinking water."""

import re
from collections.abc import Sequence

from dumpscout.osm.elements import Tags
from dumpscout.osm.tags.features import STATION
from dumpscout.osm.tags.values import get_keywords, get_text

WATER_KEYS = (
    "water_point",
    "drinking_water",
    f"{STATION}:water_point",
    f"{STATION}:drinking_water",
)
# These can only take the claim away: "yes" in them does not say that there is a tap.
QUALITY_KEYS = ("drinking_water:legal", "potable")
TEXT_KEYS = (*WATER_KEYS, "description", "note", f"{STATION}:description", f"{STATION}:note")

NOT_POTABLE = re.compile(
    r"""\b(non|un)[-_\ \u2010-\u2015]?(potable|drink)
      | (\b(no|not|never|unsafe|unfit|pas)|n['\u2019]t)[-_\ ]
        ((to|be|is|a|for|used?|safe|fit|suitable|intended|considered|human|d'eau
          |longer|has|have|any|recommended|approved|certified|tested|treated)\ ){0,5}
        (potab|drink|consumption|fresh\ ?water)
      | (potable|drinking)\ water(:|\ is)?\ (no\b|not\b|unavailable)
      | \b(rins|flush)(e|ing)?\ (water\ )?only
      | \bboil\b | \buntreated\b(?!\ (sewage|waste)) | \bimpropre\b
      | \bno\ water\b(?![-\ ](hook|connection|at\ |or\ |and\ )|,)
      | \b(water|tap|spigot)\b[^.;]{0,20}\b(not\ working|out\ of\ order|broken)""",
    re.IGNORECASE | re.VERBOSE,
)


def parse_potable_water(tag_sets: Sequence[Tags]) -> bool | None:
    """Any negative statement wins, because travelers fill their drinking tanks on this."""
    keywords = {keyword for tags in tag_sets for keyword in get_keywords(tags, *WATER_KEYS)}
    texts = (get_text(tags, key) for tags in tag_sets for key in TEXT_KEYS if key in tags)
    is_denied = any("no" in get_keywords(tags, *WATER_KEYS, *QUALITY_KEYS) for tags in tag_sets)
    if is_denied or any(text and NOT_POTABLE.search(text) for text in texts):
        return False
    return True if keywords & {"yes", "potable"} else None
