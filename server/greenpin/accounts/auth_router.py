"""The routes that need no token. They share the per-IP limit on sign-in."""

from fastapi import APIRouter, Depends, Request, Response

from greenpin.accounts.facebook import verify_facebook_login
from greenpin.accounts.reset import issue_reset_code, reset_password
from greenpin.accounts.schemas import (
    AuthSession,
    FacebookLoginRequest,
    LoginRequest,
    ResetConfirmation,
    ResetRequest,
    SignupRequest,
)
from greenpin.accounts.service import (
    authenticate_password,
    create_auth_session,
    create_password_user,
    find_or_create_facebook_user,
)
from greenpin.dependencies import SessionDep, SettingsDep
from greenpin.languages import DEFAULT_LANGUAGE
from greenpin.mail.outbox import schedule_mail_delivery

router = APIRouter(prefix="/auth", tags=["accounts"])


@router.post("/signup")
async def sign_up(body: SignupRequest, session: SessionDep, settings: SettingsDep) -> AuthSession:
    """Errors: 409 email_taken."""
    user = await create_password_user(session, signup=body)
    return create_auth_session(user=user, settings=settings)


@router.post("/login")
async def log_in(body: LoginRequest, session: SessionDep, settings: SettingsDep) -> AuthSession:
    """Errors: 401 invalid_credentials, 403 account_banned, 429 limit_reached."""
    user = await authenticate_password(
        session, email=body.email, password=body.password, settings=settings
    )
    return create_auth_session(user=user, settings=settings)


@router.post(
    "/reset",
    status_code=202,
    response_class=Response,
    dependencies=[Depends(schedule_mail_delivery)],
)
async def request_reset(body: ResetRequest, session: SessionDep, settings: SettingsDep) -> None:
    """Mails a reset code. The response is the same for an address without an account."""
    await issue_reset_code(session, email=body.email, settings=settings)


@router.post("/reset/confirm")
async def confirm_reset(
    body: ResetConfirmation, session: SessionDep, settings: SettingsDep
) -> AuthSession:
    """Revokes every earlier token. Errors: 422 invalid_reset_code, 403 account_banned."""
    user = await reset_password(
        session, email=body.email, code=body.code, password=body.password, settings=settings
    )
    return create_auth_session(user=user, settings=settings)


@router.post("/facebook")
async def log_in_with_facebook(
    body: FacebookLoginRequest, request: Request, session: SessionDep, settings: SettingsDep
) -> AuthSession:
    """Errors: 401 facebook_rejected, 403 account_banned, 503 facebook_unavailable."""
    profile = await verify_facebook_login(login=body, verifier=request.app.state.facebook_verifier)
    user = await find_or_create_facebook_user(
        session, profile=profile, locale=body.locale or DEFAULT_LANGUAGE
    )
    return create_auth_session(user=user, settings=settings)
