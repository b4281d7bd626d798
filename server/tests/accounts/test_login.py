import asyncio
import unicodedata
from collections import Counter

import pytest

from greenpin.accounts import passwords
from tests.accounts.requests import EMAIL, get_error, log_in, sign_up


async def fail_logins(client, attempt_count, email=EMAIL):
    return await asyncio.gather(
        *(log_in(client, email=email, password="incorrect") for _ in range(attempt_count))
    )


async def test_login_ignores_case_and_spaces_in_the_address(client):
    account = (await sign_up(client, email="Name@Example.org ")).json()["user"]

    response = await log_in(client, email=" NAME@example.org")

    assert response.json()["user"] == account


@pytest.mark.parametrize("fields", [{"password": "wrong"}, {"email": "unknown@example.org"}])
async def test_wrong_password_and_unknown_address_get_the_same_error(client, fields):
    await sign_up(client)

    assert get_error(await log_in(client, **fields)) == (401, "invalid_credentials")


@pytest.mark.parametrize(("last_letter", "expected_status"), [("я", 200), ("ю", 401)])
async def test_last_of_60_cyrillic_letters_matters(client, last_letter, expected_status):
    await sign_up(client, password="ж" * 59 + "я")

    response = await log_in(client, password="ж" * 59 + last_letter)

    assert response.status_code == expected_status


async def test_decomposed_accents_match_composed_accents(client):
    await sign_up(client, password="žltý kôň 123")

    response = await log_in(client, password=unicodedata.normalize("NFD", "žltý kôň 123"))

    assert response.status_code == 200


async def test_correct_password_is_refused_after_10_failures(client):
    await sign_up(client)
    await fail_logins(client, 10)

    response = await log_in(client)

    assert get_error(response) == (429, "limit_reached")
    assert 0 < int(response.headers["Retry-After"]) <= 900


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.org"])
async def test_only_10_of_25_concurrent_attempts_are_checked(client, email):
    await sign_up(client)

    responses = await fail_logins(client, 25, email)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 15}


async def test_failures_do_not_limit_another_address(client):
    await sign_up(client)
    await fail_logins(client, 11, "other@example.org")

    assert (await log_in(client)).status_code == 200


async def test_limit_ends_with_its_window(client, database):
    await sign_up(client)
    await fail_logins(client, 10)
    database.execute("UPDATE login_counters SET expires_at = expires_at - interval '15 minutes'")

    assert (await log_in(client)).status_code == 200


async def test_success_clears_the_failure_count(client):
    await sign_up(client)
    await fail_logins(client, 9)
    await log_in(client)

    assert (await log_in(client)).status_code == 200


async def test_password_check_holds_no_pooled_connection(client, session, monkeypatch):
    connection_counts = []
    pool = session.bind.pool
    monkeypatch.setattr(
        passwords, "verify_password", lambda *_: connection_counts.append(pool.checkedout())
    )

    await log_in(client)

    assert connection_counts == [0]
