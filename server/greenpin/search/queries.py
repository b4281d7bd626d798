"""Builds and runs the index-friendly statements that select the dumps of a DumpFilter."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Result, Subquery, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncConnection

from greenpin.database import AnySelect, disable_prepared_statements
from greenpin.models import Dump
from greenpin.search.filters import DumpFilter, build_branch_conditions

AnyResult = Result[*tuple[Any, ...]]


def apply_filter(statement: AnySelect, *, dump_filter: DumpFilter) -> Subquery:
    """The order and limit of statement hold per branch, so the caller must repeat them."""
    branches = [statement.where(condition) for condition in build_branch_conditions(dump_filter)]
    return union_all(*branches).subquery()


def select_newest_dumps(
    *,
    columns: Sequence[ColumnElement[Any]],
    dump_filter: DumpFilter,
    limit: int,
    offset: int = 0,
    after_key: tuple[datetime, UUID] | None = None,
) -> AnySelect:
    """columns must include created_at and id."""
    statement = select(*columns).order_by(Dump.created_at.desc(), Dump.id.desc())
    if after_key:
        statement = statement.where(tuple_(Dump.created_at, Dump.id) < after_key)
    dumps = apply_filter(statement.limit(offset + limit), dump_filter=dump_filter)
    order = (dumps.c.created_at.desc(), dumps.c.id.desc())
    return select(dumps).order_by(*order).offset(offset).limit(limit)


async def execute_search(
    connection: AsyncConnection,
    *,
    statement: AnySelect,
    parameters: Mapping[str, object] | None = None,
) -> AnyResult:
    # The generic plan of a prepared statement ignores whether a box is a street or a continent.
    async with disable_prepared_statements(connection):
        return await connection.execute(statement, parameters)
