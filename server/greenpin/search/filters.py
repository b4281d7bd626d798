"""The one dump filter behind the list, the summary, the exports and the Open311 feed."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, func, true

from greenpin.bounds import Bounds
from greenpin.enums import DumpSize, DumpStatus, WasteType
from greenpin.geography import WGS84_SRID
from greenpin.models import Dump


@dataclass(frozen=True, kw_only=True)
class DumpFilter:
    """A dump must satisfy every field that is set. A sequence means "any of"."""

    ids: Sequence[UUID] = ()
    bounds: Bounds | None = None
    statuses: Sequence[DumpStatus] = ()
    country_code: str | None = None
    types: Sequence[WasteType] = ()
    sizes: Sequence[DumpSize] = ()
    created_from: datetime | None = None
    created_before: datetime | None = None
    updated_after: datetime | None = None


def build_branch_conditions(dump_filter: DumpFilter) -> list[ColumnElement[bool]]:
    """Returns one WHERE condition per side of the antimeridian, for the branches of a UNION ALL.

    Joining the two sides with OR would rule out an ordered index scan.
    """
    condition = and_(true(), *build_attribute_conditions(dump_filter))
    if dump_filter.bounds is None:
        return [condition]
    return [
        and_(condition, build_bounds_condition(bounds))
        for bounds in dump_filter.bounds.split_at_antimeridian()
    ]


def build_bounds_condition(bounds: Bounds) -> ColumnElement[bool]:
    # Compares geometries: the edges of a geography are great circles, not parallels.
    envelope = func.ST_MakeEnvelope(
        bounds.west, bounds.south, bounds.east, bounds.north, WGS84_SRID
    )
    # && uses the indexes, but rounds to 32-bit floats and so also matches points just outside.
    is_inside = and_(
        Dump.lng.between(bounds.west, bounds.east), Dump.lat.between(bounds.south, bounds.north)
    )
    # coalesce hides is_inside from the planner, which would count the box's selectivity twice.
    return and_(Dump.location.bool_op("&&")(envelope), func.coalesce(is_inside, false()))


def build_attribute_conditions(dump_filter: DumpFilter) -> Iterator[ColumnElement[bool]]:
    if dump_filter.ids:
        yield Dump.id.in_(dump_filter.ids)
    if dump_filter.statuses:
        yield Dump.status.in_(dump_filter.statuses)
    if dump_filter.country_code:
        yield Dump.country_code == dump_filter.country_code
    if dump_filter.types:
        yield Dump.types.overlap(dump_filter.types)
    if dump_filter.sizes:
        yield Dump.size.in_(dump_filter.sizes)
    if dump_filter.created_from:
        yield Dump.created_at >= dump_filter.created_from
    if dump_filter.created_before:
        yield Dump.created_at < dump_filter.created_before
    if dump_filter.updated_after:
        yield Dump.updated_at > dump_filter.updated_after
