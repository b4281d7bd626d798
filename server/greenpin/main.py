"""Builds the FastAPI application from its settings and collaborators."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI, Response

from greenpin.accounts.auth_router import router as auth_router
from greenpin.accounts.facebook import FacebookVerifier
from greenpin.accounts.router import router as accounts_router
from greenpin.actions.router import router as actions_router
from greenpin.activity.router import router as activity_router
from greenpin.badges.router import router as badges_router
from greenpin.config import Settings
from greenpin.database import create_database_engine, create_read_engine, create_session_factory
from greenpin.dumps.router import router as dumps_router
from greenpin.errors import ERROR_RESPONSES, add_error_handlers
from greenpin.events.router import router as events_router
from greenpin.exports.router import router as exports_router
from greenpin.health.router import router as health_router
from greenpin.limits.body_size import BodySizeLimitMiddleware
from greenpin.limits.ip_rate import IpRateLimiter
from greenpin.live.hub import LiveHub
from greenpin.live.router import router as live_router
from greenpin.mail.outbox import MailSender
from greenpin.moderation.router import router as moderation_router
from greenpin.open311.router import router as open311_router
from greenpin.pages.router import router as pages_router
from greenpin.photos.router import router as photos_router
from greenpin.search.router import router as search_router
from greenpin.support.router import router as support_router
from greenpin.tiles.router import router as tiles_router


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    database_url = app.state.settings.database_url
    engine = create_database_engine(database_url)
    app.state.session_factory = create_session_factory(engine)
    app.state.read_engine = create_read_engine(engine)
    app.state.live_hub = LiveHub()
    listener = asyncio.create_task(app.state.live_hub.run_listener(database_url))
    yield
    listener.cancel()
    await asyncio.wait([listener])
    await engine.dispose()


def create_app(
    settings: Settings, *, mail_sender: MailSender, facebook_verifier: FacebookVerifier | None
) -> FastAPI:
    """With facebook_verifier None, Facebook sign-in answers 503."""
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
    app.state.mail_sender = mail_sender
    app.state.facebook_verifier = facebook_verifier
    app.add_middleware(BodySizeLimitMiddleware)
    add_error_handlers(app)
    include_routers(app, limiter=IpRateLimiter(settings))
    return app


async def forbid_caching(response: Response) -> None:
    """Keeps account data out of a phone's HTTP cache, which outlives a sign-out."""
    response.headers["Cache-Control"] = "no-store"


def include_routers(app: FastAPI, *, limiter: IpRateLimiter) -> None:
    limit_requests = limiter.build_dependencies
    no_store = [Depends(forbid_caching)]
    app.include_router(tiles_router)
    app.include_router(photos_router, dependencies=limit_requests("photos", "POST"))
    # /dumps/summary must be matched before /dumps/{dump_id}.
    app.include_router(search_router, dependencies=limit_requests("search", "GET", "HEAD"))
    app.include_router(dumps_router, dependencies=no_store)
    app.include_router(actions_router, dependencies=no_store + limit_requests("actions", "POST"))
    app.include_router(events_router)
    app.include_router(moderation_router, dependencies=limit_requests("flags", "POST"))
    app.include_router(auth_router, dependencies=no_store + limit_requests("sign_in", "POST"))
    app.include_router(accounts_router, dependencies=no_store)
    app.include_router(activity_router, dependencies=no_store)
    app.include_router(badges_router, dependencies=no_store)
    app.include_router(exports_router, dependencies=limit_requests("exports", "GET", "HEAD"))
    app.include_router(support_router, dependencies=limit_requests("support", "POST"))
    app.include_router(pages_router)
    app.include_router(open311_router, dependencies=limit_requests("open311", "GET", "HEAD"))
    app.include_router(live_router)
    app.include_router(health_router)
