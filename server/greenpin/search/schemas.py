from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from greenpin.bounds import BoundsField
from greenpin.enums import DumpSize, DumpStatus, WasteType
from greenpin.schemas import ApiModel, Latitude, Longitude
from greenpin.search.filters import DumpFilter
from greenpin.search.parameters import (
    CaseInsensitive,
    CommaSeparated,
    CountryCode,
    QueryModel,
    Timestamp,
)

MAX_EXPORT_ROW_COUNT = 10_000


class FilterQuery(ApiModel, QueryModel):
    """The filter parameters of the list, the summary and the exports."""

    bbox: BoundsField | None = Field(
        default=None, description="west,south,east,north; west > east crosses the antimeridian"
    )
    status: Annotated[Literal["all", "reported", "cleaned"], CaseInsensitive] = "all"
    country: CountryCode | None = Field(default=None, description="ISO 3166-1 alpha-2")
    types: Annotated[list[WasteType], CommaSeparated] = Field(
        default=[], description="Any of; comma-separated or repeated"
    )
    sizes: Annotated[list[DumpSize], CommaSeparated] = Field(
        default=[], description="Any of; comma-separated or repeated"
    )
    created_from: Timestamp | None = Field(default=None, description="Inclusive")
    created_before: Timestamp | None = Field(default=None, description="Exclusive")

    @model_validator(mode="after")
    def reject_empty_time_range(self) -> Self:
        if self.created_from and self.created_before and self.created_from >= self.created_before:
            raise ValueError("createdFrom must precede createdBefore, which is exclusive")
        return self

    def build_filter(self) -> DumpFilter:
        return DumpFilter(
            bounds=self.bbox,
            statuses=[] if self.status == "all" else [DumpStatus(self.status)],
            country_code=self.country,
            types=self.types,
            sizes=self.sizes,
            created_from=self.created_from,
            created_before=self.created_before,
        )


class ListQuery(FilterQuery):
    sort: Annotated[Literal["date", "distance"], CaseInsensitive] = Field(
        default="date", description="Newest first, or nearest to lat and lng first"
    )
    lat: Latitude | None = None
    lng: Longitude | None = None
    cursor: str | None = Field(default=None, description="nextCursor of the previous page")

    @model_validator(mode="after")
    def require_complete_origin(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        if self.sort == "distance" and self.lat is None:
            raise ValueError("sort=distance requires lat and lng")
        return self


class DumpSummary(ApiModel):
    total_count: int = Field(description="Counting stops at 10,001")
    exceeds_limit: bool = Field(
        description="True if more than 10,000 dumps match; every count is then a lower bound"
    )
    status_counts: dict[DumpStatus, int] = Field(description="Has every status")
    type_counts: dict[WasteType, int] = Field(description="Has every waste type")
