"""The development application: the real server with stand-ins for its outside services."""

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.fakes import FakeFacebookVerifier, print_mail
from dev.settings import DevelopmentSettings
from greenpin.main import create_app


def create_app_with_fakes() -> FastAPI:
    return create_app(
        DevelopmentSettings(), mail_sender=print_mail, facebook_verifier=FakeFacebookVerifier()
    )


def create_development_app() -> ASGIApp:
    # The browser preview is served from another port. Phones need no CORS headers.
    return CORSMiddleware(
        create_app_with_fakes(),
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
