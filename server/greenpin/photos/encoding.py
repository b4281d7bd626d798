"""Decodes an upload and encodes it again: upright, bounded in size and without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from greenpin.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
PHOTO_SIDE_PX = 1600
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
    try:
        image = decode_image(file)
    except Image.DecompressionBombError as error:
        message = f"file must have at most {MAX_PIXEL_COUNT} pixels"
        raise ApiError(413, "photo_too_large", message) from error
    # Pillow's decoders report corrupt data through all three types.
    except (OSError, SyntaxError, ValueError) as error:
        message = "file must be a complete JPEG, PNG or WebP image"
        raise ApiError(422, "invalid_photo", message) from error
    width, height = image.size
    jpeg = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
    return EncodedPhoto(jpeg, encode_jpeg(image), width, height)


def decode_image(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        # open() reads only the header, so this check runs before any pixel is allocated.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        source.thumbnail((PHOTO_SIDE_PX, PHOTO_SIDE_PX), reducing_gap=1)
        ImageOps.exif_transpose(source, in_place=True)
        # A new image has no metadata, and its white background replaces any transparency.
        image = Image.new("RGB", source.size, "white")
        pixels = source.convert("RGBA")
        image.paste(pixels, mask=pixels)
        return image


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
