"""Decodes an upload, in bounded memory, into an upright RGB image without metadata."""

import os
import struct
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, PngImagePlugin, WebPImagePlugin

from greenpin.errors import ApiError

# Without the import of WebPImagePlugin, the first upload that is neither JPEG nor PNG loads all of
# Pillow's plugins, 9 MB.
ACCEPTED_FORMATS = ("JPEG", "PNG", WebPImagePlugin.WebPImageFile.format)
# Pillow reports corrupt data through all of these types.
CORRUPT_DATA_ERRORS = (ArithmeticError, IndexError, OSError, SyntaxError, ValueError, struct.error)
PHOTO_SIDE_PX = 1600
MAX_SOURCE_SIDE_PX = 30_000

# Each limit keeps one decoding at about 80 MB. A baseline JPEG is scaled down as it is decoded;
# a PNG or a progressive JPEG takes up to 8 bytes a pixel, and a WebP 16.
MAX_PIXEL_COUNTS = {
    "baseline JPEG": 50_000_000,
    "progressive JPEG": 8_000_000,
    "PNG": 8_000_000,
    "WEBP": 4_000_000,
}

# A baseline JPEG with one scan per channel is buffered whole, which its header does not reveal.
# With JPEGMEM, libjpeg refuses a larger buffer than the largest progressive JPEG needs.
os.environ.setdefault("JPEGMEM", "70M")
# The default lets the compressed text chunks of a small PNG expand to 64 million characters.
PngImagePlugin.MAX_TEXT_MEMORY = 2 * 1024 * 1024


class PhotoTooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(413, "photo_too_large", message)


def decode_image(file: BinaryIO) -> Image.Image:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            image = flatten_image(load_fitted_image(source))
            # Only the orientation is copied: transposing source would rewrite all of its tags,
            # which fails on malformed ones.
            orientation = read_orientation(source)
    except Image.DecompressionBombError as error:
        message = f"file must have at most {max(MAX_PIXEL_COUNTS.values())} pixels"
        raise PhotoTooLargeError(message) from error
    except CORRUPT_DATA_ERRORS as error:
        message = "file must be a complete JPEG, PNG or WebP image"
        raise ApiError(422, "invalid_photo", message) from error
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def read_orientation(source: Image.Image) -> int:
    """Returns 1, upright, if the EXIF data is absent or malformed."""
    try:
        return int(source.getexif().get(ExifTags.Base.Orientation, 1))
    except CORRUPT_DATA_ERRORS:
        return 1


def fit_size(size: tuple[int, int], *, max_side_px: int) -> tuple[int, int]:
    """Unlike Image.thumbnail, it never rounds the short side of a narrow image to 0."""
    scale = min(max_side_px / max(size), 1)
    width, height = (max(round(side * scale), 1) for side in size)
    return width, height


def load_fitted_image(source: Image.Image) -> Image.Image:
    """Checks the dimensions in the header of source before any pixel is allocated."""
    source_size = source.size
    fitted_size = fit_size(source_size, max_side_px=PHOTO_SIDE_PX)
    # draft() makes the decoder scale the image down, or returns None if the decoder cannot.
    is_scalable = source.draft(None, fitted_size) is not None
    check_size(source_size, format_name=get_format_name(source, is_scalable=is_scalable))
    if source.mode == "I;16":
        # convert() clips 16-bit values to 255 instead of scaling them.
        source = source.point(lambda value: value / 257).convert("L")
    return source.resize(fitted_size)


def get_format_name(source: Image.Image, *, is_scalable: bool) -> str:
    if source.format in ("PNG", "WEBP"):
        return source.format
    is_baseline = is_scalable and not source.info.get("progressive")
    return "baseline JPEG" if is_baseline else "progressive JPEG"


def check_size(size: tuple[int, int], *, format_name: str) -> None:
    width, height = size
    max_pixel_count = MAX_PIXEL_COUNTS[format_name]
    if width * height > max_pixel_count or max(size) > MAX_SOURCE_SIDE_PX:
        raise PhotoTooLargeError(
            f"file in {format_name} format must have at most {max_pixel_count} pixels and "
            f"{MAX_SOURCE_SIDE_PX} a side, received {width} x {height}"
        )


def flatten_image(source: Image.Image) -> Image.Image:
    """A new image has no metadata, and its white background replaces any transparency."""
    image = Image.new("RGB", source.size, "white")
    pixels = source.convert("RGBA")
    image.paste(pixels, mask=pixels)
    return image
