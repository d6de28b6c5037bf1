from datetime import date, datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from dumpscout.database import Base


class SubmissionRow(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True)
    # Not a foreign key: a submission outlives the cached station.
    station_id: Mapped[str]
    device_id: Mapped[str] = mapped_column(index=True)
    seen_on: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
