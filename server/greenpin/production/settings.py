"""Production settings, which refuse the values that are safe only in development."""

import re
from typing import Annotated, Literal, Self
from urllib.parse import urlsplit

from pydantic import (
    DirectoryPath,
    Field,
    IPvAnyNetwork,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import NoDecode

from greenpin.config import Settings
from greenpin.mail.addresses import EmailAddress

MIN_SECRET_KEY_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_PATTERN = re.compile(
    r"(change|replace).?(me|this)|placeholder|development|example", re.IGNORECASE
)


class ProductionSettings(Settings):
    photo_directory: DirectoryPath
    support_email: EmailAddress
    mail_from: EmailAddress
    smtp_host: str
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    # None selects the standard port of smtp_security: 587, 465 or 25.
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    facebook_app_id: str | None = Field(default=None, pattern=r"^[0-9]+$")
    facebook_app_secret: SecretStr | None = None
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, Field(default="127.0.0.1,::1")]

    @field_validator("secret_key", "smtp_password", "facebook_app_secret")
    @classmethod
    def reject_placeholder(cls, secret: SecretStr | None) -> SecretStr | None:
        if secret and PLACEHOLDER_PATTERN.search(secret.get_secret_value()):
            raise ValueError("must not be a placeholder")
        return secret

    @field_validator("secret_key")
    @classmethod
    def require_random_key(cls, secret_key: SecretStr) -> SecretStr:
        key = secret_key.get_secret_value()
        if len(key) < MIN_SECRET_KEY_LENGTH or len(set(key)) < MIN_DISTINCT_CHARACTER_COUNT:
            raise ValueError(f"must be at least {MIN_SECRET_KEY_LENGTH} random characters")
        return secret_key

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: str) -> str:
        parts = urlsplit(public_url)
        if parts.scheme != "https" or not parts.hostname or parts.query or parts.fragment:
            raise ValueError(f"must have the form https://HOST, received {public_url!r}")
        return public_url

    @field_validator("redis_url")
    @classmethod
    def require_redis(cls, redis_url: str | None) -> str | None:
        if redis_url and not redis_url.startswith(("redis://", "rediss://")):
            raise ValueError("must start with redis:// or rediss://")
        return redis_url

    @field_validator("photo_directory")
    @classmethod
    def require_absolute_path(cls, photo_directory: DirectoryPath) -> DirectoryPath:
        if not photo_directory.is_absolute():
            raise ValueError(f"must be an absolute path, received '{photo_directory}'")
        return photo_directory

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_networks(cls, networks: str) -> list[str]:
        return networks.replace(",", " ").split()

    @model_validator(mode="after")
    def require_complete_credentials(self) -> Self:
        if bool(self.smtp_username) != bool(self.smtp_password):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if bool(self.facebook_app_id) != bool(self.facebook_app_secret):
            raise ValueError("FACEBOOK_APP_ID and FACEBOOK_APP_SECRET must be set together")
        return self
