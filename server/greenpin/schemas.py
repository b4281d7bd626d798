"""Base classes and field types for the API's schemas."""

import re
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

PAGE_SIZE = 30
MAX_NOTE_LENGTH = 500
MAX_PLACE_NAME_LENGTH = 200

# Control characters except tab and line feed, lone surrogates and non-characters.
# PostgreSQL rejects NUL and surrogates, and XML 1.0 cannot represent most of the others.
UNPRINTABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff\ufffe\uffff]")

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def normalize_text(value: object) -> object:
    """Unifies line breaks, removes unprintable characters and trims whitespace."""
    if not isinstance(value, str):
        return value
    return UNPRINTABLE_CHARACTERS.sub("", "\n".join(value.splitlines())).strip()


def replace_empty_with_none(text: str | None) -> str | None:
    return text or None


Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Note = Annotated[
    Annotated[str, Field(max_length=MAX_NOTE_LENGTH)] | None,
    BeforeValidator(normalize_text),
    AfterValidator(replace_empty_with_none),
]
PlaceName = Annotated[
    Annotated[str, Field(max_length=MAX_PLACE_NAME_LENGTH)] | None,
    BeforeValidator(normalize_text),
    AfterValidator(replace_empty_with_none),
]
