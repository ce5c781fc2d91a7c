import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from haulbook.core.connections import REDIS_TIMEOUT_SECONDS
from haulbook.events.messages import EVENT_BATCH_ADAPTER, AccessChanged, Event, get_channel_name
from haulbook.events.subscribers import Audience
from haulbook.settings import Settings

logger = logging.getLogger(__name__)

HEALTH_CHECK_INTERVAL_SECONDS = 30
# An event for all drivers reaches one socket per interval, so that their refetches do not coincide.
BROADCAST_INTERVAL_SECONDS = 0.1

# None means that the subscription was lost.
EventQueue = asyncio.Queue[list[Event] | None]


class EventHub:
    """Shares one Redis subscription among all of this process's WebSockets."""

    def __init__(self, settings: Settings) -> None:
        self._channel = get_channel_name(settings.redis_namespace)
        # No retries: a silent reconnection would hide lost events from the clients.
        self._redis = Redis.from_url(
            settings.redis_url,
            client_name=self._channel,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )
        self._queues: defaultdict[tuple[UUID, Audience], set[EventQueue]] = defaultdict(set)
        self._listener: asyncio.Task[None] | None = None
        self._start_lock = asyncio.Lock()

    @asynccontextmanager
    async def subscribe(
        self, operator_id: UUID, audiences: Sequence[Audience]
    ) -> AsyncIterator[EventQueue]:
        """Yield a queue of the events for `audiences`. Raises `RedisError` while Redis is down."""
        async with self._start_lock:
            if self._listener is None:
                self._listener = asyncio.create_task(self._relay_events(await self._open_pubsub()))
        queue = EventQueue()
        keys = [(operator_id, audience) for audience in audiences]
        for key in keys:
            self._queues[key].add(queue)
        try:
            yield queue
        finally:
            for key in keys:
                self._queues[key].discard(queue)
                if not self._queues[key]:
                    del self._queues[key]

    async def close(self) -> None:
        if listener := self._listener:
            listener.cancel()
            await asyncio.wait([listener])
        await self._redis.aclose()

    async def _open_pubsub(self) -> PubSub:
        pubsub = self._redis.pubsub()
        try:
            await pubsub.subscribe(self._channel)
            # Events are delivered only once Redis has confirmed the subscription.
            if await pubsub.get_message(timeout=REDIS_TIMEOUT_SECONDS) is None:
                raise RedisError(f"SUBSCRIBE {self._channel} was not confirmed")
        except RedisError:
            await pubsub.aclose()
            raise
        return pubsub

    async def _relay_events(self, pubsub: PubSub) -> None:
        try:
            while True:
                message = await pubsub.get_message(
                    ignore_subscribe_messages=True, timeout=HEALTH_CHECK_INTERVAL_SECONDS
                )
                if message:
                    self._dispatch_events(EVENT_BATCH_ADAPTER.validate_json(message["data"]))
        except (RedisError, ValidationError) as error:
            logger.warning("Subscription to %s ended: %s", self._channel, error)
        finally:
            self._listener = None
            for queue in set().union(*self._queues.values()):
                queue.put_nowait(None)
            await pubsub.aclose()

    def _dispatch_events(self, events: list[Event]) -> None:
        direct_events = self._group_by_queue(each for each in events if not _is_broadcast(each))
        for queue, queue_events in direct_events.items():
            queue.put_nowait(queue_events)

        broadcasts = self._group_by_queue(each for each in events if _is_broadcast(each))
        loop = asyncio.get_running_loop()
        for index, (queue, queue_events) in enumerate(broadcasts.items()):
            if index == 0:
                queue.put_nowait(queue_events)
            else:
                loop.call_later(index * BROADCAST_INTERVAL_SECONDS, queue.put_nowait, queue_events)

    def _group_by_queue(self, events: Iterable[Event]) -> dict[EventQueue, list[Event]]:
        events_by_queue = defaultdict(list)
        for event in events:
            for queue in self._queues.get((event.operator_id, _get_audience(event)), ()):
                events_by_queue[queue].append(event)
        return events_by_queue


def _get_audience(event: Event) -> Audience:
    return event.user_id if isinstance(event, AccessChanged) else event.audience


def _is_broadcast(event: Event) -> bool:
    return _get_audience(event) == "drivers"
