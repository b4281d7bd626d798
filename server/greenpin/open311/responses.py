"""Writes a resource or an error as XML or JSON, in the structure that the standard defines."""

import json
from collections.abc import Callable, Coroutine
from typing import Any, Literal
from xml.etree.ElementTree import Element, tostring

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import JsonValue
from pydantic_core import to_json, to_jsonable_python

from greenpin.errors import ApiError, describe_validation_error
from greenpin.schemas import normalize_text

Extension = Literal["xml", "json"]

MEDIA_TYPES = {"xml": "text/xml", "json": "application/json"}
ITEM_TAG_BY_LIST_TAG = {
    "endpoints": "endpoint",
    "errors": "error",
    "formats": "format",
    "service_requests": "request",
    "services": "service",
}


def build_response(resource: object, *, root_tag: str, extension: Extension) -> Response:
    if extension == "xml":
        root = build_element(root_tag, to_jsonable_python(resource))
        content = tostring(root, encoding="UTF-8", xml_declaration=True)
    else:
        content = to_json(resource)
    return Response(content, media_type=f"{MEDIA_TYPES[extension]}; charset=utf-8")


def build_element(tag: str, value: JsonValue) -> Element:
    element = Element(tag)
    if isinstance(value, dict):
        element.extend([build_element(name, field) for name, field in value.items()])
    elif isinstance(value, list):
        element.extend([build_element(ITEM_TAG_BY_LIST_TAG[tag], item) for item in value])
    elif value is not None:
        element.text = value if isinstance(value, str) else json.dumps(value)
    return element


def build_error_response(request: Request, *, error: ApiError) -> Response:
    response = build_response(
        # A validation message can quote a control character, which XML cannot represent.
        [{"code": error.status_code, "description": normalize_text(error.message)}],
        root_tag="errors",
        extension="xml" if request.url.path.endswith(".xml") else "json",
    )
    response.status_code = error.status_code
    response.headers.update(error.headers or {})
    return response


def convert_validation_error(error: RequestValidationError) -> ApiError:
    status_code = 404 if any(detail["loc"][0] == "path" for detail in error.errors()) else 400
    return ApiError(status_code, "invalid_request", describe_validation_error(error))


class Open311Route(APIRoute):
    """Answers with the standard's error list in place of the API's {code, message}."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                return await call_endpoint(request)
            except RequestValidationError as error:
                return build_error_response(request, error=convert_validation_error(error))
            except ApiError as error:
                return build_error_response(request, error=error)

        return handle_request
