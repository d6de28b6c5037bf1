from datetime import date

from pydantic import Field

from dumpscout.schemas import ApiModel
from dumpscout.submissions.schemas import Submission, SubmissionCreate


class ConfirmationCreate(SubmissionCreate):
    pass


class Confirmation(Submission):
    pass


class ConfirmationSummary(ApiModel):
    """Counts only confirmations later than every submitted closed or not_a_dump_station report."""

    confirmed_on: date | None = Field(description="The latest seenOn.")
    confirmation_count: int = Field(description="Distinct devices in the last 90 days.")
