"""Requests to Fleetbase's v1 API. Never call these inside a transaction."""

from collections.abc import Iterator, Mapping
from contextlib import AbstractContextManager
from dataclasses import dataclass
from http import HTTPStatus
from typing import TypeVar
from urllib.parse import urlencode, urlsplit

from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_json

from haulbook.core.context import Context, open_operator_context
from haulbook.core.models import JsonObject
from haulbook.core.outbound import OutboundError
from haulbook.core.resources import Resources
from haulbook.fleetbase.throttle import count_request, pause_requests
from haulbook.integrations.endpoint import Endpoint

PAGE_SIZE = 100
MAX_PAGE_COUNT = 20

T = TypeVar("T")


@dataclass(frozen=True)
class FleetbaseClient:
    resources: Resources
    endpoint: Endpoint

    def open_context(self) -> AbstractContextManager[Context]:
        return open_operator_context(self.resources, self.endpoint.operator_id)

    def send_request(
        self,
        method: str,
        path: str,
        response_type: type[T],
        *,
        query: Mapping[str, object] | None = None,
        body: JsonObject | None = None,
    ) -> T:
        count_request(self.resources, self.endpoint)
        response = self.resources.outbound.send_request(
            method,
            self._build_url(path, query or {}),
            headers={
                "Authorization": f"Bearer {self.endpoint.secret}",
                "Accept": "application/json",
                "Content-Type": "application/json",
            },
            content=None if body is None else to_json(body),
        )
        try:
            response.check_status()
            return TypeAdapter(response_type).validate_json(response.content)
        except OutboundError as error:
            if error.status == HTTPStatus.TOO_MANY_REQUESTS:
                pause_requests(self.resources, self.endpoint, error.retry_after)
            detail = f"{method} {path} returned HTTP status {error.status}"
            raise OutboundError(
                error.code, detail, status=error.status, retry_after=error.retry_after
            ) from error
        except ValidationError as error:
            detail = f"{method} {path} returned an invalid body ({format_validation_error(error)})"
            raise OutboundError("remote_invalid", detail) from error

    def send_record_request(
        self, method: str, path: str, response_type: type[T], *, body: JsonObject | None = None
    ) -> T | None:
        """Like `send_request`, but return None if the record at `path` was deleted."""
        try:
            return self.send_request(method, path, response_type, body=body)
        except OutboundError as error:
            if error.status == HTTPStatus.NOT_FOUND:
                return None
            raise

    def fetch_pages(self, path: str, page_type: type[list[T]], **filters: str) -> Iterator[list[T]]:
        for page_index in range(MAX_PAGE_COUNT):
            paging = {"sort": "created_at", "limit": PAGE_SIZE, "offset": page_index * PAGE_SIZE}
            page = self.send_request("GET", path, page_type, query={**filters, **paging})
            yield page
            if len(page) < PAGE_SIZE:
                return
        detail = (
            f"GET {path} must match < {MAX_PAGE_COUNT * PAGE_SIZE} records; the rest are unread"
        )
        raise OutboundError("too_many_records", detail)

    def _build_url(self, path: str, query: Mapping[str, object]) -> str:
        url = urlsplit(self.endpoint.url)
        base_path = url.path.rstrip("/").removesuffix("/v1")
        return url._replace(path=f"{base_path}/v1{path}", query=urlencode(query)).geturl()


def format_validation_error(error: ValidationError) -> str:
    """Name the first invalid field, without its value."""
    first_error = error.errors()[0]
    return f"{'.'.join(map(str, first_error['loc'])) or 'body'}: {first_error['msg']}"
