"""Page URLs, relative to the API's address."""

from uuid import UUID


def build_share_url(dump_id: UUID | str) -> str:
    return f"/share/{dump_id}"
