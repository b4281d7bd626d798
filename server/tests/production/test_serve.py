"""`greenpin serve` as a real process on loopback."""

import json
import logging
import subprocess
import sys
from uuid import uuid4

import httpx
import pytest
from websockets.asyncio.client import connect

from dev.settings import SERVER_DIRECTORY
from greenpin.limits.ip_rate import REQUEST_LIMITS
from greenpin.production.logs import RedactingFormatter
from tests.accounts.requests import EMAIL, get_account, get_error, log_in, sign_up
from tests.factories import LAT, LNG, count_rows, report_dump


@pytest.fixture
def worker_count():
    return 1


@pytest.fixture
def trusted_proxies():
    return ""


@pytest.fixture
def server_process(database, unused_tcp_port, worker_count, trusted_proxies, monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", trusted_proxies)
    options = [f"--port={unused_tcp_port}", f"--workers={worker_count}"]
    command = [sys.executable, "-m", "greenpin", "serve", *options]
    with subprocess.Popen(command, stderr=subprocess.PIPE, text=True) as process:
        yield process
        process.terminate()


@pytest.fixture
async def client(server_process, unused_tcp_port):
    async with httpx.AsyncClient(
        base_url=f"http://127.0.0.1:{unused_tcp_port}",
        headers={"X-Install-Id": str(uuid4())},
        # Retries the connection for about a minute while the server starts.
        transport=httpx.AsyncHTTPTransport(retries=8),
        timeout=60,
    ) as client:
        yield client


@pytest.mark.parametrize("worker_count", [2])
async def test_two_workers_accept_a_report(client, database):
    await report_dump(client)

    assert count_rows(database, "dumps") == 1


async def test_development_credentials_are_refused(client):
    test_logins = json.loads((SERVER_DIRECTORY.parent / "dev/testLogins.json").read_bytes())

    login_errors = {get_error(await log_in(client, **login)) for login in test_logins}
    facebook_response = await client.post(
        "/auth/facebook", json={"accessToken": "dev-facebook:7:Eva"}
    )

    assert login_errors == {(401, "invalid_credentials")}
    assert get_error(facebook_response) == (503, "facebook_unavailable")


async def test_log_holds_route_templates_and_no_request_data(client, server_process):
    token = (await sign_up(client)).json()["token"]
    await get_account(client, token)
    await client.get("/tiles/14/8970/5685")
    await client.get(f"/unknown/{LAT}")
    await client.post("/dumps/check", params={"lat": LAT, "lng": LNG})
    live_url = f"ws://127.0.0.1:{client.base_url.port}/live?bbox={LNG},{LAT},18,49"
    async with connect(live_url, proxy=None):
        server_process.terminate()

    log = server_process.communicate(timeout=60)[1]

    assert "GET /tiles/{z}/{x}/{y} 200" in log
    assert "POST /dumps/check 200" in log
    private_values = [token, EMAIL, "127.0.0.1", "8970/5685", str(LAT), str(LNG)]
    assert [value for value in private_values if value in log] == []


@pytest.mark.parametrize(("trusted_proxies", "expected_status"), [("", 422), ("192.0.2.9", 429)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(client, expected_status):
    for _ in range(REQUEST_LIMITS["support"]):
        await client.post("/support", headers={"X-Forwarded-For": "192.0.2.1"})

    response = await client.post("/support", headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


def test_exception_is_logged_with_its_frames_but_not_its_message():
    try:
        raise ValueError(EMAIL) from KeyError(EMAIL)
    except ValueError:
        record = logging.makeLogRecord({"msg": "Request failed", "exc_info": sys.exc_info()})

    text = RedactingFormatter().format(record)

    assert "test_serve.py" in text
    assert "builtins.ValueError\nCaused by:\nbuiltins.KeyError" in text
    assert EMAIL not in text
