"""A read-only Open311 GeoReport v2 feed: https://wiki.open311.org/GeoReport_v2."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from greenpin.dependencies import ReadConnectionDep, SettingsDep
from greenpin.errors import ApiError
from greenpin.open311.catalogue import (
    FEED_PATH,
    SERVICE,
    SERVICE_CODE,
    build_discovery,
    check_service_code,
)
from greenpin.open311.responses import Extension, Open311Route, build_response
from greenpin.open311.schemas import ServiceRequestQuery
from greenpin.open311.service import load_service_requests, search_service_requests
from greenpin.search.filters import DumpFilter

# The standard is this feed's contract, and its error shape differs from that of openapi.json.
router = APIRouter(prefix=FEED_PATH, route_class=Open311Route, include_in_schema=False)


@router.get("/discovery.{extension}")
async def get_discovery(extension: Extension, settings: SettingsDep) -> Response:
    return build_response(build_discovery(settings), root_tag="discovery", extension=extension)


@router.get("/services.{extension}")
async def list_services(extension: Extension) -> Response:
    return build_response([SERVICE], root_tag="services", extension=extension)


@router.get("/services/{service_code}.{extension}")
async def get_service_definition(service_code: str, extension: Extension) -> Response:
    check_service_code(service_code)
    definition = {"service_code": SERVICE_CODE, "attributes": []}
    return build_response(definition, root_tag="service_definition", extension=extension)


@router.get("/requests.{extension}")
async def list_service_requests(
    extension: Extension,
    query: Annotated[ServiceRequestQuery, Query()],
    connection: ReadConnectionDep,
    settings: SettingsDep,
) -> Response:
    requests = await search_service_requests(
        connection, query=query, public_url=settings.public_url
    )
    return build_response(requests, root_tag="service_requests", extension=extension)


@router.get("/requests/{service_request_id}.{extension}")
async def get_service_request(
    service_request_id: UUID,
    extension: Extension,
    connection: ReadConnectionDep,
    settings: SettingsDep,
) -> Response:
    requests = await load_service_requests(
        connection, dump_filter=DumpFilter(ids=[service_request_id]), public_url=settings.public_url
    )
    if not requests:
        raise ApiError(404, "not_found", f"service_request_id {service_request_id} was not found")
    return build_response(requests, root_tag="service_requests", extension=extension)


@router.post("/requests.{extension}")
async def reject_new_service_request() -> Response:
    raise ApiError(400, "read_only", "this feed is read-only; report dumps in the Greenpin app")


@router.get("/{unknown_path:path}")
async def reject_unknown_resource() -> Response:
    message = "the resources are discovery, services and requests, followed by .xml or .json"
    raise ApiError(404, "not_found", message)
