from typing import get_args

from sqlalchemy import CheckConstraint, Index, column
from sqlalchemy.orm import Mapped, mapped_column

from dumpscout.reports.schemas import ReportState, ReportType
from dumpscout.submissions.models import SubmissionRow


class ReportRow(SubmissionRow):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint(column("type").in_(get_args(ReportType)), name="type"),
        CheckConstraint(column("state").in_(get_args(ReportState)), name="state"),
        CheckConstraint("(proposed_lat IS NULL) = (proposed_lon IS NULL)", name="proposed_pair"),
        Index(None, "station_id", "seen_on"),
    )

    type: Mapped[str]
    note: Mapped[str] = mapped_column(server_default="")
    proposed_lat: Mapped[float | None]
    proposed_lon: Mapped[float | None]
    state: Mapped[str] = mapped_column(server_default="submitted")
