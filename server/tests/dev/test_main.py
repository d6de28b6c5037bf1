import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager

import httpx
import pytest

from dev.api_process import WAIT_TIMEOUT_SECONDS, wait_until
from dev.databases import SERVER_DIRECTORY
from tests.support.rows import select_values

COMMAND = [sys.executable, "-m", "dev", "--port", "0", "--temporary-database"]
SAMPLES_ENVIRONMENT = os.environ | {"OVERPASS_URL": "", "STATION_FIXTURE_PATH": ""}


@contextmanager
def run_dev_entry(log_path):
    with (
        log_path.open("w") as log,
        subprocess.Popen(
            COMMAND, cwd=SERVER_DIRECTORY, env=SAMPLES_ENVIRONMENT, stdout=log, stderr=log
        ) as process,
    ):
        try:
            wait_until(lambda: "Uvicorn running" in log_path.read_text())
            yield process
        finally:
            process.terminate()


def test_serves_seeded_samples_to_a_browser(tmp_path):
    log_path = tmp_path / "dev.log"
    with run_dev_entry(log_path):
        url = re.search(r"running on (\S+)", log_path.read_text())[1]
        response = httpx.get(
            f"{url}/stations?lat=44.0805&lon=-103.231&radiusMiles=25",
            headers={"Origin": "http://localhost:8081"},
            trust_env=False,
        )

    nearest = response.json()[0]
    assert (nearest["title"], len(nearest["reports"])) == ("Fairgrounds RV Dump", 2)
    assert response.headers["Access-Control-Allow-Origin"] == "*"


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_drops_its_temporary_database_when_stopped(tmp_path, database, stop_signal):
    log_path = tmp_path / "dev.log"
    with run_dev_entry(log_path) as process:
        process.send_signal(stop_signal)
        process.wait(WAIT_TIMEOUT_SECONDS)

    name = re.search(r"^DATABASE_URL=.*/(\w+)", log_path.read_text(), re.MULTILINE)[1]
    assert name not in select_values(database, "SELECT datname FROM pg_database")


def test_a_missing_fixture_stops_it_with_one_line():
    environment = SAMPLES_ENVIRONMENT | {"STATION_FIXTURE_PATH": "missing.json"}

    result = subprocess.run(
        COMMAND, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, check=False
    )

    assert (result.returncode, len(result.stderr.splitlines())) == (1, 1)
