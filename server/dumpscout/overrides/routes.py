import re
from typing import Annotated

from fastapi import APIRouter, Query

from dumpscout.database import SessionDependency
from dumpscout.errors import COMMON_ERRORS, ApiError, declare_errors
from dumpscout.identifiers import STATION_ID_PATTERN
from dumpscout.overrides.schemas import StationStatusOverride
from dumpscout.overrides.service import find_overrides

MAX_ID_COUNT = 200

router = APIRouter(tags=["overrides"], responses=declare_errors(COMMON_ERRORS))


@router.get("/overrides")
async def list_overrides(
    session: SessionDependency,
    ids: Annotated[
        str,
        Query(
            description=f"Up to {MAX_ID_COUNT} station ids, separated by commas.",
            examples=["node/1,way/2"],
        ),
    ],
) -> list[StationStatusOverride]:
    """List the overrides of the given stations. A station without one is left out."""
    return await find_overrides(session, station_ids=_parse_station_ids(ids))


def _parse_station_ids(ids: str) -> list[str]:
    station_ids = ids.replace(",", " ").split()
    if len(station_ids) > MAX_ID_COUNT:
        raise ApiError(422, "invalid_request", f"ids: List should have at most {MAX_ID_COUNT} ids")
    if not all(re.fullmatch(STATION_ID_PATTERN, station_id) for station_id in station_ids):
        raise ApiError(422, "invalid_request", "ids: Each id should have the form node/123")
    return station_ids
