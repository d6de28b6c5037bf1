from datetime import datetime

from sqlalchemy import ARRAY, Identity, Index, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from dumpscout.database import Base


class StationRow(Base):
    __tablename__ = "stations"
    __table_args__ = (Index(None, "tile_id", "lat", "lon"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    tile_id: Mapped[int]
    lat: Mapped[float]
    lon: Mapped[float]
    title: Mapped[str]
    opening_hours: Mapped[str | None]
    is_facility_hours: Mapped[bool]
    is_seasonal: Mapped[bool]
    time_zone: Mapped[str]
    merged_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # A serialized CachedFacts, which a search copies into its response without parsing.
    facts_json: Mapped[str]


class TileRow(Base):
    """A tile that has been fetched, whether or not it has stations."""

    __tablename__ = "station_tiles"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    fetched_at: Mapped[datetime]


class StationAliasRow(Base):
    """An id that gave way to another. Phones keep using it until their cache is refreshed."""

    __tablename__ = "station_aliases"

    former_id: Mapped[str] = mapped_column(primary_key=True)
    station_id: Mapped[str] = mapped_column(index=True)


class OverpassQueryRow(Base):
    """An Overpass query of the last 24 hours, from any process."""

    __tablename__ = "overpass_queries"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    started_at: Mapped[datetime] = mapped_column(server_default=func.now())
    failed_at: Mapped[datetime | None]
