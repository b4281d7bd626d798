from datetime import UTC, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator, model_validator

from greenpin.enums import BadgeCode, DumpSize, WasteType
from greenpin.schemas import ApiModel, Latitude, Longitude, Note, PlaceName
from greenpin.tiles.cells import COORDINATE_DECIMALS

MAX_PHOTO_COUNT = 3
MAX_AGE_SECONDS = 30 * 24 * 60 * 60
# The Earth's circumference.
MAX_ACCURACY_M = 40_000_000


class PhotoReference(ApiModel):
    storage_key: str = Field(pattern=r"^[A-Za-z0-9._-]{1,100}$")
    # The bounds exclude values that overflow when converted to UTC.
    taken_at: AwareDatetime = Field(
        gt=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC)
    )


class BaseAction(ApiModel):
    local_id: UUID = Field(description="The idempotency key: a repeat returns the first result")
    anonymous: bool
    photos: list[PhotoReference] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)
    note: Note = None
    age_seconds: float | None = Field(
        default=None, description="The time since Submit, clamped to between 0 and 30 days"
    )

    @field_validator("age_seconds")
    @classmethod
    def clamp_age(cls, age_seconds: float | None) -> float:
        return min(max(age_seconds or 0, 0), MAX_AGE_SECONDS)


class CreateAction(BaseAction):
    kind: Literal["create"]
    lat: Latitude = Field(strict=True)
    lng: Longitude = Field(strict=True)
    size: DumpSize
    types: list[WasteType] = Field(min_length=1, max_length=100)
    accuracy_m: float | None = Field(
        default=None, ge=0, le=MAX_ACCURACY_M, description="Null for a manual pin"
    )
    place_name: PlaceName = None
    dismissed_dump_ids: list[UUID] = Field(
        default_factory=list, max_length=100, description="Dumps not to merge the report into"
    )

    @field_validator("lat", "lng")
    @classmethod
    def round_coordinate(cls, degrees: float) -> float:
        return round(degrees, COORDINATE_DECIMALS)

    @model_validator(mode="after")
    def reject_missing_fix(self) -> Self:
        if self.lat == 0 and self.lng == 0:
            raise ValueError("lat and lng are both 0, which indicates a missing GPS fix")
        return self


class UpdateAction(BaseAction):
    kind: Literal["update"]
    dump_id: UUID


class CleanAction(BaseAction):
    kind: Literal["clean"]
    dump_id: UUID
    photos: list[PhotoReference] = Field(default_factory=list, max_length=MAX_PHOTO_COUNT)


Action = CreateAction | UpdateAction | CleanAction


class ActionResult(ApiModel):
    dump_id: UUID
    event_id: UUID
    merged: bool = Field(description="True if a create was stored as an update of a nearby dump")
    awarded_badges: list[BadgeCode]
