from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Case, ColumnElement, case, exists, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from haulbook.core.context import Context
from haulbook.core.scoping import ModelT, select_visible
from haulbook.inspections.models import Inspection, InspectionKind
from haulbook.shifts.models import Allocation, Shift, ShiftStatus, VehicleUse
from haulbook.today.schemas import MissingPreTrip
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle

# A night shift's pre-trip still counts after midnight; a multi-day shift needs one each day.
PRE_TRIP_VALIDITY = timedelta(hours=24)


@dataclass(frozen=True)
class PreTripProgress:
    expected_count: int
    signed_count: int
    active_shift_count: int
    missing: list[MissingPreTrip]


def get_pre_trip_progress(
    context: Context, *, day_start: datetime, day_end: datetime
) -> PreTripProgress:
    is_planned_today = (
        (Shift.status == ShiftStatus.PLANNED)
        & (Shift.planned_end > day_start)
        & Shift.planned_start.between(day_start, day_end - timedelta.resolution)
    )
    is_worked_today = (Shift.closed_at >= day_start) & (Shift.started_at >= day_start)
    shifts = context.session.execute(
        select_visible(context, Shift)
        .where(or_(Shift.status == ShiftStatus.ACTIVE, is_planned_today, is_worked_today))
        .with_only_columns(
            Shift.id,
            Shift.status,
            Shift.driver_id,
            case((Shift.started_at.is_(None), Shift.planned_start), else_=day_start).label(
                "due_at"
            ),
            _select_uninspected_vehicle_id(context, day_start).label("vehicle_id"),
        )
        .order_by("due_at", Shift.id)
    ).all()
    uninspected_shifts = [shift for shift in shifts if shift.vehicle_id]
    due_shifts = [shift for shift in uninspected_shifts if shift.due_at <= context.now]
    drivers = _load_by_id(context, User, [shift.driver_id for shift in due_shifts])
    vehicles = _load_by_id(context, Vehicle, [shift.vehicle_id for shift in due_shifts])
    return PreTripProgress(
        expected_count=len(shifts),
        signed_count=len(shifts) - len(uninspected_shifts),
        active_shift_count=sum(shift.status is ShiftStatus.ACTIVE for shift in shifts),
        missing=[
            MissingPreTrip.model_validate(
                {
                    "shift_id": shift.id,
                    "driver": drivers[shift.driver_id],
                    "vehicle": vehicles[shift.vehicle_id],
                    "due_at": shift.due_at,
                }
            )
            for shift in due_shifts
        ],
    )


def _select_uninspected_vehicle_id(context: Context, day_start: datetime) -> Case[UUID]:
    """Select the first of `Shift.vehicles` that has no pre-trip by the shift's driver."""
    planned_vehicle_id = (
        select(Allocation.vehicle_id)
        .where(Allocation.shift_id == Shift.id)
        .where(~_has_pre_trip(Allocation.vehicle_id, since=day_start))
        .order_by(Allocation.position)
        .limit(1)
    )
    used_vehicle_id = (
        select(VehicleUse.vehicle_id)
        .where(VehicleUse.shift_id == Shift.id, ~VehicleUse.is_swapped_out)
        .where(~_has_pre_trip(VehicleUse.vehicle_id, since=context.now - PRE_TRIP_VALIDITY))
        .order_by(VehicleUse.position)
        .limit(1)
    )
    return case(
        (Shift.started_at.is_(None), planned_vehicle_id.scalar_subquery()),
        else_=used_vehicle_id.scalar_subquery(),
    )


def _has_pre_trip(
    vehicle_id: InstrumentedAttribute[UUID], *, since: datetime
) -> ColumnElement[bool]:
    return (
        exists()
        .where(Inspection.vehicle_id == vehicle_id, Inspection.driver_id == Shift.driver_id)
        .where(Inspection.kind == InspectionKind.PRE, Inspection.signed_at >= since)
        .correlate_except(Inspection)
    )


def _load_by_id(context: Context, model: type[ModelT], ids: list[UUID]) -> dict[UUID, ModelT]:
    rows = context.session.scalars(select_visible(context, model).where(model.id.in_(ids)))
    return {row.id: row for row in rows}
