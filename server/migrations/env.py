"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of Alembic's config."""

import sys

from alembic import context

import dumpscout.app  # noqa: F401  Imports every model, which fills Base.metadata.
from dumpscout.database import Base
from dumpscout.settings import ConfigurationError, load_settings
from dumpscout.startup import connect_to_database

try:
    database_url = context.config.attributes.get("database_url") or load_settings().database_url
    connection = connect_to_database(database_url)
except ConfigurationError as error:
    sys.exit(str(error))

with connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()
