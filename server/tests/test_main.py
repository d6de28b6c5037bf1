"""What an operator sees when the server cannot start."""

import sys

import pytest
from alembic import command

from dev.api_process import UVICORN_COMMAND
from dev.databases import build_alembic_config, create_temporary_database
from dumpscout.settings import ConfigurationError
from dumpscout.startup import check_database
from tests.support.processes import reserve_refusing_port, run_command

SERVE_COMMAND = [*UVICORN_COMMAND, "--port", "0"]
MIGRATE_COMMAND = [sys.executable, "-m", "alembic", "upgrade", "head"]


def test_missing_variable_gives_one_line(database_url):
    result = run_command(SERVE_COMMAND, DATABASE_URL=database_url)

    [line] = result.stderr.splitlines()
    assert line.startswith("OVERPASS_URL is not set. Set it to ")
    assert result.returncode != 0


def test_workers_are_not_restarted_after_a_configuration_error():
    result = run_command([*SERVE_COMMAND, "--workers", "2"])

    assert "DATABASE_URL is not set." in result.stderr


@pytest.mark.parametrize(
    "entry_command", [SERVE_COMMAND, MIGRATE_COMMAND], ids=["serve", "migrate"]
)
def test_unreachable_database_gives_one_line_without_the_password(entry_command):
    with reserve_refusing_port() as port:
        result = run_command(
            entry_command,
            DATABASE_URL=f"postgresql://api:secret@127.0.0.1:{port}/dumpscout",
            OVERPASS_URL=f"http://127.0.0.1:{port}",
        )

    [line] = result.stderr.splitlines()
    assert line.startswith(f"Cannot connect to postgresql://api:***@127.0.0.1:{port}/dumpscout (")
    assert line.endswith("set DATABASE_URL to the right address.")
    assert result.returncode != 0


def test_database_without_tables_names_the_migration_command(database_url):
    with create_temporary_database(database_url) as url:
        command.downgrade(build_alembic_config(url), "base")

        with pytest.raises(ConfigurationError, match="Run `alembic upgrade head`"):
            check_database(url)
