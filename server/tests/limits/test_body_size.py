import pytest

from tests.factories import build_image

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}


class LargeBody:
    """A multipart body of 100 MB that counts how much of it the server reads."""

    def __init__(self):
        self.read_megabytes = 0

    async def __aiter__(self):
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        for _ in range(100):
            self.read_megabytes += 1
            yield bytes(MEGABYTE)


@pytest.mark.parametrize(
    ("path", "headers", "code", "message"),
    [
        ("/actions", JSON_HEADERS, "body_too_large", "body must be at most 65536 bytes"),
        ("/photos", MULTIPART_HEADERS, "photo_too_large", "file must be at most 10485760 bytes"),
    ],
)
async def test_declared_100_mb_body_is_refused_unread(client, path, headers, code, message):
    body = LargeBody()

    response = await client.post(
        path, content=body, headers=headers | {"Content-Length": str(100 * MEGABYTE)}
    )

    assert (response.status_code, body.read_megabytes) == (413, 0)
    assert response.json() == {"code": code, "message": message}


@pytest.mark.parametrize(
    ("path", "headers", "expected_megabytes"),
    [("/actions", JSON_HEADERS, 1), ("/photos", MULTIPART_HEADERS, 11)],
)
async def test_chunked_body_is_refused_at_the_limit(client, path, headers, expected_megabytes):
    body = LargeBody()

    response = await client.post(path, content=body, headers=headers)

    assert (response.status_code, body.read_megabytes) == (413, expected_megabytes)


async def test_photo_of_exactly_10_mb_is_accepted(client):
    content = build_image().ljust(10 * MEGABYTE, b"\0")

    response = await client.post("/photos", files={"file": ("photo.jpg", content)})

    assert response.status_code == 200


@pytest.mark.parametrize("depth", [500, 30_000])
async def test_deeply_nested_json_is_a_client_error(client, depth):
    body = "[" * depth + "]" * depth

    response = await client.post("/actions", content=body, headers=JSON_HEADERS)

    assert response.is_client_error
    assert set(response.json()) == {"code", "message"}
