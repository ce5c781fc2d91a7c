from uuid import UUID

from haulbook.core.context import Context
from haulbook.inspections.models import Inspection
from haulbook.inspections.queries import build_summary, select_inspections
from haulbook.inspections.schemas import InspectionSummary
from haulbook.shifts import schemas
from haulbook.shifts.models import Shift
from haulbook.shifts.queries import load_shift
from haulbook.vehicles.schemas import VehicleSummary


def get_shift_detail(context: Context, shift_id: UUID) -> schemas.ShiftDetail:
    shift = load_shift(context, shift_id)
    uses = sorted(shift.uses, key=lambda use: (use.started_at, use.position))
    return schemas.ShiftDetail(
        **dict(schemas.Shift.model_validate(shift)),
        unpaid_break_minutes=shift.unpaid_break_minutes,
        planned_vehicles=[
            VehicleSummary.model_validate(each.vehicle) for each in shift.allocations
        ],
        uses=[schemas.VehicleUse.model_validate(use) for use in uses],
        inspections=_list_shift_inspections(context, shift),
        manager_close_reason=shift.manager_close_reason,
    )


def _list_shift_inspections(context: Context, shift: Shift) -> list[InspectionSummary]:
    names_shift = Inspection.shift_id.in_({shift.id, shift.requested_shift_id or shift.id})
    # A pre-trip signed before the shift was chosen has no shift_id.
    passed_gate = Inspection.id.in_([use.pre_trip_id for use in shift.uses])
    inspections = context.session.scalars(
        select_inspections(context)
        .where(Inspection.driver_id == shift.driver_id, names_shift | passed_gate)
        .order_by(Inspection.signed_at, Inspection.position)
    )
    return [build_summary(inspection) for inspection in inspections]
