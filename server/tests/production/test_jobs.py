import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from greenpin.jobs.tasks import purge_expired_data
from greenpin.jobs.worker import create_celery_app
from greenpin.mail.outbox import MailDeliveryError
from greenpin.production.logs import RedactingFormatter
from tests.accounts.requests import EMAIL, log_in, request_reset, sign_up
from tests.factories import backdate_receipts, report_dump, upload_photo

TEMPORARY_ROWS_QUERY = """
    SELECT 1 FROM outbox_mails
    UNION ALL SELECT 1 FROM reset_codes
    UNION ALL SELECT 1 FROM login_counters
    UNION ALL SELECT 1 FROM photos WHERE event_id IS NULL
    UNION ALL SELECT 1 FROM action_receipts WHERE caller_hash IS NOT NULL
    UNION ALL SELECT 1 FROM flags WHERE reporter_hash IS NOT NULL
"""


@pytest.fixture
def mail_sender():
    async def refuse_mail(mail):
        raise MailDeliveryError("SMTPConnectError")

    return refuse_mail


async def create_temporary_rows(client):
    await sign_up(client)
    await request_reset(client)
    await log_in(client, password="incorrect")
    await upload_photo(client)
    event_id = (await report_dump(client))["eventId"]
    await client.post(f"/events/{event_id}/flags", json={"reason": "spam"})


async def test_purge_keeps_unexpired_rows(client, database, session, settings):
    await create_temporary_rows(client)

    await purge_expired_data(session, settings=settings)

    assert database.execute(TEMPORARY_ROWS_QUERY).rowcount == 7


async def test_celery_task_purges_rows_after_a_day(client, database, settings):
    await create_temporary_rows(client)
    database.execute("""
        UPDATE outbox_mails SET expires_at = now();
        UPDATE reset_codes SET created_at = created_at - interval '1 day';
        UPDATE login_counters SET expires_at = expires_at - interval '1 day';
        UPDATE photos SET expires_at = expires_at - interval '1 day';
        UPDATE flags SET created_at = created_at - interval '1 day';
        UPDATE action_receipts SET received_at = received_at - interval '1 day';
    """)

    await asyncio.to_thread(create_celery_app(settings).tasks["purge_expired_data"])

    assert database.execute(TEMPORARY_ROWS_QUERY).rowcount == 0


def test_beat_schedules_both_jobs(settings):
    entries = create_celery_app(settings).conf.beat_schedule.values()

    intervals = {entry["task"]: entry["schedule"] for entry in entries}

    assert intervals == {"retry_unsent_mail": 30, "purge_expired_data": 60}


async def test_purge_skips_receipts_that_another_transaction_has_locked(
    client, database, session, settings
):
    await report_dump(client)
    await report_dump(client)
    backdate_receipts(database, timedelta(days=1))

    with database.transaction():
        database.execute("SELECT FROM action_receipts LIMIT 1 FOR UPDATE")
        await asyncio.wait_for(purge_expired_data(session, settings=settings), timeout=30)

    assert database.execute(TEMPORARY_ROWS_QUERY).rowcount == 1


async def test_failed_job_is_logged_without_the_message_of_its_error(settings, monkeypatch, caplog):
    monkeypatch.setattr("greenpin.jobs.tasks.send_due_mail", AsyncMock(side_effect=KeyError(EMAIL)))
    caplog.handler.setFormatter(RedactingFormatter())

    await asyncio.to_thread(create_celery_app(settings).tasks["retry_unsent_mail"].apply)

    assert "builtins.KeyError" in caplog.text
    assert EMAIL not in caplog.text
