"""The scheduled jobs. Each is idempotent, because Celery on Redis can lose or repeat a task."""

from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.accounts.login_limit import purge_expired_login_counters
from greenpin.accounts.reset import purge_expired_reset_codes
from greenpin.config import Settings
from greenpin.events.ownership import erase_expired_caller_hashes
from greenpin.mail.outbox import purge_expired_mail, send_due_mail
from greenpin.mail.smtp import send_smtp_mail
from greenpin.moderation.flags import erase_expired_reporter_hashes
from greenpin.photos.service import purge_expired_photos
from greenpin.production.settings import ProductionSettings


async def retry_unsent_mail(session: AsyncSession, *, settings: ProductionSettings) -> None:
    await send_due_mail(session, mail_sender=partial(send_smtp_mail, settings=settings))


async def purge_expired_data(session: AsyncSession, *, settings: Settings) -> None:
    for purge in (
        purge_expired_mail,
        purge_expired_reset_codes,
        purge_expired_login_counters,
        erase_expired_caller_hashes,
        erase_expired_reporter_hashes,
        partial(purge_expired_photos, photo_directory=settings.photo_directory),
    ):
        await purge(session)
        # One transaction per table, so that the job never holds locks in two tables.
        await session.commit()
