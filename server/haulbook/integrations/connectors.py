"""How the server calls each kind of integration. Every function raises `OutboundError`."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from haulbook.core.outbound import OutboundError
from haulbook.core.resources import Resources
from haulbook.fleetbase import connector as fleetbase
from haulbook.integrations import webhooks
from haulbook.integrations.endpoint import ClaimedEvent, Endpoint, call_integration
from haulbook.integrations.models import IntegrationKind


@dataclass(frozen=True)
class Connector:
    # May be called again for an event that it has already delivered.
    deliver_event: Callable[[Resources, Endpoint, ClaimedEvent], None]
    check_connection: Callable[[Resources, Endpoint], None]


CONNECTORS = {
    IntegrationKind.API: Connector(webhooks.deliver_event, webhooks.check_connection),
    IntegrationKind.FLEETBASE: Connector(fleetbase.deliver_event, fleetbase.check_connection),
}


def check_connection(
    resources: Resources, *, operator_id: UUID, integration_id: UUID
) -> OutboundError | None:
    def check(endpoint: Endpoint) -> None:
        CONNECTORS[endpoint.kind].check_connection(resources, endpoint)

    return call_integration(
        resources, check, operator_id=operator_id, integration_id=integration_id
    )
