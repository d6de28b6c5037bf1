from datetime import date, datetime
from typing import Annotated, Literal, Self

from pydantic import Field, field_validator, model_validator

from dumpscout.schemas import ApiModel
from dumpscout.submissions.schemas import Submission, SubmissionCreate

MAX_NOTE_LENGTH = 500

ReportType = Literal[
    "closed",
    "location_wrong",
    "fee_wrong",
    "hours_wrong",
    "contact_wrong",
    "not_a_dump_station",
    "other",
]
ReportState = Literal["submitted", "resolved", "rejected"]

Coordinate = Annotated[float, Field(strict=True, allow_inf_nan=False)]


class ReportCreate(SubmissionCreate):
    type: ReportType
    note: str = Field(default="", max_length=MAX_NOTE_LENGTH)
    proposed_lat: Annotated[Coordinate, Field(ge=-90, le=90)] | None = None
    proposed_lon: Annotated[Coordinate, Field(ge=-180, le=180)] | None = None

    @field_validator("note")
    @classmethod
    def check_note(cls, note: str) -> str:
        if "\0" in note:
            raise ValueError("String should not contain the NUL character")
        return note

    @model_validator(mode="after")
    def check_proposed_location(self) -> Self:
        if (self.proposed_lat is None) != (self.proposed_lon is None):
            raise ValueError("proposedLat and proposedLon should both be set or both be null")
        if self.proposed_lat is not None and self.type != "location_wrong":
            raise ValueError("proposedLat and proposedLon require the type location_wrong")
        return self


class Report(Submission):
    type: ReportType
    note: str
    proposed_lat: float | None
    proposed_lon: float | None
    state: ReportState


class PublicReport(ApiModel):
    type: ReportType
    seen_on: date
    created_at: datetime
    reporter_index: int = Field(description="Numbers the distinct devices in this list, from 0.")
