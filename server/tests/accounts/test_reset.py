import asyncio

import pytest

from greenpin.accounts.reset_mail import RESET_MAIL_BY_LANGUAGE
from greenpin.languages import LANGUAGE_CODES
from tests.accounts.requests import (
    EMAIL,
    NEW_PASSWORD,
    confirm_reset,
    extract_code,
    get_account,
    get_error,
    log_in,
    request_reset,
    sign_up,
)
from tests.factories import count_rows

INVALID_CODE_ERROR = (422, "invalid_reset_code")


@pytest.fixture(autouse=True)
async def signup_token(client):
    return (await sign_up(client)).json()["token"]


@pytest.fixture
async def reset_code(client, sent_mails):
    await request_reset(client)
    return extract_code(sent_mails[-1].body)


async def test_reset_replaces_the_password(client, reset_code):
    await confirm_reset(client, reset_code)

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200
    assert (await log_in(client)).status_code == 401


async def test_reset_revokes_earlier_tokens_only(client, signup_token, reset_code):
    new_token = (await confirm_reset(client, reset_code)).json()["token"]

    assert get_error(await get_account(client, signup_token)) == (401, "unauthorized")
    assert (await get_account(client, new_token)).status_code == 200


async def test_reset_ignores_case_and_spaces_in_the_address(client, sent_mails):
    await request_reset(client, "Name@Example.org ")

    response = await confirm_reset(
        client, extract_code(sent_mails[0].body), email=" NAME@example.org"
    )

    assert (sent_mails[0].recipient, response.status_code) == (EMAIL, 200)


@pytest.mark.parametrize("separator", [" ", "-", "\N{NO-BREAK SPACE}"])
async def test_code_is_accepted_with_separators(client, reset_code, separator):
    response = await confirm_reset(client, f" {reset_code[:3]}{separator}{reset_code[3:]}\n")

    assert response.status_code == 200


async def test_unknown_address_gets_the_same_response_and_no_mail(client, sent_mails):
    known = await request_reset(client)
    unknown = await request_reset(client, "unknown@example.org")

    assert (unknown.status_code, unknown.headers, unknown.text) == (202, known.headers, known.text)
    assert [mail.recipient for mail in sent_mails] == [EMAIL]


async def test_reset_ignores_a_facebook_account(client, database, sent_mails):
    database.execute("UPDATE users SET auth_provider = 'facebook'")

    await request_reset(client)

    assert sent_mails == []


async def test_code_works_once_under_concurrent_use(client, reset_code):
    responses = await asyncio.gather(*(confirm_reset(client, reset_code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_code_expires_after_15_minutes(client, database, reset_code):
    database.execute("UPDATE reset_codes SET created_at = now() - interval '15 minutes'")

    assert get_error(await confirm_reset(client, reset_code)) == INVALID_CODE_ERROR


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_5_attempts(client, reset_code, failure_count, expected_status):
    await asyncio.gather(*(confirm_reset(client, "0") for _ in range(failure_count)))

    assert (await confirm_reset(client, reset_code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(client, reset_code):
    await request_reset(client)

    assert get_error(await confirm_reset(client, reset_code)) == INVALID_CODE_ERROR


async def test_code_does_not_reset_another_account(client, reset_code):
    await sign_up(client, email="other@example.org")
    await request_reset(client, "other@example.org")

    response = await confirm_reset(client, reset_code, email="other@example.org")

    assert get_error(response) == INVALID_CODE_ERROR


async def test_address_gets_5_codes_a_day(client, database):
    responses = await asyncio.gather(*(request_reset(client) for _ in range(8)))

    assert {response.status_code for response in responses} == {202}
    assert count_rows(database, "reset_codes") == 5


async def test_reset_lifts_the_limit_on_failed_logins(client, reset_code):
    await asyncio.gather(*(log_in(client, password="incorrect") for _ in range(10)))

    await confirm_reset(client, reset_code)

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200


@pytest.mark.parametrize(("locale", "expected_text"), [("de-AT", "Minuten"), ("ja", "minutes")])
async def test_mail_is_in_the_language_of_the_account(client, sent_mails, locale, expected_text):
    await sign_up(client, email="other@example.org", locale=locale)

    await request_reset(client, "other@example.org")

    assert expected_text in sent_mails[0].body


def test_every_language_has_a_reset_mail():
    assert set(RESET_MAIL_BY_LANGUAGE) == set(LANGUAGE_CODES)
