"""Logging without tokens, IP or e-mail addresses, query strings or coordinates."""

import logging
import time
import traceback
from typing import Any

from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("greenpin.access")

LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "greenpin.production.logs.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s[%(process)d] %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At INFO, uvicorn logs each WebSocket's address and query string, and httpx logs each URL.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"greenpin": {"level": "INFO"}},
}


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, which can quote input: PostgreSQL's include the failing row."""

    def format(self, record: logging.LogRecord) -> str:
        # exc_text caches the unredacted traceback if another handler has formatted the record.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        errors: list[BaseException] = []
        error = exc_info[1]
        # `raise error from error` makes the chain circular.
        while error is not None and error not in errors:
            errors.append(error)
            error = error.__cause__
        return "\nCaused by:\n".join(map(format_frames_and_type, errors))


def format_frames_and_type(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"{frames}{type(error).__module__}.{type(error).__qualname__}"


class AccessLogMiddleware:
    """Logs the route's template and not the path, because a tile's path is a position."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        started_at = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            route = getattr(scope.get("route"), "path", "(no route)")
            duration_ms = (time.perf_counter() - started_at) * 1000
            access_logger.info("%s %s %d %.0f ms", scope["method"], route, status_code, duration_ms)
