from datetime import timedelta

import pytest
from pydantic import SecretStr

from greenpin.accounts import tokens
from tests.accounts.requests import get_account, get_error
from tests.factories import get_dump, report_dump


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me"),
        ("PATCH", "/me"),
        ("DELETE", "/me"),
        ("POST", "/auth/refresh"),
        ("GET", "/me/activity"),
    ],
)
async def test_route_requires_a_token(client, method, path):
    assert get_error(await client.request(method, path, json={})) == (401, "unauthorized")


async def test_refresh_returns_a_valid_token(client, user_client):
    token = (await user_client.post("/auth/refresh")).json()["token"]

    assert (await get_account(client, token)).json()["id"] == str(user_client.user.id)


async def test_expired_token_is_refused(user_client, settings, monkeypatch):
    monkeypatch.setattr(tokens, "TOKEN_LIFETIME", timedelta(seconds=-1))
    token = tokens.create_token(user=user_client.user, settings=settings)

    assert get_error(await get_account(user_client, token)) == (401, "unauthorized")


async def test_token_signed_with_another_key_is_refused(user_client, settings):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("k" * 32)})
    token = tokens.create_token(user=user_client.user, settings=other_settings)

    assert get_error(await get_account(user_client, token)) == (401, "unauthorized")


async def test_update_keeps_the_fields_that_it_omits(user_client):
    await user_client.patch("/me", json={"locale": "sk"})

    account = (await user_client.get("/me")).json()

    assert (account["displayName"], account["locale"]) == ("Jana", "sk")


async def test_new_display_name_appears_on_earlier_events(client, user_client):
    report = await report_dump(user_client)

    await user_client.patch("/me", json={"displayName": " Janka "})

    assert (await get_dump(client, report["dumpId"]))["events"][0]["authorName"] == "Janka"
