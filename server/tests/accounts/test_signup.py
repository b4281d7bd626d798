import asyncio
import json

import pytest

from tests.accounts.requests import EMAIL, PASSWORD, get_account, get_error, sign_up


async def test_signup_returns_a_token_for_the_new_account(client):
    auth_session = (await sign_up(client, locale="sk")).json()

    account = (await get_account(client, auth_session["token"])).json()

    assert account == auth_session["user"]
    assert set(account) == {"id", "email", "displayName", "authProvider", "locale", "createdAt"}
    assert (account["email"], account["authProvider"], account["locale"]) == (EMAIL, "email", "sk")


async def test_address_that_differs_in_case_and_spaces_is_taken(client):
    await sign_up(client, email="Name@Example.org ")

    response = await sign_up(client, email="name@example.org")

    assert get_error(response) == (409, "email_taken")


async def test_concurrent_signups_with_one_address_create_one_account(client):
    responses = await asyncio.gather(*(sign_up(client) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_password_is_stored_as_a_bcrypt_hash(client, database):
    await sign_up(client)

    user = database.execute("SELECT * FROM users").fetchone()

    assert user["password_hash"].startswith("$bcrypt-sha256$")
    assert PASSWORD not in str(user)


async def test_display_name_is_stored_as_one_trimmed_line(client):
    response = await sign_up(client, displayName="  Jana \n Nová\x00 ")

    assert response.json()["user"]["displayName"] == "Jana Nová"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "name"),
        ("email", "na\x00me@example.org"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("displayName", " J "),
        ("displayName", "x" * 41),
        ("locale", "en\x00"),
    ],
)
async def test_invalid_field_is_named_in_the_error(client, field, value):
    response = await sign_up(client, **{field: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"{field}: ")


@pytest.mark.parametrize("path", ["/auth/signup", "/auth/login", "/auth/reset/confirm"])
async def test_password_with_a_lone_surrogate_is_refused(client, path):
    body = json.dumps(
        {"email": EMAIL, "password": "12345678\ud800", "displayName": "Jo", "code": "1"}
    )

    response = await client.post(path, content=body, headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "invalid_request")
