"""The life cycle of a photo: uploaded, attached to an event, expired, purged."""

import logging
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

from anyio import to_thread
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.actions.schemas import PhotoReference
from greenpin.callers import Caller, lock_caller
from greenpin.errors import ApiError
from greenpin.models import DumpEvent, Photo
from greenpin.photos.encoding import EncodedPhoto
from greenpin.photos.files import delete_photo_files, generate_storage_key, write_photo_files

logger = logging.getLogger(__name__)

UNATTACHED_PHOTO_LIFETIME = timedelta(hours=24)
# Deleting one batch's files must take less than the timeout of an idle transaction.
PURGE_BATCH_SIZE = 100


def build_unattached_photo(
    *, storage_key: str, encoded_photo: EncodedPhoto, caller: Caller
) -> Photo:
    return Photo(
        storage_key=storage_key,
        width=encoded_photo.width,
        height=encoded_photo.height,
        uploader_hash=caller.primary_hash,
        expires_at=datetime.now(UTC) + UNATTACHED_PHOTO_LIFETIME,
    )


async def store_photo(
    session: AsyncSession, *, encoded_photo: EncodedPhoto, caller: Caller, photo_directory: Path
) -> Photo:
    """Commits the row before writing the files, so that a crash leaves no untracked file."""
    await lock_caller(session, caller=caller)
    photo = build_unattached_photo(
        storage_key=generate_storage_key(), encoded_photo=encoded_photo, caller=caller
    )
    session.add(photo)
    await session.commit()
    try:
        await to_thread.run_sync(
            write_photo_files, photo_directory, photo.storage_key, encoded_photo
        )
    except OSError as error:
        logger.error("Cannot write to PHOTO_DIRECTORY: %s", error.strerror)
        raise ApiError(503, "unavailable", "the photo storage is unavailable") from error
    return photo


async def attach_photos(
    session: AsyncSession, *, references: Sequence[PhotoReference], event: DumpEvent, caller: Caller
) -> None:
    for index, reference in enumerate(references):
        photo_id = await session.scalar(
            update(Photo)
            .where(
                Photo.storage_key == reference.storage_key,
                Photo.uploader_hash.in_(caller.identity_hashes),
                Photo.expires_at > func.now(),
            )
            .values(
                dump_id=event.dump_id,
                event_id=event.id,
                sort_index=index,
                taken_at=reference.taken_at,
                uploader_hash=None,
                expires_at=None,
            )
            .returning(Photo.id)
        )
        if photo_id is None:
            message = f"photos.{index}.storageKey names no unattached upload of this caller"
            raise ApiError(422, "photo_not_found", message)


async def expire_event_photos(session: AsyncSession, *, event_id: UUID) -> Sequence[str]:
    """Returns their storage keys. If the caller fails to delete them, the purge job does."""
    storage_keys = await session.scalars(
        update(Photo)
        .where(Photo.event_id == event_id)
        .values(dump_id=None, event_id=None, sort_index=None, taken_at=None, expires_at=func.now())
        .returning(Photo.storage_key)
    )
    return storage_keys.all()


async def purge_expired_photos(session: AsyncSession, *, photo_directory: Path) -> None:
    select_batch = (
        select(Photo.storage_key)
        .where(Photo.expires_at <= func.now())
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while storage_keys := (await session.scalars(select_batch)).all():
        await delete_photos(session, storage_keys=storage_keys, photo_directory=photo_directory)
        await session.commit()


async def delete_photos(
    session: AsyncSession, *, storage_keys: Sequence[str], photo_directory: Path
) -> None:
    """Deletes the files before their rows, so that a crash leaves no untracked file."""
    for storage_key in storage_keys:
        await to_thread.run_sync(delete_photo_files, photo_directory, storage_key)
    await session.execute(delete(Photo).where(Photo.storage_key.in_(storage_keys)))
