"""Serves a temporary demo database from two processes, on API_PORT and API_PORT + 1."""

import os
import signal
import subprocess
import sys
from contextlib import ExitStack
from tempfile import TemporaryDirectory
from threading import Event

from dev.database import DatabaseSetupError, create_temporary_database
from dev.ports import wait_until_healthy
from dev.settings import DevelopmentSettings
from greenpin.config import SettingsError, load_settings


def serve_until_signal(settings: DevelopmentSettings) -> None:
    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    with ExitStack() as stack:
        environment = os.environ | {
            "DATABASE_URL": stack.enter_context(create_temporary_database(settings.database_url)),
            "PHOTO_DIRECTORY": stack.enter_context(TemporaryDirectory()),
            "IP_RATE_LIMIT_ENABLED": "false",
        }
        # Playwright waits for API_PORT, so that process starts last.
        for port in (settings.api_port + 1, settings.api_port):
            command = [sys.executable, "-m", "dev"]
            process = subprocess.Popen(command, env=environment | {"API_PORT": str(port)})
            stack.enter_context(process)
            stack.callback(process.terminate)
            wait_until_healthy(process, port)
        stop_requested.wait()


if __name__ == "__main__":
    try:
        serve_until_signal(load_settings(DevelopmentSettings))
    except (SettingsError, DatabaseSetupError) as error:
        sys.exit(str(error))
