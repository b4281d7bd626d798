from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from greenpin.dependencies import SessionDep
from greenpin.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: SessionDep) -> Health:
    """Answers 200 when the database answers, and 503 otherwise."""
    await session.execute(select(1))
    return Health()
