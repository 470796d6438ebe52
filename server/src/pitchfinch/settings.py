"""Environment settings, split so that each command requires only the variables it uses."""

from typing import Annotated, TypeVar

from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

DEFAULT_POOL_SIZE = 30


class SettingsError(Exception):
    """A required environment variable is missing or invalid."""


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class AiSettings(EnvironmentSettings):
    ai_base_url: HttpUrl
    ai_api_key: SecretStr | None = None
    ai_model: str


class AppSettings(DatabaseSettings):
    """The settings that `create_app` reads."""

    session_secret: SecretStr = Field(min_length=32)
    # A job holds one connection and sends its heartbeats on another.
    database_pool_size: int = Field(default=DEFAULT_POOL_SIZE, ge=2)


class ProductionSettings(AppSettings, AiSettings):
    google_client_ids: Annotated[list[str], NoDecode] = Field(min_length=1)

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str) -> list[str]:
        return [client_id.strip() for client_id in value.split(",") if client_id.strip()]


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment.

    The error names every invalid variable and omits its value, which may be a secret.
    """
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SettingsError("\n".join(["Invalid environment variables:", *lines])) from None
