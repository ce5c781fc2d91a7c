import asyncio
import logging
import time
from collections.abc import Mapping
from contextlib import AsyncExitStack
from dataclasses import dataclass, field

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from haulbook.api.errors import build_error_response
from haulbook.core.clock import Clock

logger = logging.getLogger(__name__)

SERVER_TIME_HEADER = "X-Server-Time"
# Parsed JSON takes up to 25 times its size, and is parsed before the caller is authenticated.
LARGE_BODY_BYTES = 256 * 1024
MAX_CONCURRENT_LARGE_BODIES = 4


@dataclass
class RequestLogMiddleware:
    """Logs each response. The query string, headers and body may hold secrets and are omitted."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_with_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                fields = {
                    "method": scope["method"],
                    "path": scope["path"],
                    "status": message["status"],
                    "duration_ms": round((time.perf_counter() - start_time) * 1000),
                    "client_address": scope["client"][0] if scope.get("client") else None,
                }
                logger.info("Request handled", extra={"fields": fields})
            await send(message)

        await self.app(scope, receive, send_with_log)


@dataclass
class ServerTimeMiddleware:
    """Adds the server's time in epoch milliseconds, from which phones correct their clocks."""

    app: ASGIApp
    clock: Clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                epoch_ms = round(self.clock().timestamp() * 1000)
                MutableHeaders(scope=message)[SERVER_TIME_HEADER] = str(epoch_ms)
            await send(message)

        await self.app(scope, receive, send_with_time)


@dataclass
class InternalErrorMiddleware:
    """Answers 500 inside the other middleware; an exception handler would skip their headers."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self.app(scope, receive, send)
        except Exception:
            if scope["type"] != "http":
                raise
            logger.exception("%s %s failed", scope["method"], scope["path"])
            response = build_error_response(500, "internal_error", "Unexpected server error")
            await response(scope, receive, send)


@dataclass
class BodyLimitMiddleware:
    """Limits request bodies. Starlette's own limiter answers in plain text, with no `code`."""

    app: ASGIApp
    default_max_bytes: int
    # The routes that receive files, which are spooled to disk instead of parsed.
    max_bytes_by_path: Mapping[str, int]
    large_body_semaphore: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_CONCURRENT_LARGE_BODIES)
    )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self.max_bytes_by_path.get(path, self.default_max_bytes)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"Request body must be <= {max_bytes} bytes")

        async def receive_with_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            # Acquired only once the body is complete, so that a slow sender delays nobody.
            is_complete = message["type"] == "http.request" and not message.get("more_body")
            is_large = received_bytes > LARGE_BODY_BYTES and path not in self.max_bytes_by_path
            if is_complete and is_large:
                await exit_stack.enter_async_context(self.large_body_semaphore)
            return message

        async with AsyncExitStack() as exit_stack:
            await self.app(scope, receive_with_limit, send)
