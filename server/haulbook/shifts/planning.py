from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from psycopg.errors import ExclusionViolation, UniqueViolation
from sqlalchemy.exc import IntegrityError

from haulbook.audit.service import record_audit_entry
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.core.scoping import get_visible
from haulbook.events.service import queue_change, queue_driver_change
from haulbook.shifts.eligibility import list_eligibility_problems, raise_first_problem
from haulbook.shifts.models import Allocation, Shift, ShiftStatus
from haulbook.shifts.rules import check_combination
from haulbook.shifts.schemas import ShiftPlan
from haulbook.users.models import User
from haulbook.vehicles.service import lock_vehicles


def plan_shift(context: Context, plan: ShiftPlan, *, shift_id: UUID | None = None) -> Shift:
    driver = get_visible(context, User, plan.driver_id)
    vehicles = lock_vehicles(context, plan.vehicle_ids)
    check_combination(vehicles)
    raise_first_problem(list_eligibility_problems(driver, vehicles, planned_end=plan.planned_end))

    shift = build_shift(context, plan, shift_id=shift_id or uuid4())
    with refuse_conflicting_plans(context):
        context.session.add(shift)
    record_planned_shift(context, shift, plan)
    return shift


def build_shift(context: Context, plan: ShiftPlan, *, shift_id: UUID) -> Shift:
    shift = Shift(id=shift_id, operator_id=context.operator.id, status=ShiftStatus.PLANNED)
    set_plan(shift, plan)
    return shift


def set_plan(shift: Shift, plan: ShiftPlan) -> None:
    shift.driver_id = plan.driver_id
    shift.planned_start = plan.planned_start
    shift.planned_end = plan.planned_end
    shift.unpaid_break_minutes = plan.unpaid_break_minutes
    shift.length_m = plan.length_m
    shift.gross_mass_kg = plan.gross_mass_kg
    shift.allocations = [
        Allocation(
            operator_id=shift.operator_id,
            vehicle_id=vehicle_id,
            position=position,
            shift_status=ShiftStatus.PLANNED,
            planned_start=plan.planned_start,
            planned_end=plan.planned_end,
        )
        for position, vehicle_id in enumerate(plan.vehicle_ids)
    ]


def get_plan(shift: Shift) -> ShiftPlan:
    """Return the plan of a rostered `shift`, whichever vehicles it went on to use."""
    vehicle_id, *trailer_ids = (allocation.vehicle_id for allocation in shift.allocations)
    return ShiftPlan(
        driver_id=shift.driver_id,
        vehicle_id=vehicle_id,
        trailer_ids=trailer_ids,
        planned_start=shift.allocations[0].planned_start,
        planned_end=shift.allocations[0].planned_end,
        unpaid_break_minutes=shift.unpaid_break_minutes,
        length_m=shift.length_m,
        gross_mass_kg=shift.gross_mass_kg,
    )


@contextmanager
def refuse_conflicting_plans(context: Context) -> Iterator[None]:
    """Flush the block's changes, and report a violated constraint as a refusal."""
    try:
        with context.session.begin_nested():
            yield
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("id_conflict", "id already names another shift") from error
        if not isinstance(error.orig, ExclusionViolation):
            raise
        subject = "driver" if error.orig.diag.table_name == Shift.__tablename__ else "vehicle"
        raise ConflictError(
            f"{subject}_overlap",
            f"The {subject} has another shift between plannedStart and plannedEnd",
        ) from error


def record_planned_shift(context: Context, shift: Shift, plan: ShiftPlan) -> None:
    details = plan.model_dump(by_alias=True, exclude_none=True)
    record_audit_entry(context, "shift.planned", shift, details=details)
    queue_shift_change(context, shift)


def queue_shift_change(context: Context, shift: Shift) -> None:
    queue_change(context, "shifts", "runsheets", "today", "defects")
    queue_driver_change(context, shift.driver_id, "shifts", "runsheets", "driverOverview")
