"""Fills a week with the previous week's shifts. Run-sheets are not copied."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from haulbook.core.clock import get_day_start
from haulbook.core.context import Context
from haulbook.core.filters import match_ids
from haulbook.core.scoping import select_visible
from haulbook.schedule import schemas
from haulbook.schedule.bookings import Booking, list_refusals, load_bookings
from haulbook.schedule.queries import list_shifts
from haulbook.schedule.service import lock_roster
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.planning import (
    build_shift,
    get_plan,
    record_planned_shift,
    refuse_conflicting_plans,
)
from haulbook.shifts.schemas import MAX_SHIFT_DURATION, Problem, ShiftPlan
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.service import lock_vehicles

WEEK = timedelta(days=schemas.WEEK_DAY_COUNT)
ALREADY_COPIED = Problem(code="already_copied", message="Already copied.", vehicle_id=None)
START_IN_PAST = Problem(code="start_in_past", message="The start has passed.", vehicle_id=None)


def preview_week_copy(context: Context, week_start: date) -> schemas.WeekCopy:
    plans, skipped = _plan_copies(context, _list_source_shifts(context, week_start), week_start)
    return schemas.WeekCopy(copied_count=len(plans), skipped=skipped)


def copy_week(context: Context, week_start: date) -> schemas.WeekCopy:
    lock_roster(context)
    sources = _list_source_shifts(context, week_start)
    vehicle_ids = {each.vehicle_id for source in sources for each in source.allocations}
    lock_vehicles(context, list(vehicle_ids))
    plans, skipped = _plan_copies(context, sources, week_start)
    shifts = [build_shift(context, plan, shift_id=copy_id) for copy_id, plan in plans.items()]
    with refuse_conflicting_plans(context):
        context.session.add_all(shifts)
    for shift in shifts:
        record_planned_shift(context, shift, plans[shift.id])
    return schemas.WeekCopy(copied_count=len(plans), skipped=skipped)


def _list_source_shifts(context: Context, week_start: date) -> Sequence[Shift]:
    start = get_day_start(week_start - WEEK, context.user.time_zone)
    end = get_day_start(week_start, context.user.time_zone)
    # The status and planned_end terms select a range of ix_shifts_status.
    statuses = [status for status in ShiftStatus if status is not ShiftStatus.CANCELLED]
    is_near = Shift.status.in_(statuses) & (Shift.planned_end > start)
    return list_shifts(
        context, is_near & (Shift.planned_start >= start) & (Shift.planned_start < end)
    )


def _plan_copies(
    context: Context, sources: Sequence[Shift], week_start: date
) -> tuple[dict[UUID, ShiftPlan], list[schemas.SkippedShift]]:
    """Return the plans to save, by the id of each copy, and the shifts that are skipped."""
    start = get_day_start(week_start, context.user.time_zone)
    bookings = load_bookings(context, start - WEEK, start + WEEK + MAX_SHIFT_DURATION)
    existing_ids = set(
        context.session.scalars(
            select_visible(context, Shift)
            .where(match_ids(Shift.id, map(_get_copy_id, sources)))
            .with_only_columns(Shift.id)
        )
    )
    plans, skipped = {}, []
    for source in sources:
        plan = _move_to_next_week(get_plan(source), source.driver.time_zone)
        if _get_copy_id(source) in existing_ids:
            problems = [ALREADY_COPIED]
        elif plan.planned_start < context.now:
            problems = [START_IN_PAST]
        else:
            vehicles = [allocation.vehicle for allocation in source.allocations]
            problems = list_refusals(bookings, source.driver, vehicles, plan)

        if problems:
            skipped.append(
                schemas.SkippedShift(
                    source_shift_id=source.id,
                    driver=PersonSummary.model_validate(source.driver),
                    planned_start=plan.planned_start,
                    problem=problems[0],
                )
            )
        else:
            plans[_get_copy_id(source)] = plan
            booking = Booking(source.driver.name, plan.planned_start, plan.planned_end)
            bookings.add_booking([plan.driver_id, *plan.vehicle_ids], booking)
    return plans, skipped


def _get_copy_id(source: Shift) -> UUID:
    """Derived from the source, so that a copy is recognised after it is edited or cancelled."""
    return uuid5(source.id, "next week")


def _move_to_next_week(plan: ShiftPlan, time_zone: str) -> ShiftPlan:
    start = _add_local_week(plan.planned_start, time_zone)
    end = _add_local_week(plan.planned_end, time_zone)
    # Wall-clock times that daylight saving skips or repeats can give an invalid duration.
    unpaid_break = timedelta(minutes=plan.unpaid_break_minutes or 0)
    if not unpaid_break < end - start <= MAX_SHIFT_DURATION:
        end = start + (plan.planned_end - plan.planned_start)
    return plan.model_copy(update={"planned_start": start, "planned_end": end})


def _add_local_week(instant: datetime, time_zone: str) -> datetime:
    return (instant.astimezone(ZoneInfo(time_zone)) + WEEK).astimezone(UTC)
