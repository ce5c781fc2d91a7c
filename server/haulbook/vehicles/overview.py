"""A vehicle with its current drivers, unresolved defects and planned shifts."""

from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.schemas import Schema
from haulbook.core.scoping import get_visible, select_visible
from haulbook.defects.models import UNRESOLVED_DEFECT_STATUSES, Defect
from haulbook.defects.schemas import KnownDefect
from haulbook.shifts.models import Shift, VehicleUse
from haulbook.shifts.queries import list_upcoming_shifts_by_vehicle, select_shifts
from haulbook.shifts.schemas import AffectedShift
from haulbook.shifts.schemas import Shift as ShiftSchema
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
    open_defects = (
        select_visible(context, Defect)
        .where(Defect.vehicle_id == vehicle.id, Defect.status.in_(UNRESOLVED_DEFECT_STATUSES))
        .order_by(Defect.out_of_service_since.nulls_last(), Defect.reported_at)
    )
    return VehicleOverview.model_validate(
        {
            "vehicle": vehicle,
            "active_shifts": context.session.scalars(active_shifts).all(),
            "planned_shifts": list_upcoming_shifts_by_vehicle(context, [vehicle.id])[vehicle.id],
            "open_defects": context.session.scalars(open_defects).all(),
        }
    )
