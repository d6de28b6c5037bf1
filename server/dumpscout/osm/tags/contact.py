"""A station's phone number, website and address."""

import re

from dumpscout.osm.elements import Tags
from dumpscout.osm.tags.values import get_first, get_text

MIN_PHONE_DIGITS = 7
URL = re.compile(
    r"""(?:(?P<scheme>https?)://)?
        (?P<host>(?:[^\W_](?:[\w-]*[^\W_])?\.)+[a-z]{2,})
        (?P<rest>(?::\d{1,5})?(?:[/?\#][^\s\\]*)?)""",
    re.IGNORECASE | re.VERBOSE,
)
# A semicolon is also legal inside a URL's path.
URL_SEPARATOR = re.compile(r" ?;(?: |$|(?=https?://|www\.))")


def parse_phone(tags: Tags) -> str | None:
    """Return the number or numbers as mapped. The app validates them and picks one."""
    phones = (get_text(tags, key) for key in ("phone", "contact:phone"))
    return get_first(
        phone for phone in phones if phone and len(re.findall(r"\d", phone)) >= MIN_PHONE_DIGITS
    )


def parse_website(tags: Tags) -> str | None:
    """Return the first http or https address that has a host name."""
    return get_first(
        f"{(match['scheme'] or 'https').lower()}://{match['host'].lower()}{match['rest']}"
        for key in ("website", "contact:website", "url")
        for value in URL_SEPARATOR.split(get_text(tags, key) or "")
        if (match := URL.fullmatch(value))
    )


def parse_address(tags: Tags) -> str | None:
    street = get_text(tags, "addr:street", "addr:place")
    if street is None and "addr:full" in tags:
        return get_text(tags, "addr:full")
    city = get_text(tags, "addr:city", "addr:hamlet")
    if street is None and city is None:
        return None
    lines = (
        (street and get_text(tags, "addr:housenumber"), street),
        (city,),
        (get_text(tags, "addr:state", "addr:province"), get_text(tags, "addr:postcode")),
    )
    return ", ".join(" ".join(filter(None, line)) for line in lines if any(line))
