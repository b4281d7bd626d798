from datetime import datetime

from pydantic import Field

from greenpin.enums import BadgeCode, BadgeMetric
from greenpin.schemas import ApiModel, Page


class BadgeProgress(ApiModel):
    code: BadgeCode
    metric: BadgeMetric
    threshold: int
    progress: int = Field(description="The account's total for metric; it can exceed threshold")
    awarded_at: datetime | None


class BadgePage(Page[BadgeProgress]):
    pass
