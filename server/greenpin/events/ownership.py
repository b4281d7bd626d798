"""Decides which events a caller may delete, from the caller hashes on action receipts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.callers import Caller
from greenpin.models import ActionReceipt

DELETION_WINDOW = timedelta(hours=24)


async def list_deletable_event_ids(
    session: AsyncSession, *, dump_id: UUID, caller: Caller
) -> set[UUID]:
    event_ids = await session.scalars(
        select(ActionReceipt.event_id).where(
            ActionReceipt.caller_hash.in_(caller.identity_hashes),
            ActionReceipt.received_at > func.now() - DELETION_WINDOW,
            ActionReceipt.dump_id == dump_id,
        )
    )
    return set(event_ids)


async def erase_expired_caller_hashes(session: AsyncSession) -> None:
    """Skips locked rows: an account's deletion updates its receipts in another order."""
    expired_ids = (
        select(ActionReceipt.local_id)
        .where(
            ActionReceipt.caller_hash.is_not(None),
            ActionReceipt.received_at <= func.now() - DELETION_WINDOW,
        )
        .with_for_update(skip_locked=True)
    )
    await session.execute(
        update(ActionReceipt)
        .where(ActionReceipt.local_id.in_(expired_ids))
        .values(caller_hash=None)
    )
