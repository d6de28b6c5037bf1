"""The `dumpscout` command."""

import asyncio
import json
import sys
from pathlib import Path

import typer
from rich.progress import MofNCompleteColumn, Progress
from sqlalchemy.exc import OperationalError

from dumpscout.app import build_openapi_document
from dumpscout.database import create_fetch_engine
from dumpscout.settings import ConfigurationError, load_settings
from dumpscout.startup import check_database, create_overpass_source
from dumpscout.stations.sync import SyncProgress, sync_tiles
from dumpscout.stations.tile_fetcher import TileFetcher

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@app.command()
def sync_stations() -> None:
    """Fetch every missing or expired tile in coverage, within the daily query limit."""
    try:
        result = _run_sync(_create_fetcher())
    except ConfigurationError as error:
        sys.exit(str(error))
    except OperationalError:
        sys.exit("Lost the connection to DATABASE_URL. Run the command again to resume.")

    print(f"Fetched {result.fetched_count} of {result.due_count} missing or expired tiles.")
    if result.has_reached_limit:
        print("The sync's share of OVERPASS_DAILY_QUERY_LIMIT is used. A later run resumes here.")
    if result.failure_count:
        sys.exit(f"Failed queries: {result.failure_count}. Run the command again to resume.")


@app.command()
def export_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
    print(f"Wrote {OPENAPI_PATH}")


def _create_fetcher() -> TileFetcher:
    settings = load_settings()
    source = create_overpass_source(settings)
    check_database(settings.database_url)
    return TileFetcher(
        engine=create_fetch_engine(settings.database_url),
        source=source,
        daily_query_limit=settings.overpass_daily_query_limit,
    )


def _run_sync(fetcher: TileFetcher) -> SyncProgress:
    with Progress(*Progress.get_default_columns(), MofNCompleteColumn()) as progress_bar:
        task_id = progress_bar.add_task("Fetching tiles", total=None)

        def show_progress(progress: SyncProgress) -> None:
            progress_bar.update(task_id, completed=progress.fetched_count, total=progress.due_count)

        return asyncio.run(sync_tiles(fetcher, on_progress=show_progress))
