from fastapi import APIRouter

from greenpin.activity.schemas import ActivityPage
from greenpin.activity.service import load_activity_page
from greenpin.callers import UserDep
from greenpin.dependencies import SessionDep

router = APIRouter(tags=["activity"])


@router.get("/me/activity")
async def list_activity(
    user: UserDep, session: SessionDep, cursor: str | None = None
) -> ActivityPage:
    """Lists the account's own events, anonymous ones included, newest first."""
    return await load_activity_page(session, user_id=user.id, cursor=cursor)
