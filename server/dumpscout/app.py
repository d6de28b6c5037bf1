"""Assembles the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from dumpscout import __version__, health
from dumpscout.confirmations import routes as confirmations
from dumpscout.database import create_fetch_engine, create_request_engine
from dumpscout.devices import routes as devices
from dumpscout.error_handlers import register_error_handlers
from dumpscout.logs import configure_logging
from dumpscout.middleware.body_limit import BodyLimitMiddleware
from dumpscout.middleware.request_log import RequestLogMiddleware
from dumpscout.osm.source import StationSource
from dumpscout.overrides import routes as overrides
from dumpscout.places import routes as places
from dumpscout.reports import routes as reports
from dumpscout.settings import Settings
from dumpscout.stations import routes as stations
from dumpscout.stations.tile_fetcher import TileFetcher
from dumpscout.stations.tile_queue import TileQueue
from dumpscout.submissions.rate_limit import WriteRateLimiter

ROUTERS: list[APIRouter] = [
    health.router,
    stations.router,
    places.router,
    reports.router,
    confirmations.router,
    overrides.router,
    devices.router,
]

# As fast as level 1 on a search's JSON. Level 4 takes much longer for little gain.
GZIP_LEVEL = 3


def create_app(*, settings: Settings, station_source: StationSource) -> FastAPI:
    @asynccontextmanager
    async def run_services(app: FastAPI) -> AsyncIterator[None]:
        configure_logging()
        fetcher = TileFetcher(
            engine=create_fetch_engine(settings.database_url),
            source=station_source,
            daily_query_limit=settings.overpass_daily_query_limit,
        )
        app.state.engine = create_request_engine(settings.database_url)
        app.state.tile_queue = TileQueue(fetcher)
        app.state.write_rate_limiter = WriteRateLimiter(settings.write_rate_limit)
        async with app.state.tile_queue.run_in_background():
            yield
        await app.state.engine.dispose()

    return _create_api(lifespan=run_services)


def build_openapi_document() -> dict[str, Any]:
    return _create_api(lifespan=None).openapi()


def _create_api(*, lifespan: Lifespan[FastAPI] | None) -> FastAPI:
    app = FastAPI(
        title="DumpScout API",
        version=__version__,
        lifespan=lifespan,
        generate_unique_id_function=_build_operation_id,
        redirect_slashes=False,
        # The interactive pages load scripts from a third party.
        docs=None,
        # FastAPI's spans and error events hold URLs and exception messages.
        telemetry={"tracing": False, "logs": False},
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(RequestLogMiddleware)
    return app


def _build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
