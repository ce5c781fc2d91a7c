from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    redis_url: str
    # Prefix of every key, channel and queue, so that deployments can share one Redis.
    redis_namespace: str = "haulbook"
    secret_key: SecretStr = Field(min_length=32)
    # A directory or any fsspec URL, such as s3://bucket/prefix.
    storage_url: str
    cors_origins: list[str] = []
    cors_origin_regex: str | None = None
