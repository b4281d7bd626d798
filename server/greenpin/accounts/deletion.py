"""Deletes an account and anonymizes what it contributed."""

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.accounts.login_limit import clear_login_attempts
from greenpin.callers import build_caller, lock_caller
from greenpin.config import Settings
from greenpin.models import ActionReceipt, Dump, DumpEvent, Photo, User


async def delete_user(session: AsyncSession, *, user: User, settings: Settings) -> None:
    """Locks in the order that actions do, the caller and then the dumps, and the user row last."""
    caller = build_caller(user=user, install_id=None, settings=settings)
    await lock_caller(session, caller=caller)
    await session.execute(
        update(Dump).where(Dump.created_by == user.id).values(created_by=None, anonymous=True)
    )
    await session.execute(
        update(DumpEvent).where(DumpEvent.user_id == user.id).values(user_id=None, anonymous=True)
    )
    await session.execute(
        update(ActionReceipt)
        .where(ActionReceipt.caller_hash == caller.primary_hash)
        .values(caller_hash=None)
    )
    await session.execute(
        update(Photo)
        # The condition on expires_at selects the partial index of unattached photos.
        .where(Photo.expires_at.is_not(None), Photo.uploader_hash == caller.primary_hash)
        .values(uploader_hash=None, expires_at=func.now())
    )
    # Foreign keys cascade to the credits, badge awards, reset codes and unsent mail.
    await session.execute(delete(User).where(User.id == user.id))
    if user.email and user.password_hash:
        await clear_login_attempts(session, email=user.email, settings=settings)
