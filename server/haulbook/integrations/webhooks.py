"""Signed webhooks, with the headers and signature of the Standard Webhooks specification."""

import base64
import hmac
from datetime import datetime
from uuid import UUID, uuid4

from pydantic_core import to_json

from haulbook.core.context import open_operator_context
from haulbook.core.resources import Resources
from haulbook.core.schemas import Schema
from haulbook.integration_api.maintenance import get_defect, get_vehicle
from haulbook.integration_api.operations import get_delivery_result
from haulbook.integrations.endpoint import ClaimedEvent, Endpoint
from haulbook.integrations.models import EventType

TEST_EVENT_TYPE = "connection.tested"


def deliver_event(resources: Resources, endpoint: Endpoint, event: ClaimedEvent) -> None:
    with open_operator_context(resources, endpoint.operator_id) as context:
        data: Schema
        match event.type:
            case EventType.STOP_COMPLETED:
                data = get_delivery_result(context, endpoint.integration_id, event.subject_id)
            case EventType.DEFECT_UPDATED:
                data = get_defect(context, event.subject_id)
            case EventType.ODOMETER_UPDATED:
                data = get_vehicle(context, event.subject_id)
    _post_event(resources, endpoint, event.id, event.type, event.created_at, data)


def check_connection(resources: Resources, endpoint: Endpoint) -> None:
    _post_event(resources, endpoint, uuid4(), TEST_EVENT_TYPE, resources.clock(), None)


def compute_signature(secret: str, *, event_id: UUID, timestamp: int, body: bytes) -> str:
    digest = hmac.digest(secret.encode(), f"{event_id}.{timestamp}.".encode() + body, "sha256")
    return f"v1,{base64.b64encode(digest).decode()}"


def _post_event(
    resources: Resources,
    endpoint: Endpoint,
    event_id: UUID,
    event_type: str,
    created_at: datetime,
    data: Schema | None,
) -> None:
    body = to_json({"type": event_type, "timestamp": created_at, "data": data}, by_alias=True)
    timestamp = int(resources.clock().timestamp())
    signature = compute_signature(
        endpoint.secret, event_id=event_id, timestamp=timestamp, body=body
    )
    headers = {
        "Content-Type": "application/json",
        "webhook-id": str(event_id),
        "webhook-timestamp": str(timestamp),
        "webhook-signature": signature,
    }
    response = resources.outbound.send_request("POST", endpoint.url, headers=headers, content=body)
    response.check_status()
