"""Sends the rows of the outbox table, at least once each."""

import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta

from fastapi import BackgroundTasks, Request
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.models import OutboxMail

logger = logging.getLogger(__name__)

# Shorter than RETRY_DELAY_STEP, so that no mail is claimed again while it is being sent.
SEND_TIMEOUT_SECONDS = 30
RETRY_DELAY_STEP = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(minutes=30)

MailSender = Callable[[OutboxMail], Awaitable[None]]


class MailDeliveryError(Exception):
    """Raised by a MailSender. Its message is logged, so it must contain no address."""


async def schedule_mail_delivery(request: Request, background_tasks: BackgroundTasks) -> None:
    """A dependency of the routes that write mail. It sends after the commit and the response."""

    async def deliver_mail() -> None:
        async with request.app.state.session_factory() as session:
            await send_due_mail(session, mail_sender=request.app.state.mail_sender)

    background_tasks.add_task(deliver_mail)


async def send_due_mail(session: AsyncSession, *, mail_sender: MailSender) -> None:
    while mail := await claim_due_mail(session):
        try:
            await mail_sender(mail)
        except MailDeliveryError as error:
            logger.warning("Mail %s failed on attempt %d: %s", mail.id, mail.attempt_count, error)
        else:
            await session.execute(delete(OutboxMail).where(OutboxMail.id == mail.id))
            await session.commit()


async def claim_due_mail(session: AsyncSession) -> OutboxMail | None:
    """Schedules one mail's retry and commits, so that sending holds no lock and no connection."""
    mail = await session.scalar(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= func.now(), OutboxMail.expires_at > func.now())
        .order_by(OutboxMail.attempt_count, OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail:
        mail.attempt_count += 1
        retry_delay = min(RETRY_DELAY_STEP * mail.attempt_count, MAX_RETRY_DELAY)
        mail.next_attempt_at = func.now() + retry_delay
    await session.commit()
    return mail


async def purge_expired_mail(session: AsyncSession) -> None:
    await session.execute(delete(OutboxMail).where(OutboxMail.expires_at <= func.now()))
