"""Builds unusual image files, and uploads them."""

import struct
from io import BytesIO

from PIL import Image


def encode_file(image, image_format, **save_options):
    buffer = BytesIO()
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_segment(marker, content):
    return struct.pack(">BBH", 0xFF, marker, len(content) + 2) + bytes(content)


def build_grey_jpeg(size, scans=((1, 2, 3),)):
    """Builds a baseline JPEG without allocating its pixels. scans lists each scan's channels."""
    width, height = size
    channels = [1, 0x11, 0, 2, 0x11, 0, 3, 0x11, 0]
    quantization_table = build_segment(0xDB, [0] + [1] * 64)
    frame_header = build_segment(0xC0, [*struct.pack(">BHHB", 8, height, width, 3), *channels])
    # Each table has one 1-bit code, so two zero bits encode a grey block of 8 x 8 pixels.
    huffman_tables = [build_segment(0xC4, [table_id, 1] + [0] * 16) for table_id in (0x00, 0x10)]
    segments = [quantization_table, frame_header, *huffman_tables]
    for channel_ids in scans:
        selectors = [value for channel_id in channel_ids for value in (channel_id, 0)]
        segments.append(build_segment(0xDA, [len(channel_ids), *selectors, 0, 63, 0]))
        segments.append(bytes(width * height * len(channel_ids) // 256 + 1))
    return b"\xff\xd8" + b"".join(segments) + b"\xff\xd9"


async def post_photo(client, content):
    return await client.post("/photos", files={"file": ("photo.jpg", content)})


async def upload_and_download(client, content, url_suffix=""):
    storage_key = (await post_photo(client, content)).raise_for_status().json()["storageKey"]
    response = await client.get(f"/photos/{storage_key}{url_suffix}")
    return Image.open(BytesIO(response.raise_for_status().content), formats=["JPEG"])
