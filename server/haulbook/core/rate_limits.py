from contextlib import suppress

from limits import RateLimitItem
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from haulbook.core.errors import RateLimitedError


class RateLimiter:
    """Counts attempts in Redis, and in this process's memory while Redis is unreachable."""

    def __init__(self, redis: Redis, *, namespace: str) -> None:
        # The URI only selects the storage type: connections come from the pool.
        storage = RedisStorage(
            "redis://", key_prefix=f"{namespace}:limits", connection_pool=redis.connection_pool
        )
        self._shared = FixedWindowRateLimiter(storage)
        self._fallback = FixedWindowRateLimiter(MemoryStorage())

    def check_limit(self, limit: RateLimitItem, *key: str) -> None:
        """Raise `RateLimitedError` when `key` has used all of `limit`."""
        is_allowed = self._fallback.test(limit, *key)
        with suppress(RedisError):
            is_allowed = is_allowed and self._shared.test(limit, *key)
        if not is_allowed:
            raise RateLimitedError(f"Attempts are limited to {limit}")

    def record_attempt(self, limit: RateLimitItem, *key: str) -> None:
        try:
            self._shared.hit(limit, *key)
        except RedisError:
            self._fallback.hit(limit, *key)
