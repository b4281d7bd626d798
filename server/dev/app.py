"""The development application: the real server with stand-ins for its outside services."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.settings import DevelopmentSettings
from greenpin.main import create_app


def create_development_app() -> ASGIApp:
    app = create_app(DevelopmentSettings())
    # The browser preview is served from another port. Phones need no CORS headers.
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
