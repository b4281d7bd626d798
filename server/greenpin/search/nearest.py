"""Finds the dumps nearest to the statement parameters origin_lat and origin_lng.

The chord between two points orders them as their great-circle distance does, and an index
computes it exactly. The geography operator <-> has only a lower bound, so it reads every dump
of a distant country.
"""

import math
from collections.abc import Mapping, Sequence
from operator import itemgetter
from typing import Any
from uuid import UUID

from sqlalchemy import Double, Function, RowMapping, bindparam, literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from greenpin.cursors import PAGE_QUERY_LIMIT
from greenpin.dumps.service import PUBLIC_DUMP_COLUMNS
from greenpin.geography import EARTH_RADIUS_M, build_unit_vector
from greenpin.models import Dump
from greenpin.search.filters import DumpFilter, build_branch_conditions
from greenpin.search.queries import execute_search

ORIGIN_VECTOR = build_unit_vector(
    lat=bindparam("origin_lat", type_=Double), lng=bindparam("origin_lng", type_=Double)
)
# Points of PostgreSQL's cube extension. func.cube would be the grouping operator CUBE.
ORIGIN_POINT: Function[Any] = Function("cube", ORIGIN_VECTOR)
DUMP_POINT: Function[Any] = Function("cube", Dump.unit_vector)
CHORD_LENGTH = DUMP_POINT.op("<->", return_type=Double[float]())(ORIGIN_POINT).label("chord_length")

SELECT_BY_DISTANCE = select(*PUBLIC_DUMP_COLUMNS, CHORD_LENGTH).order_by("chord_length")
# ORDER BY chord_length, id cannot use the index, so load_nearest_dumps breaks the ties.
SELECT_NEAREST = SELECT_BY_DISTANCE.fetch(PAGE_QUERY_LIMIT, with_ties=True)
# The planner underestimates the cost of skipping dumps in the index. It takes a limit in a
# subquery for 10% of the matches, and then sorts them instead if they are under 1% of the table.
SELECT_NEAREST_OF_FEW = SELECT_BY_DISTANCE.fetch(
    select(literal(PAGE_QUERY_LIMIT)).scalar_subquery(), with_ties=True
)


async def load_nearest_dumps(
    connection: AsyncConnection,
    *,
    origin: Mapping[str, object],
    dump_filter: DumpFilter,
    after_key: tuple[float, UUID] | None = None,
) -> Sequence[RowMapping]:
    """Orders by chord_length and id, which are also the two parts of after_key."""
    may_match_few = dump_filter.types or dump_filter.created_from or dump_filter.created_before
    statement = SELECT_NEAREST_OF_FEW if may_match_few else SELECT_NEAREST
    if after_key:
        statement = statement.where(tuple_(CHORD_LENGTH, Dump.id) > after_key)
    rows: list[RowMapping] = []
    for condition in build_branch_conditions(dump_filter):
        branch = statement.where(condition)
        result = await execute_search(connection, statement=branch, parameters=origin)
        rows += result.mappings().all()
    return sorted(rows, key=itemgetter("chord_length", "id"))[:PAGE_QUERY_LIMIT]


def convert_chord_to_metres(chord_length: float) -> float:
    # Rounding can make the chord between antipodes longer than 2, which asin refuses.
    return 2 * EARTH_RADIUS_M * math.asin(min(chord_length / 2, 1))
