from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, exists
from sqlalchemy.orm import joinedload, selectinload, with_expression

from haulbook.core.context import Context
from haulbook.core.errors import NotFoundError
from haulbook.core.scoping import select_visible
from haulbook.inspections.models import Inspection, InspectionKind
from haulbook.shifts import schemas
from haulbook.shifts.models import Allocation, Shift, ShiftStatus, VehicleUse

# Derived, so that a post-trip counts whether it arrives before or after the close.
IS_POST_TRIP_SKIPPED = (Shift.status == ShiftStatus.CLOSED) & ~exists().where(
    Inspection.shift_id.in_([Shift.id, Shift.requested_shift_id]),
    Inspection.driver_id == Shift.driver_id,
    Inspection.kind == InspectionKind.POST,
)


def select_shifts(context: Context) -> Select[Shift]:
    """Select visible shifts with everything that `schemas.Shift` reads."""
    return (
        select_visible(context, Shift)
        .options(
            joinedload(Shift.driver, innerjoin=True),
            selectinload(Shift.allocations).joinedload(Allocation.vehicle),
            selectinload(Shift.uses).joinedload(VehicleUse.vehicle),
            with_expression(Shift.is_post_trip_skipped, IS_POST_TRIP_SKIPPED),
        )
        .execution_options(populate_existing=True)
    )


def get_shift(context: Context, shift_id: UUID) -> schemas.Shift:
    return schemas.Shift.model_validate(load_shift(context, shift_id))


def load_shift(context: Context, shift_id: UUID) -> Shift:
    shift = context.session.scalar(select_shifts(context).where(Shift.id == shift_id))
    if shift is None:
        raise NotFoundError("Shift", shift_id)
    return shift


def list_upcoming_shifts_by_vehicle(
    context: Context, vehicle_ids: Collection[UUID]
) -> defaultdict[UUID, list[schemas.AffectedShift]]:
    allocations = context.session.scalars(
        select_visible(context, Allocation)
        .options(joinedload(Allocation.shift).joinedload(Shift.driver))
        .where(Allocation.vehicle_id.in_(vehicle_ids), Allocation.planned_end > context.now)
        .where(Allocation.shift_status == ShiftStatus.PLANNED)
        .order_by(Allocation.planned_start)
    )
    shifts = defaultdict(list)
    for allocation in allocations:
        shifts[allocation.vehicle_id].append(schemas.AffectedShift.model_validate(allocation.shift))
    return shifts
