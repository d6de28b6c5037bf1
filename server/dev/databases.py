"""Creating, migrating and dropping the databases of development, tests and the benchmark."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text

from dumpscout.startup import connect_to_database

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = "postgresql://localhost/dumpscout_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def prepare_database(database_url: str) -> None:
    """Create the database if it is absent, and migrate it. Raises `ConfigurationError`."""
    _create_database(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the address of a new, migrated database on the server of `server_url`, then drop it."""
    database_url = _replace_database_name(server_url, f"dumpscout_temporary_{secrets.token_hex(6)}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            name = _quote_database_name(connection, database_url)
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def _create_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        is_present = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not is_present:
            name = _quote_database_name(connection, database_url)
            connection.exec_driver_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")


def _connect_to_server(database_url: str) -> Connection:
    connection = connect_to_database(_replace_database_name(database_url, "postgres"))
    return connection.execution_options(isolation_level="AUTOCOMMIT")


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def _quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(make_url(database_url).database or "")
