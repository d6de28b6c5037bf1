from sqlalchemy import Index

from dumpscout.submissions.models import SubmissionRow


class ConfirmationRow(SubmissionRow):
    __tablename__ = "confirmations"
    __table_args__ = (Index(None, "station_id", "seen_on"),)
