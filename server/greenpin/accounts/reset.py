"""Password reset by a mailed code."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.accounts.login_limit import clear_login_attempts
from greenpin.accounts.passwords import hash_password_in_thread
from greenpin.accounts.reset_mail import RESET_MAIL_BY_LANGUAGE
from greenpin.accounts.service import match_password_account
from greenpin.callers import hash_identifier
from greenpin.config import Settings
from greenpin.errors import ApiError
from greenpin.languages import choose_language
from greenpin.models import OutboxMail, ResetCode, User

CODE_LENGTH = 6
# The texts in reset_mail.py state this value.
CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5
MAX_CODE_COUNT = 5
CODE_COUNT_WINDOW = timedelta(days=1)


async def issue_reset_code(session: AsyncSession, *, email: str, settings: Settings) -> None:
    """Does nothing for an unknown address or above the daily limit, and reveals neither."""
    user = await lock_password_user(session, email=email)
    if user is None or await count_recent_codes(session, user=user) >= MAX_CODE_COUNT:
        return
    await revoke_reset_codes(session, user=user)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    template = RESET_MAIL_BY_LANGUAGE[choose_language(user.locale)]
    session.add(ResetCode(user_id=user.id, code_hash=hash_reset_code(user, code, settings)))
    session.add(
        OutboxMail(
            recipient=email,
            subject=template.subject,
            body=f"{template.instruction}\n\n{code}\n\n{template.notice}\n",
            user_id=user.id,
            has_reset_code=True,
            expires_at=func.now() + CODE_LIFETIME,
        )
    )


async def reset_password(
    session: AsyncSession, *, email: str, code: str, password: str, settings: Settings
) -> User:
    # Hashing comes first, so that it holds no connection and no lock.
    password_hash = await hash_password_in_thread(password)
    user = await lock_password_user(session, email=email)
    if user is None or not await try_reset_code(session, user=user, code=code, settings=settings):
        # Raising alone would roll back the attempt count.
        await session.commit()
        raise ApiError(422, "invalid_reset_code", "code is incorrect, used or expired")
    user.password_hash = password_hash
    user.token_version += 1
    await revoke_reset_codes(session, user=user)
    await clear_login_attempts(session, email=email, settings=settings)
    return user


async def lock_password_user(session: AsyncSession, *, email: str) -> User | None:
    """key_share=True is FOR NO KEY UPDATE, which does not block the foreign keys of actions."""
    query = select(User).where(match_password_account(email))
    return await session.scalar(query.with_for_update(key_share=True))


async def count_recent_codes(session: AsyncSession, *, user: User) -> int:
    query = select(func.count()).where(
        ResetCode.user_id == user.id, ResetCode.created_at > func.now() - CODE_COUNT_WINDOW
    )
    return (await session.scalars(query)).one()


def hash_reset_code(user: User, code: str, settings: Settings) -> bytes:
    return hash_identifier("reset_code", f"{user.id}:{code}", settings)


async def try_reset_code(
    session: AsyncSession, *, user: User, code: str, settings: Settings
) -> bool:
    """Uses up one attempt of the account's valid code, and returns whether code matches it."""
    expected_hash = await session.scalar(
        update(ResetCode)
        .where(
            ResetCode.user_id == user.id,
            ResetCode.code_hash.is_not(None),
            ResetCode.created_at > func.now() - CODE_LIFETIME,
            ResetCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=ResetCode.attempt_count + 1)
        .returning(ResetCode.code_hash)
    )
    if expected_hash is None:
        return False
    return hmac.compare_digest(expected_hash, hash_reset_code(user, code, settings))


async def revoke_reset_codes(session: AsyncSession, *, user: User) -> None:
    await session.execute(
        update(ResetCode).where(ResetCode.user_id == user.id).values(code_hash=None)
    )
    await session.execute(
        delete(OutboxMail).where(OutboxMail.user_id == user.id, OutboxMail.has_reset_code)
    )


async def purge_expired_reset_codes(session: AsyncSession) -> None:
    await session.execute(
        delete(ResetCode).where(ResetCode.created_at <= func.now() - CODE_COUNT_WINDOW)
    )
