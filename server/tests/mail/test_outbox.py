import asyncio

import pytest

from greenpin.mail.outbox import MailDeliveryError, send_due_mail
from tests.accounts.requests import confirm_reset, extract_code, request_reset, sign_up
from tests.factories import count_rows


@pytest.fixture(autouse=True)
def fail_first_attempts(app):
    async def refuse_mail(mail):
        raise MailDeliveryError("SMTPConnectError")

    app.state.mail_sender = refuse_mail


@pytest.fixture
def retry_mail(app, mail_sender):
    async def send_with_working_sender():
        async with app.state.session_factory() as session:
            await send_due_mail(session, mail_sender=mail_sender)

    return send_with_working_sender


def advance_outbox_time(database, minutes):
    database.execute(
        "UPDATE outbox_mails SET next_attempt_at = next_attempt_at - make_interval(mins => %s), "
        "expires_at = expires_at - make_interval(mins => %s)",
        [minutes, minutes],
    )


async def test_failed_mail_is_sent_once_by_concurrent_retries(
    client, database, retry_mail, sent_mails
):
    await client.post("/support", json={"message": "Hello"})
    advance_outbox_time(database, minutes=1)

    await asyncio.gather(*(retry_mail() for _ in range(5)))

    assert (len(sent_mails), count_rows(database, "outbox_mails")) == (1, 0)


async def test_failed_mail_waits_for_its_retry_time(client, database, retry_mail, sent_mails):
    await client.post("/support", json={"message": "Hello"})

    await retry_mail()

    assert (len(sent_mails), count_rows(database, "outbox_mails")) == (0, 1)


async def test_expired_reset_code_is_not_sent(user_client, database, retry_mail, sent_mails):
    await request_reset(user_client, user_client.user.email)
    advance_outbox_time(database, minutes=15)

    await retry_mail()

    assert sent_mails == []


async def test_new_reset_code_replaces_only_the_unsent_reset_mail(user_client, database):
    await user_client.post("/support", json={"message": "Hello"})

    for _ in range(2):
        await request_reset(user_client, user_client.user.email)

    rows = database.execute("SELECT has_reset_code FROM outbox_mails ORDER BY 1")
    assert [row["has_reset_code"] for row in rows] == [False, True]


async def test_used_reset_code_is_deleted_from_the_outbox(client, database):
    await sign_up(client)
    await request_reset(client)
    body = database.execute("SELECT body FROM outbox_mails").fetchone()["body"]

    await confirm_reset(client, extract_code(body))

    assert count_rows(database, "outbox_mails") == 0


async def test_account_deletion_deletes_its_unsent_mail(client, user_client, database):
    await request_reset(user_client, user_client.user.email)
    await user_client.post("/support", json={"message": "From the account"})
    await client.post("/support", json={"message": "From a visitor"})

    await user_client.delete("/me")

    [mail] = database.execute("SELECT body FROM outbox_mails")
    assert mail["body"].startswith("From a visitor")
