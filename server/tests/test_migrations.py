import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import build_alembic_config, create_temporary_database
from dumpscout.database import Base, create_sync_engine
from tests.support.rows import select_values


@pytest.fixture
def downgraded_url(database_url):
    with create_temporary_database(database_url) as url:
        command.downgrade(build_alembic_config(url), "base")
        yield url


def list_check_constraints(connection):
    return select_values(
        connection,
        "SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint"
        " WHERE contype = 'c' AND connamespace = 'public'::regnamespace ORDER BY conname",
    )


def test_migrations_match_the_models(database):
    context = MigrationContext.configure(database, opts={"compare_server_default": True})

    assert compare_metadata(context, Base.metadata) == []


def test_check_constraints_match_the_models(database, downgraded_url):
    with create_sync_engine(downgraded_url).connect() as connection:
        Base.metadata.create_all(connection)

        assert list_check_constraints(connection) == list_check_constraints(database)


def test_downgrade_leaves_only_the_version_table(downgraded_url):
    inspector = inspect(create_sync_engine(downgraded_url))

    assert inspector.get_table_names() + inspector.get_view_names() == ["alembic_version"]


def test_upgrade_works_after_a_downgrade(downgraded_url):
    command.upgrade(build_alembic_config(downgraded_url), "head")

    assert inspect(create_sync_engine(downgraded_url)).get_view_names() == ["moderation_queue"]
