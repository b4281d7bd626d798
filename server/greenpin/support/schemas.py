from typing import Annotated

from pydantic import BeforeValidator, Field

from greenpin.mail.addresses import OptionalEmailAddress
from greenpin.schemas import ApiModel, normalize_text

MAX_MESSAGE_LENGTH = 5000


class SupportRequest(ApiModel):
    message: Annotated[
        str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH), BeforeValidator(normalize_text)
    ]
    email: OptionalEmailAddress = Field(default=None, description="The address for a reply")
