"""The parameters and resources of Open311 GeoReport v2, whose names are snake_case."""

import re
from datetime import UTC, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field, model_validator

from greenpin.bounds import BoundsField
from greenpin.search.parameters import CommaSeparated, CountryCode, QueryModel, Timestamp

MAX_PAGE_SIZE = 1000
# Bounds the cost of OFFSET, which reads every row that it skips.
MAX_PAGED_ROW_COUNT = 100_000
# The default range starts 90 days before end_date, which must not underflow.
MIN_END_DATE = datetime(1900, 1, 1, tzinfo=UTC)
DATE_PATTERN = re.compile(r"\d{4}-?\d\d-?\d\d")


def extend_date_to_last_second(text: str) -> str:
    return f"{text}T23:59:59" if DATE_PATTERN.fullmatch(text) else text


def truncate_to_second(timestamp: datetime) -> datetime:
    return timestamp.replace(microsecond=0)


RequestStatus = Literal["open", "closed"]
EndDate = Annotated[Timestamp, Field(ge=MIN_END_DATE), BeforeValidator(extend_date_to_last_second)]
FeedTimestamp = Annotated[datetime, AfterValidator(truncate_to_second)]


class ServiceRequestQuery(QueryModel):
    service_request_id: Annotated[list[UUID], CommaSeparated] = Field(
        default=[], max_length=MAX_PAGE_SIZE
    )
    service_code: Annotated[list[str], CommaSeparated] = Field(default=[])
    status: Annotated[list[RequestStatus], CommaSeparated] = Field(default=[])
    start_date: Timestamp | None = None
    end_date: EndDate | None = None
    updated_after: Timestamp | None = None
    page: int = Field(default=1, ge=1)
    page_size: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    bbox: BoundsField | None = None
    country: CountryCode | None = None

    @model_validator(mode="after")
    def reject_reversed_dates(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError("start_date must not be later than end_date")
        return self

    @model_validator(mode="after")
    def limit_page_offset(self) -> Self:
        if self.page * self.page_size > MAX_PAGED_ROW_COUNT:
            raise ValueError(
                f"page times page_size must be at most {MAX_PAGED_ROW_COUNT}; "
                "narrow start_date and end_date to read older requests"
            )
        return self


class ServiceRequest(BaseModel):
    """Has every field of the standard. Those that default to None are unknown to Greenpin."""

    service_request_id: UUID
    status: RequestStatus
    status_notes: None = None
    service_name: str
    service_code: str
    description: str | None
    agency_responsible: None = None
    service_notice: None = None
    requested_datetime: FeedTimestamp
    updated_datetime: FeedTimestamp
    expected_datetime: None = None
    address: str | None
    address_id: None = None
    zipcode: None = None
    lat: float
    long: float
    media_url: str | None
