"""Photo files under PHOTO_DIRECTORY, sharded by the first two characters of the storage key."""

import os
import re
import secrets
from pathlib import Path

from greenpin.photos.encoding import EncodedPhoto

STORAGE_KEY_PATTERN = re.compile(r"[0-9a-f]{32}")


def generate_storage_key() -> str:
    return secrets.token_hex(16)


def get_photo_path(photo_directory: Path, storage_key: str) -> Path:
    return photo_directory / storage_key[:2] / f"{storage_key}.jpg"


def get_thumbnail_path(photo_directory: Path, storage_key: str) -> Path:
    return photo_directory / storage_key[:2] / f"{storage_key}-thumbnail.jpg"


def write_photo_files(
    photo_directory: Path, storage_key: str, photo: EncodedPhoto, *, fsync: bool = True
) -> None:
    """An upload needs fsync, because the app deletes its copy once the action is acknowledged."""
    photo_path = get_photo_path(photo_directory, storage_key)
    thumbnail_path = get_thumbnail_path(photo_directory, storage_key)
    photo_path.parent.mkdir(parents=True, exist_ok=True)
    try:
        photo_path.write_bytes(photo.jpeg)
        thumbnail_path.write_bytes(photo.thumbnail_jpeg)
        if fsync:
            # A new file survives a power failure only if its directory entry does.
            for path in (photo_path, thumbnail_path, photo_path.parent, photo_directory):
                flush_to_disk(path)
    except OSError:
        delete_photo_files(photo_directory, storage_key)
        raise


def flush_to_disk(path: Path) -> None:
    file_descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(file_descriptor)
    finally:
        os.close(file_descriptor)


def delete_photo_files(photo_directory: Path, storage_key: str) -> None:
    get_photo_path(photo_directory, storage_key).unlink(missing_ok=True)
    get_thumbnail_path(photo_directory, storage_key).unlink(missing_ok=True)
