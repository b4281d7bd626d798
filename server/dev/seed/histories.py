"""The description of a demo dump and its events, before they are stored."""

from dataclasses import dataclass
from typing import Literal

from dev.seed.places import Place
from dev.seed.scenes import SCENE_BY_PICTURE
from greenpin.enums import DumpSize, WasteType


@dataclass(frozen=True)
class DemoPhoto:
    picture: str
    # An index into dev.seed.photos.CROP_BOXES; 0 is the whole picture.
    crop_index: int = 0


@dataclass(frozen=True)
class DemoEvent:
    kind: Literal["create", "update", "clean"]
    age_days: float
    # None is a signed-out reporter.
    author_email: str | None
    note: str | None = None
    anonymous: bool = False
    # None selects one photo of the dump's scene.
    photos: list[DemoPhoto] | None = None


@dataclass(frozen=True)
class DemoDump:
    place: Place
    picture: str
    size: DumpSize
    types: list[WasteType]
    events: list[DemoEvent]


def list_event_photos(*, dump: DemoDump, event: DemoEvent) -> list[DemoPhoto]:
    if event.photos is not None:
        return event.photos
    if event.kind == "clean":
        return [DemoPhoto(SCENE_BY_PICTURE[dump.picture].cleaned_picture)]
    return [DemoPhoto(dump.picture, crop_index=1 if event.kind == "update" else 0)]
