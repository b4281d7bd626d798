from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.callers import Caller, lock_caller
from greenpin.config import Settings
from greenpin.models import OutboxMail
from greenpin.support.schemas import SupportRequest


async def enqueue_support_mail(
    session: AsyncSession, *, request: SupportRequest, caller: Caller, settings: Settings
) -> None:
    """The validated reply address is the only input that reaches a mail header."""
    if caller.user:
        await lock_caller(session, caller=caller)
    session.add(
        OutboxMail(
            recipient=settings.support_email,
            reply_to=request.email,
            subject="Greenpin support request",
            body=f"{request.message}\n\nReply address: {request.email or 'none given'}\n",
            user_id=caller.user.id if caller.user else None,
        )
    )
