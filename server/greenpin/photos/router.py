import asyncio
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import Any

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from greenpin.callers import IdentifiedCallerDep
from greenpin.dependencies import SessionDep, SettingsDep
from greenpin.errors import ApiError
from greenpin.photos.decoding import PhotoTooLargeError
from greenpin.photos.encoding import encode_photo
from greenpin.photos.files import STORAGE_KEY_PATTERN, get_photo_path, get_thumbnail_path
from greenpin.photos.schemas import UploadedPhoto
from greenpin.photos.service import store_photo

router = APIRouter(prefix="/photos", tags=["photos"])

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
JPEG_MEDIA_TYPE = "image/jpeg"
JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {JPEG_MEDIA_TYPE: {}}}}

# One decoded image at a time bounds the memory of a server process.
encoding_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-encoding")


@router.post("")
async def upload_photo(
    file: UploadFile, caller: IdentifiedCallerDep, session: SessionDep, settings: SettingsDep
) -> UploadedPhoto:
    """Stores a photo, which expires unless its uploader attaches it within 24 hours."""
    if file.size is not None and file.size > MAX_UPLOAD_BYTES:
        message = f"file must be at most {MAX_UPLOAD_BYTES} bytes, received {file.size}"
        raise PhotoTooLargeError(message)
    # Returns the connection that authenticated the caller to the pool during the encoding.
    await session.commit()
    encoded_photo = await asyncio.wrap_future(encoding_executor.submit(encode_photo, file.file))
    photo = await store_photo(
        session,
        encoded_photo=encoded_photo,
        caller=caller,
        photo_directory=settings.photo_directory,
    )
    return UploadedPhoto.model_validate(photo)


@router.get("/{storage_key}", response_class=FileResponse, responses=JPEG_RESPONSES)
def get_photo(storage_key: str, settings: SettingsDep) -> FileResponse:
    return build_jpeg_response(storage_key, get_photo_path(settings.photo_directory, storage_key))


@router.get("/{storage_key}/thumbnail", response_class=FileResponse, responses=JPEG_RESPONSES)
def get_thumbnail(storage_key: str, settings: SettingsDep) -> FileResponse:
    path = get_thumbnail_path(settings.photo_directory, storage_key)
    return build_jpeg_response(storage_key, path)


def build_jpeg_response(storage_key: str, path: Path) -> FileResponse:
    if not STORAGE_KEY_PATTERN.fullmatch(storage_key) or not path.is_file():
        raise ApiError(404, "photo_not_found", "storageKey names no photo")
    # "private" keeps a removed photo out of shared caches.
    headers = {"Cache-Control": "private, max-age=604800, immutable"}
    return FileResponse(path, media_type=JPEG_MEDIA_TYPE, headers=headers)
