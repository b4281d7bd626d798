"""Prepares the development database and serves the API on loopback."""

import asyncio
import os
import socket
import sys

import uvicorn

from dev.app import create_development_app
from dev.database import DatabaseSetupError, prepare_database
from dev.seed.service import seed_database_if_empty
from dev.settings import DevelopmentSettings
from greenpin.config import SettingsError, load_settings

HOST = "127.0.0.1"


def check_port_is_free(port: int) -> None:
    try:
        socket.create_server((HOST, port)).close()
    except OSError as error:
        raise SettingsError(
            f"Cannot listen on port {port}: stop the process that uses it, or set API_PORT "
            f"({os.strerror(error.errno or 0)})"
        ) from error


def main() -> None:
    try:
        settings = load_settings(DevelopmentSettings)
        check_port_is_free(settings.api_port)
        prepare_database(settings.database_url)
    except (SettingsError, DatabaseSetupError) as error:
        sys.exit(str(error))
    if settings.seed_demo_data:
        asyncio.run(seed_database_if_empty(settings))
    print(f"API: http://{HOST}:{settings.api_port}", flush=True)
    # At "info", uvicorn logs each request's and WebSocket's query string, which holds coordinates.
    uvicorn.run(create_development_app(), host=HOST, port=settings.api_port, log_level="warning")


if __name__ == "__main__":
    main()
