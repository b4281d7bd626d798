"""Settings that every entry point needs, read from environment variables."""

from pathlib import Path
from typing import TypeVar

from psycopg import ProgrammingError
from psycopg.conninfo import conninfo_to_dict
from pydantic import SecretStr, ValidationError, field_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class SettingsError(Exception):
    """Its message is one line that names each invalid environment variable."""


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    secret_key: SecretStr
    public_url: str
    photo_directory: Path
    support_email: str
    ip_rate_limit_enabled: bool = True
    redis_url: str | None = None

    @field_validator("database_url")
    @classmethod
    def require_postgresql_url(cls, database_url: str) -> str:
        if not is_postgresql_url(database_url):
            # The value is not quoted, because it can hold a password.
            raise ValueError("must have the form postgresql://USER:PASSWORD@HOST:PORT/NAME")
        return database_url

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


def is_postgresql_url(database_url: str) -> bool:
    """psycopg parses the URL for the LISTEN connection, and SQLAlchemy for the others."""
    try:
        conninfo_to_dict(database_url)
        return bool(make_url(database_url).database)
    except (ProgrammingError, ArgumentError, ValueError):
        return False


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        raise SettingsError("; ".join(map(describe_setting_error, error.errors()))) from None


def describe_setting_error(error: ErrorDetails) -> str:
    message = "must be set" if error["type"] == "missing" else error["msg"]
    message = message.removeprefix("Value error, ")
    return f"{str(error['loc'][0]).upper()}: {message}" if error["loc"] else message
