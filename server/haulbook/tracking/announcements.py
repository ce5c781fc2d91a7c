"""Throttles `positions` events, since each one makes every open Live Map refetch the fleet."""

import logging
from threading import Timer
from uuid import UUID

from redis import RedisError

from haulbook.core.resources import Resources
from haulbook.events.messages import ResourceChanged, publish_events

logger = logging.getLogger(__name__)

ANNOUNCEMENT_INTERVAL_SECONDS = 20

# Operators for which this process has a timer running. Their pings need no call to Redis.
_deferred_operator_ids: set[UUID] = set()


def announce_positions(resources: Resources, operator_id: UUID) -> None:
    """Publish a committed change now, or when the interval of the operator's last event ends.

    If this process exits first, the next ping or the Live Map's own polling shows the change.
    """
    if is_announcement_deferred(operator_id):
        return
    delay_seconds = _claim_interval(resources, operator_id)
    if delay_seconds is None:
        event = ResourceChanged(operator_id, "positions", "managers")
        namespace = resources.settings.redis_namespace
        publish_events(resources.redis, namespace=namespace, events={event})
        return
    _deferred_operator_ids.add(operator_id)
    timer = Timer(delay_seconds, _announce_deferred, [resources, operator_id])
    timer.daemon = True
    timer.start()


def is_announcement_deferred(operator_id: UUID) -> bool:
    """Return whether an event is already due, which will cover every change committed so far."""
    return operator_id in _deferred_operator_ids


def _announce_deferred(resources: Resources, operator_id: UUID) -> None:
    _deferred_operator_ids.discard(operator_id)
    announce_positions(resources, operator_id)


def _claim_interval(resources: Resources, operator_id: UUID) -> float | None:
    """Return None to one caller per interval, across all processes, and else the seconds left."""
    key = f"{resources.settings.redis_namespace}:positions-announced:{operator_id}"
    pipeline = resources.redis.pipeline()
    pipeline.set(key, 1, nx=True, ex=ANNOUNCEMENT_INTERVAL_SECONDS)
    pipeline.pttl(key)
    try:
        is_claimed, remaining_ms = pipeline.execute()
    except RedisError as error:
        logger.warning("Position update deferred: Redis (REDIS_URL) is unavailable: %s", error)
        return ANNOUNCEMENT_INTERVAL_SECONDS
    return None if is_claimed else remaining_ms / 1000
