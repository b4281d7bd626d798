from pydantic_settings import BaseSettings, SettingsConfigDict


class SeedSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    seed_demo_data: bool = True
