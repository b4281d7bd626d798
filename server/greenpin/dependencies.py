"""FastAPI dependencies for the objects that create_app stores on app.state."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from greenpin.config import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.session_factory() as session:
        yield session
        await session.commit()


async def open_read_connection(connection: HTTPConnection) -> AsyncIterator[AsyncConnection]:
    async with connection.app.state.read_engine.connect() as read_connection:
        yield read_connection


SettingsDep = Annotated[Settings, Depends(get_settings)]
# scope="function" commits before the response is sent; the app deletes its copy on a 2xx.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
# A route must not take both: two connections a request can exhaust the pool in a deadlock.
ReadConnectionDep = Annotated[AsyncConnection, Depends(open_read_connection, scope="function")]
