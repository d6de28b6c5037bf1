"""The town nearest to a position."""

from functools import cache

from dumpscout.geography.bounding_box import build_point_box
from dumpscout.geography.coverage import CountryCode
from dumpscout.geography.spatial_index import SpatialIndex
from dumpscout.places.gazetteer import Town, load_gazetteer

INITIAL_RADIUS_METERS = 12_000


def find_nearest_town(lat: float, lon: float, country_code: CountryCode) -> Town:
    """Return the nearest town on the same side of the border."""
    index = _build_town_index(country_code)
    radius_meters = INITIAL_RADIUS_METERS
    while not (matches := index.find_within(lat, lon, radius_meters)):
        radius_meters *= 2
    return matches[0][1]


@cache
def _build_town_index(country_code: CountryCode) -> SpatialIndex[Town]:
    towns = [town for town in load_gazetteer().towns if town.country_code == country_code]
    return SpatialIndex(towns, [build_point_box(town.lat, town.lon) for town in towns])
