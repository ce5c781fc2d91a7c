from redis import Redis, RedisError

from haulbook.core.context import Transaction
from haulbook.core.errors import ServiceUnavailableError
from haulbook.health.schemas import HealthStatus
from haulbook.migrations.revisions import is_schema_current


def check_health(transaction: Transaction) -> HealthStatus:
    if not is_schema_current(transaction.session.connection()):
        raise ServiceUnavailableError("The database is not at this release's migration")
    return HealthStatus(is_redis_available=_is_redis_available(transaction.resources.redis))


def _is_redis_available(redis: Redis) -> bool:
    try:
        redis.ping()
    except RedisError:
        return False
    return True
