"""The production entry: the API with real SMTP and Facebook clients, served by uvicorn."""

from functools import partial

import httpx
import uvicorn
from fastapi import FastAPI

from greenpin.accounts.facebook_client import FacebookClient
from greenpin.config import load_settings
from greenpin.mail.smtp import send_smtp_mail
from greenpin.main import create_app
from greenpin.production.logs import LOG_CONFIG, AccessLogMiddleware
from greenpin.production.settings import ProductionSettings

MAX_WEBSOCKET_FRAME_BYTES = 1024
SHUTDOWN_TIMEOUT_SECONDS = 30


def create_facebook_client(settings: ProductionSettings) -> FacebookClient | None:
    if not settings.facebook_app_id or not settings.facebook_app_secret:
        return None
    return FacebookClient(
        app_id=settings.facebook_app_id,
        app_secret=settings.facebook_app_secret.get_secret_value(),
        http_client=httpx.AsyncClient(),
    )


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    app = create_app(
        settings,
        mail_sender=partial(send_smtp_mail, settings=settings),
        facebook_verifier=create_facebook_client(settings),
    )
    app.add_middleware(AccessLogMiddleware)
    return app


def run_server(
    *,
    settings: ProductionSettings,
    host: str,
    port: int,
    worker_count: int,
    app_factory: str = "greenpin.production.app:create_production_app",
) -> None:
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_FRAME_BYTES,
        # Compression allocates zlib buffers for each socket, and a frame is under 100 bytes.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
