import logging
from collections.abc import Collection
from functools import partial

from sqlalchemy import select

from haulbook.core.context import open_transaction
from haulbook.core.resources import Resources
from haulbook.fleetbase.client import FleetbaseClient
from haulbook.fleetbase.order_import import import_orders
from haulbook.fleetbase.work_orders import poll_work_orders
from haulbook.integrations.endpoint import Endpoint, call_integration
from haulbook.integrations.models import Integration, IntegrationKind, Scope

logger = logging.getLogger(__name__)


def poll_fleetbase(resources: Resources) -> None:
    """Import orders and closed work orders for every Fleetbase integration that is on."""
    with open_transaction(resources) as transaction:
        rows = transaction.session.execute(
            select(Integration.operator_id, Integration.id, Integration.scopes).where(
                Integration.kind == IntegrationKind.FLEETBASE, Integration.is_enabled
            )
        ).all()
    for operator_id, integration_id, scopes in rows:
        try:
            call_integration(
                resources,
                partial(_poll_integration, resources, scopes),
                operator_id=operator_id,
                integration_id=integration_id,
            )
        except Exception:
            logger.exception("Polling failed for integration %s", integration_id)


def _poll_integration(resources: Resources, scopes: Collection[str], endpoint: Endpoint) -> None:
    client = FleetbaseClient(resources, endpoint)
    try:
        if Scope.OPERATIONS in scopes:
            import_orders(client)
    finally:
        # An order that cannot be imported must not delay a repair.
        if Scope.MAINTENANCE in scopes:
            poll_work_orders(client)
