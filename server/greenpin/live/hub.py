"""Distributes the notifications of one LISTEN connection to the process's WebSockets."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from anyio import CancelScope

from greenpin.bounds import Bounds
from greenpin.live.notifications import DUMP_CHANGE_CHANNEL, DumpChange

logger = logging.getLogger(__name__)

MAX_QUEUED_FRAME_COUNT = 256
RECONNECT_DELAY_SECONDS = 1


class Subscription:
    def __init__(self, bounds: Bounds | None) -> None:
        self.bounds = bounds
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        # Cancelled when the client has missed a change, so that it reconnects and refetches.
        self.cancel_scope = CancelScope()

    def enqueue_frame(self, frame: str) -> None:
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.cancel_scope.cancel()


class LiveHub:
    def __init__(self) -> None:
        self.subscriptions: set[Subscription] = set()
        self.listening = asyncio.Event()

    @contextmanager
    def open_subscription(self, bounds: Bounds | None) -> Iterator[Subscription]:
        subscription = Subscription(bounds)
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.remove(subscription)

    def broadcast_change(self, payload: str) -> None:
        change = DumpChange.model_validate_json(payload)
        for subscription in self.subscriptions:
            bounds = subscription.bounds
            if bounds and bounds.contains_point(lat=change.lat, lng=change.lng):
                subscription.enqueue_frame(payload)

    async def run_listener(self, database_url: str) -> None:
        """Runs until it is cancelled, and reconnects after any failure."""
        while True:
            try:
                await self.relay_notifications(database_url)
            except Exception as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
            self.listening.clear()
            for subscription in self.subscriptions:
                subscription.cancel_scope.cancel()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_notifications(self, database_url: str) -> None:
        async with await psycopg.AsyncConnection.connect(
            database_url,
            autocommit=True,
            connect_timeout=5,
            # The connection never writes, so only keepalives detect a lost peer: 30 + 3 * 10 s.
            keepalives_idle=30,
            keepalives_interval=10,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {DUMP_CHANGE_CHANNEL}")
            self.listening.set()
            async for notification in connection.notifies():
                self.broadcast_change(notification.payload)
