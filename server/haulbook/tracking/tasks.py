from datetime import timedelta

from sqlalchemy import delete

from haulbook.core.context import Context
from haulbook.core.jobs import run_for_each_operator
from haulbook.core.resources import Resources
from haulbook.core.scoping import select_operator_rows
from haulbook.tracking.models import PINGS
from haulbook.vehicles.models import Vehicle


def delete_old_pings(resources: Resources) -> None:
    """Delete history beyond `ping_retention_days`. Each vehicle's latest position stays."""
    run_for_each_operator(resources, _delete_operator_pings)


def _delete_operator_pings(context: Context) -> None:
    cutoff = context.now - timedelta(days=context.resources.settings.ping_retention_days)
    # Filtering by vehicle lets the primary key find the old rows.
    vehicle_ids = select_operator_rows(context, Vehicle).with_only_columns(Vehicle.id)
    context.session.execute(
        delete(PINGS).where(PINGS.c.vehicle_id.in_(vehicle_ids), PINGS.c.captured_at < cutoff)
    )
