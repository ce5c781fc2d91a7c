import asyncio
from contextlib import suppress

import anyio
from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError

from haulbook.api.dependencies import AppResources
from haulbook.core.connections import MAX_SOCKET_SESSIONS
from haulbook.core.errors import DomainError
from haulbook.core.resources import Resources
from haulbook.core.schemas import RequestSchema
from haulbook.events.hub import EventHub
from haulbook.events.messages import AccessChanged, ResourceChanged
from haulbook.events.subscribers import (
    Subscriber,
    authenticate_subscriber,
    check_subscriber_access,
)

AUTHENTICATION_TIMEOUT_SECONDS = 5
CLOSE_CODE_UNAUTHORIZED = 4401

router = APIRouter()
_session_limiter = CapacityLimiter(MAX_SOCKET_SESSIONS)


class SocketCredentials(RequestSchema):
    """The first message. A token in the URL would be written to access logs."""

    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    close_code = status.WS_1013_TRY_AGAIN_LATER
    try:
        subscriber = await _authenticate_socket(websocket, resources)
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(_raise_on_disconnect, websocket)
            await _forward_events(websocket, resources, subscriber)
            tasks.cancel_scope.cancel()
    except* (DomainError, TimeoutError, ValidationError):
        close_code = CLOSE_CODE_UNAUTHORIZED
    except* (OperationalError, RedisError, WebSocketDisconnect):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    # Closing raises when the client has already gone.
    with suppress(RuntimeError, WebSocketDisconnect):
        await websocket.close(close_code)


async def _authenticate_socket(websocket: WebSocket, resources: Resources) -> Subscriber:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    token = SocketCredentials.model_validate_json(message.get("text") or "").token
    return await to_thread.run_sync(
        authenticate_subscriber, resources, token, limiter=_session_limiter
    )


async def _raise_on_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def _forward_events(
    websocket: WebSocket, resources: Resources, subscriber: Subscriber
) -> None:
    """Return when the Redis subscription is lost, and raise when the subscriber's access ends."""

    async def check_access() -> None:
        await to_thread.run_sync(
            check_subscriber_access, resources, subscriber, limiter=_session_limiter
        )

    hub: EventHub = websocket.app.state.event_hub
    async with hub.subscribe(subscriber.operator_id, subscriber.audiences) as queue:
        # Access may have ended between authentication and subscription.
        await check_access()
        await websocket.send_json({"type": "ready"})
        while (events := await queue.get()) is not None:
            if AccessChanged(subscriber.operator_id, subscriber.user_id) in events:
                await check_access()
            if names := {each.resource for each in events if isinstance(each, ResourceChanged)}:
                await websocket.send_json({"type": "changed", "resources": sorted(names)})
