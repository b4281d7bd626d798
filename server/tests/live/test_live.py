import asyncio
import json
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed, InvalidStatus

from greenpin.bounds import parse_bounds
from greenpin.live.hub import MAX_QUEUED_FRAME_COUNT, LiveHub
from greenpin.main import create_app
from tests.factories import LAT, LNG, clean_dump, report_dump
from tests.loopback import serve_on_loopback

BBOX = "17,48,18,49"


@pytest.fixture
def live_app(settings, database, mail_sender):
    """A second application, which shares only the database with the one that clients write to."""
    return create_app(settings, mail_sender=mail_sender, facebook_verifier=None)


@pytest.fixture
async def open_socket(live_app):
    async with serve_on_loopback(live_app) as address, AsyncExitStack() as stack:
        url = f"ws://{address}/live"
        yield lambda query="": stack.enter_async_context(connect(url + query, proxy=None))


async def receive_frame(websocket):
    return await asyncio.wait_for(websocket.recv(), timeout=10)


async def receive_change(websocket):
    return json.loads(await receive_frame(websocket))


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_frame(websocket)
    return websocket.close_code


async def set_area(websocket, bbox):
    await websocket.send(json.dumps({"bbox": bbox}))
    # Frames are handled in order, so the pong confirms the new area.
    await websocket.send("ping")
    await receive_frame(websocket)


def terminate_other_connections(database):
    database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )


async def test_cleaning_reaches_a_socket_of_another_application(user_client, open_socket):
    dump_id = (await report_dump(user_client))["dumpId"]
    websocket = await open_socket(f"?bbox={BBOX}")

    await clean_dump(user_client, dump_id)

    assert await receive_change(websocket) == {"dumpId": dump_id, "lat": LAT, "lng": LNG}


async def test_bbox_frame_replaces_the_area(client, open_socket):
    websocket = await open_socket(f"?bbox={BBOX}")
    await set_area(websocket, "179,48,-179,49")

    await report_dump(client)
    await report_dump(client, lng=-179.5)

    assert (await receive_change(websocket))["lng"] == -179.5


async def test_ping_is_answered_with_pong(open_socket):
    websocket = await open_socket()

    await websocket.send("ping")

    assert await receive_frame(websocket) == "pong"


@pytest.mark.parametrize("frame", ['{"bbox": "1,2,3"}', "{", b"ping"])
async def test_invalid_frame_closes_the_socket_with_1008(open_socket, frame):
    websocket = await open_socket()

    await websocket.send(frame)

    assert await receive_close_code(websocket) == 1008


async def test_invalid_bbox_parameter_refuses_the_handshake(open_socket):
    with pytest.raises(InvalidStatus, match="403"):
        await open_socket("?bbox=1,2,3")


async def test_sockets_share_one_database_connection(open_socket, database):
    for _ in range(30):
        await open_socket(f"?bbox={BBOX}")

    connections = database.execute(
        "SELECT query FROM pg_stat_activity WHERE datname = current_database() "
        "AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
    )

    assert connections.fetchall() == [{"query": "LISTEN dump_changes"}]


async def test_lost_database_connection_closes_the_socket_with_1013(open_socket, database):
    websocket = await open_socket()

    terminate_other_connections(database)

    assert await receive_close_code(websocket) == 1013


async def test_pool_and_listener_recover_from_lost_connections(client, open_socket, database):
    await client.get("/health")
    first_websocket = await open_socket()
    terminate_other_connections(database)
    await receive_close_code(first_websocket)

    second_websocket = await open_socket(f"?bbox={BBOX}")
    report = await report_dump(client)

    assert (await receive_change(second_websocket))["dumpId"] == report["dumpId"]


async def test_full_queue_cancels_only_the_slow_subscription():
    hub = LiveHub()
    bounds = parse_bounds(BBOX)
    payload = json.dumps({"dumpId": str(uuid4()), "lat": LAT, "lng": LNG})

    with hub.open_subscription(bounds) as slow, hub.open_subscription(bounds) as fast:
        for _ in range(MAX_QUEUED_FRAME_COUNT + 1):
            hub.broadcast_change(payload)
            fast.frames.get_nowait()

    assert (slow.cancel_scope.cancel_called, fast.cancel_scope.cancel_called) == (True, False)


async def test_first_tile_request_after_lost_connections_succeeds(client, database):
    await client.get("/tiles/0/0/0")
    terminate_other_connections(database)

    assert (await client.get("/tiles/0/0/0")).status_code == 200
