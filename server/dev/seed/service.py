"""Stores the demo data in one transaction, through the service that handles POST /actions."""

from datetime import UTC, datetime, timedelta
from uuid import NAMESPACE_OID, UUID, uuid5

from pydantic import TypeAdapter
from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.fixed_dumps import FIXED_DUMPS
from dev.seed.generated_dumps import MAX_AGE_DAYS, generate_dumps
from dev.seed.histories import DemoDump, DemoEvent, list_event_photos
from dev.seed.photos import add_demo_photo
from dev.seed.users import build_users
from greenpin.actions.schemas import Action, PhotoReference
from greenpin.actions.service import apply_action
from greenpin.callers import build_caller
from greenpin.config import Settings
from greenpin.database import create_database_engine, create_session_factory
from greenpin.events.ownership import erase_expired_caller_hashes
from greenpin.models import Dump, User

ACCURACY_M = 8

action_adapter: TypeAdapter[Action] = TypeAdapter(Action)


async def seed_database_if_empty(settings: Settings) -> None:
    engine = create_database_engine(settings.database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            if not await session.scalar(select(or_(exists(User.id), exists(Dump.id)))):
                await store_demo_data(session, settings=settings)
    finally:
        await engine.dispose()


async def store_demo_data(session: AsyncSession, *, settings: Settings) -> None:
    now = datetime.now(UTC)
    users = build_users(created_at=now - timedelta(days=MAX_AGE_DAYS))
    session.add_all(users.values())
    await session.flush()

    dumps = FIXED_DUMPS + generate_dumps()
    dump_ids: dict[int, UUID] = {}
    for event_index, (dump_index, event) in enumerate(sort_events(dumps)):
        dump = dumps[dump_index]
        local_id = uuid5(NAMESPACE_OID, f"greenpin-demo-{event_index}")
        received_at = now - timedelta(days=event.age_days)
        user = users[event.author_email] if event.author_email else None
        caller = build_caller(user=user, install_id=local_id, settings=settings)
        photos = []
        for photo in list_event_photos(dump=dump, event=event):
            storage_key = add_demo_photo(
                session,
                photo=photo,
                local_id=local_id,
                caller=caller,
                photo_directory=settings.photo_directory,
            )
            photos.append(PhotoReference(storage_key=storage_key, taken_at=received_at))
        action = build_action(
            dump=dump,
            event=event,
            local_id=local_id,
            dump_id=dump_ids.get(dump_index),
            photos=photos,
        )
        receipt = await apply_action(session, action=action, caller=caller, received_at=received_at)
        dump_ids[dump_index] = receipt.dump_id
    await erase_expired_caller_hashes(session)


def sort_events(dumps: list[DemoDump]) -> list[tuple[int, DemoEvent]]:
    """Returns each event with the index of its dump, oldest first, so that badges are dated."""
    events = [(index, event) for index, dump in enumerate(dumps) for event in dump.events]
    return sorted(events, key=lambda item: item[1].age_days, reverse=True)


def build_action(
    *,
    dump: DemoDump,
    event: DemoEvent,
    local_id: UUID,
    dump_id: UUID | None,
    photos: list[PhotoReference],
) -> Action:
    """The schema of event.kind ignores the fields of the other kinds."""
    return action_adapter.validate_python(
        {
            "kind": event.kind,
            "local_id": local_id,
            "anonymous": event.anonymous,
            "photos": photos,
            "note": event.note,
            "dump_id": dump_id,
            "lat": dump.place.lat,
            "lng": dump.place.lng,
            "accuracy_m": ACCURACY_M,
            "place_name": dump.place.name,
            "size": dump.size,
            "types": dump.types,
        }
    )
