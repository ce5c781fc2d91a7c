"""The messages that processes exchange through Redis. They name changes and carry no data."""

import logging
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from pydantic import TypeAdapter
from redis import Redis, RedisError

logger = logging.getLogger(__name__)

# Each name is the root of a query key in the app.
ResourceName = Literal[
    "alerts",
    "audit",
    "checklists",
    "defects",
    "diary",
    "driverOverview",
    "drivers",
    "exports",
    "fatigue",
    "inspections",
    "integrations",
    "operator",
    "pay",
    "positions",
    "reports",
    "runsheets",
    "shifts",
    "sites",
    "today",
    "users",
    "vehicles",
]


@dataclass(frozen=True)
class ResourceChanged:
    operator_id: UUID
    resource: ResourceName
    # A driver's id, or a whole group.
    audience: UUID | Literal["managers", "drivers"]


@dataclass(frozen=True)
class AccessChanged:
    operator_id: UUID
    user_id: UUID


Event = ResourceChanged | AccessChanged

EVENT_BATCH_ADAPTER = TypeAdapter(list[Event])


def get_channel_name(namespace: str) -> str:
    return f"{namespace}:events"


def publish_events(redis: Redis, *, namespace: str, events: set[Event]) -> None:
    """Never raises: the work is already committed, and clients refetch when they reconnect."""
    if not events:
        return
    try:
        redis.publish(get_channel_name(namespace), EVENT_BATCH_ADAPTER.dump_json(list(events)))
    except RedisError as error:
        logger.warning("Live update dropped: Redis (REDIS_URL) is unavailable: %s", error)
