"""Records, lists and dismisses flags."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.callers import Caller, hash_identifier
from greenpin.config import Settings
from greenpin.events.service import EventNotFoundError
from greenpin.models import DumpEvent, Flag, OutboxMail, Photo
from greenpin.pages.urls import build_share_url
from greenpin.photos.urls import build_photo_url

REPORTER_HASH_LIFETIME = timedelta(hours=24)


async def record_flag(
    session: AsyncSession, *, event_id: UUID, reason: str, caller: Caller, settings: Settings
) -> None:
    """Mails the support inbox, unless caller has flagged the event in the last 24 hours."""
    # FOR KEY SHARE keeps a concurrent deletion from breaking the flag's foreign key.
    event = await session.get(
        DumpEvent, event_id, with_for_update={"read": True, "key_share": True}
    )
    if event is None:
        raise EventNotFoundError(event_id)
    reporter_hash = hash_identifier("flag", f"{event_id}:{caller.primary_hash.hex()}", settings)
    flag = await session.scalar(
        insert(Flag)
        .values(event_id=event_id, reporter_hash=reporter_hash, reason=reason)
        .on_conflict_do_nothing()
        .returning(Flag)
    )
    if flag is None:
        return
    description = await describe_flags(session, event=event, flags=[flag], settings=settings)
    body = (
        f"{description}\n\n"
        f"To keep the event: greenpin dismiss-flags {event_id}\n"
        f"To remove it: greenpin remove-event {event_id}\n"
    )
    subject = f"Greenpin event {event_id} was flagged"
    session.add(OutboxMail(recipient=settings.support_email, subject=subject, body=body))


async def load_open_flags(session: AsyncSession) -> dict[DumpEvent, list[Flag]]:
    """Groups the flags by event, starting with the event that has waited longest."""
    rows = await session.execute(
        select(DumpEvent, Flag)
        .join(Flag)
        .where(Flag.dismissed_at.is_(None))
        .order_by(Flag.created_at)
    )
    flags_by_event = defaultdict(list)
    for event, flag in rows:
        flags_by_event[event].append(flag)
    return flags_by_event


async def describe_flags(
    session: AsyncSession, *, event: DumpEvent, flags: list[Flag], settings: Settings
) -> str:
    """Quotes user text with repr, which escapes line breaks and terminal control characters."""
    storage_keys = await session.scalars(
        select(Photo.storage_key).where(Photo.event_id == event.id).order_by(Photo.sort_index)
    )
    lines = [f"Event: {event.id}", f"Dump: {settings.public_url}{build_share_url(event.dump_id)}"]
    if event.note:
        lines.append(f"Note: {event.note!r}")
    lines += [f"Photo: {settings.public_url}{build_photo_url(key)}" for key in storage_keys]
    lines += [f"Flag: {flag.created_at:%Y-%m-%d %H:%M} UTC {flag.reason!r}" for flag in flags]
    return "\n".join(lines)


async def dismiss_flags(session: AsyncSession, *, event_id: UUID) -> int:
    """Returns the number dismissed. The rows stay, so that a repeated flag sends no mail."""
    dismissed_flags = await session.scalars(
        update(Flag)
        .where(Flag.event_id == event_id, Flag.dismissed_at.is_(None))
        .values(dismissed_at=func.now())
        .returning(Flag.event_id)
    )
    return len(dismissed_flags.all())


async def erase_expired_reporter_hashes(session: AsyncSession) -> None:
    await session.execute(
        update(Flag)
        .where(
            Flag.reporter_hash.is_not(None), Flag.created_at <= func.now() - REPORTER_HASH_LIFETIME
        )
        .values(reporter_hash=None)
    )
