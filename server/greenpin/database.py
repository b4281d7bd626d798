"""Engine and session construction, and the Alembic entry point."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import URL, NullPool, create_engine, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

# A machine that fails in a transaction would otherwise keep its locks until TCP notices, in hours.
# One of them is the map cell of zoom 0, which blocks a continent's reports.
IDLE_TRANSACTION_TIMEOUT_MS = 30_000

SessionFactory = async_sessionmaker[AsyncSession]


def build_driver_url(database_url: str) -> URL:
    """Selects the psycopg 3 driver for an ordinary postgresql:// URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    options = (
        "-c timezone=UTC -c jit=off "
        f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_MS}"
    )
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=10,
        max_overflow=0,
        # Replaces the connections that a PostgreSQL restart closed, without failing a request.
        pool_pre_ping=True,
        # Bound parameters hold coordinates and e-mail addresses, which must not reach the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": options},
    )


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
