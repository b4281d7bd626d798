"""Encodes the JPEG and the thumbnail that the server stores."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image

from greenpin.photos.decoding import decode_image, fit_size

THUMBNAIL_SIDE_PX = 400
JPEG_QUALITY = 80


@dataclass(frozen=True)
class EncodedPhoto:
    jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int


def encode_photo(file: BinaryIO) -> EncodedPhoto:
    """CPU-bound; call it in a worker thread."""
    return encode_image(decode_image(file))


def encode_image(image: Image.Image) -> EncodedPhoto:
    thumbnail = image.resize(fit_size(image.size, max_side_px=THUMBNAIL_SIDE_PX))
    return EncodedPhoto(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
