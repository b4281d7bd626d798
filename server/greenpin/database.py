"""Engine and session construction, and the Alembic entry point."""

import selectors
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import psycopg
from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import URL, NullPool, Select, create_engine, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.pool import ConnectionPoolEntry

# A machine that fails in a transaction would otherwise keep its locks until TCP notices, in hours.
# One of them is the map cell of zoom 0, which blocks a continent's reports.
IDLE_TRANSACTION_TIMEOUT_MS = 30_000

AnySelect = Select[*tuple[Any, ...]]
SessionFactory = async_sessionmaker[AsyncSession]


def build_driver_url(database_url: str) -> URL:
    """Selects the psycopg 3 driver for an ordinary postgresql:// URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    options = (
        "-c timezone=UTC -c jit=off "
        # Parallel workers take longer to load PostGIS than a page takes to read.
        "-c max_parallel_workers_per_gather=0 "
        f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_MS}"
    )
    engine = create_async_engine(
        build_driver_url(database_url),
        pool_size=10,
        max_overflow=0,
        # Bound parameters hold coordinates and e-mail addresses, which must not reach the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": options},
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection, named=True)
    return engine


def reject_closed_connection(*, connection_record: ConnectionPoolEntry, **_: object) -> None:
    """Makes the pool replace a connection that a PostgreSQL restart closed.

    Closing makes an idle socket readable, so this needs no round trip, unlike pool_pre_ping.
    """
    assert connection_record.driver_connection, "a checked-out record has a connection"
    with selectors.DefaultSelector() as selector:
        selector.register(connection_record.driver_connection, selectors.EVENT_READ)
        if selector.select(timeout=0):
            raise DisconnectionError("PostgreSQL has closed the connection")


def create_read_engine(engine: AsyncEngine) -> AsyncEngine:
    """Shares the pool of engine, and saves the round trips of BEGIN and COMMIT."""
    return engine.execution_options(isolation_level="AUTOCOMMIT")


async def get_driver_connection(connection: AsyncConnection) -> psycopg.AsyncConnection:
    driver_connection = (await connection.get_raw_connection()).driver_connection
    assert isinstance(driver_connection, psycopg.AsyncConnection)
    return driver_connection


@asynccontextmanager
async def disable_prepared_statements(connection: AsyncConnection) -> AsyncIterator[None]:
    """By default, psycopg prepares a statement after 5 executions."""
    driver_connection = await get_driver_connection(connection)
    prepare_threshold = driver_connection.prepare_threshold
    driver_connection.prepare_threshold = None
    try:
        yield
    finally:
        driver_connection.prepare_threshold = prepare_threshold


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_standalone_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Yields a session on an engine of its own, for a job or a command, and then commits."""
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine)() as session:
            yield session
            await session.commit()
    finally:
        await engine.dispose()


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "greenpin:migrations")
    return config


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


def is_database_migrated(database_url: str) -> bool:
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    return revision == scripts.get_current_head()
