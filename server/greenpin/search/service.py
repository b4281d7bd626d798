"""Lists and counts the dumps that match a filter."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.cursors import decode_distance_cursor, decode_time_cursor, encode_cursor
from greenpin.dumps.schemas import DumpPage
from greenpin.dumps.service import PUBLIC_DUMP_COLUMNS
from greenpin.enums import DumpStatus, WasteType
from greenpin.models import Dump
from greenpin.schemas import PAGE_SIZE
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
    # The extra row tells whether another page follows.
    statement = select_page_rows(query=query, limit=PAGE_SIZE + 1)
    rows = (await execute_search(session, statement=statement)).mappings().all()
    page = DumpPage.model_validate({"items": rows[:PAGE_SIZE]})
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        sort_value = last_row["distance_m" if query.sort == "distance" else "created_at"]
        page.next_cursor = encode_cursor(sort_value, last_row["id"])
    return page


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
