"""The production entry point as a child process on loopback, for tests and the benchmark."""

import os
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from dev.databases import SERVER_DIRECTORY

UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "dumpscout.main:app"]
WAIT_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen[bytes]
    port: int
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def read_log(self) -> str:
        return self.log_path.read_text()


@contextmanager
def run_api_process(*, worker_count: int = 1, **environment: str) -> Iterator[ApiProcess]:
    """Start uvicorn with the given variables, and wait until every worker is ready."""
    port = _find_free_port()
    with tempfile.NamedTemporaryFile() as log_file:
        process = subprocess.Popen(
            [*UVICORN_COMMAND, "--port", str(port), "--workers", str(worker_count)],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=log_file,
        )
        api = ApiProcess(process, port, Path(log_file.name))
        try:
            wait_until(lambda: _is_ready(api, worker_count))
            yield api
        finally:
            process.terminate()
            process.wait(WAIT_TIMEOUT_SECONDS)


def wait_until(is_done: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition stayed false for {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.02)


def _is_ready(api: ApiProcess, worker_count: int) -> bool:
    log = api.read_log()
    if api.process.poll() is not None:
        raise RuntimeError(f"uvicorn exited with code {api.process.returncode}:\n{log}")
    return "Uvicorn running" in log and log.count("Application startup complete") >= worker_count


def _find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port
