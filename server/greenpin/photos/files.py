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
    thumbnail_path = get_thumbnail_path(photo_directory, storage_key)
    try:
        write_file(get_photo_path(photo_directory, storage_key), photo.jpeg, fsync=fsync)
        write_file(thumbnail_path, photo.thumbnail_jpeg, fsync=fsync)
    except OSError:
        delete_photo_files(photo_directory, storage_key)
        raise


def write_file(path: Path, content: bytes, *, fsync: bool) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        if fsync:
            file.flush()
            os.fsync(file.fileno())


def delete_photo_files(photo_directory: Path, storage_key: str) -> None:
    get_photo_path(photo_directory, storage_key).unlink(missing_ok=True)
    get_thumbnail_path(photo_directory, storage_key).unlink(missing_ok=True)
