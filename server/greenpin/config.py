"""Settings that every entry point needs, read from environment variables."""

from pathlib import Path

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    secret_key: SecretStr
    public_url: str
    photo_directory: Path
    support_email: str
    ip_rate_limit_enabled: bool = True
    redis_url: str | None = None

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
