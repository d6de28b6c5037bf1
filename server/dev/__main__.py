"""The development entry point: `python -m dev`."""

import os
import signal
import sys
from contextlib import ExitStack
from types import FrameType
from typing import Annotated

import typer
import uvicorn

from dev.app import choose_source, create_dev_app
from dev.databases import create_temporary_database, get_database_url, prepare_database
from dumpscout.settings import ConfigurationError, load_settings

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    temporary_database: Annotated[
        bool, typer.Option("--temporary-database", help="Use a new database and drop it on exit.")
    ] = False,
) -> None:
    """Create, migrate and seed the development database, then serve the API."""
    os.environ["DATABASE_URL"] = get_database_url()
    settings = load_settings()
    choice = choose_source(settings)
    with ExitStack() as stack:
        if temporary_database:
            database_url = stack.enter_context(create_temporary_database(settings.database_url))
            settings = settings.model_copy(update={"database_url": database_url})
            print(f"DATABASE_URL={database_url}", flush=True)
        else:
            prepare_database(settings.database_url)
        app = create_dev_app(settings, choice)
        print(choice.notice, flush=True)
        uvicorn.run(app, host=host, port=port)


def exit_once(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwind the stack so that cleanup runs. npm and Poetry may each forward the signal."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit()


if __name__ == "__main__":
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_once)
    try:
        typer.run(serve_api)
    except ConfigurationError as error:
        sys.exit(str(error))
