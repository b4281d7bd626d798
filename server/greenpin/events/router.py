from uuid import UUID

from fastapi import APIRouter

from greenpin.callers import IdentifiedCallerDep
from greenpin.dependencies import SessionDep, SettingsDep
from greenpin.events.service import check_deletion_allowed, remove_event

router = APIRouter(tags=["events"])


@router.delete("/events/{event_id}", status_code=204)
async def delete_event(
    event_id: UUID, caller: IdentifiedCallerDep, session: SessionDep, settings: SettingsDep
) -> None:
    """Deletes the caller's own event within 24 hours of its receipt."""
    await check_deletion_allowed(session, event_id=event_id, caller=caller)
    await remove_event(session, event_id=event_id, settings=settings)
