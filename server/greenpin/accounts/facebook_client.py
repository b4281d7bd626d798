"""The production FacebookVerifier: the Graph API for access tokens, and JWKS for OIDC tokens."""

import hmac
import logging
import math
import time
from typing import Any

import httpx
import jwt

from greenpin.accounts.facebook import (
    FacebookProfile,
    FacebookRejectedError,
    FacebookUnavailableError,
)

logger = logging.getLogger(__name__)

# Without a version in the path, the call uses the version set in the Facebook app's dashboard.
GRAPH_URL = "https://graph.facebook.com"
JWKS_URL = "https://limited.facebook.com/.well-known/oauth/openid/jwks/"
ISSUERS = ("https://www.facebook.com", "https://facebook.com", "https://limited.facebook.com")
# debug_token answers 400 with this code when input_token belongs to another app.
INVALID_PARAMETER_ERROR_CODE = 100
# Two requests must fit in the app's sign-in timeout of 15 s.
REQUEST_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30
KNOWN_KEY_CACHE_SECONDS = 3600
UNKNOWN_KEY_CACHE_SECONDS = 60


class FacebookClient:
    def __init__(self, *, app_id: str, app_secret: str, http_client: httpx.AsyncClient) -> None:
        self.app_id = app_id
        self.app_secret = app_secret
        self.http_client = http_client
        self.keys_by_id: dict[str | None, jwt.PyJWK] = {}
        self.keys_fetched_at = -math.inf

    async def verify_access_token(self, access_token: str) -> FacebookProfile:
        # /me alone would also accept a token that was issued to another app.
        inspection = await self.fetch_json(
            f"{GRAPH_URL}/debug_token",
            input_token=access_token,
            access_token=f"{self.app_id}|{self.app_secret}",
        )
        token = inspection.get("data", {})
        is_own_user_token = token.get("app_id") == self.app_id and token.get("type") == "USER"
        if not token.get("is_valid") or not is_own_user_token:
            raise FacebookRejectedError("accessToken is not a valid user token of this app")
        proof = hmac.digest(self.app_secret.encode(), access_token.encode(), "sha256").hex()
        fields = await self.fetch_json(
            f"{GRAPH_URL}/me", fields="name,email", access_token=access_token, appsecret_proof=proof
        )
        return build_profile(token["user_id"], fields)

    async def verify_id_token(self, id_token: str, nonce: str) -> FacebookProfile:
        try:
            claims = jwt.decode(
                id_token,
                await self.find_signing_key(jwt.get_unverified_header(id_token).get("kid")),
                algorithms=["RS256"],
                audience=self.app_id,
                issuer=ISSUERS,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["sub", "exp", "nonce"]},
            )
        except jwt.InvalidTokenError as error:
            raise FacebookRejectedError(f"idToken is invalid: {type(error).__name__}") from error
        if claims["nonce"] != nonce:
            raise FacebookRejectedError("nonce does not match idToken")
        return build_profile(claims["sub"], claims)

    async def find_signing_key(self, key_id: str | None) -> jwt.PyJWK:
        """Replaces jwt.PyJWKClient, whose requests would block the event loop."""
        is_known = key_id in self.keys_by_id
        max_age = KNOWN_KEY_CACHE_SECONDS if is_known else UNKNOWN_KEY_CACHE_SECONDS
        if time.monotonic() - self.keys_fetched_at > max_age:
            try:
                key_set = jwt.PyJWKSet.from_dict(await self.fetch_json(JWKS_URL))
            except jwt.PyJWKSetError as error:
                raise FacebookUnavailableError("Facebook published no usable key") from error
            self.keys_by_id = {key.key_id: key for key in key_set.keys}
            self.keys_fetched_at = time.monotonic()
        if key_id not in self.keys_by_id:
            raise FacebookRejectedError("idToken names an unknown signing key")
        return self.keys_by_id[key_id]

    async def fetch_json(self, url: str, **params: str) -> dict[str, Any]:
        try:
            response = await self.http_client.get(
                url, params=params, timeout=REQUEST_TIMEOUT_SECONDS
            )
            body: dict[str, Any] = response.json()
        except (httpx.HTTPError, httpx.InvalidURL, ValueError) as error:
            # The text of an httpx error can quote the query string, which holds both tokens.
            logger.warning("Request to %s failed: %s", url, type(error).__name__)
            raise FacebookUnavailableError("Facebook sent no usable response") from error
        if response.is_success:
            return body
        error_code = body.get("error", {}).get("code")
        logger.warning("%s answered %d with error code %s", url, response.status_code, error_code)
        if error_code == INVALID_PARAMETER_ERROR_CODE:
            raise FacebookRejectedError("accessToken was not issued to this app")
        raise FacebookUnavailableError(f"Facebook answered with status {response.status_code}")


def build_profile(facebook_id: str, fields: dict[str, Any]) -> FacebookProfile:
    email = (fields.get("email") or "").strip().lower()
    return FacebookProfile(id=facebook_id, name=fields.get("name"), email=email or None)
