"""The bundled list of towns."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from dumpscout.geography.coverage import CountryCode

GAZETTEER_PATH = Path(__file__).with_name("gazetteer.json")


@dataclass(frozen=True, slots=True)
class Town:
    id: str
    name: str
    region: str
    country_code: CountryCode
    lat: float
    lon: float


@dataclass(frozen=True, slots=True)
class Gazetteer:
    towns: Sequence[Town]
    """US and Canadian towns, most populous first."""
    mexican_names: Sequence[str]


@cache
def load_gazetteer() -> Gazetteer:
    content = json.loads(GAZETTEER_PATH.read_bytes())
    return Gazetteer([Town(*row) for row in content["towns"]], content["mexicanNames"])
