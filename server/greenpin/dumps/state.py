"""Derives a dump's columns from its events, so that the order of arrival does not matter."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.enums import DumpSize, DumpStatus, EventKind, WasteType
from greenpin.live.notifications import notify_dump_change
from greenpin.models import Dump, DumpEvent
from greenpin.tiles.cells import update_cells


async def load_events(session: AsyncSession, *, dump_id: UUID) -> list[DumpEvent]:
    """Returns the dump's events in order of receipt."""
    query = select(DumpEvent).where(DumpEvent.dump_id == dump_id)
    return list(await session.scalars(query.order_by(DumpEvent.sequence_number)))


def apply_events(dump: Dump, events: Sequence[DumpEvent]) -> None:
    """Sets the derived columns of dump. events is its whole history and is not empty."""
    dump.note = None
    dump.created_by = None
    dump.cleaned_at = None
    dump.cover_storage_key = None
    for event in sorted(events, key=lambda event: (event.created_at, event.sequence_number)):
        if event.kind == EventKind.CREATED:
            dump.note = event.note
            dump.created_by = event.user_id
        if event.kind == EventKind.CLEANED:
            dump.cleaned_at = dump.cleaned_at or event.created_at
        else:
            dump.cleaned_at = None
        dump.cover_storage_key = event.cover_storage_key or dump.cover_storage_key
        dump.last_event_at = event.created_at
    dump.anonymous = dump.created_by is None
    dump.status = DumpStatus.CLEANED if dump.cleaned_at else DumpStatus.REPORTED
    apply_size_and_types(dump, events)


def apply_size_and_types(dump: Dump, events: Sequence[DumpEvent]) -> None:
    """The dump has the largest size and all waste types of the reports merged into it."""
    sizes = [event.size for event in events if event.size]
    types = {waste_type for event in events for waste_type in event.types or ()}
    # Deleting the first report removes its note, photos and author, but not its size and types.
    if all(event.kind != EventKind.CREATED for event in events):
        sizes.append(dump.size)
        types.update(dump.types)
    dump.size = max(sizes, key=list(DumpSize).index)
    dump.types = [waste_type for waste_type in WasteType if waste_type in types]


async def publish_change(
    session: AsyncSession,
    *,
    dump: Dump,
    old_status: DumpStatus | None,
    new_status: DumpStatus | None,
) -> None:
    """Notifies live subscribers and updates the map. It is the last step before the commit."""
    await session.flush()
    await notify_dump_change(session, dump=dump)
    await update_cells(session, dump=dump, old_status=old_status, new_status=new_status)
