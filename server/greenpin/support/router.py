from fastapi import APIRouter, Depends, Response

from greenpin.callers import CallerDep
from greenpin.dependencies import SessionDep, SettingsDep
from greenpin.mail.outbox import schedule_mail_delivery
from greenpin.support.schemas import SupportRequest
from greenpin.support.service import enqueue_support_mail

router = APIRouter(tags=["support"], dependencies=[Depends(schedule_mail_delivery)])


@router.post("/support", status_code=202, response_class=Response)
async def contact_support(
    body: SupportRequest, caller: CallerDep, session: SessionDep, settings: SettingsDep
) -> None:
    """Mails a message to the support inbox."""
    await enqueue_support_mail(session, request=body, caller=caller, settings=settings)
