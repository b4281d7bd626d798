"""Per-IP request limits, counted in Redis, or in the process while Redis is absent."""

from functools import partial
from ipaddress import IPv6Address, IPv6Network
from typing import Any

from anyio import CapacityLimiter, to_thread
from fastapi import Request, params
from slowapi import Limiter
from slowapi.errors import RateLimitExceeded
from slowapi.util import get_remote_address

from greenpin.callers import hash_identifier
from greenpin.config import Settings
from greenpin.errors import LimitReachedError

WINDOW_SECONDS = 300
# Requests per window. Each leaves room for a school class of 30 behind one address.
REQUEST_LIMITS = {
    "sign_in": 150,
    "photos": 600,
    "actions": 600,
    "search": 3000,
    "open311": 300,
    "exports": 60,
    "flags": 60,
    "support": 30,
}
REDIS_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 0.25, "socket_timeout": 0.25}


def get_client_network(request: Request) -> str:
    """An IPv6 subscriber controls a whole /64, so it counts as one address."""
    host = get_remote_address(request)
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def hash_client_network(request: Request, *, settings: Settings) -> str:
    """slowapi logs this key and stores it in Redis, so it must not be the address itself."""
    return hash_identifier("network", get_client_network(request), settings).hex()


class IpRateLimiter:
    def __init__(self, settings: Settings) -> None:
        self.limiter = Limiter(
            key_func=partial(hash_client_network, settings=settings),
            key_style="endpoint",
            storage_uri=settings.redis_url,
            storage_options=dict(REDIS_OPTIONS),
            in_memory_fallback_enabled=True,
            enabled=settings.ip_rate_limit_enabled,
        )
        # slowapi blocks on Redis, and its switch to the in-memory fallback is not thread-safe.
        self.thread_limiter = CapacityLimiter(1)

    def build_dependencies(self, limit_name: str, *methods: str) -> list[params.Depends]:
        """Returns router dependencies that count its requests of these methods under limit_name."""

        def count_request(request: Request) -> None:
            """slowapi's decorator does the counting, under this function's name."""

        count_request.__name__ = limit_name
        limit = f"{REQUEST_LIMITS[limit_name]} per {WINDOW_SECONDS} seconds"
        count_within_limit = self.limiter.limit(limit)(count_request)

        async def check_ip_limit(request: Request) -> None:
            if request.method not in methods:
                return
            try:
                await to_thread.run_sync(count_within_limit, request, limiter=self.thread_limiter)
            except RateLimitExceeded as error:
                raise LimitReachedError(WINDOW_SECONDS) from error

        return [params.Depends(check_ip_limit)] if self.limiter.enabled else []
