"""Limits request bodies. Starlette's own middleware answers in plain text, not {code, message}."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from greenpin.errors import ApiError
from greenpin.photos.decoding import PhotoTooLargeError
from greenpin.photos.router import MAX_UPLOAD_BYTES

MAX_JSON_BYTES = 64 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def check_body_size(*, path: str, byte_count: int) -> None:
    if path == "/photos":
        if byte_count > MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise PhotoTooLargeError(f"file must be at most {MAX_UPLOAD_BYTES} bytes")
    elif byte_count > MAX_JSON_BYTES:
        raise ApiError(413, "body_too_large", f"body must be at most {MAX_JSON_BYTES} bytes")


class BodySizeLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            content_length = Headers(scope=scope).get("Content-Length", "")
            if content_length.isdecimal():
                check_body_size(path=scope["path"], byte_count=int(content_length))
            # A chunked body declares no length.
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(path=scope["path"], byte_count=received_byte_count)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
