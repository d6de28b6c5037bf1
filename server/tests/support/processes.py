import os
import socket
import subprocess
from contextlib import contextmanager

import httpx

from dev.databases import SERVER_DIRECTORY
from dumpscout.settings import Settings

APP_TIMEOUT_SECONDS = 15


def open_process_client(api, **options):
    """A client that gives up when the app would."""
    return httpx.AsyncClient(base_url=api.url, timeout=APP_TIMEOUT_SECONDS, **options)


def run_command(command, **variables):
    """Run `command` with only the given variables of `Settings`."""
    environment = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return subprocess.run(
        command,
        cwd=SERVER_DIRECTORY,
        env=environment | variables,
        capture_output=True,
        text=True,
        timeout=120,
    )


@contextmanager
def reserve_refusing_port():
    """Yield a loopback port that is bound but not listening."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
