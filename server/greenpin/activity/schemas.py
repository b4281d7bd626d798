from datetime import datetime
from uuid import UUID

from pydantic import Field, computed_field

from greenpin.enums import DumpStatus, EventKind
from greenpin.photos.urls import build_thumbnail_url
from greenpin.schemas import ApiModel, Page


class ActivityItem(ApiModel):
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
    cover_storage_key: str | None = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_url(self) -> str | None:
        """The event's first photo, or else the dump's cover."""
        return build_thumbnail_url(self.cover_storage_key) if self.cover_storage_key else None


class ActivityPage(Page[ActivityItem]):
    pass
