"""Identifies the sender of a request: an account, an app installation, both or neither."""

import hmac
from dataclasses import dataclass
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.accounts.tokens import AccountDeletedError, UnauthorizedError, authenticate_token
from greenpin.config import Settings
from greenpin.dependencies import SessionDep, SettingsDep
from greenpin.errors import ApiError
from greenpin.locks import LockSpace, acquire_lock, derive_lock_key
from greenpin.models import User

HashPurpose = Literal["user", "install", "author", "email", "reset_code", "flag", "network"]


@dataclass(frozen=True)
class Caller:
    user: User | None
    # Keyed hashes of the user id and the install id, in that order, for those that are present.
    identity_hashes: tuple[bytes, ...]

    @property
    def primary_hash(self) -> bytes:
        """The identity that owns the caller's writes: the account if signed in."""
        return self.identity_hashes[0]


def hash_identifier(purpose: HashPurpose, identifier: UUID | str, settings: Settings) -> bytes:
    secret_key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, f"{purpose}:{identifier}".encode(), "sha256")[:16]


def build_caller(*, user: User | None, install_id: UUID | None, settings: Settings) -> Caller:
    identity_hashes = []
    if user is not None:
        identity_hashes.append(hash_identifier("user", user.id, settings))
    if install_id is not None:
        identity_hashes.append(hash_identifier("install", install_id, settings))
    return Caller(user, tuple(identity_hashes))


async def lock_caller(session: AsyncSession, *, caller: Caller) -> None:
    """Serializes the caller's writes, which makes the limits and badge counts race-free."""
    await acquire_lock(session, space=LockSpace.CALLER, key=derive_lock_key(caller.primary_hash))
    # The previous holder of the lock may have been the account's deletion.
    if caller.user and not await session.scalar(select(exists().where(User.id == caller.user.id))):
        raise AccountDeletedError


async def get_caller(
    request: Request,
    session: SessionDep,
    settings: SettingsDep,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
    install_id: Annotated[UUID | None, Header(alias="X-Install-Id")] = None,
) -> Caller:
    user = None
    if bearer is not None:
        user = await authenticate_token(session, token=bearer.credentials, settings=settings)
    elif "Authorization" in request.headers:
        raise UnauthorizedError("Authorization must have the form 'Bearer <token>'")
    return build_caller(user=user, install_id=install_id, settings=settings)


CallerDep = Annotated[Caller, Depends(get_caller)]


async def require_identified_caller(caller: CallerDep) -> Caller:
    if not caller.identity_hashes:
        raise ApiError(422, "invalid_request", "X-Install-Id: header is required")
    return caller


async def require_user(caller: CallerDep) -> User:
    if caller.user is None:
        raise UnauthorizedError("Authorization: a bearer token is required")
    return caller.user


IdentifiedCallerDep = Annotated[Caller, Depends(require_identified_caller)]
UserDep = Annotated[User, Depends(require_user)]
