from datetime import datetime
from uuid import UUID

from pydantic import Field

from greenpin.enums import DumpSize, DumpStatus, EventKind, WasteType
from greenpin.photos.schemas import EventPhoto, ThumbnailModel
from greenpin.schemas import ApiModel, Page


class PublicDump(ThumbnailModel):
    """The columns of a dump that anyone may read."""

    id: UUID
    lat: float
    lng: float
    accuracy_m: float | None
    place_name: str | None
    country_code: str | None
    status: DumpStatus
    size: DumpSize
    types: list[WasteType]
    note: str | None
    anonymous: bool
    created_at: datetime
    updated_at: datetime = Field(description="When the server received the latest change")
    last_event_at: datetime = Field(description="createdAt of the latest event")
    cleaned_at: datetime | None


class DumpListItem(PublicDump):
    distance_m: float | None = Field(default=None, description="From the request's lat and lng")


class DumpPage(Page[DumpListItem]):
    pass


class PublicEvent(ApiModel):
    id: UUID
    kind: EventKind
    created_at: datetime
    note: str | None
    author_name: str | None
    author_key: str | None = Field(description="An opaque, stable key of a named author")
    can_delete: bool
    photos: list[EventPhoto]


class DumpDetail(PublicDump):
    events: list[PublicEvent] = Field(description="Oldest first")
