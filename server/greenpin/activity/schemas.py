from datetime import datetime
from uuid import UUID

from pydantic import Field

from greenpin.enums import DumpStatus, EventKind
from greenpin.photos.schemas import ThumbnailModel
from greenpin.schemas import Page


class ActivityItem(ThumbnailModel):
    id: UUID = Field(description="The event's id")
    local_id: UUID = Field(description="The localId of the action that created the event")
    kind: EventKind
    merged: bool
    anonymous: bool
    created_at: datetime
    dump_id: UUID
    dump_status: DumpStatus
    place_name: str | None
    lat: float
    lng: float


class ActivityPage(Page[ActivityItem]):
    pass
