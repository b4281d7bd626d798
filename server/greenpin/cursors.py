"""Opaque keyset cursors: the sort value and id of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, FiniteFloat, TypeAdapter
from pydantic_core import to_json

from greenpin.errors import ApiError
from greenpin.schemas import PAGE_SIZE

KeyT = TypeVar("KeyT")

# The extra row tells whether another page follows.
PAGE_QUERY_LIMIT = PAGE_SIZE + 1
TIME_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])
DISTANCE_KEY_ADAPTER = TypeAdapter(tuple[FiniteFloat, UUID])


def build_page_fields(rows: Sequence[Mapping[Any, Any]], *, sort_column: str) -> dict[str, object]:
    """Returns the fields of a Page. The query of rows must have the limit PAGE_QUERY_LIMIT."""
    items = rows[:PAGE_SIZE]
    has_next_page = len(rows) > PAGE_SIZE
    next_cursor = encode_cursor(items[-1][sort_column], items[-1]["id"]) if has_next_page else None
    return {"items": items, "next_cursor": next_cursor}


def encode_cursor(sort_value: datetime | float, row_id: UUID) -> str:
    return urlsafe_b64encode(to_json((sort_value, row_id))).decode().rstrip("=")


def decode_time_cursor(cursor: str) -> tuple[datetime, UUID]:
    return decode_cursor(cursor, TIME_KEY_ADAPTER)


def decode_distance_cursor(cursor: str) -> tuple[float, UUID]:
    return decode_cursor(cursor, DISTANCE_KEY_ADAPTER)


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    padding = "=" * (-len(cursor) % 4)
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor + padding), strict=True)
    except ValueError:
        message = "cursor: must be the nextCursor of an earlier page in the same sort order"
        raise ApiError(422, "invalid_request", message) from None
