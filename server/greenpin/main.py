"""Builds the FastAPI application from its settings and collaborators."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from greenpin.actions.router import router as actions_router
from greenpin.badges.router import router as badges_router
from greenpin.config import Settings
from greenpin.database import create_database_engine, create_session_factory
from greenpin.dumps.router import router as dumps_router
from greenpin.errors import ERROR_RESPONSES, add_error_handlers
from greenpin.events.router import router as events_router
from greenpin.exports.router import router as exports_router
from greenpin.health.router import router as health_router
from greenpin.open311.router import router as open311_router
from greenpin.pages.router import router as pages_router
from greenpin.photos.router import router as photos_router
from greenpin.search.router import router as search_router
from greenpin.tiles.router import router as tiles_router

ROUTERS = (
    tiles_router,
    photos_router,
    # /dumps/summary must be matched before /dumps/{dump_id}.
    search_router,
    dumps_router,
    actions_router,
    events_router,
    badges_router,
    exports_router,
    pages_router,
    open311_router,
    health_router,
)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    engine = create_database_engine(app.state.settings.database_url)
    app.state.session_factory = create_session_factory(engine)
    yield
    await engine.dispose()


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(
        title="Greenpin",
        version=version("greenpin"),
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load their scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
