from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.exc import ArgumentError, OperationalError

from haulbook.core.errors import ConfigurationError

MAX_REQUEST_SESSIONS = 16
MAX_SOCKET_SESSIONS = 4
DATABASE_CONNECT_TIMEOUT_SECONDS = 5
REDIS_TIMEOUT_SECONDS = 1
SESSION_SETTINGS = {
    "timezone": "UTC",
    # Compiling a statement takes longer than running any of the server's statements.
    "jit": "off",
    # The default of 4 models a spinning disk, and prefers scanning a table's history to an index.
    "random_page_cost": "1.1",
}


def create_database_engine(database_url: str) -> Engine:
    try:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
    except (ArgumentError, ValueError) as error:
        raise ConfigurationError("DATABASE_URL must be a postgresql:// URL.") from error
    return create_engine(
        url,
        pool_size=MAX_REQUEST_SESSIONS,
        max_overflow=MAX_SOCKET_SESSIONS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
        },
    )


def create_redis_client(redis_url: str) -> Redis:
    """Return a client that fails fast, because requests must succeed while Redis is down."""
    try:
        return Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )
    except ValueError as error:
        raise ConfigurationError("REDIS_URL must be a redis:// or rediss:// URL.") from error


def check_database(engine: Engine) -> None:
    try:
        engine.connect().close()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise ConfigurationError(
            f"Cannot connect to PostgreSQL. Start it, or correct DATABASE_URL. ({reason})"
        ) from error


def check_redis(client: Redis) -> None:
    try:
        client.ping()
    except RedisError as error:
        raise ConfigurationError(
            f"Cannot connect to Redis. Start it, or correct REDIS_URL. ({error})"
        ) from error
