from ipaddress import ip_network
from typing import Literal

from pydantic import Field, HttpUrl, IPvAnyNetwork, NameEmail, SecretStr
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
    # Addresses or networks of the reverse proxies whose X-Forwarded-For header is believed.
    trusted_proxies: list[IPvAnyNetwork] = [ip_network("127.0.0.1"), ip_network("::1")]
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    cors_origins: list[str] = []
    cors_origin_regex: str | None = None
    ping_retention_days: int = Field(default=30, ge=1)
    # Without it, routing responds with routing_not_configured.
    valhalla_url: HttpUrl | None = None
    # Hosts that integrations may call although they are private or use plain HTTP.
    integration_allowed_hosts: list[str] = []

    # Only the worker sends mail. It needs smtp_host and mail_from.
    smtp_host: str | None = None
    # Defaults to 587 for starttls, 465 for tls and 25 for none.
    smtp_port: int | None = Field(default=None, ge=1, le=65_535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: NameEmail | None = None
