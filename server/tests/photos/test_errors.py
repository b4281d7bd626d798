import errno
from unittest.mock import Mock

import pytest
from PIL.PngImagePlugin import PngInfo

from tests.accounts.requests import get_error
from tests.factories import build_image, count_rows, list_photo_files
from tests.photos.images import build_grey_jpeg, post_photo


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<html></html>", id="not an image"),
        pytest.param(build_image((800, 600))[:2000], id="truncated JPEG"),
        pytest.param(build_image((800, 600), "PNG")[:1000], id="truncated PNG"),
        pytest.param(build_image((800, 600), "WEBP")[:200], id="truncated WebP"),
        pytest.param(build_image(image_format="TIFF"), id="unsupported format"),
    ],
)
async def test_invalid_file_is_refused_and_not_stored(client, database, settings, content):
    response = await post_photo(client, content)

    assert get_error(response) == (422, "invalid_photo")
    assert response.json()["message"].startswith("file ")
    assert (count_rows(database, "photos"), list_photo_files(settings)) == (0, [])


async def test_file_above_10_mb_is_refused(client):
    response = await post_photo(client, build_image().ljust(10 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "photo_too_large")


@pytest.mark.parametrize("size", [(8000, 6256), (20_000, 10_000)], ids=["50.05 MP", "200 MP"])
async def test_jpeg_above_50_megapixels_is_refused_from_its_header(client, size):
    response = await post_photo(client, build_grey_jpeg(size)[:1000])

    assert get_error(response) == (413, "photo_too_large")


@pytest.mark.parametrize(
    ("size", "image_format", "save_options", "expected_text"),
    [
        ((4000, 2001), "PNG", {}, "PNG format must have at most 8000000 pixels"),
        ((1, 30_001), "PNG", {}, "30000 a side"),
        ((4000, 2001), "JPEG", {"progressive": True}, "progressive JPEG format"),
        ((2000, 2001), "WEBP", {}, "WEBP format must have at most 4000000 pixels"),
    ],
)
async def test_formats_decoded_at_full_size_have_lower_limits(
    client, size, image_format, save_options, expected_text
):
    response = await post_photo(client, build_image(size, image_format, **save_options))

    assert get_error(response) == (413, "photo_too_large")
    assert expected_text in response.json()["message"]


@pytest.mark.parametrize(("size", "expected_status"), [((4000, 2000), 200), ((8000, 6000), 422)])
async def test_jpeg_with_one_scan_per_channel_has_a_memory_limit(client, size, expected_status):
    response = await post_photo(client, build_grey_jpeg(size, scans=[[1], [2], [3]]))

    assert response.status_code == expected_status


async def test_png_whose_text_expands_to_megabytes_is_refused(client):
    chunks = PngInfo()
    for index in range(3):
        chunks.add_text(f"comment {index}", "a" * 1_000_000, zip=True)

    response = await post_photo(client, build_image(image_format="PNG", pnginfo=chunks))

    assert get_error(response) == (422, "invalid_photo")


@pytest.mark.parametrize("storage_key", ["0" * 32, "..jpg", "%00"])
async def test_unknown_storage_key_is_not_found(client, storage_key):
    response = await client.get(f"/photos/{storage_key}")

    assert get_error(response) == (404, "photo_not_found")


@pytest.fixture
def full_disk(monkeypatch):
    """The photo is written, and its thumbnail is not."""
    error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr("os.fsync", Mock(side_effect=[None, error]))


@pytest.mark.usefixtures("full_disk")
async def test_full_disk_is_a_retryable_error(client):
    response = await post_photo(client, build_image())

    assert get_error(response) == (503, "unavailable")


@pytest.mark.usefixtures("full_disk")
async def test_full_disk_leaves_no_partial_file(client, settings):
    await post_photo(client, build_image())

    assert list_photo_files(settings) == []


async def test_full_temporary_directory_is_a_retryable_error(client, monkeypatch):
    error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr("tempfile.SpooledTemporaryFile.rollover", Mock(side_effect=error))

    response = await post_photo(client, build_image().ljust(1_500_000))

    assert get_error(response) == (503, "unavailable")


async def test_full_temporary_directory_during_encoding_is_a_retryable_error(client, monkeypatch):
    error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr("greenpin.photos.encoding.TemporaryFile", Mock(side_effect=error))

    response = await post_photo(client, build_image())

    assert get_error(response) == (503, "unavailable")
