"""The routes of a signed-in account."""

from fastapi import APIRouter

from greenpin.accounts.deletion import delete_user
from greenpin.accounts.schemas import Account, AccountUpdate, AuthSession
from greenpin.accounts.service import create_auth_session
from greenpin.callers import CallerDep, UserDep, lock_caller
from greenpin.dependencies import SessionDep, SettingsDep

router = APIRouter(tags=["accounts"])


@router.post("/auth/refresh")
async def refresh_token(user: UserDep, settings: SettingsDep) -> AuthSession:
    return create_auth_session(user=user, settings=settings)


@router.get("/me")
async def get_account(user: UserDep) -> Account:
    return Account.model_validate(user)


@router.patch("/me")
async def update_account(
    body: AccountUpdate, user: UserDep, caller: CallerDep, session: SessionDep
) -> Account:
    await lock_caller(session, caller=caller)
    user.display_name = body.display_name or user.display_name
    user.locale = body.locale or user.locale
    return Account.model_validate(user)


@router.delete("/me")
async def delete_account(user: UserDep, session: SessionDep, settings: SettingsDep) -> Account:
    """Deletes the account and returns it. Its dumps, notes and photos stay, without an author."""
    await delete_user(session, user=user, settings=settings)
    return Account.model_validate(user)
