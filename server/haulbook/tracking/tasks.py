import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from haulbook.core.context import open_operator_context, open_transaction
from haulbook.core.resources import Resources
from haulbook.core.scoping import select_operator_rows
from haulbook.operators.models import Operator
from haulbook.tracking.models import PINGS
from haulbook.vehicles.models import Vehicle

logger = logging.getLogger(__name__)


def delete_old_pings(resources: Resources) -> None:
    """Delete history beyond `ping_retention_days`. Each vehicle's latest position stays."""
    with open_transaction(resources) as transaction:
        operator_ids = transaction.session.scalars(select(Operator.id)).all()
    for operator_id in operator_ids:
        try:
            _delete_operator_pings(resources, operator_id)
        except Exception:
            logger.exception("Deleting old pings of operator %s failed", operator_id)


def _delete_operator_pings(resources: Resources, operator_id: UUID) -> None:
    with open_operator_context(resources, operator_id) as context:
        cutoff = context.now - timedelta(days=resources.settings.ping_retention_days)
        # Filtering by vehicle lets the primary key find the old rows.
        vehicle_ids = select_operator_rows(context, Vehicle).with_only_columns(Vehicle.id)
        context.session.execute(
            delete(PINGS).where(PINGS.c.vehicle_id.in_(vehicle_ids), PINGS.c.captured_at < cutoff)
        )
