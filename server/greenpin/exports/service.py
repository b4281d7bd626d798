"""Selects the rows of an export, which are the same in every format.

PostgreSQL formats the values, which avoids a UUID, enum or datetime object per cell.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Text, cast, func, literal, select
from sqlalchemy.ext.asyncio import AsyncConnection

from greenpin.database import AnySelect
from greenpin.dumps.service import PUBLIC_DUMP_COLUMNS
from greenpin.errors import ApiError
from greenpin.pages.urls import build_share_url
from greenpin.photos.urls import build_photo_url
from greenpin.search.filters import DumpFilter
from greenpin.search.queries import execute_search, select_newest_dumps
from greenpin.search.schemas import MAX_EXPORT_ROW_COUNT

# The connection's time zone is UTC.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS"Z"'


def select_export_rows(*, dump_filter: DumpFilter, public_url: str) -> AnySelect:
    """Selects the export's columns, newest first, and one row more than an export may have."""
    dumps = select_newest_dumps(
        columns=PUBLIC_DUMP_COLUMNS, dump_filter=dump_filter, limit=MAX_EXPORT_ROW_COUNT + 1
    ).subquery()
    dump_id = cast(dumps.c.id, Text)
    share_url_prefix = literal(public_url + build_share_url(""))
    photo_url_prefix = literal(public_url + build_photo_url(""))
    return select(
        dump_id.label("id"),
        share_url_prefix.concat(dump_id).label("url"),
        cast(dumps.c.status, Text).label("status"),
        dumps.c.lat,
        dumps.c.lng,
        dumps.c.accuracy_m,
        dumps.c.place_name,
        dumps.c.country_code,
        cast(dumps.c.size, Text).label("size"),
        func.array_to_string(dumps.c.types, ", ").label("types"),
        dumps.c.note,
        func.to_char(dumps.c.created_at, TIMESTAMP_FORMAT).label("created_at"),
        func.to_char(dumps.c.updated_at, TIMESTAMP_FORMAT).label("updated_at"),
        func.to_char(dumps.c.cleaned_at, TIMESTAMP_FORMAT).label("cleaned_at"),
        photo_url_prefix.concat(dumps.c.cover_storage_key).label("photo_url"),
    ).order_by(dumps.c.created_at.desc(), dumps.c.id.desc())


async def load_export_rows(
    connection: AsyncConnection, *, statement: AnySelect
) -> Sequence[Row[*tuple[Any, ...]]]:
    rows = (await execute_search(connection, statement=statement)).all()
    if len(rows) > MAX_EXPORT_ROW_COUNT:
        message = (
            f"more than {MAX_EXPORT_ROW_COUNT} dumps match; narrow bbox, country, status, types, "
            "sizes, createdFrom or createdBefore"
        )
        raise ApiError(422, "export_too_large", message)
    return rows
