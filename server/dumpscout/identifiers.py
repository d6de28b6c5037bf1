"""The formats of the ids that clients send."""

from typing import Annotated

from fastapi import Header, Path
from pydantic import StringConstraints

STATION_ID_PATTERN = r"(node|way|relation)/[0-9]{1,19}"

StationId = Annotated[str, StringConstraints(pattern=f"^{STATION_ID_PATTERN}$")]
# A device, report or confirmation id, which the app generates.
RandomId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{21,64}$")]

StationIdPath = Annotated[StationId, Path(alias="id", examples=["node/1"])]
SubmissionIdPath = Annotated[RandomId, Path(alias="id")]
DeviceIdPath = Annotated[RandomId, Path(alias="deviceId")]
DeviceIdHeader = Annotated[RandomId, Header(alias="X-Device-Id")]
