"""The API on a development database, with the station source that the environment selects."""

import asyncio
import os
from dataclasses import dataclass
from datetime import date, datetime
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fixture_source import FixtureSource, read_fixture
from dev.samples.seeds import seed_samples
from dev.samples.stations import load_samples
from dev.station_cache import fill_station_cache, reset_station_cache
from dumpscout.app import create_app
from dumpscout.osm.source import StationSource
from dumpscout.settings import Settings
from dumpscout.startup import connect_to_database, create_overpass_source

SAMPLES_NOTICE = """\
Stations are invented samples, around Rapid City SD, Quartzsite AZ, Moab UT, Ocala FL and Banff AB.
For live data, set OVERPASS_URL to an Overpass interpreter's address.
For a saved Overpass reply, set STATION_FIXTURE_PATH to its file."""


@dataclass(frozen=True)
class SourceChoice:
    source: StationSource
    notice: str
    has_samples: bool = False


def choose_source(settings: Settings) -> SourceChoice:
    if settings.overpass_url:
        notice = f"Stations are live data from {settings.overpass_url.host}."
        return SourceChoice(create_overpass_source(settings), notice)
    if fixture_path := os.environ.get("STATION_FIXTURE_PATH"):
        reply = read_fixture(Path(fixture_path))
        notice = f"Stations come from the {len(reply.candidates):,} records in {fixture_path}."
        return SourceChoice(FixtureSource(lambda: reply), notice)
    source = FixtureSource(lambda: load_samples(_get_today()))
    return SourceChoice(source, SAMPLES_NOTICE, has_samples=True)


def create_dev_app(settings: Settings, choice: SourceChoice) -> FastAPI:
    """Seed the migrated database, and return the API, open to any origin for the preview."""
    with connect_to_database(settings.database_url) as connection, connection.begin():
        overpass_url = str(settings.overpass_url) if settings.overpass_url else None
        reset_station_cache(connection, overpass_url=overpass_url)
        if choice.has_samples:
            seed_samples(connection, today=_get_today())
    if isinstance(choice.source, FixtureSource):
        settings = settings.model_copy(update={"overpass_daily_query_limit": None})
        asyncio.run(fill_station_cache(settings.database_url, choice.source))

    app = create_app(settings=settings, station_source=choice.source)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def _get_today() -> date:
    """Return the local date, which is the one that the app counts days from."""
    return datetime.now().astimezone().date()
