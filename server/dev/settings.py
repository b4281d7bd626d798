from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict

from greenpin.config import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevelopmentSettings(Settings):
    """Gives every setting a default, so that development needs no environment variable."""

    model_config = SettingsConfigDict(validate_default=False)

    api_port: int = Field(default=8000, ge=1, le=65535)
    seed_demo_data: bool = True
    database_url: str = "postgresql:///greenpin"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: str = Field(default="")
    photo_directory: Path = SERVER_DIRECTORY / ".photos"
    support_email: str = "support@example.org"

    def model_post_init(self, context: object) -> None:
        self.public_url = self.public_url or f"http://localhost:{self.api_port}"
