"""Creates and drops development and test databases on the server that DATABASE_URL names."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import make_url
from sqlalchemy.exc import ProgrammingError

from greenpin.database import migrate_database


class DatabaseSetupError(Exception):
    """Its message is one line that tells the developer what to do."""


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def connect_to_database(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        raise DatabaseSetupError(
            "Cannot connect to PostgreSQL: start it, or set DATABASE_URL to "
            f"postgresql://USER:PASSWORD@HOST/greenpin ({str(error).splitlines()[0]})"
        ) from error


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_database(replace_database_name(database_url, "postgres")) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
        ).fetchone():
            raise DatabaseSetupError("PostGIS is missing: install it on the PostgreSQL server")
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except InsufficientPrivilege as error:
            raise DatabaseSetupError(
                f'Role "{connection.info.user}" cannot create database "{name}": '
                "make it a superuser, or name a superuser in DATABASE_URL"
            ) from error


def enable_postgis(database_url: str) -> None:
    with connect_to_database(database_url) as connection:
        try:
            connection.execute("CREATE EXTENSION IF NOT EXISTS postgis")
        except InsufficientPrivilege as error:
            raise DatabaseSetupError(
                f'Role "{connection.info.user}" cannot enable PostGIS: as a superuser, run '
                f'"CREATE EXTENSION postgis" in database "{connection.info.dbname}"'
            ) from error


def prepare_database(database_url: str, revision: str = "head") -> None:
    create_database_if_missing(database_url)
    enable_postgis(database_url)
    try:
        migrate_database(database_url, revision)
    except ProgrammingError as error:
        if not isinstance(error.orig, InsufficientPrivilege):
            raise
        raise DatabaseSetupError(
            f'Cannot migrate database "{get_database_name(database_url)}": name its owner or a '
            f"superuser in DATABASE_URL ({error.orig.diag.message_primary})"
        ) from error


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_database(replace_database_name(database_url, "postgres")) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(server_url: str, revision: str = "head") -> Iterator[str]:
    """Yields the URL of a new, migrated database on server_url's server, and then drops it."""
    database_url = replace_database_name(server_url, f"greenpin_test_{secrets.token_hex(4)}")
    try:
        prepare_database(database_url, revision)
        yield database_url
    finally:
        drop_database(database_url)
