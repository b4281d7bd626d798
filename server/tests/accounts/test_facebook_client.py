"""The production verifier, on a mock transport that returns Facebook's documented responses."""

import hmac
import time

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from greenpin.accounts.facebook_client import FacebookClient
from tests.accounts.requests import get_error

APP_ID = "1234"
APP_SECRET = "app-secret"
ACCESS_TOKEN = "EAAB-user-token"
JWKS_PATH = "/.well-known/oauth/openid/jwks/"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
TOKEN_DATA = {"app_id": APP_ID, "type": "USER", "is_valid": True, "user_id": "77"}
REJECTED = (401, "facebook_rejected")
UNAVAILABLE = (503, "facebook_unavailable")


def build_jwks_response(key_id):
    key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    return httpx.Response(200, json={"keys": [key | {"kid": key_id, "alg": "RS256"}]})


@pytest.fixture
def responses_by_path():
    return {
        "/debug_token": httpx.Response(200, json={"data": TOKEN_DATA}),
        "/me": httpx.Response(200, json={"id": "77", "name": "Eva", "email": "Eva@Example.org"}),
        JWKS_PATH: build_jwks_response("key-1"),
    }


@pytest.fixture
def sent_requests():
    return []


@pytest.fixture
def facebook_verifier(responses_by_path, sent_requests):
    def handle_request(request):
        sent_requests.append(request)
        if request.url.path not in responses_by_path:
            raise httpx.ConnectTimeout(f"no response from {request.url}")
        return responses_by_path[request.url.path]

    http_client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
    return FacebookClient(app_id=APP_ID, app_secret=APP_SECRET, http_client=http_client)


async def post_access_token(client):
    return await client.post("/auth/facebook", json={"accessToken": ACCESS_TOKEN})


async def post_id_token(client, key=SIGNING_KEY, algorithm="RS256", key_id="key-1", **overrides):
    claims = {
        "iss": "https://www.facebook.com",
        "aud": APP_ID,
        "sub": "77",
        "exp": int(time.time()) + 3600,
        "nonce": "nonce-1",
        "name": "Eva",
    }
    token = jwt.encode(claims | overrides, jwt.Key.load(key, algorithm), algorithm, {"kid": key_id})
    return await client.post("/auth/facebook", json={"idToken": token, "nonce": "nonce-1"})


async def test_access_token_creates_an_account_from_the_profile(client):
    account = (await post_access_token(client)).json()["user"]

    assert (account["displayName"], account["email"]) == ("Eva", "eva@example.org")


async def test_graph_requests_carry_the_app_credentials(client, sent_requests):
    await post_access_token(client)

    inspection, profile = (dict(request.url.params) for request in sent_requests)
    expected_proof = hmac.new(APP_SECRET.encode(), ACCESS_TOKEN.encode(), "sha256").hexdigest()
    assert inspection == {"input_token": ACCESS_TOKEN, "access_token": "1234|app-secret"}
    assert profile["appsecret_proof"] == expected_proof


@pytest.mark.parametrize("fields", [{"app_id": "999"}, {"is_valid": False}, {"type": "PAGE"}])
async def test_access_token_must_be_a_valid_user_token_of_this_app(
    client, responses_by_path, fields
):
    responses_by_path["/debug_token"] = httpx.Response(200, json={"data": TOKEN_DATA | fields})

    assert get_error(await post_access_token(client)) == REJECTED


@pytest.mark.parametrize(
    ("error_code", "expected"),
    [(100, REJECTED), (190, UNAVAILABLE), (4, UNAVAILABLE)],
    ids=["token of another app", "incorrect app secret", "app rate limit"],
)
async def test_graph_error_code_is_translated(client, responses_by_path, error_code, expected):
    error = {"type": "OAuthException", "code": error_code}
    responses_by_path["/debug_token"] = httpx.Response(400, json={"error": error})

    assert get_error(await post_access_token(client)) == expected


async def test_html_error_page_answers_503(client, responses_by_path):
    responses_by_path["/debug_token"] = httpx.Response(502, text="<html>")

    assert get_error(await post_access_token(client)) == UNAVAILABLE


@pytest.mark.parametrize("post_token", [post_access_token, post_id_token])
async def test_timeout_answers_503(client, responses_by_path, post_token):
    responses_by_path.clear()

    assert get_error(await post_token(client)) == UNAVAILABLE


async def test_failure_is_logged_without_credentials(client, responses_by_path, caplog):
    responses_by_path.clear()

    await post_access_token(client)

    assert caplog.messages == [
        "Request to https://graph.facebook.com/debug_token failed: ConnectTimeout"
    ]


async def test_both_token_kinds_sign_in_to_one_account(client):
    account = (await post_id_token(client)).json()["user"]

    assert (await post_access_token(client)).json()["user"] == account


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "999"},
        {"iss": "https://example.org"},
        {"exp": 1},
        {"nonce": "nonce-2"},
        {"nonce": None},
        {"key_id": "key-2"},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
        {"key": "k" * 32, "algorithm": "HS256"},
    ],
)
async def test_id_token_with_an_incorrect_claim_or_signature_is_rejected(client, overrides):
    assert get_error(await post_id_token(client, **overrides)) == REJECTED


async def test_malformed_id_token_is_rejected(client):
    response = await client.post("/auth/facebook", json={"idToken": "ž.b.c", "nonce": "n"})

    assert get_error(response) == REJECTED


async def test_signing_keys_are_fetched_once_a_minute_at_most(client, sent_requests):
    await post_id_token(client)
    await post_id_token(client)
    await post_id_token(client, key_id="key-2")

    assert len(sent_requests) == 1


async def test_rotated_key_is_accepted_after_a_minute(client, facebook_verifier, responses_by_path):
    await post_id_token(client)
    responses_by_path[JWKS_PATH] = build_jwks_response("key-2")
    facebook_verifier.keys_fetched_at -= 61

    assert (await post_id_token(client, key_id="key-2")).status_code == 200
