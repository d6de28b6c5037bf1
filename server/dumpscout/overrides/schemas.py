from datetime import datetime
from typing import Literal

from dumpscout.schemas import ApiModel

OverrideStatus = Literal["open", "closed", "seasonal"]


class StationStatusOverride(ApiModel):
    station_id: str
    status: OverrideStatus
    set_at: datetime
    note: str | None
