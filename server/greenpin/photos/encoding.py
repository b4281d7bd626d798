"""Encodes the JPEG and the thumbnail that the server stores."""

from dataclasses import dataclass
from tempfile import TemporaryFile
from typing import BinaryIO

from PIL import Image

from greenpin.errors import report_tmpdir_error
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
    image = decode_image(file)
    try:
        return encode_image(image)
    except OSError as error:
        raise report_tmpdir_error(error) from error


def encode_image(image: Image.Image) -> EncodedPhoto:
    thumbnail = image.resize(fit_size(image.size, max_side_px=THUMBNAIL_SIDE_PX))
    return EncodedPhoto(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def encode_jpeg(image: Image.Image) -> bytes:
    # Encoding into a BytesIO holds the GIL, which stalls the event loop for 10 ms a photo.
    with TemporaryFile() as file:
        image.save(file, "JPEG", quality=JPEG_QUALITY)
        file.seek(0)
        return file.read()
