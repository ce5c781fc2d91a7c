"""Links vehicles to the drivers whose screens show them, so that a change reaches only those.

Any other driver gets the change when they next open a screen that shows the vehicle.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Subquery, select, union_all

from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.events.service import queue_driver_change
from haulbook.inspections.models import Inspection
from haulbook.shifts.models import Allocation, Shift, ShiftStatus, VehicleUse

# A driver with no allocation is linked to their chosen vehicle only by its pre-trip.
INSPECTION_LINK_DURATION = timedelta(hours=24)


def select_vehicle_drivers(context: Context) -> Subquery:
    """Select (vehicle_id, driver_id) of open uses, planned shifts and recent inspections."""
    shifts = select_operator_rows(context, Shift)
    return union_all(
        shifts.join(Shift.uses)
        .where(Shift.status == ShiftStatus.ACTIVE, VehicleUse.ended_at.is_(None))
        .with_only_columns(VehicleUse.vehicle_id, Shift.driver_id),
        shifts.join(Shift.allocations)
        .where(Shift.status == ShiftStatus.PLANNED, Allocation.planned_end > context.now)
        .with_only_columns(Allocation.vehicle_id, Shift.driver_id),
        select_operator_rows(context, Inspection)
        .where(Inspection.signed_at >= context.now - INSPECTION_LINK_DURATION)
        .with_only_columns(Inspection.vehicle_id, Inspection.driver_id),
    ).subquery()


def queue_vehicle_drivers_change(context: Context, vehicle_id: UUID) -> None:
    links = select_vehicle_drivers(context)
    statement = select(links.c.driver_id).where(links.c.vehicle_id == vehicle_id)
    for driver_id in context.session.scalars(statement):
        queue_driver_change(context, driver_id, "driverOverview")
