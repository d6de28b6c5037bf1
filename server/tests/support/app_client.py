from contextlib import asynccontextmanager

import httpx

from dumpscout.app import create_app
from dumpscout.settings import Settings
from tests.support.factories import LAT, LON


@asynccontextmanager
async def open_app_client(database_url, source, **settings):
    """Run the app in this process, and yield a client for it."""
    settings = {"overpass_daily_query_limit": 100, "write_rate_limit": "120/hour"} | settings
    app = create_app(
        settings=Settings(database_url=database_url, **settings), station_source=source
    )
    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api") as client,
    ):
        yield client


def search_stations(client, lat=LAT, lon=LON, radius_miles=25):
    return client.get("/stations", params={"lat": lat, "lon": lon, "radiusMiles": radius_miles})


async def search_station_ids(client, **parameters):
    response = await search_stations(client, **parameters)
    assert response.status_code == 200, response.text
    return [station["id"] for station in response.json()]


async def get_nearest_station(client):
    return (await search_stations(client)).json()[0]


def get_error(response):
    return response.status_code, response.json()["code"]
