import asyncio

import pytest

from greenpin.accounts.facebook import FacebookProfile
from greenpin.accounts.service import find_or_create_facebook_user
from tests.accounts.requests import EMAIL, get_error, sign_up
from tests.factories import offset_latitude, report_dump


async def log_in_with_facebook(client, name="Eva Malá", **fields):
    return await client.post(
        "/auth/facebook", json={"accessToken": f"dev-facebook:7:{name}"} | fields
    )


async def create_facebook_user(session, facebook_id):
    profile = FacebookProfile(id=facebook_id, name="Eva", email=EMAIL)
    return await find_or_create_facebook_user(session, profile=profile, locale="en")


async def test_first_login_creates_an_account_without_an_address(client):
    account = (await log_in_with_facebook(client, locale="sk")).json()["user"]

    expected = {
        "email": None,
        "displayName": "Eva Malá",
        "authProvider": "facebook",
        "locale": "sk",
    }
    assert expected.items() <= account.items()


async def test_second_device_lists_the_reports_of_the_first(create_client):
    first_device, second_device = create_client(), create_client()
    for device in (first_device, second_device):
        token = (await log_in_with_facebook(device)).json()["token"]
        device.headers["Authorization"] = f"Bearer {token}"

    await report_dump(first_device)
    await report_dump(first_device, lat=offset_latitude(100))

    assert len((await second_device.get("/me/activity")).json()["items"]) == 2


async def test_concurrent_first_logins_share_one_account(client):
    responses = await asyncio.gather(*(log_in_with_facebook(client) for _ in range(5)))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


@pytest.mark.parametrize(("name", "expected"), [("x" * 50, "x" * 40), ("x", "Facebook user")])
async def test_facebook_name_is_fitted_to_2_to_40_characters(client, name, expected):
    assert (await log_in_with_facebook(client, name)).json()["user"]["displayName"] == expected


async def test_facebook_account_is_not_linked_to_a_password_account(client, session):
    password_account = (await sign_up(client)).json()["user"]

    user = await create_facebook_user(session, "1")

    assert user.email == password_account["email"]
    assert str(user.id) != password_account["id"]


async def test_second_facebook_id_with_the_same_address_gets_no_address(session):
    await create_facebook_user(session, "1")

    user = await create_facebook_user(session, "2")

    assert (user.facebook_id, user.email) == ("2", None)


@pytest.mark.parametrize(
    "body", [{"accessToken": "EAAB"}, {"idToken": "dev-facebook:7:Eva", "nonce": "n"}]
)
async def test_fake_verifier_rejects_any_other_token(client, body):
    assert get_error(await client.post("/auth/facebook", json=body)) == (401, "facebook_rejected")


@pytest.mark.parametrize(
    "body", [{}, {"idToken": "a"}, {"accessToken": "a", "idToken": "b", "nonce": "n"}]
)
async def test_request_needs_exactly_one_complete_credential(client, body):
    assert get_error(await client.post("/auth/facebook", json=body)) == (422, "invalid_request")


@pytest.mark.parametrize("facebook_verifier", [None])
async def test_server_without_a_facebook_app_answers_503(client):
    assert get_error(await log_in_with_facebook(client)) == (503, "facebook_unavailable")
