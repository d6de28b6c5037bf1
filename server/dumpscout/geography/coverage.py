"""The area that DumpScout covers: the US and Canada with their territorial waters."""

import json
from functools import cache
from pathlib import Path
from threading import Lock
from typing import Literal

import shapely
from shapely.geometry import shape

from dumpscout.geography.bounding_box import BoundingBox

CountryCode = Literal["US", "CA"]

COVERAGE_PATH = Path(__file__).with_name("coverage.json")

# Prepared geometries are not thread-safe, and stations are built off the event loop's thread.
_outlines_lock = Lock()


def get_country_code(lat: float, lon: float) -> CountryCode | None:
    """Return the country that contains the point, or None outside coverage."""
    with _outlines_lock:
        for country_code, outline in _load_outlines().items():
            if shapely.intersects_xy(outline, lon, lat):
                return country_code
    return None


def intersects_coverage(box: BoundingBox) -> bool:
    with _outlines_lock:
        return any(
            shapely.intersects(outline, shapely.box(part.west, part.south, part.east, part.north))
            for part in box.split_at_antimeridian()
            for outline in _load_outlines().values()
        )


@cache
def _load_outlines() -> dict[CountryCode, shapely.Geometry]:
    features = json.loads(COVERAGE_PATH.read_bytes())["features"]
    outlines: dict[CountryCode, shapely.Geometry] = {
        feature["properties"]["countryCode"]: shape(feature["geometry"]) for feature in features
    }
    shapely.prepare(list(outlines.values()))
    return outlines
