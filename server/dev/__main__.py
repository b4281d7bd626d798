"""Prepares the development database and serves the API on loopback."""

import sys

import uvicorn

from dev.app import create_development_app
from dev.database import DatabaseSetupError, prepare_database
from dev.settings import DevelopmentSettings


def main() -> None:
    settings = DevelopmentSettings()
    try:
        prepare_database(settings.database_url)
    except DatabaseSetupError as error:
        sys.exit(str(error))
    uvicorn.run(
        create_development_app(), host="127.0.0.1", port=settings.api_port, access_log=False
    )


main()
