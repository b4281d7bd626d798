from uuid import UUID

from fastapi import APIRouter, Depends

from greenpin.callers import IdentifiedCallerDep
from greenpin.dependencies import SessionDep, SettingsDep
from greenpin.mail.outbox import schedule_mail_delivery
from greenpin.moderation.flags import record_flag
from greenpin.moderation.schemas import FlagRequest

router = APIRouter(tags=["moderation"], dependencies=[Depends(schedule_mail_delivery)])


@router.post("/events/{event_id}/flags", status_code=204)
async def flag_event(
    event_id: UUID,
    body: FlagRequest,
    caller: IdentifiedCallerDep,
    session: SessionDep,
    settings: SettingsDep,
) -> None:
    """Asks an operator to review the event, which stays public. Errors: 404 event_not_found."""
    await record_flag(
        session, event_id=event_id, reason=body.reason, caller=caller, settings=settings
    )
