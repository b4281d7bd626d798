"""Records and counts the credits that badges are computed from."""

from uuid import UUID

from sqlalchemy import ScalarSelect, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.enums import BadgeMetric, DumpStatus, EventKind
from greenpin.models import Credit, DumpEvent

METRIC_BY_EVENT_KIND = {
    EventKind.CREATED: BadgeMetric.REPORTS,
    EventKind.UPDATE: BadgeMetric.UPDATES,
    EventKind.CLEANED: BadgeMetric.CLEANINGS,
}


async def record_credit(
    session: AsyncSession,
    *,
    user_id: UUID,
    event: DumpEvent,
    country_code: str | None,
    old_status: DumpStatus | None,
) -> None:
    """A cleaning counts once per user and dump, and only if old_status is reported."""
    is_repeated_cleaning = event.kind == EventKind.CLEANED and (
        old_status == DumpStatus.CLEANED
        or await has_cleaning_credit(session, user_id=user_id, dump_id=event.dump_id)
    )
    credit = Credit(event_id=event.id, user_id=user_id, created_at=event.created_at)
    if not is_repeated_cleaning:
        credit.metric = METRIC_BY_EVENT_KIND[event.kind]
        credit.country_code = country_code
    session.add(credit)


async def has_cleaning_credit(session: AsyncSession, *, user_id: UUID, dump_id: UUID) -> bool:
    credit_exists = exists().where(
        DumpEvent.dump_id == dump_id,
        Credit.event_id == DumpEvent.id,
        Credit.user_id == user_id,
        Credit.metric == BadgeMetric.CLEANINGS,
    )
    return bool(await session.scalar(select(credit_exists)))


async def count_metrics(
    session: AsyncSession, *, user_id: UUID, limit: int | None = None
) -> dict[BadgeMetric, int]:
    """Counts each metric. With limit, the cost does not grow with the account's history."""
    counts = [
        select_country_count(user_id)
        if metric == BadgeMetric.COUNTRIES
        else select_credit_count(user_id, metric, limit)
        for metric in BadgeMetric
    ]
    row = (await session.execute(select(*counts))).one()
    return dict(zip(BadgeMetric, row, strict=True))


def select_credit_count(user_id: UUID, metric: BadgeMetric, limit: int | None) -> ScalarSelect[int]:
    rows = select(Credit.metric).where(Credit.user_id == user_id, Credit.metric == metric)
    return select(func.count()).select_from(rows.limit(limit).subquery()).scalar_subquery()


def select_country_count(user_id: UUID) -> ScalarSelect[int]:
    """A loose index scan: one index probe per country, where COUNT(DISTINCT) reads every row."""
    lowest_code = select(func.min(Credit.country_code).label("code")).where(
        Credit.user_id == user_id
    )
    codes = lowest_code.cte("codes", recursive=True)
    next_code = lowest_code.where(Credit.country_code > codes.c.code).scalar_subquery()
    all_codes = codes.union_all(select(next_code).where(codes.c.code.is_not(None)))
    return select(func.count(all_codes.c.code)).scalar_subquery()
