"""Session tokens: signed JWTs that name a user and that user's token_version."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.config import Settings
from greenpin.errors import ApiError
from greenpin.models import User

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)


class UnauthorizedError(ApiError):
    def __init__(self, message: str, code: str = "unauthorized") -> None:
        super().__init__(401, code, message, {"WWW-Authenticate": "Bearer"})


class AccountDeletedError(UnauthorizedError):
    """Its code tells the app not to hold the account's queued reports for a new sign-in."""

    def __init__(self) -> None:
        super().__init__("the bearer token's account has been deleted", "account_deleted")


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def create_token(*, user: User, settings: Settings) -> str:
    claims = {
        "sub": str(user.id),
        "version": user.token_version,
        "exp": datetime.now(UTC) + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


async def authenticate_token(session: AsyncSession, *, token: str, settings: Settings) -> User:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "version", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("the bearer token is invalid or expired") from error
    user = await session.get(User, UUID(claims["sub"]))
    if user is None:
        raise AccountDeletedError
    if user.token_version != claims["version"] or user.banned_at is not None:
        raise UnauthorizedError("the bearer token has been revoked")
    return user
