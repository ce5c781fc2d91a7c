from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.inspections.models import Inspection, InspectionKind
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.queries import select_shifts
from haulbook.today.schemas import MissingPreTrip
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
    shifts = context.session.scalars(
        select_shifts(context).where(
            or_(Shift.status == ShiftStatus.ACTIVE, is_planned_today, is_worked_today)
        )
    ).all()
    signed_today = _list_signed_pairs(context, since=day_start)
    signed_recently = _list_signed_pairs(context, since=context.now - PRE_TRIP_VALIDITY)

    signed_count = 0
    missing = []
    for shift in shifts:
        vehicle = _find_uninspected_vehicle(
            shift, signed_recently if shift.started_at else signed_today
        )
        due_at = day_start if shift.started_at else shift.planned_start
        if vehicle is None:
            signed_count += 1
        elif due_at and due_at <= context.now:
            row = {"shift_id": shift.id, "driver": shift.driver, "vehicle": vehicle}
            missing.append(MissingPreTrip.model_validate({**row, "due_at": due_at}))
    return PreTripProgress(
        expected_count=len(shifts),
        signed_count=signed_count,
        active_shift_count=sum(shift.status is ShiftStatus.ACTIVE for shift in shifts),
        missing=sorted(missing, key=lambda row: row.due_at),
    )


def _list_signed_pairs(context: Context, *, since: datetime) -> set[tuple[UUID, UUID]]:
    """Return the (driver id, vehicle id) of each pre-trip signed from `since` on."""
    rows = context.session.execute(
        select_visible(context, Inspection)
        .where(Inspection.kind == InspectionKind.PRE, Inspection.signed_at >= since)
        .with_only_columns(Inspection.driver_id, Inspection.vehicle_id)
    )
    return {(row.driver_id, row.vehicle_id) for row in rows}


def _find_uninspected_vehicle(shift: Shift, signed_pairs: set[tuple[UUID, UUID]]) -> Vehicle | None:
    return next(
        (each for each in shift.vehicles if (shift.driver_id, each.id) not in signed_pairs), None
    )
