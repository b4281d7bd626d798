"""FastAPI dependencies for the objects that create_app stores on app.state."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.config import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.session_factory() as session:
        yield session
        await session.commit()


SettingsDep = Annotated[Settings, Depends(get_settings)]
# scope="function" commits before the response is sent; the app deletes its copy on a 2xx.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
