"""Reads dumps as Open311 service requests."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import RowMapping
from sqlalchemy.ext.asyncio import AsyncConnection

from greenpin.dumps.service import PUBLIC_DUMP_COLUMNS
from greenpin.enums import DumpStatus
from greenpin.open311.catalogue import SERVICE_CODE, SERVICE_NAME, check_service_code
from greenpin.open311.schemas import (
    MAX_PAGE_SIZE,
    RequestStatus,
    ServiceRequest,
    ServiceRequestQuery,
    truncate_to_second,
)
from greenpin.photos.urls import build_photo_url
from greenpin.search.filters import DumpFilter
from greenpin.search.queries import execute_search, select_newest_dumps

DEFAULT_TIME_RANGE = timedelta(days=90)
REQUEST_STATUSES: dict[DumpStatus, RequestStatus] = {
    DumpStatus.REPORTED: "open",
    DumpStatus.CLEANED: "closed",
}


async def search_service_requests(
    connection: AsyncConnection, *, query: ServiceRequestQuery, public_url: str
) -> list[ServiceRequest]:
    # The standard lets service_request_id override every other parameter.
    if query.service_request_id:
        dump_filter = DumpFilter(ids=query.service_request_id)
        return await load_service_requests(
            connection, dump_filter=dump_filter, public_url=public_url
        )
    for service_code in query.service_code:
        check_service_code(service_code)
    return await load_service_requests(
        connection,
        dump_filter=build_filter(query),
        public_url=public_url,
        limit=query.page_size,
        offset=(query.page - 1) * query.page_size,
    )


def build_filter(query: ServiceRequestQuery) -> DumpFilter:
    now = datetime.now(UTC)
    end_date = min(query.end_date or now, now)
    # A client that polls with updated_after must also see changes to older dumps.
    default_start_date = None if query.updated_after else end_date - DEFAULT_TIME_RANGE
    return DumpFilter(
        bounds=query.bbox,
        country_code=query.country,
        statuses=[status for status in DumpStatus if REQUEST_STATUSES[status] in query.status],
        created_from=query.start_date or default_start_date,
        # end_date is inclusive, at the feed's resolution of one second.
        created_before=truncate_to_second(end_date) + timedelta(seconds=1),
        updated_after=query.updated_after,
    )


async def load_service_requests(
    connection: AsyncConnection,
    *,
    dump_filter: DumpFilter,
    public_url: str,
    limit: int = MAX_PAGE_SIZE,
    offset: int = 0,
) -> list[ServiceRequest]:
    statement = select_newest_dumps(
        columns=PUBLIC_DUMP_COLUMNS, dump_filter=dump_filter, limit=limit, offset=offset
    )
    rows = await execute_search(connection, statement=statement)
    return [build_service_request(dump, public_url=public_url) for dump in rows.mappings()]


def build_service_request(dump: RowMapping, *, public_url: str) -> ServiceRequest:
    storage_key = dump["cover_storage_key"]
    return ServiceRequest(
        service_request_id=dump["id"],
        status=REQUEST_STATUSES[dump["status"]],
        service_name=SERVICE_NAME,
        service_code=SERVICE_CODE,
        description=dump["note"],
        requested_datetime=dump["created_at"],
        # For a closed request, the standard defines updated_datetime as the time of closing.
        updated_datetime=dump["cleaned_at"] or dump["updated_at"],
        address=dump["place_name"],
        lat=dump["lat"],
        long=dump["lng"],
        media_url=public_url + build_photo_url(storage_key) if storage_key else None,
    )
