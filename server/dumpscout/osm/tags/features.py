"""What kind of feature an element is."""

from dumpscout.osm.elements import Tags
from dumpscout.osm.tags.values import get_first, get_keywords

STATION = "sanitary_dump_station"
FEATURE_KEYS = ("tourism", "amenity", "highway", "leisure", "man_made", "shop")
CAMPGROUND_TYPES = ("camp_site", "caravan_site")
FACILITY_TYPES = (*CAMPGROUND_TYPES, "fuel", "rest_area", "services", "park", "wastewater_plant")


def get_facility_type(tags: Tags) -> str | None:
    """Return the value that says what the feature is, or None for a standalone station."""
    values = get_keywords(tags, *FEATURE_KEYS)
    known_type = get_first(value for value in FACILITY_TYPES if value in values)
    if known_type or STATION in values:
        return known_type
    return get_first(min(get_keywords(tags, key)) for key in FEATURE_KEYS if key in tags)


def is_standalone_station(tags: Tags) -> bool:
    return STATION in get_keywords(tags, "amenity") and get_facility_type(tags) is None


def is_tagged_facility(tags: Tags) -> bool:
    """Return whether the element is another feature that is tagged as having a dump station."""
    has_station = STATION in get_keywords(tags, "amenity") or bool(
        get_keywords(tags, STATION) & {"yes", "public", "customers"}
    )
    return has_station and get_facility_type(tags) is not None


def is_campground(tags: Tags) -> bool:
    return get_facility_type(tags) in CAMPGROUND_TYPES
