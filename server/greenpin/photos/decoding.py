"""Decodes an upload, in bounded memory, into an upright RGB image without metadata."""

import math
import struct
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, PngImagePlugin

from greenpin.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_SIDE_PX = 1600
MAX_SOURCE_SIDE_PX = 30_000

# Each limit keeps one decoding at about 100 MB. A baseline JPEG is scaled down as it is decoded;
# a PNG or a progressive JPEG takes up to 8 bytes a pixel, and a WebP 16.
MAX_BASELINE_JPEG_PIXEL_COUNT = 50_000_000
MAX_FULL_FRAME_PIXEL_COUNT = 13_000_000
MAX_WEBP_PIXEL_COUNT = 6_000_000

# The default lets the compressed text chunks of a small PNG expand to 64 million characters.
PngImagePlugin.MAX_TEXT_MEMORY = 2 * 1024 * 1024


class PhotoTooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(413, "photo_too_large", message)


def decode_image(file: BinaryIO) -> Image.Image:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            # open() reads only the header, so this check runs before any pixel is allocated.
            check_dimensions(source)
            image = flatten_image(shrink_image(source))
            # Only the orientation is copied: transposing source would rewrite all of its tags,
            # which fails on malformed ones.
            orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
    except Image.DecompressionBombError as error:
        message = f"file must have at most {MAX_BASELINE_JPEG_PIXEL_COUNT} pixels"
        raise PhotoTooLargeError(message) from error
    # Pillow's decoders report corrupt data through all of these types.
    except (OSError, SyntaxError, ValueError, struct.error) as error:
        message = "file must be a complete JPEG, PNG or WebP image"
        raise ApiError(422, "invalid_photo", message) from error
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def get_max_pixel_count(source: Image.Image) -> int:
    if source.format == "WEBP":
        return MAX_WEBP_PIXEL_COUNT
    if source.format == "PNG" or source.info.get("progressive"):
        return MAX_FULL_FRAME_PIXEL_COUNT
    return MAX_BASELINE_JPEG_PIXEL_COUNT


def check_dimensions(source: Image.Image) -> None:
    max_pixel_count = get_max_pixel_count(source)
    if source.width * source.height > max_pixel_count or max(source.size) > MAX_SOURCE_SIDE_PX:
        raise PhotoTooLargeError(
            f"file must have at most {max_pixel_count} pixels and {MAX_SOURCE_SIDE_PX} a side, "
            f"received a {source.format} of {source.width} x {source.height}"
        )


def shrink_image(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit values to 255 instead of scaling them.
        image = image.point(lambda value: value / 257).convert("L")
    # A JPEG is scaled during decoding only as far as both sides of the box allow, so a square
    # box would decode a panorama at full size.
    width, height = (math.ceil(side * PHOTO_SIDE_PX / max(image.size)) for side in image.size)
    image.thumbnail((width, height), reducing_gap=1)
    return image


def flatten_image(source: Image.Image) -> Image.Image:
    """A new image has no metadata, and its white background replaces any transparency."""
    image = Image.new("RGB", source.size, "white")
    pixels = source.convert("RGBA")
    image.paste(pixels, mask=pixels)
    return image
