"""Settings from `DECKBEAM_*` environment variables and the optional .env file."""

from typing import TypeVar

from pydantic import (
    Field,
    FilePath,
    HttpUrl,
    NonNegativeFloat,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="DECKBEAM_", env_file=".env", env_ignore_empty=True, extra="ignore"
    )


class Settings(EnvironmentSettings):
    # Flask-SQLAlchemy resolves a relative path against the instance directory.
    database_url: str = Field(default="sqlite:///deckbeam.sqlite3", pattern=r"^sqlite:///.")
    trusted_proxy_count: NonNegativeInt = 0

    # The app abandons a request after 60 seconds.
    generation_timeout_seconds: float = Field(default=55, gt=0, lt=60)
    slide_concurrency: PositiveInt = 15
    retry_backoff_seconds: NonNegativeFloat = 0.5

    install_attempt_limit: NonNegativeInt = 20
    address_attempt_limit: NonNegativeInt = 200
    free_tier_attempt_limit: NonNegativeInt = 5000
    subscription_attempt_limit: NonNegativeInt = 150

    application_id: str = "app.deckbeam"
    product_id: str = "deckbeam_pro_monthly"
    app_store_grace_days: NonNegativeInt = 0
    play_store_credentials_file: FilePath | None = None
    play_store_api_url: str = "https://androidpublisher.googleapis.com/androidpublisher/v3"


class ModelSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="DECKBEAM_MODEL_", str_strip_whitespace=True)

    base_url: HttpUrl
    name: str
    api_key: SecretStr
    max_output_tokens: PositiveInt = 4096
    reasoning_effort: str | None = None


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or exit with the name of each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        messages = [
            f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        raise SystemExit("\n  ".join(["Invalid server settings:", *messages])) from None
