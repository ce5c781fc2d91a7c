"""A vehicle with its current drivers, unresolved defects and planned shifts."""

from uuid import UUID

from sqlalchemy.orm import joinedload

from haulbook.core.context import Context
from haulbook.core.schemas import Schema
from haulbook.core.scoping import get_visible, select_visible
from haulbook.defects.models import UNRESOLVED_DEFECT_STATUSES, Defect
from haulbook.defects.schemas import KnownDefect
from haulbook.shifts.models import Allocation, Shift, ShiftStatus, VehicleUse
from haulbook.shifts.queries import select_shifts
from haulbook.shifts.schemas import Shift as ShiftSchema
from haulbook.today.schemas import AffectedShift
from haulbook.vehicles import schemas
from haulbook.vehicles.models import Vehicle


class VehicleOverview(Schema):
    vehicle: schemas.Vehicle
    # More than one only when shifts that started offline overlap.
    active_shifts: list[ShiftSchema]
    planned_shifts: list[AffectedShift]
    open_defects: list[KnownDefect]


def get_vehicle_overview(context: Context, vehicle_id: UUID) -> VehicleOverview:
    vehicle = get_visible(context, Vehicle, vehicle_id)
    active_shift_ids = (
        select_visible(context, VehicleUse)
        .where(VehicleUse.vehicle_id == vehicle.id, VehicleUse.ended_at.is_(None))
        .with_only_columns(VehicleUse.shift_id)
    )
    active_shifts = select_shifts(context).where(Shift.id.in_(active_shift_ids))
    planned_shifts = (
        select_visible(context, Shift)
        .join(Shift.allocations)
        .options(joinedload(Shift.driver, innerjoin=True))
        .where(Allocation.vehicle_id == vehicle.id, Allocation.planned_end > context.now)
        .where(Allocation.shift_status == ShiftStatus.PLANNED)
        .order_by(Shift.planned_start)
    )
    open_defects = (
        select_visible(context, Defect)
        .where(Defect.vehicle_id == vehicle.id, Defect.status.in_(UNRESOLVED_DEFECT_STATUSES))
        .order_by(Defect.out_of_service_since.nulls_last(), Defect.reported_at)
    )
    return VehicleOverview.model_validate(
        {
            "vehicle": vehicle,
            "active_shifts": context.session.scalars(active_shifts).all(),
            "planned_shifts": context.session.scalars(planned_shifts).all(),
            "open_defects": context.session.scalars(open_defects).all(),
        }
    )
