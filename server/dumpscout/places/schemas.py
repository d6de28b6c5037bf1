"""Response models of place search."""

from pydantic import Field

from dumpscout.geography.coverage import CountryCode
from dumpscout.schemas import ApiModel


class Place(ApiModel):
    id: str
    name: str
    region: str = Field(description="The postal abbreviation of the state or province")
    country_code: CountryCode
    lat: float
    lon: float
