from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from haulbook.core.context import open_operator_context
from haulbook.core.errors import ConflictError
from haulbook.core.outbound import OutboundError
from haulbook.core.resources import Resources
from haulbook.core.scoping import get_visible
from haulbook.integrations.models import EventType, Integration, IntegrationKind
from haulbook.integrations.secrets import decrypt_secret
from haulbook.integrations.service import record_error, record_success
from haulbook.settings import Settings


@dataclass(frozen=True)
class Endpoint:
    """What a call to another system needs, so that no transaction stays open during the call."""

    operator_id: UUID
    integration_id: UUID
    kind: IntegrationKind
    url: str
    secret: str = field(repr=False)


@dataclass(frozen=True)
class ClaimedEvent:
    id: UUID
    type: EventType
    subject_id: UUID
    created_at: datetime


def call_integration(
    resources: Resources,
    call: Callable[[Endpoint], None],
    *,
    operator_id: UUID,
    integration_id: UUID,
) -> OutboundError | None:
    """Run `call` outside any transaction, record its outcome, and return its error."""
    failure = None
    try:
        with open_operator_context(resources, operator_id) as context:
            integration = get_visible(context, Integration, integration_id)
            endpoint = _build_endpoint(resources.settings, integration)
        call(endpoint)
    except OutboundError as error:
        failure = error

    with open_operator_context(resources, operator_id) as context:
        integration = get_visible(context, Integration, integration_id)
        if failure:
            record_error(context, integration, code=failure.code, detail=str(failure))
        else:
            record_success(context, integration)
    return failure


def _build_endpoint(settings: Settings, integration: Integration) -> Endpoint:
    if integration.url is None or integration.encrypted_secret is None:
        raise ConflictError("url_missing", f"Integration {integration.id} has no url to call")
    secret = decrypt_secret(settings, integration.encrypted_secret)
    return Endpoint(
        integration.operator_id, integration.id, integration.kind, integration.url, secret
    )
