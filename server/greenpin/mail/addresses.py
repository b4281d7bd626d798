"""The field type of an e-mail address: trimmed, lowercase and safe in a mail header."""

from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr

from greenpin.schemas import normalize_text


def normalize_address(address: str) -> str:
    # The email package decodes an RFC 2047 word in an address, and the word can hold line breaks.
    if "=?" in address:
        raise ValueError("an e-mail address must not contain '=?'")
    return address.lower()


def replace_blank_with_none(value: object) -> object:
    return None if normalize_text(value) == "" else value


EmailAddress = Annotated[EmailStr, AfterValidator(normalize_address)]
OptionalEmailAddress = Annotated[EmailAddress | None, BeforeValidator(replace_blank_with_none)]
