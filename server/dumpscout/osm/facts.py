"""What OpenStreetMap says about a station."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal

from pydantic import Field

from dumpscout.geography.coverage import CountryCode
from dumpscout.schemas import ApiModel

Fee = Literal["yes", "no", "unknown"]
Access = Literal["public", "customers", "unknown"]
Proximity = Literal["same", "at", "near"]


class Facility(ApiModel):
    """The campground, rest area or other feature that a station belongs to or is close to."""

    name: str | None
    type: str
    proximity: Proximity


class StationFacts(ApiModel):
    """The fields of a Station that change only when its tile is refreshed."""

    id: str
    source: Literal["osm"] = "osm"
    lat: float
    lon: float
    title: str
    name: str | None = None
    operator: str | None = None
    address: str | None = None
    phone: str | None = None
    website: str | None = None
    description: str | None = None
    fee: Fee = "unknown"
    fee_amount: str | None = None
    potable_water: bool | None = None
    access: Access = "unknown"
    facility: Facility | None = None
    opening_hours: str | None = None
    hours_text: str | None = None
    is_facility_hours: bool = False
    # to_camel would give isOpen24H.
    is_open_24h: bool = Field(
        default=False, validation_alias="isOpen24h", serialization_alias="isOpen24h"
    )
    is_seasonal: bool = False
    source_updated_at: datetime
    check_date: date | None = None
    country_code: CountryCode
    nearest_town: str


@dataclass(frozen=True, slots=True)
class StationRecord:
    facts: StationFacts
    time_zone: str
    merged_ids: tuple[str, ...] = ()
    """The ids of the lanes and of the tagged facility that this station absorbed."""
