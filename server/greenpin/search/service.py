"""Lists and counts the dumps that match a filter."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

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
from greenpin.search.queries import (
    AnySelect,
    apply_filter,
    build_distance_column,
    execute_search,
    select_nearest_dumps,
    select_newest_dumps,
)
from greenpin.search.schemas import MAX_EXPORT_ROW_COUNT, DumpSummary, ListQuery


async def load_dump_page(session: AsyncSession, *, query: ListQuery) -> DumpPage:
    statement = select_page_rows(query=query, limit=PAGE_QUERY_LIMIT)
    rows = (await execute_search(session, statement=statement)).mappings().all()
    sort_column = "distance_m" if query.sort == "distance" else "created_at"
    return DumpPage.model_validate(build_page_fields(rows, sort_column=sort_column))


def select_page_rows(*, query: ListQuery, limit: int) -> AnySelect:
    columns = list(PUBLIC_DUMP_COLUMNS)
    if query.lat is not None and query.lng is not None:
        columns.append(build_distance_column(lat=query.lat, lng=query.lng))
    if query.sort == "distance":
        return select_nearest_dumps(
            columns=columns,
            dump_filter=query.build_filter(),
            limit=limit,
            after_key=decode_distance_cursor(query.cursor) if query.cursor else None,
        )
    return select_newest_dumps(
        columns=columns,
        dump_filter=query.build_filter(),
        limit=limit,
        after_key=decode_time_cursor(query.cursor) if query.cursor else None,
    )


async def summarize_dumps(session: AsyncSession, *, dump_filter: DumpFilter) -> DumpSummary:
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
    counts = (await execute_search(session, statement=statement)).mappings().one()
    return DumpSummary(
        total_count=counts["total"],
        exceeds_limit=counts["total"] > MAX_EXPORT_ROW_COUNT,
        status_counts={status: counts[status] for status in DumpStatus},
        type_counts={waste_type: counts[waste_type] for waste_type in WasteType},
    )
