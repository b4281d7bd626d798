import struct

import pytest
from PIL import ExifTags, Image

from tests.factories import build_image, upload_photo
from tests.photos.images import build_grey_jpeg, encode_file, post_photo, upload_and_download

RED = (255, 0, 0)
WHITE = (255, 255, 255)
JPEG_TOLERANCE = 4


def build_rotated_jpeg():
    """Has orientation 6 and GPS tags. Its left half, which is the top when upright, is red."""
    image = Image.new("RGB", (64, 32), WHITE)
    image.paste(RED, (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 8.0, 31.0)}
    return encode_file(image, "JPEG", exif=exif)


def list_segment_names(image):
    return [name for name, _ in image.applist]


async def test_orientation_6_is_served_upright(client):
    image = await upload_and_download(client, build_rotated_jpeg())

    assert image.size == (32, 64)
    assert image.getpixel((16, 8)) == pytest.approx(RED, abs=JPEG_TOLERANCE)


@pytest.mark.parametrize("url_suffix", ["", "/thumbnail"])
async def test_orientation_and_gps_tags_are_dropped(client, url_suffix):
    image = await upload_and_download(client, build_rotated_jpeg(), url_suffix)

    assert list_segment_names(image) == ["APP0"]


@pytest.mark.parametrize("option_name", ["comment", "xmp", "icc_profile"])
async def test_other_metadata_is_dropped(client, option_name):
    image = await upload_and_download(client, build_image(**{option_name: b"Jana's phone"}))

    assert list_segment_names(image) == ["APP0"]


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
@pytest.mark.parametrize("image_format", ["JPEG", "WEBP"])
@pytest.mark.parametrize(
    "tiff",
    [
        pytest.param(b"not a TIFF header", id="invalid header"),
        pytest.param(
            b"MM\x00*" + struct.pack(">IHHHIII", 8, 1, ExifTags.Base.Orientation, 3, 7, 999, 0),
            id="orientation beyond the end",
        ),
    ],
)
async def test_photo_with_malformed_exif_is_accepted(client, image_format, tiff):
    content = build_image(image_format=image_format, exif=b"Exif\x00\x00" + tiff)

    image = await upload_and_download(client, content)

    assert image.size == (8, 6)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((800, 600), (800, 600)),
        ((2400, 3200), (1200, 1600)),
        ((8000, 6000), (1600, 1200)),
        ((16000, 8), (1600, 1)),
    ],
)
async def test_photo_is_fitted_within_1600_px(client, size, expected_size):
    image = await upload_and_download(client, build_grey_jpeg(size))

    assert image.size == expected_size


async def test_upload_returns_the_stored_dimensions(client):
    photo = (await post_photo(client, build_rotated_jpeg())).json()

    assert (photo["width"], photo["height"]) == (32, 64)


async def test_thumbnail_is_fitted_within_400_px(client):
    image = await upload_and_download(client, build_image((800, 600)), "/thumbnail")

    assert image.size == (400, 300)


@pytest.mark.parametrize(
    ("image_format", "mode", "colour", "expected_colour"),
    [
        pytest.param("PNG", "RGBA", (0, 0, 0, 0), WHITE, id="transparent PNG"),
        pytest.param("PNG", "LA", (0, 128), (127, 127, 127), id="translucent grey PNG"),
        pytest.param("PNG", "I;16", 32896, (128, 128, 128), id="16-bit PNG"),
        pytest.param("PNG", "P", RED, RED, id="palette PNG"),
        pytest.param("JPEG", "CMYK", (0, 255, 255, 0), RED, id="CMYK JPEG"),
        pytest.param("WEBP", "RGB", RED, RED, id="WebP"),
    ],
)
async def test_colours_are_converted_to_rgb(client, image_format, mode, colour, expected_colour):
    content = encode_file(Image.new(mode, (3400, 40), colour), image_format)

    image = await upload_and_download(client, content)

    assert image.getpixel((8, 8)) == pytest.approx(expected_colour, abs=JPEG_TOLERANCE)


async def test_photo_is_served_as_a_jpeg(client):
    photo = await upload_photo(client)

    response = await client.get(f"/photos/{photo['storageKey']}")

    assert response.headers["Content-Type"] == "image/jpeg"
