"""Applies a create, update or clean action in one transaction."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.accounts.tokens import UnauthorizedError
from greenpin.actions.limits import check_hourly_limit
from greenpin.actions.schemas import Action, CleanAction, CreateAction
from greenpin.badges.credits import record_credit
from greenpin.badges.service import recompute_badges
from greenpin.callers import Caller, lock_caller
from greenpin.countries.service import find_country_code
from greenpin.dumps.duplicates import lock_merge_target
from greenpin.dumps.service import DumpNotFoundError
from greenpin.dumps.state import apply_events, load_events, publish_change
from greenpin.enums import EventKind
from greenpin.locks import LockSpace, acquire_lock, derive_lock_key
from greenpin.models import ActionReceipt, Dump, DumpEvent
from greenpin.photos.service import attach_photos


async def accept_action(session: AsyncSession, *, action: Action, caller: Caller) -> ActionReceipt:
    """Applies action once. A repeat of its local_id returns the first receipt."""
    await lock_caller(session, caller=caller)
    # A repeat can come from another identity: the app resends a deleted account's actions.
    await acquire_lock(session, space=LockSpace.ACTION, key=derive_lock_key(action.local_id.bytes))
    if receipt := await session.get(ActionReceipt, action.local_id):
        return receipt

    if isinstance(action, CleanAction) and caller.user is None:
        raise UnauthorizedError("kind 'clean' requires a bearer token")
    received_at = datetime.now(UTC)
    await check_hourly_limit(
        session, caller=caller, is_create=isinstance(action, CreateAction), received_at=received_at
    )
    return await apply_action(session, action=action, caller=caller, received_at=received_at)


async def apply_action(
    session: AsyncSession, *, action: Action, caller: Caller, received_at: datetime
) -> ActionReceipt:
    submitted_at = received_at - timedelta(seconds=action.age_seconds or 0)
    dump = await resolve_dump(session, action=action, submitted_at=submitted_at)
    earlier_events = await load_events(session, dump_id=dump.id)
    old_status = dump.status if earlier_events else None

    event = build_event(action=action, caller=caller, is_first_event=not earlier_events)
    event.dump_id = dump.id
    event.created_at = max(submitted_at, dump.created_at)
    event.sequence_number = earlier_events[-1].sequence_number + 1 if earlier_events else 0
    apply_events(dump, [*earlier_events, event])
    dump.updated_at = received_at
    # Separate flushes insert the dump before the event that references it.
    for row in (dump, event):
        session.add(row)
        await session.flush()
    await attach_photos(session, references=action.photos, event=event, caller=caller)

    awarded_badges = []
    if caller.user:
        await record_credit(
            session,
            user_id=caller.user.id,
            event=event,
            country_code=dump.country_code,
            old_status=old_status,
        )
        awarded_badges = await recompute_badges(
            session, user_id=caller.user.id, changed_at=received_at
        )

    is_create = isinstance(action, CreateAction)
    receipt = ActionReceipt(
        local_id=action.local_id,
        is_create=is_create,
        dump_id=dump.id,
        event_id=event.id,
        merged=is_create and event.kind == EventKind.UPDATE,
        awarded_badges=awarded_badges,
        received_at=received_at,
        caller_hash=caller.primary_hash,
    )
    session.add(receipt)
    await publish_change(session, dump=dump, old_status=old_status, new_status=dump.status)
    return receipt


async def resolve_dump(session: AsyncSession, *, action: Action, submitted_at: datetime) -> Dump:
    """Returns the locked dump that action applies to, or a new dump that is not yet saved."""
    if not isinstance(action, CreateAction):
        dump = await session.get(Dump, action.dump_id, with_for_update=True)
        if dump is None:
            raise DumpNotFoundError(action.dump_id)
        return dump

    merge_target = await lock_merge_target(
        session,
        lat=action.lat,
        lng=action.lng,
        reported_at=submitted_at,
        dismissed_dump_ids=action.dismissed_dump_ids,
    )
    return merge_target or Dump(
        id=uuid4(),
        lat=action.lat,
        lng=action.lng,
        accuracy_m=action.accuracy_m,
        place_name=action.place_name,
        country_code=await find_country_code(session, lat=action.lat, lng=action.lng),
        created_at=submitted_at,
    )


def build_event(*, action: Action, caller: Caller, is_first_event: bool) -> DumpEvent:
    if is_first_event:
        kind = EventKind.CREATED
    elif isinstance(action, CleanAction):
        kind = EventKind.CLEANED
    else:
        kind = EventKind.UPDATE
    author_id = caller.user.id if caller.user and not action.anonymous else None
    event = DumpEvent(
        kind=kind,
        user_id=author_id,
        anonymous=author_id is None,
        note=action.note,
        cover_storage_key=action.photos[0].storage_key if action.photos else None,
    )
    if isinstance(action, CreateAction):
        event.size = action.size
        event.types = action.types
    return event
