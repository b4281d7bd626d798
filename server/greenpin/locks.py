"""PostgreSQL advisory locks, held until the transaction ends.

To avoid deadlocks, every writer locks in this order: the lock spaces in ascending order, then
the dump row, then the map cells.
"""

import zlib
from enum import IntEnum

from sqlalchemy import Integer, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession


class LockSpace(IntEnum):
    CALLER = 1
    ACTION = 2
    LATITUDE_BAND = 3


def derive_lock_key(identifier: bytes) -> int:
    """Maps identifier to a signed 32-bit key. A collision only serializes two writers."""
    return zlib.crc32(identifier) - 2**31


async def acquire_lock(session: AsyncSession, *, space: LockSpace, key: int) -> None:
    await session.execute(
        select(func.pg_advisory_xact_lock(cast(space.value, Integer), cast(key, Integer)))
    )
