"""Field types for query parameters, which people also type into a browser or a GIS tool."""

import re
from datetime import UTC, datetime
from typing import Annotated

from babel import Locale
from pydantic import AfterValidator, BaseModel, BeforeValidator, model_validator

# CLDR's two-letter territories that are groupings, pseudo-locales or "unknown".
NON_COUNTRY_CODES = {"EU", "EZ", "QO", "UN", "XA", "XB", "ZZ"}
COUNTRY_CODES = {
    code
    for code in map(str, Locale("en").territories)
    if code.isalpha() and code not in NON_COUNTRY_CODES
}

# A query string decodes the unescaped "+" of a UTC offset as a space.
SPACE_BEFORE_OFFSET = re.compile(r"(:[\d.]+) (\d\d(?::?\d\d)?)$")


class QueryModel(BaseModel):
    @model_validator(mode="before")
    @classmethod
    def remove_empty_parameters(cls, parameters: dict[str, object]) -> dict[str, object]:
        trimmed_parameters = {
            name: value.strip() if isinstance(value, str) else value
            for name, value in parameters.items()
        }
        return {name: value for name, value in trimmed_parameters.items() if value != ""}


def split_at_commas(values: list[str]) -> list[str]:
    """Flattens repeated and comma-separated values into distinct lower-case items."""
    items = (item.strip().lower() for value in values for item in value.split(","))
    return list(dict.fromkeys(item for item in items if item))


def parse_country_code(text: str) -> str:
    if text.upper() not in COUNTRY_CODES:
        raise ValueError(f"must be an ISO 3166-1 alpha-2 code such as SK, received {text!r:.40}")
    return text.upper()


def parse_timestamp(text: str) -> datetime:
    """Parses an ISO 8601 date or time. One without an offset is in UTC."""
    try:
        timestamp = datetime.fromisoformat(SPACE_BEFORE_OFFSET.sub(r"\1+\2", text.upper()))
        return timestamp.replace(tzinfo=timestamp.tzinfo or UTC).astimezone(UTC)
    except (ValueError, OverflowError):
        raise ValueError(
            f"must be an ISO 8601 time such as 2027-01-15T00:00:00+01:00, received {text!r:.40}"
        ) from None


CommaSeparated = BeforeValidator(split_at_commas)
CaseInsensitive = BeforeValidator(lambda text: text.lower())
CountryCode = Annotated[str, AfterValidator(parse_country_code)]
Timestamp = Annotated[datetime, BeforeValidator(parse_timestamp)]
