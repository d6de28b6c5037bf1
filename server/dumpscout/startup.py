"""The checks and the station source that production entry points share."""

from sqlalchemy import Connection, inspect, make_url
from sqlalchemy.exc import OperationalError

from dumpscout.database import create_sync_engine
from dumpscout.osm.overpass import OverpassSource
from dumpscout.settings import ConfigurationError, Settings, build_variable_error
from dumpscout.stations.models import StationRow


def create_overpass_source(settings: Settings) -> OverpassSource:
    if settings.overpass_url is None:
        raise build_variable_error("overpass_url", "is not set")
    return OverpassSource(url=str(settings.overpass_url), contact=settings.overpass_contact)


def connect_to_database(database_url: str) -> Connection:
    """Open a connection, or raise `ConfigurationError` with the driver's reason."""
    try:
        return create_sync_engine(database_url).connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        raise ConfigurationError(
            f"Cannot connect to {_format_address(database_url)} ({reason}). "
            "Start PostgreSQL, or set DATABASE_URL to the right address."
        ) from None


def check_database(database_url: str) -> None:
    """Raise `ConfigurationError` unless the database is reachable and has been migrated."""
    with connect_to_database(database_url) as connection:
        if not inspect(connection).has_table(StationRow.__tablename__):
            raise ConfigurationError(
                f"{_format_address(database_url)} has no tables. Run `alembic upgrade head`."
            )


def _format_address(database_url: str) -> str:
    # The query string can hold a password too.
    return make_url(database_url).set(query={}).render_as_string(hide_password=True)
