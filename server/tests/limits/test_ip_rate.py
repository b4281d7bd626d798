import asyncio
import socket
import threading
from collections import Counter

import pytest
import redis
from httpx import ASGITransport, AsyncClient

from greenpin.limits.ip_rate import REQUEST_LIMITS

ABSENT_ID = "00000000-0000-4000-8000-000000000000"


@pytest.fixture
def redis_state():
    return "unconfigured"


@pytest.fixture
def redis_url(redis_state):
    """A bound socket refuses connections; a listening one accepts them and never answers."""
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        if redis_state == "hung":
            server_socket.listen()
        port = server_socket.getsockname()[1]
        yield None if redis_state == "unconfigured" else f"redis://127.0.0.1:{port}"


@pytest.fixture
def settings(settings, redis_url, monkeypatch):
    """Enables every limit at 2 requests."""
    for limit_name in REQUEST_LIMITS:
        monkeypatch.setitem(REQUEST_LIMITS, limit_name, 2)
    return settings.model_copy(update={"ip_rate_limit_enabled": True, "redis_url": redis_url})


async def contact_support(app, address="192.0.2.1"):
    client = AsyncClient(transport=ASGITransport(app, client=(address, 1)), base_url="http://test")
    return (await client.post("/support", json={"message": "Hello"})).status_code


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/login"),
        ("POST", "/photos"),
        ("POST", "/actions"),
        ("GET", "/dumps"),
        ("GET", "/dumps/summary"),
        ("GET", "/export.csv"),
        ("POST", f"/events/{ABSENT_ID}/flags"),
        ("POST", "/support"),
    ],
)
async def test_request_above_the_limit_answers_429(client, method, path):
    responses = [await client.request(method, path) for _ in range(3)]

    assert [response.status_code == 429 for response in responses] == [False, False, True]
    assert responses[2].json() == {"code": "limit_reached", "message": "limit reached, try later"}
    assert responses[2].headers["Retry-After"] == "300"


async def test_head_request_counts_as_an_export(client):
    statuses = [(await client.head("/export.csv")).status_code for _ in range(3)]

    assert statuses == [200, 200, 429]


async def test_open311_limit_answers_in_the_format_of_the_standard(client):
    responses = [await client.get("/open311/v2/requests.json") for _ in range(3)]

    assert responses[2].json() == [{"code": 429, "description": "limit reached, try later"}]
    assert responses[2].headers["Retry-After"] == "300"


async def test_photo_downloads_are_not_limited(client):
    statuses = [(await client.get("/photos/absent")).status_code for _ in range(3)]

    assert statuses == [404, 404, 404]


async def test_each_limit_has_its_own_count(client):
    for _ in range(3):
        await client.post("/auth/login")

    assert (await client.post("/support", json={"message": "Hello"})).status_code == 202


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 202),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
    ],
)
async def test_count_is_per_ipv4_address_or_ipv6_network(
    app, first_address, second_address, expected_status
):
    for _ in range(2):
        await contact_support(app, first_address)

    assert await contact_support(app, second_address) == expected_status


async def test_exceeded_limit_is_logged_without_the_address(app, caplog):
    for _ in range(3):
        await contact_support(app, "192.0.2.1")

    assert "exceeded" in caplog.text
    assert "192.0.2.1" not in caplog.text


@pytest.mark.parametrize("redis_state", ["down", "hung"])
async def test_limit_applies_while_redis_is_unavailable(app):
    statuses = await asyncio.gather(*(contact_support(app) for _ in range(10)))

    assert Counter(statuses) == {202: 2, 429: 8}


@pytest.mark.parametrize("redis_state", ["hung"])
async def test_redis_is_called_outside_the_event_loop_thread(app, monkeypatch):
    calling_threads = []

    def record_thread(*arguments, **options):
        calling_threads.append(threading.current_thread())
        raise redis.TimeoutError

    monkeypatch.setattr(redis.Redis, "execute_command", record_thread)

    await contact_support(app)

    assert calling_threads
    assert threading.current_thread() not in calling_threads
