from pydantic import Field, computed_field

from greenpin.photos.urls import build_thumbnail_url
from greenpin.schemas import ApiModel


class UploadedPhoto(ApiModel):
    storage_key: str
    width: int
    height: int


class EventPhoto(ApiModel):
    url: str
    thumbnail_url: str
    width: int
    height: int


class ThumbnailModel(ApiModel):
    """A base class that serializes the column cover_storage_key as thumbnailUrl."""

    cover_storage_key: str | None = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_url(self) -> str | None:
        """An event's first photo, or else that of the dump's latest event that has photos."""
        return build_thumbnail_url(self.cover_storage_key) if self.cover_storage_key else None
