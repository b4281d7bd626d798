from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.badges.catalogue import BADGES, MAX_THRESHOLD
from greenpin.badges.credits import count_metrics
from greenpin.badges.schemas import BadgeProgress
from greenpin.enums import BadgeCode
from greenpin.models import BadgeAward, User


async def load_award_times(session: AsyncSession, *, user_id: UUID) -> dict[BadgeCode, datetime]:
    rows = await session.execute(
        select(BadgeAward.badge_code, BadgeAward.awarded_at).where(BadgeAward.user_id == user_id)
    )
    return {row.badge_code: row.awarded_at for row in rows}


async def recompute_badges(
    session: AsyncSession, *, user_id: UUID, changed_at: datetime
) -> list[BadgeCode]:
    """Makes the awards match the credits, and returns the new ones. Needs the caller lock."""
    counts = await count_metrics(session, user_id=user_id, limit=MAX_THRESHOLD)
    earned_codes = [badge.code for badge in BADGES if counts[badge.metric] >= badge.threshold]
    awarded_codes = await load_award_times(session, user_id=user_id)

    revoked_codes = [code for code in awarded_codes if code not in earned_codes]
    if revoked_codes:
        await session.execute(
            delete(BadgeAward).where(
                BadgeAward.user_id == user_id, BadgeAward.badge_code.in_(revoked_codes)
            )
        )
    new_codes = [code for code in earned_codes if code not in awarded_codes]
    session.add_all(
        BadgeAward(user_id=user_id, badge_code=code, awarded_at=changed_at) for code in new_codes
    )
    return new_codes


async def list_badge_progress(session: AsyncSession, *, user: User | None) -> list[BadgeProgress]:
    counts = await count_metrics(session, user_id=user.id) if user else {}
    award_times = await load_award_times(session, user_id=user.id) if user else {}
    return [
        BadgeProgress(
            code=badge.code,
            metric=badge.metric,
            threshold=badge.threshold,
            progress=counts.get(badge.metric, 0),
            awarded_at=award_times.get(badge.code),
        )
        for badge in BADGES
    ]
