from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from dumpscout.database import SessionDependency
from dumpscout.errors import declare_errors
from dumpscout.geography.distance import METERS_PER_MILE
from dumpscout.stations.schemas import Station
from dumpscout.stations.serialization import serialize_stations
from dumpscout.stations.service import find_stations

MAX_RADIUS_MILES = 100

router = APIRouter(tags=["stations"])


@router.get(
    "/stations",
    response_model=list[Station],
    responses=declare_errors(
        {
            422: "`invalid_request`, `outside_coverage`",
            503: "`source_unavailable`, with `Retry-After`, or `database_unavailable`",
        }
    ),
)
async def search_stations(
    request: Request,
    session: SessionDependency,
    lat: Annotated[float, Query(ge=-90, le=90, allow_inf_nan=False, examples=[44.08])],
    lon: Annotated[float, Query(ge=-180, le=180, allow_inf_nan=False, examples=[-103.23])],
    radius_miles: Annotated[
        float,
        Query(alias="radiusMiles", gt=0, le=MAX_RADIUS_MILES, allow_inf_nan=False, examples=[25]),
    ],
) -> Response:
    """List up to 1,000 stations within the radius, nearest first."""
    rows = await find_stations(
        session,
        request.app.state.tile_queue,
        lat=lat,
        lon=lon,
        radius_meters=radius_miles * METERS_PER_MILE,
    )
    return Response(serialize_stations(rows, now=datetime.now(UTC)), media_type="application/json")
