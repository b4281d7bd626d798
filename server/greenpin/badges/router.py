from fastapi import APIRouter

from greenpin.badges.schemas import BadgePage
from greenpin.badges.service import list_badge_progress
from greenpin.callers import CallerDep
from greenpin.dependencies import SessionDep

router = APIRouter(tags=["badges"])


@router.get("/badges")
async def list_badges(caller: CallerDep, session: SessionDep) -> BadgePage:
    """Lists every badge with the account's progress, which is 0 without a token."""
    return BadgePage(items=await list_badge_progress(session, user=caller.user))
