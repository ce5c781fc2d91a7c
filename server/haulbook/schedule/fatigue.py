"""Loads diaries and rosters for the fatigue forecast, and words its warnings."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.filters import match_ids
from haulbook.core.scoping import select_visible
from haulbook.diary.queries import list_effective_entries
from haulbook.fatigue import FatigueEntry
from haulbook.schedule.bookings import OPEN_STATUSES
from haulbook.schedule.forecast import (
    DAY,
    LONGEST_PERIOD,
    FatigueWarning,
    RosteredPeriod,
    forecast_fatigue,
)
from haulbook.schedule.wording import format_day
from haulbook.shifts.models import Shift
from haulbook.shifts.schemas import Problem
from haulbook.users.models import User

# Work further from a shift than this shares no period with it.
FORECAST_MARGIN = LONGEST_PERIOD + DAY


def find_fatigue_problems(
    context: Context, drivers: Collection[User], start: datetime, end: datetime
) -> dict[UUID, Problem]:
    """Return warnings by shift id. They are complete for shifts between `start` and `end`."""
    driver_ids = [driver.id for driver in drivers]
    diaries = _load_diaries(context, driver_ids, start)
    rosters = _load_rosters(context, driver_ids, start, end)
    return {
        shift_id: _build_problem(driver, warning, "this shift")
        for driver in drivers
        for shift_id, warning in forecast_fatigue(
            diaries[driver.id], rosters[driver.id], now=context.now, time_zone=driver.time_zone
        ).items()
    }


def list_plan_fatigue_problems(
    context: Context, driver: User, candidate: RosteredPeriod
) -> list[Problem]:
    """Return the warning on `candidate`, and those that it adds to the driver's later shifts."""
    diary = _load_diaries(context, [driver.id], candidate.start)[driver.id]
    roster = _load_rosters(context, [driver.id], candidate.start, candidate.end)[driver.id]
    others = [period for period in roster if period.shift_id != candidate.shift_id]
    before, after = (
        forecast_fatigue(diary, periods, now=context.now, time_zone=driver.time_zone)
        for periods in (others, [*others, candidate])
    )
    problems = []
    for shift_id, warning in after.items():
        if shift_id == candidate.shift_id:
            problems.append(_build_problem(driver, warning, "this shift"))
        elif shift_id not in before or before[shift_id].rule != warning.rule:
            day = format_day(warning.period.start, context.user.time_zone)
            problems.append(_build_problem(driver, warning, f"the shift on {day}"))
    return problems


def _build_problem(driver: User, warning: FatigueWarning, shift_name: str) -> Problem:
    message = f"{driver.name} {warning.template.format(shift=shift_name)}."
    return Problem(code="fatigue", message=message, vehicle_id=None)


def _load_diaries(
    context: Context, driver_ids: Sequence[UUID], start: datetime
) -> dict[UUID, list[FatigueEntry]]:
    diaries = list_effective_entries(context, driver_ids, since=start - FORECAST_MARGIN)
    return {
        driver_id: [
            FatigueEntry(entry.activity, entry.start, entry.end, entry.is_stationary)
            for entry in entries
        ]
        for driver_id, entries in diaries.items()
    }


def _load_rosters(
    context: Context, driver_ids: Sequence[UUID], start: datetime, end: datetime
) -> defaultdict[UUID, list[RosteredPeriod]]:
    rows = context.session.execute(
        select_visible(context, Shift)
        .where(match_ids(Shift.driver_id, driver_ids), Shift.status.in_(OPEN_STATUSES))
        .where(Shift.planned_end > max(context.now, start - FORECAST_MARGIN))
        .where(Shift.planned_start < end + FORECAST_MARGIN)
        .with_only_columns(
            Shift.driver_id,
            Shift.id,
            Shift.planned_start,
            Shift.planned_end,
            Shift.unpaid_break_minutes,
        )
    )
    rosters = defaultdict(list)
    for driver_id, shift_id, planned_start, planned_end, break_minutes in rows:
        if planned_start and planned_end:
            period = RosteredPeriod(shift_id, planned_start, planned_end, break_minutes or 0)
            rosters[driver_id].append(period)
    return rosters
