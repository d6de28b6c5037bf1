"""The production entry point: `uvicorn dumpscout.main:app`."""

import sys

from uvicorn.config import STARTUP_FAILURE

from dumpscout.app import create_app
from dumpscout.settings import ConfigurationError, load_settings
from dumpscout.startup import check_database, create_overpass_source

try:
    settings = load_settings()
    station_source = create_overpass_source(settings)
    check_database(settings.database_url)
except ConfigurationError as error:
    print(error, file=sys.stderr)
    # After any other exit code, uvicorn restarts the worker without end.
    sys.exit(STARTUP_FAILURE)

app = create_app(settings=settings, station_source=station_source)
