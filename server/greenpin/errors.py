"""The API's one error shape, {code, message}, and the handlers that produce it."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from greenpin.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 5


class ErrorResponse(ApiModel):
    code: str
    message: str


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
    "5XX": {"model": ErrorResponse, "description": "The request can be retried"},
}


class ApiError(HTTPException):
    """An HTTPException, because FastAPI turns any other error in reading a body into a 400."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code
        self.message = message

    def build_response(self) -> JSONResponse:
        body = {"code": self.code, "message": self.message}
        return JSONResponse(body, self.status_code, self.headers)


class LimitReachedError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        headers = {"Retry-After": str(retry_after_seconds)}
        super().__init__(429, "limit_reached", "limit reached, try later", headers)


def describe_validation_error(error: RequestValidationError) -> str:
    """Names each invalid field. Input values are omitted because they can be passwords."""
    return "; ".join(
        f"{get_field_path(detail)}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    )


def get_field_path(detail: Mapping[str, Any]) -> str:
    source, *path = map(str, detail["loc"])
    # The path of a JSON syntax error is a character offset.
    return ".".join(path) if path and detail["type"] != "json_invalid" else source


def report_tmpdir_error(error: OSError) -> ApiError:
    """Logs the failed write of a temporary file, and returns the error for the client."""
    logger.error("Cannot write to TMPDIR: %s", error.strerror)
    return ApiError(503, "unavailable", "the upload cannot be buffered")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return ApiError(422, "invalid_request", describe_validation_error(error)).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports a failed write of an upload's temporary file as a 400, which the app
        # would not retry.
        if isinstance(error.__cause__, OSError) and error.status_code == HTTPStatus.BAD_REQUEST:
            return report_tmpdir_error(error.__cause__).build_response()
        code = HTTPStatus(error.status_code).name.lower()
        return ApiError(error.status_code, code, error.detail, error.headers).build_response()

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", type(error.__cause__ or error).__name__)
        return ApiError(503, "unavailable", "the database is unavailable").build_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return ApiError(500, "internal_error", "internal server error").build_response()
