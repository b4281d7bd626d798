"""The 30 m rule: a report close to an existing dump is an update of that dump."""

import math
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.dumps.schemas import DumpListItem
from greenpin.dumps.service import PUBLIC_DUMP_COLUMNS
from greenpin.enums import DumpStatus
from greenpin.geography import build_point
from greenpin.locks import LockSpace, acquire_lock
from greenpin.models import Dump
from greenpin.schemas import PAGE_SIZE

DUPLICATE_RADIUS_M = 30
# A degree of latitude is shortest at the equator: 110,574 m.
DUPLICATE_RADIUS_DEGREES = DUPLICATE_RADIUS_M / 110_574
LATITUDE_BAND_DEGREES = 0.001


def build_proximity_terms(
    lat: float, lng: float
) -> tuple[ColumnElement[bool], ColumnElement[float]]:
    """Returns the within-radius condition and the distance in metres, on the spheroid."""
    points = (func.geography(Dump.location), func.geography(build_point(lat=lat, lng=lng)))
    return func.ST_DWithin(*points, DUPLICATE_RADIUS_M), func.ST_Distance(*points)


async def list_duplicates(session: AsyncSession, *, lat: float, lng: float) -> list[DumpListItem]:
    is_within_radius, distance_m = build_proximity_terms(lat, lng)
    rows = await session.execute(
        select(*PUBLIC_DUMP_COLUMNS, distance_m.label("distance_m"))
        .where(is_within_radius, Dump.status == DumpStatus.REPORTED)
        .order_by("distance_m", Dump.id)
        .limit(PAGE_SIZE)
    )
    return [DumpListItem.model_validate(row) for row in rows.mappings()]


async def lock_merge_target(
    session: AsyncSession,
    *,
    lat: float,
    lng: float,
    reported_at: datetime,
    dismissed_dump_ids: Sequence[UUID],
) -> Dump | None:
    """Locks and returns the dump that a new report at (lat, lng) must be merged into."""
    await lock_latitude_bands(session, lat=lat)
    is_within_radius, distance_m = build_proximity_terms(lat, lng)
    return await session.scalar(
        select(Dump)
        .where(
            is_within_radius,
            Dump.id.not_in(dismissed_dump_ids),
            # A report that predates a cleaning describes the waste that was cleaned.
            or_(Dump.status == DumpStatus.REPORTED, Dump.last_event_at > reported_at),
        )
        .order_by(distance_m, Dump.id)
        .limit(1)
        .with_for_update()
    )


async def lock_latitude_bands(session: AsyncSession, *, lat: float) -> None:
    """Serializes nearby creates. A row lock cannot, because the row does not exist yet."""
    first_band = math.floor((lat - DUPLICATE_RADIUS_DEGREES) / LATITUDE_BAND_DEGREES)
    last_band = math.floor((lat + DUPLICATE_RADIUS_DEGREES) / LATITUDE_BAND_DEGREES)
    for band in range(first_band, last_band + 1):
        await acquire_lock(session, space=LockSpace.LATITUDE_BAND, key=band)
