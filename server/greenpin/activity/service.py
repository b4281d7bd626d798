"""Lists an account's events through the private credit table."""

from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.activity.schemas import ActivityPage
from greenpin.cursors import PAGE_QUERY_LIMIT, build_page_fields, decode_time_cursor
from greenpin.models import ActionReceipt, Credit, Dump, DumpEvent

ACTIVITY_COLUMNS = (
    DumpEvent.id,
    ActionReceipt.local_id,
    DumpEvent.kind,
    ActionReceipt.merged,
    DumpEvent.anonymous,
    Credit.created_at,
    DumpEvent.dump_id,
    Dump.status.label("dump_status"),
    Dump.place_name,
    Dump.lat,
    Dump.lng,
    func.coalesce(DumpEvent.cover_storage_key, Dump.cover_storage_key).label("cover_storage_key"),
)


async def load_activity_page(
    session: AsyncSession, *, user_id: UUID, cursor: str | None
) -> ActivityPage:
    query = (
        select(*ACTIVITY_COLUMNS)
        .select_from(Credit)
        .join(DumpEvent, DumpEvent.id == Credit.event_id)
        .join(Dump, Dump.id == DumpEvent.dump_id)
        .join(ActionReceipt, ActionReceipt.event_id == Credit.event_id)
        .where(Credit.user_id == user_id)
        .order_by(Credit.created_at.desc(), Credit.event_id.desc())
        .limit(PAGE_QUERY_LIMIT)
    )
    if cursor:
        query = query.where(tuple_(Credit.created_at, Credit.event_id) < decode_time_cursor(cursor))
    rows = (await session.execute(query)).mappings().all()
    return ActivityPage.model_validate(build_page_fields(rows, sort_column="created_at"))
