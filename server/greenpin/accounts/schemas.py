import re
import unicodedata
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, model_validator

from greenpin.enums import AuthProvider
from greenpin.languages import DEFAULT_LANGUAGE
from greenpin.mail.addresses import EmailAddress
from greenpin.schemas import ApiModel, normalize_text

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 40
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_single_line(value: object) -> object:
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def normalize_reset_code(code: str) -> str:
    """Converts full-width digits to ASCII and removes spaces and punctuation."""
    return re.sub(r"\W", "", unicodedata.normalize("NFKC", code))


DisplayName = Annotated[
    str,
    Field(min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH),
    BeforeValidator(normalize_single_line),
]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
Locale = Annotated[str, Field(max_length=35, pattern=r"^[A-Za-z]{2,8}([-_][A-Za-z0-9]{1,8})*$")]
FacebookCredential = Annotated[str, Field(min_length=1, max_length=8192)]


class SignupRequest(ApiModel):
    email: EmailAddress
    password: NewPassword
    display_name: DisplayName
    locale: Locale = DEFAULT_LANGUAGE


class LoginRequest(ApiModel):
    email: EmailAddress
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class ResetRequest(ApiModel):
    email: EmailAddress


class ResetConfirmation(ApiModel):
    email: EmailAddress
    code: Annotated[
        str,
        Field(max_length=40, description="6 digits; spaces and hyphens are ignored"),
        AfterValidator(normalize_reset_code),
    ]
    password: NewPassword


class FacebookLoginRequest(ApiModel):
    access_token: FacebookCredential | None = None
    id_token: FacebookCredential | None = Field(default=None, description="From Limited Login")
    nonce: FacebookCredential | None = Field(default=None, description="Required with idToken")
    locale: Locale | None = Field(default=None, description="Applies to a new account only")

    @model_validator(mode="after")
    def require_one_token(self) -> Self:
        if (self.access_token is None) == (self.id_token is None):
            raise ValueError("exactly one of accessToken and idToken is required")
        if self.id_token and not self.nonce:
            raise ValueError("nonce is required with idToken")
        return self


class AccountUpdate(ApiModel):
    """A field that is missing or null keeps its value."""

    display_name: DisplayName | None = None
    locale: Locale | None = None


class Account(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    auth_provider: AuthProvider
    locale: str
    created_at: datetime


class AuthSession(ApiModel):
    token: str = Field(description="A bearer token that is valid for 30 days")
    user: Account
