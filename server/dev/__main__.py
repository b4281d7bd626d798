"""Prepares the development database and serves the API on loopback."""

import asyncio
import sys

import uvicorn

from dev.app import create_development_app
from dev.database import DatabaseSetupError, prepare_database
from dev.ports import HOST, check_port_is_free
from dev.seed.service import seed_database_if_empty
from dev.settings import DevelopmentSettings
from greenpin.config import SettingsError, load_settings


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
