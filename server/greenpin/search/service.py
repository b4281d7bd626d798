"""Lists and counts the dumps that match a filter."""

from collections.abc import Sequence

from sqlalchemy import RowMapping, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from greenpin.cursors import (
    PAGE_QUERY_LIMIT,
    build_page_fields,
    decode_distance_cursor,
    decode_time_cursor,
)
from greenpin.dumps.schemas import DumpPage
from greenpin.dumps.service import PUBLIC_DUMP_COLUMNS
from greenpin.enums import DumpStatus, WasteType
from greenpin.models import Dump
from greenpin.search.filters import DumpFilter
from greenpin.search.nearest import CHORD_LENGTH, convert_chord_to_metres, load_nearest_dumps
from greenpin.search.queries import apply_filter, execute_search, select_newest_dumps
from greenpin.search.schemas import MAX_EXPORT_ROW_COUNT, DumpSummary, ListQuery


async def load_dump_page(connection: AsyncConnection, *, query: ListQuery) -> DumpPage:
    # Pydantic tries the alias of each field first, and a RowMapping is slow on a missing key.
    dumps = [dict(row) for row in await load_page_rows(connection, query=query)]
    if query.lat is not None:
        for dump in dumps:
            dump["distance_m"] = convert_chord_to_metres(dump["chord_length"])
    sort_column = "chord_length" if query.sort == "distance" else "created_at"
    return DumpPage.model_validate(build_page_fields(dumps, sort_column=sort_column))


async def load_page_rows(connection: AsyncConnection, *, query: ListQuery) -> Sequence[RowMapping]:
    origin = {"origin_lat": query.lat, "origin_lng": query.lng}
    if query.sort == "distance":
        return await load_nearest_dumps(
            connection,
            origin=origin,
            dump_filter=query.build_filter(),
            after_key=decode_distance_cursor(query.cursor) if query.cursor else None,
        )
    statement = select_newest_dumps(
        columns=PUBLIC_DUMP_COLUMNS if query.lat is None else [*PUBLIC_DUMP_COLUMNS, CHORD_LENGTH],
        dump_filter=query.build_filter(),
        limit=PAGE_QUERY_LIMIT,
        after_key=decode_time_cursor(query.cursor) if query.cursor else None,
    )
    result = await execute_search(connection, statement=statement, parameters=origin)
    return result.mappings().all()


async def summarize_dumps(connection: AsyncConnection, *, dump_filter: DumpFilter) -> DumpSummary:
    matches = apply_filter(select(Dump.status, Dump.types), dump_filter=dump_filter)
    dumps = select(matches).limit(MAX_EXPORT_ROW_COUNT + 1).subquery()
    statement = select(
        func.count().label("total"),
        *(func.count().filter(dumps.c.status == status).label(status) for status in DumpStatus),
        *(
            func.count().filter(dumps.c.types.contains([waste_type])).label(waste_type)
            for waste_type in WasteType
        ),
    )
    counts = (await execute_search(connection, statement=statement)).mappings().one()
    return DumpSummary(
        total_count=counts["total"],
        exceeds_limit=counts["total"] > MAX_EXPORT_ROW_COUNT,
        status_counts={status: counts[status] for status in DumpStatus},
        type_counts={waste_type: counts[waste_type] for waste_type in WasteType},
    )
