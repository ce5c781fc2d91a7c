from dataclasses import dataclass

from redis import Redis
from sqlalchemy import Engine

from haulbook.core.clock import Clock
from haulbook.core.connections import create_database_engine, create_redis_client
from haulbook.core.errors import ConfigurationError
from haulbook.core.models import load_metadata
from haulbook.core.outbound import OutboundClient
from haulbook.core.rate_limits import RateLimiter
from haulbook.core.storage import FileStorage
from haulbook.mail.sender import MailSender, SmtpSender
from haulbook.routing.provider import RouteProvider
from haulbook.routing.valhalla import ValhallaProvider
from haulbook.settings import Settings


@dataclass(frozen=True)
class Resources:
    """The collaborators of one process. The API, the worker and the CLI all receive them."""

    settings: Settings
    clock: Clock
    engine: Engine
    redis: Redis
    storage: FileStorage
    rate_limiter: RateLimiter
    outbound: OutboundClient
    mail_sender: MailSender
    route_provider: RouteProvider

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()


def create_resources(
    settings: Settings,
    *,
    clock: Clock,
    mail_sender: MailSender | None = None,
    route_provider: RouteProvider | None = None,
) -> Resources:
    """Build the collaborators. No connection is opened until its first use."""
    load_metadata()
    redis = create_redis_client(settings.redis_url)
    return Resources(
        settings=settings,
        clock=clock,
        engine=create_database_engine(settings.database_url),
        redis=redis,
        storage=_create_storage(settings.storage_url),
        outbound=OutboundClient(allowed_hosts=settings.integration_allowed_hosts),
        rate_limiter=RateLimiter(redis, namespace=settings.redis_namespace),
        mail_sender=mail_sender or SmtpSender(settings),
        route_provider=route_provider or ValhallaProvider(settings.valhalla_url),
    )


def _create_storage(storage_url: str) -> FileStorage:
    try:
        return FileStorage(storage_url)
    except (ImportError, ValueError) as error:
        raise ConfigurationError(
            f"STORAGE_URL must be a directory, or an s3:// URL with the s3 extra. ({error})"
        ) from error
