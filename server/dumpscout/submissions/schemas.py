from datetime import UTC, date, datetime, timedelta

from pydantic import Field, field_validator

from dumpscout.identifiers import RandomId, StationId
from dumpscout.schemas import ApiModel


class SubmissionCreate(ApiModel):
    id: RandomId
    station_id: StationId = Field(examples=["node/1"])
    device_id: RandomId
    seen_on: date

    @field_validator("seen_on")
    @classmethod
    def check_seen_on(cls, seen_on: date) -> date:
        # The traveler's local date can be a day ahead of the server's.
        latest_date = datetime.now(UTC).date() + timedelta(days=1)
        if seen_on > latest_date:
            raise ValueError(f"Date should not be later than {latest_date}")
        return seen_on


class Submission(ApiModel):
    id: str
    station_id: str
    device_id: str
    seen_on: date
    created_at: datetime
