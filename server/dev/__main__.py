"""Prepares the development database and serves the API on loopback."""

import asyncio
import sys

import uvicorn

from dev.app import create_development_app
from dev.database import DatabaseSetupError, prepare_database
from dev.seed.service import seed_database_if_empty
from dev.seed.settings import SeedSettings
from dev.settings import DevelopmentSettings


def main() -> None:
    settings = DevelopmentSettings()
    try:
        prepare_database(settings.database_url)
    except DatabaseSetupError as error:
        sys.exit(str(error))
    if SeedSettings().seed_demo_data:
        asyncio.run(seed_database_if_empty(settings))
    uvicorn.run(
        create_development_app(), host="127.0.0.1", port=settings.api_port, access_log=False
    )


main()
