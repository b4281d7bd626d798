"""Hourly limits per account or installation, counted from action receipts."""

import math
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.callers import Caller
from greenpin.errors import LimitReachedError
from greenpin.models import ActionReceipt

LIMIT_WINDOW = timedelta(hours=1)
CREATE_LIMIT = 20
UPDATE_AND_CLEAN_LIMIT = 120


async def check_hourly_limit(
    session: AsyncSession, *, caller: Caller, is_create: bool, received_at: datetime
) -> None:
    limit = CREATE_LIMIT if is_create else UPDATE_AND_CLEAN_LIMIT
    window_start = received_at - LIMIT_WINDOW
    oldest_counted_at = await session.scalar(
        select(ActionReceipt.received_at)
        .where(
            ActionReceipt.caller_hash == caller.primary_hash,
            ActionReceipt.is_create == is_create,
            ActionReceipt.received_at > window_start,
        )
        .order_by(ActionReceipt.received_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    if oldest_counted_at is not None:
        raise LimitReachedError(math.ceil((oldest_counted_at - window_start).total_seconds()))
