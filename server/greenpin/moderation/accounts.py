"""Finds and bans accounts for an operator."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.errors import ApiError
from greenpin.models import Credit, User


async def find_user(session: AsyncSession, *, reference: str) -> User:
    """reference is an e-mail address, an account id, or the id of one of the account's events."""
    users = (await session.scalars(select(User).where(match_reference(reference)))).all()
    if not users:
        message = f"{reference!r} names no account, and no event that was sent from an account"
        raise ApiError(404, "account_not_found", message)
    if len(users) > 1:
        choices = " or ".join(f"{user.id} ({user.auth_provider})" for user in users)
        raise ApiError(409, "account_ambiguous", f"{reference!r} is ambiguous: pass {choices}")
    return users[0]


def match_reference(reference: str) -> ColumnElement[bool]:
    if "@" in reference:
        return User.email == reference.strip().lower()
    try:
        identifier = UUID(reference.strip())
    except ValueError as error:
        message = f"ACCOUNT must be an e-mail address or a UUID, received {reference!r}"
        raise ApiError(422, "invalid_request", message) from error
    # The credit table also names the author of an anonymous event.
    author_id = select(Credit.user_id).where(Credit.event_id == identifier).scalar_subquery()
    return or_(User.id == identifier, User.id == author_id)


def ban_user(user: User) -> None:
    user.banned_at = func.now()
    # Keeps the account's tokens revoked if the ban is lifted.
    user.token_version = User.token_version + 1
