"""Turns the pictures in dev/pictures into unattached photos."""

from functools import cache
from pathlib import Path
from uuid import UUID, uuid5

from PIL import Image
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.histories import DemoPhoto
from dev.settings import SERVER_DIRECTORY
from greenpin.callers import Caller
from greenpin.photos.encoding import EncodedPhoto, encode_image
from greenpin.photos.files import write_photo_files
from greenpin.photos.service import build_unattached_photo

PICTURE_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "pictures"
# Left, top, right and bottom, as fractions of the picture: several photos of one scene.
CROP_BOXES = [(0, 0, 1, 1), (0.08, 0.14, 0.92, 0.98), (0.19, 0.32, 0.83, 0.96)]


@cache
def encode_demo_photo(photo: DemoPhoto) -> EncodedPhoto:
    left, top, right, bottom = CROP_BOXES[photo.crop_index]
    with Image.open(PICTURE_DIRECTORY / f"{photo.picture}.jpg") as image:
        width, height = image.size
        return encode_image(
            image.crop((left * width, top * height, right * width, bottom * height))
        )


def add_demo_photo(
    session: AsyncSession,
    *,
    photo: DemoPhoto,
    local_id: UUID,
    caller: Caller,
    photo_directory: Path,
) -> str:
    """Returns the storage key, which is deterministic: seeding again overwrites the same files."""
    storage_key = uuid5(local_id, repr(photo)).hex
    encoded_photo = encode_demo_photo(photo)
    write_photo_files(photo_directory, storage_key, encoded_photo, fsync=False)
    session.add(
        build_unattached_photo(storage_key=storage_key, encoded_photo=encoded_photo, caller=caller)
    )
    return storage_key
