from typing import Annotated, Literal

from pydantic import Field

from greenpin.search.parameters import CaseInsensitive
from greenpin.search.schemas import FilterQuery

Delimiter = Literal["comma", "semicolon"]


class CsvQuery(FilterQuery):
    delimiter: Annotated[Delimiter, CaseInsensitive] = Field(
        default="comma", description="semicolon also writes numbers with a decimal comma"
    )
