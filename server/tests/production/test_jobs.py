import asyncio

import pytest

from greenpin.jobs.tasks import purge_expired_data
from greenpin.jobs.worker import create_celery_app
from greenpin.mail.outbox import MailDeliveryError
from tests.accounts.requests import log_in, request_reset, sign_up
from tests.factories import report_dump, upload_photo

TEMPORARY_ROWS_QUERY = """
    SELECT 1 FROM outbox_mails
    UNION ALL SELECT 1 FROM reset_codes
    UNION ALL SELECT 1 FROM login_counters
    UNION ALL SELECT 1 FROM photos WHERE event_id IS NULL
    UNION ALL SELECT 1 FROM action_receipts WHERE caller_hash IS NOT NULL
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
    await report_dump(client)


async def test_purge_keeps_unexpired_rows(client, database, session, settings):
    await create_temporary_rows(client)

    await purge_expired_data(session, settings=settings)

    assert database.execute(TEMPORARY_ROWS_QUERY).rowcount == 5


async def test_celery_task_purges_rows_after_a_day(client, database, settings):
    await create_temporary_rows(client)
    database.execute("""
        UPDATE outbox_mails SET expires_at = expires_at - interval '1 day';
        UPDATE reset_codes SET created_at = created_at - interval '1 day';
        UPDATE login_counters SET expires_at = expires_at - interval '1 day';
        UPDATE photos SET expires_at = expires_at - interval '1 day';
        UPDATE action_receipts SET received_at = received_at - interval '1 day';
    """)

    await asyncio.to_thread(create_celery_app(settings).tasks["purge_expired_data"])

    assert database.execute(TEMPORARY_ROWS_QUERY).rowcount == 0


def test_beat_schedules_both_jobs(settings):
    entries = create_celery_app(settings).conf.beat_schedule.values()

    intervals = {entry["task"]: entry["schedule"] for entry in entries}

    assert intervals == {"retry_unsent_mail": 30, "purge_expired_data": 60}
