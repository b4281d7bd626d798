from uuid import UUID

from pydantic import Field

from greenpin.enums import DumpStatus
from greenpin.schemas import ApiModel


class TilePoint(ApiModel):
    lat: float
    lng: float
    status: DumpStatus
    dump_count: int
    dump_id: UUID | None = Field(description="Set when dumpCount is 1")


class Tile(ApiModel):
    points: list[TilePoint]
