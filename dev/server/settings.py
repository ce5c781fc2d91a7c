import os
from pathlib import Path

from haulbook.core.connections import create_database_engine
from haulbook.core.errors import ConfigurationError
from haulbook.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost/haulbook_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"
SECRET_KEY = "haulbook-development-key-not-a-secret"
LOOPBACK_ORIGINS = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def load_settings() -> Settings:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL,
        redis_namespace=get_database_name(database_url),
        secret_key=SECRET_KEY,
        storage_url=str(get_data_directory(database_url) / "storage"),
        cors_origin_regex=LOOPBACK_ORIGINS,
    )


def get_database_name(database_url: str) -> str:
    name = create_database_engine(database_url).url.database or ""
    # The name becomes a directory that --reset deletes.
    if not name.replace("-", "_").isidentifier():
        raise ConfigurationError(f"DATABASE_URL must end in a plain database name, got {name!r}.")
    return name


def get_data_directory(database_url: str) -> Path:
    return Path(__file__).parents[1] / ".data" / get_database_name(database_url)
