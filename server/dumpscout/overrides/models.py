from datetime import datetime
from typing import get_args

from sqlalchemy import CheckConstraint, column, func
from sqlalchemy.orm import Mapped, mapped_column

from dumpscout.database import Base
from dumpscout.identifiers import STATION_ID_PATTERN
from dumpscout.overrides.schemas import OverrideStatus


class OverrideRow(Base):
    """A status that a moderator sets in the database console."""

    __tablename__ = "station_overrides"
    __table_args__ = (
        CheckConstraint(f"station_id ~ '^{STATION_ID_PATTERN}$'", name="station_id"),
        CheckConstraint(column("status").in_(get_args(OverrideStatus)), name="status"),
    )

    station_id: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[str]
    set_at: Mapped[datetime] = mapped_column(server_default=func.now())
    note: Mapped[str | None]
