"""Publishes dump changes through PostgreSQL NOTIFY, which delivers them on commit."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.models import Dump
from greenpin.schemas import ApiModel

DUMP_CHANGE_CHANNEL = "dump_changes"


class DumpChange(ApiModel):
    dump_id: UUID
    lat: float
    lng: float


async def notify_dump_change(session: AsyncSession, *, dump: Dump) -> None:
    change = DumpChange(dump_id=dump.id, lat=dump.lat, lng=dump.lng)
    await session.execute(
        select(func.pg_notify(DUMP_CHANGE_CHANNEL, change.model_dump_json(by_alias=True)))
    )
