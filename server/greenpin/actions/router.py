from typing import Annotated

from fastapi import APIRouter, Body

from greenpin.actions.schemas import Action, ActionResult
from greenpin.actions.service import accept_action
from greenpin.callers import IdentifiedCallerDep
from greenpin.dependencies import SessionDep

router = APIRouter(tags=["actions"])


@router.post("/actions")
async def submit_action(
    action: Annotated[Action, Body(discriminator="kind")],
    caller: IdentifiedCallerDep,
    session: SessionDep,
) -> ActionResult:
    """Reports a dump, confirms that it is still there, or marks it cleaned."""
    return ActionResult.model_validate(await accept_action(session, action=action, caller=caller))
