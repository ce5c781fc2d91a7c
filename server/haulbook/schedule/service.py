"""A manager's changes to the roster. Only a shift that has not started can change."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from haulbook.audit.service import record_audit_entry
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, InvalidInputError
from haulbook.core.scoping import get_visible, select_visible
from haulbook.runsheets.locks import lock_shift
from haulbook.runsheets.planning import apply_shift_change
from haulbook.schedule.bookings import list_refusals, load_bookings
from haulbook.schedule.schemas import VehicleReplacement
from haulbook.shifts.eligibility import raise_first_problem
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.planning import (
    get_plan,
    plan_shift,
    queue_shift_change,
    refuse_conflicting_plans,
    set_plan,
)
from haulbook.shifts.rules import check_combination
from haulbook.shifts.schemas import Problem, ShiftPlan
from haulbook.users.models import User
from haulbook.vehicles.service import lock_vehicles


def lock_roster(context: Context) -> None:
    """Serialise the operator's roster changes. Take it before any shift or vehicle lock.

    Concurrent writes under an exclusion constraint can deadlock instead of being refused.
    """
    key = func.hashtextextended(f"roster:{context.operator.id}", 0)
    context.session.execute(select(func.pg_advisory_xact_lock(key)))


def create_shift(context: Context, shift_id: UUID, plan: ShiftPlan) -> None:
    lock_roster(context)
    if shift := context.session.scalar(select_visible(context, Shift).where(Shift.id == shift_id)):
        if not shift.allocations or get_plan(shift) != plan:
            raise ConflictError("id_conflict", f"id {shift_id} was created with another plan")
        return
    raise_first_problem(_lock_and_list_refusals(context, shift_id, plan))
    plan_shift(context, plan, shift_id=shift_id)


def update_shift(context: Context, shift_id: UUID, plan: ShiftPlan) -> None:
    lock_roster(context)
    shift = lock_shift(context, shift_id)
    _check_is_planned(shift)
    previous_plan = get_plan(shift)
    plan = _keep_omitted_break(plan, previous_plan)
    if plan == previous_plan:
        return
    raise_first_problem(_lock_and_list_refusals(context, shift_id, plan))
    _replace_plan(context, shift, plan)

    previous, current = (each.model_dump(by_alias=True) for each in (previous_plan, plan))
    changes = {
        name: {"from": previous[name], "to": value}
        for name, value in current.items()
        if value != previous[name]
    }
    action = "shift.updated" if plan.driver_id == previous_plan.driver_id else "shift.reassigned"
    record_audit_entry(context, action, shift, details={"changes": changes})


def replace_vehicle(context: Context, shift_id: UUID, replacement: VehicleReplacement) -> None:
    """Only the new vehicle is checked, so that a shift's problems can be solved one at a time."""
    lock_roster(context)
    shift = lock_shift(context, shift_id)
    _check_is_planned(shift)
    from_id, to_id = replacement.from_vehicle_id, replacement.to_vehicle_id
    previous_plan = get_plan(shift)
    if from_id not in previous_plan.vehicle_ids:
        if to_id in previous_plan.vehicle_ids:
            return
        raise ConflictError("vehicle_not_on_shift", f"fromVehicleId {from_id} is not allocated")
    if to_id in previous_plan.vehicle_ids:
        raise InvalidInputError("combination_invalid", f"toVehicleId {to_id} is already allocated")

    position = previous_plan.vehicle_ids.index(from_id)
    from_rego = shift.vehicles[position].rego
    vehicle_id, *trailer_ids = (
        to_id if each == from_id else each for each in previous_plan.vehicle_ids
    )
    plan = previous_plan.model_copy(update={"vehicle_id": vehicle_id, "trailer_ids": trailer_ids})
    refusals = _lock_and_list_refusals(context, shift_id, plan)
    raise_first_problem([refusal for refusal in refusals if refusal.vehicle_id == to_id])
    _replace_plan(context, shift, plan)
    details = {"fromRego": from_rego, "toRego": shift.vehicles[position].rego}
    record_audit_entry(context, "shift.vehicle_swapped", shift, details=details)


def cancel_shift(context: Context, shift_id: UUID) -> None:
    shift = lock_shift(context, shift_id)
    if shift.status is ShiftStatus.CANCELLED:
        return
    _check_is_planned(shift)
    shift.status = ShiftStatus.CANCELLED
    details = {"plannedStart": shift.planned_start}
    record_audit_entry(context, "shift.cancelled", shift, details=details)
    apply_shift_change(context, shift, previous_start=shift.planned_start)
    queue_shift_change(context, shift)


def _keep_omitted_break(plan: ShiftPlan, previous_plan: ShiftPlan) -> ShiftPlan:
    """A request without unpaidBreakMinutes keeps the break, if the shift is still longer."""
    minutes = previous_plan.unpaid_break_minutes
    if minutes is None or "unpaid_break_minutes" in plan.model_fields_set:
        return plan
    if timedelta(minutes=minutes) >= plan.planned_end - plan.planned_start:
        return plan
    return plan.model_copy(update={"unpaid_break_minutes": minutes})


def _check_is_planned(shift: Shift) -> None:
    if shift.status is not ShiftStatus.PLANNED:
        raise ConflictError("shift_not_planned", f"Shift {shift.id} is {shift.status}")


def _lock_and_list_refusals(context: Context, shift_id: UUID, plan: ShiftPlan) -> list[Problem]:
    driver = get_visible(context, User, plan.driver_id)
    vehicles = lock_vehicles(context, plan.vehicle_ids)
    check_combination(vehicles)
    bookings = load_bookings(
        context, plan.planned_start, plan.planned_end, excluded_shift_id=shift_id
    )
    return list_refusals(bookings, driver, vehicles, plan)


def _replace_plan(context: Context, shift: Shift, plan: ShiftPlan) -> None:
    previous_start = shift.planned_start
    # Queued before and after, so that both drivers of a reassigned shift are told.
    queue_shift_change(context, shift)
    with refuse_conflicting_plans(context):
        # The new period would otherwise cascade into the allocations that are being replaced.
        shift.allocations.clear()
        context.session.flush()
        set_plan(shift, plan)
    apply_shift_change(context, shift, previous_start=previous_start)
    queue_shift_change(context, shift)
