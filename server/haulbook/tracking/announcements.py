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
    """Publish a committed change now, or an interval later if the operator had a recent event."""
    if operator_id in _deferred_operator_ids:
        return
    if _claim_interval(resources, operator_id):
        event = ResourceChanged(operator_id, "positions", "managers")
        namespace = resources.settings.redis_namespace
        publish_events(resources.redis, namespace=namespace, events={event})
        return
    _deferred_operator_ids.add(operator_id)
    timer = Timer(ANNOUNCEMENT_INTERVAL_SECONDS, _announce_deferred, [resources, operator_id])
    timer.daemon = True
    timer.start()


def _announce_deferred(resources: Resources, operator_id: UUID) -> None:
    _deferred_operator_ids.discard(operator_id)
    announce_positions(resources, operator_id)


def _claim_interval(resources: Resources, operator_id: UUID) -> bool:
    """Return True to one caller per interval, across all processes."""
    key = f"{resources.settings.redis_namespace}:positions-announced:{operator_id}"
    try:
        return bool(resources.redis.set(key, 1, nx=True, ex=ANNOUNCEMENT_INTERVAL_SECONDS))
    except RedisError as error:
        logger.warning("Position update deferred: Redis (REDIS_URL) is unavailable: %s", error)
        return False
