"""Deletes an event, for its author or for an operator."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.badges.service import recompute_badges
from greenpin.callers import Caller, hash_identifier
from greenpin.config import Settings
from greenpin.dumps.state import apply_events, load_events, publish_change
from greenpin.errors import ApiError
from greenpin.events.ownership import list_deletable_event_ids
from greenpin.locks import LockSpace, acquire_lock, derive_lock_key
from greenpin.models import Credit, Dump, DumpEvent
from greenpin.photos.service import delete_photos, expire_event_photos


class EventNotFoundError(ApiError):
    def __init__(self, event_id: UUID) -> None:
        super().__init__(404, "event_not_found", f"eventId {event_id} names no event")


async def check_deletion_allowed(session: AsyncSession, *, event_id: UUID, caller: Caller) -> None:
    dump_id = await session.scalar(select(DumpEvent.dump_id).where(DumpEvent.id == event_id))
    if dump_id is None:
        raise EventNotFoundError(event_id)
    if event_id not in await list_deletable_event_ids(session, dump_id=dump_id, caller=caller):
        message = f"eventId {event_id} can be deleted only by its author, within 24 hours"
        raise ApiError(403, "deletion_not_allowed", message)


async def remove_event(session: AsyncSession, *, event_id: UUID, settings: Settings) -> None:
    """Deletes the event's rows, commits, and then deletes its photo files."""
    storage_keys = await delete_event_rows(session, event_id=event_id, settings=settings)
    await session.commit()
    await delete_photos(
        session, storage_keys=storage_keys, photo_directory=settings.photo_directory
    )


async def delete_event_rows(
    session: AsyncSession, *, event_id: UUID, settings: Settings
) -> Sequence[str]:
    """Returns the storage keys of the event's photos."""
    author_id = await session.scalar(select(Credit.user_id).where(Credit.event_id == event_id))
    if author_id:
        author_hash = hash_identifier("user", author_id, settings)
        await acquire_lock(session, space=LockSpace.CALLER, key=derive_lock_key(author_hash))
    dump = await session.scalar(
        select(Dump).join(DumpEvent).where(DumpEvent.id == event_id).with_for_update(of=Dump)
    )
    if dump is None:
        raise EventNotFoundError(event_id)

    deleted_at = datetime.now(UTC)
    storage_keys = await expire_event_photos(session, event_id=event_id)
    await session.execute(delete(DumpEvent).where(DumpEvent.id == event_id))
    if author_id:
        await recompute_badges(session, user_id=author_id, changed_at=deleted_at)

    old_status = dump.status
    remaining_events = await load_events(session, dump_id=dump.id)
    if remaining_events:
        apply_events(dump, remaining_events)
        dump.updated_at = deleted_at
    else:
        await session.delete(dump)
    new_status = dump.status if remaining_events else None
    await publish_change(session, dump=dump, old_status=old_status, new_status=new_status)
    return storage_keys
