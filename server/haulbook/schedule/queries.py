from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import joinedload, subqueryload

from haulbook.core.clock import get_day_end, get_day_start
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.runsheets.stops import summarize_run_sheets
from haulbook.schedule import schemas
from haulbook.schedule.fatigue import find_fatigue_problems
from haulbook.shifts.eligibility import list_eligibility_problems
from haulbook.shifts.models import Allocation, Shift, ShiftStatus, VehicleUse
from haulbook.shifts.queries import load_shift
from haulbook.shifts.schemas import Problem
from haulbook.users.models import Role, User
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.schemas import VehicleSummary


def get_schedule(context: Context, query: schemas.ScheduleQuery) -> schemas.Schedule:
    start = get_day_start(query.from_day, context.user.time_zone)
    end = get_day_end(query.to_day, context.user.time_zone)
    ends_after_start = (
        ((Shift.status == ShiftStatus.PLANNED) & (Shift.planned_end > start))
        | (Shift.closed_at > start)
        | (
            (Shift.status == ShiftStatus.ACTIVE)
            & (func.greatest(Shift.planned_end, context.now) > start)
        )
    )
    starts_before_end = func.coalesce(Shift.started_at, Shift.planned_start) < end
    shifts = list_shifts(context, ends_after_start & starts_before_end)
    return schemas.Schedule(
        drivers=[PersonSummary.model_validate(driver) for driver in list_drivers(context)],
        vehicles=[VehicleSummary.model_validate(vehicle) for vehicle in list_vehicles(context)],
        shifts=_describe_shifts(context, shifts, start, end),
    )


def get_scheduled_shift(context: Context, shift_id: UUID) -> schemas.ScheduledShift:
    shift = load_shift(context, shift_id)
    return _describe_shifts(context, [shift], *get_shift_period(shift, context.now))[0]


def list_shifts(context: Context, criterion: ColumnElement[bool]) -> Sequence[Shift]:
    # selectinload would add a query for every 500 shifts.
    return context.session.scalars(
        select_visible(context, Shift)
        .where(criterion)
        .options(
            joinedload(Shift.driver, innerjoin=True),
            subqueryload(Shift.allocations).joinedload(Allocation.vehicle),
            subqueryload(Shift.uses).joinedload(VehicleUse.vehicle),
        )
        .order_by(func.coalesce(Shift.started_at, Shift.planned_start), Shift.id)
    ).all()


def list_drivers(context: Context) -> Sequence[User]:
    statement = select_visible(context, User).where(User.role == Role.DRIVER, User.active)
    return context.session.scalars(statement.order_by(User.name, User.id)).all()


def list_vehicles(context: Context) -> Sequence[Vehicle]:
    statement = select_visible(context, Vehicle).where(Vehicle.archived_at.is_(None))
    return context.session.scalars(statement.order_by(Vehicle.rego)).all()


def get_shift_period(shift: Shift, now: datetime) -> tuple[datetime, datetime]:
    if shift.started_at is None:
        return shift.allocations[0].planned_start, shift.allocations[0].planned_end
    return shift.started_at, shift.closed_at or max(shift.started_at, shift.planned_end or now, now)


def _describe_shifts(
    context: Context, shifts: Sequence[Shift], start: datetime, end: datetime
) -> list[schemas.ScheduledShift]:
    run_sheets = summarize_run_sheets(context, [shift.id for shift in shifts])
    drivers = {shift.driver for shift in shifts if shift.status is ShiftStatus.PLANNED}
    fatigue_problems = find_fatigue_problems(context, drivers, start, end)
    descriptions = []
    for shift in shifts:
        shift_start, shift_end = get_shift_period(shift, context.now)
        problems: list[Problem] = []
        if shift.status is ShiftStatus.ACTIVE or (
            shift.status is ShiftStatus.PLANNED and shift_end > context.now
        ):
            problems = list_eligibility_problems(
                shift.driver, shift.vehicles, planned_end=shift_end
            )
        if shift.status is ShiftStatus.PLANNED and shift.id in fatigue_problems:
            problems.append(fatigue_problems[shift.id])
        descriptions.append(
            schemas.ScheduledShift(
                id=shift.id,
                status=shift.status,
                driver=PersonSummary.model_validate(shift.driver),
                vehicles=[VehicleSummary.model_validate(vehicle) for vehicle in shift.vehicles],
                start=shift_start,
                end=shift_end,
                unpaid_break_minutes=shift.unpaid_break_minutes,
                length_m=shift.length_m,
                gross_mass_kg=shift.gross_mass_kg,
                run_sheet=run_sheets[shift.id],
                problems=problems,
            )
        )
    return descriptions
