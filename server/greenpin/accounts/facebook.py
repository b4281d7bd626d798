"""The interface of a Facebook verifier, and the choice between its two token kinds."""

from typing import Protocol

from pydantic import BaseModel

from greenpin.accounts.schemas import FacebookLoginRequest
from greenpin.errors import ApiError


class FacebookProfile(BaseModel):
    id: str
    name: str | None = None
    email: str | None = None


class FacebookRejectedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(401, "facebook_rejected", message)


class FacebookUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "facebook_unavailable", message)


class FacebookVerifier(Protocol):
    """Both methods raise FacebookRejectedError or FacebookUnavailableError."""

    async def verify_access_token(self, access_token: str) -> FacebookProfile: ...

    async def verify_id_token(self, id_token: str, nonce: str) -> FacebookProfile: ...


async def verify_facebook_login(
    *, login: FacebookLoginRequest, verifier: FacebookVerifier | None
) -> FacebookProfile:
    if verifier is None:
        raise FacebookUnavailableError("Facebook sign-in is not configured on this server")
    if login.id_token and login.nonce:
        return await verifier.verify_id_token(login.id_token, login.nonce)
    assert login.access_token, "FacebookLoginRequest requires one of the two tokens"
    return await verifier.verify_access_token(login.access_token)
