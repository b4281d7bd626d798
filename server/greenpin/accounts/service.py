"""Creates accounts and signs them in."""

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.accounts.facebook import FacebookProfile
from greenpin.accounts.login_limit import clear_login_attempts, count_login_attempt
from greenpin.accounts.passwords import hash_password_in_thread, verify_password_in_thread
from greenpin.accounts.schemas import (
    MAX_DISPLAY_NAME_LENGTH,
    MIN_DISPLAY_NAME_LENGTH,
    Account,
    AuthSession,
    SignupRequest,
    normalize_single_line,
)
from greenpin.accounts.tokens import create_token
from greenpin.config import Settings
from greenpin.enums import AuthProvider
from greenpin.errors import ApiError
from greenpin.models import User

FALLBACK_DISPLAY_NAME = "Facebook user"


def match_password_account(email: str) -> ColumnElement[bool]:
    return and_(User.auth_provider == AuthProvider.EMAIL, User.email == email)


def create_auth_session(*, user: User, settings: Settings) -> AuthSession:
    if user.banned_at is not None:
        raise ApiError(403, "account_banned", "the account has been banned")
    token = create_token(user=user, settings=settings)
    return AuthSession(token=token, user=Account.model_validate(user))


async def create_password_user(session: AsyncSession, *, signup: SignupRequest) -> User:
    password_hash = await hash_password_in_thread(signup.password)
    user = await session.scalar(
        insert(User)
        .values(
            auth_provider=AuthProvider.EMAIL,
            email=signup.email,
            password_hash=password_hash,
            display_name=signup.display_name,
            locale=signup.locale,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ApiError(409, "email_taken", "email already belongs to an account")
    return user


async def authenticate_password(
    session: AsyncSession, *, email: str, password: str, settings: Settings
) -> User:
    await count_login_attempt(session, email=email, settings=settings)
    user = await session.scalar(select(User).where(match_password_account(email)))
    # Saves the attempt, and returns the connection to the pool for the duration of the hash.
    await session.commit()
    is_correct = await verify_password_in_thread(password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise ApiError(401, "invalid_credentials", "email or password is incorrect")
    await clear_login_attempts(session, email=email, settings=settings)
    return user


async def find_or_create_facebook_user(
    session: AsyncSession, *, profile: FacebookProfile, locale: str
) -> User:
    insert_user = (
        insert(User)
        .values(
            auth_provider=AuthProvider.FACEBOOK,
            facebook_id=profile.id,
            display_name=derive_display_name(profile.name),
            locale=locale,
        )
        .on_conflict_do_nothing()
    )
    await session.execute(insert_user.values(email=profile.email))
    # Takes effect only if the first insert conflicted with another Facebook account's address.
    await session.execute(insert_user.values(email=None))
    return (await session.scalars(select(User).where(User.facebook_id == profile.id))).one()


def derive_display_name(facebook_name: str | None) -> str:
    name = str(normalize_single_line(facebook_name or ""))[:MAX_DISPLAY_NAME_LENGTH].rstrip()
    return name if len(name) >= MIN_DISPLAY_NAME_LENGTH else FALLBACK_DISPLAY_NAME
