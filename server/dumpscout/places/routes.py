"""The place search route."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query

from dumpscout.errors import build_coverage_error, declare_errors
from dumpscout.places.schemas import Place
from dumpscout.places.service import OutsideCoverageError, load_place_search


@asynccontextmanager
async def preload_index(_app: FastAPI) -> AsyncIterator[None]:
    """Build the index at startup, so that the first search does not block the event loop."""
    load_place_search()
    yield


router = APIRouter(tags=["places"], lifespan=preload_index)


@router.get(
    "/places",
    responses=declare_errors({422: "`invalid_request`, or `outside_coverage` for a Mexican town"}),
)
async def search_places(q: Annotated[str, Query(min_length=3, max_length=100)]) -> list[Place]:
    """Suggest up to 8 US and Canadian towns, exact names first and then by population."""
    try:
        towns = load_place_search().find_towns(q)
    except OutsideCoverageError:
        raise build_coverage_error() from None
    return [Place.model_validate(town) for town in towns]
