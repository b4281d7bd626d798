"""Reads one dump with its public history."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.callers import Caller, hash_identifier
from greenpin.config import Settings
from greenpin.dumps.schemas import DumpDetail, PublicDump, PublicEvent
from greenpin.errors import ApiError
from greenpin.events.ownership import list_deletable_event_ids
from greenpin.models import Dump, DumpEvent, Photo, User
from greenpin.photos.schemas import EventPhoto
from greenpin.photos.urls import build_photo_url, build_thumbnail_url

PUBLIC_DUMP_COLUMNS = tuple(Dump.__table__.c[name] for name in PublicDump.model_fields)


class DumpNotFoundError(ApiError):
    def __init__(self, dump_id: UUID) -> None:
        super().__init__(404, "dump_not_found", f"dumpId {dump_id} names no dump")


async def load_dump_detail(
    session: AsyncSession, *, dump_id: UUID, caller: Caller, settings: Settings
) -> DumpDetail:
    rows = await session.execute(select(*PUBLIC_DUMP_COLUMNS).where(Dump.id == dump_id))
    dump = rows.mappings().one_or_none()
    events = await load_public_events(session, dump_id=dump_id, caller=caller, settings=settings)
    # events is empty if the dump was deleted between the two queries.
    if dump is None or not events:
        raise DumpNotFoundError(dump_id)
    return DumpDetail.model_validate({**dump, "events": events})


async def load_public_events(
    session: AsyncSession, *, dump_id: UUID, caller: Caller, settings: Settings
) -> list[PublicEvent]:
    rows = await session.execute(
        select(DumpEvent, User.display_name)
        .outerjoin(User, User.id == DumpEvent.user_id)
        .where(DumpEvent.dump_id == dump_id)
        .order_by(DumpEvent.created_at, DumpEvent.sequence_number)
    )
    photos_by_event_id = await load_photos_by_event_id(session, dump_id=dump_id)
    deletable_ids = await list_deletable_event_ids(session, dump_id=dump_id, caller=caller)
    return [
        PublicEvent(
            id=event.id,
            kind=event.kind,
            created_at=event.created_at,
            note=event.note,
            author_name=author_name,
            author_key=build_author_key(event.user_id, settings) if event.user_id else None,
            can_delete=event.id in deletable_ids,
            photos=photos_by_event_id[event.id],
        )
        for event, author_name in rows
    ]


def build_author_key(user_id: UUID, settings: Settings) -> str:
    return hash_identifier("author", user_id, settings).hex()


async def load_photos_by_event_id(
    session: AsyncSession, *, dump_id: UUID
) -> defaultdict[UUID, list[EventPhoto]]:
    rows = await session.execute(
        select(Photo.event_id, Photo.storage_key, Photo.width, Photo.height)
        .where(Photo.dump_id == dump_id)
        .order_by(Photo.sort_index)
    )
    photos_by_event_id = defaultdict(list)
    for row in rows:
        photos_by_event_id[row.event_id].append(
            EventPhoto(
                url=build_photo_url(row.storage_key),
                thumbnail_url=build_thumbnail_url(row.storage_key),
                width=row.width,
                height=row.height,
            )
        )
    return photos_by_event_id
