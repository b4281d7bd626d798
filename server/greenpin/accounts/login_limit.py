"""Limits failed sign-ins per e-mail address, whether or not the address has an account."""

import math
from datetime import timedelta

from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.callers import hash_identifier
from greenpin.config import Settings
from greenpin.errors import LimitReachedError
from greenpin.models import LoginCounter

MAX_ATTEMPT_COUNT = 10
ATTEMPT_WINDOW = timedelta(minutes=15)

IS_EXPIRED = LoginCounter.expires_at <= func.now()


async def count_login_attempt(session: AsyncSession, *, email: str, settings: Settings) -> None:
    """Counts in one upsert before the password is checked, so concurrent attempts all count."""
    new_expiry = func.now() + ATTEMPT_WINDOW
    email_hash = hash_identifier("email", email, settings)
    result = await session.execute(
        insert(LoginCounter)
        .values(email_hash=email_hash, attempt_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[LoginCounter.email_hash],
            set_={
                "attempt_count": case((IS_EXPIRED, 1), else_=LoginCounter.attempt_count + 1),
                "expires_at": case((IS_EXPIRED, new_expiry), else_=LoginCounter.expires_at),
            },
        )
        .returning(LoginCounter.attempt_count, LoginCounter.expires_at, func.now())
    )
    attempt_count, expires_at, now = result.one()
    if attempt_count > MAX_ATTEMPT_COUNT:
        raise LimitReachedError(math.ceil((expires_at - now).total_seconds()))


async def clear_login_attempts(session: AsyncSession, *, email: str, settings: Settings) -> None:
    email_hash = hash_identifier("email", email, settings)
    await session.execute(delete(LoginCounter).where(LoginCounter.email_hash == email_hash))


async def purge_expired_login_counters(session: AsyncSession) -> None:
    await session.execute(delete(LoginCounter).where(IS_EXPIRED))
