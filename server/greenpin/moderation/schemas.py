from typing import Annotated

from pydantic import BeforeValidator, Field

from greenpin.schemas import ApiModel, normalize_text

MAX_REASON_LENGTH = 500


class FlagRequest(ApiModel):
    reason: Annotated[
        str, Field(min_length=1, max_length=MAX_REASON_LENGTH), BeforeValidator(normalize_text)
    ] = Field(description="The app sends not_a_dump, personal_data, offensive, spam or other")
