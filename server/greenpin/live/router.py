"""WebSocket /live.

The client sends {"bbox": "west,south,east,north"} whenever its area changes, and receives
{dumpId, lat, lng} for each change inside it. The text frame "ping" is answered with "pong".
"""

from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from greenpin.bounds import BoundsField, parse_bounds
from greenpin.live.hub import LiveHub, Subscription
from greenpin.schemas import ApiModel

router = APIRouter()

LISTENER_TIMEOUT_SECONDS = 3
CLOSE_TIMEOUT_SECONDS = 1
INVALID_FRAME_REASON = 'a frame must be ping or {"bbox": "west,south,east,north"}'


class AreaFrame(ApiModel):
    bbox: BoundsField


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, bbox: str | None = None) -> None:
    try:
        bounds = parse_bounds(bbox) if bbox else None
    except ValueError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, str(error)) from error

    hub: LiveHub = websocket.app.state.live_hub
    with anyio.move_on_after(LISTENER_TIMEOUT_SECONDS):
        await hub.listening.wait()
    if not hub.listening.is_set():
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER, "the database is unavailable")
        return

    try:
        with hub.open_subscription(bounds) as subscription:
            await websocket.accept()
            await exchange_frames(websocket, subscription)
    except* WebSocketDisconnect:
        pass
    except* ValidationError:
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION, INVALID_FRAME_REASON)
    else:
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER, "changes may be missing")


async def exchange_frames(websocket: WebSocket, subscription: Subscription) -> None:
    """Returns when the subscription is cancelled."""
    with subscription.cancel_scope:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(send_frames, websocket, subscription)
            await receive_frames(websocket, subscription)


async def send_frames(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        await websocket.send_text(await subscription.frames.get())


async def receive_frames(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        text = message.get("text") or ""
        if text == "ping":
            subscription.enqueue_frame("pong")
        else:
            subscription.bounds = AreaFrame.model_validate_json(text).bbox


async def close_socket(websocket: WebSocket, code: int, reason: str) -> None:
    # A client that has stopped reading blocks the close frame too.
    with anyio.move_on_after(CLOSE_TIMEOUT_SECONDS), suppress(WebSocketDisconnect):
        await websocket.close(code, reason)
