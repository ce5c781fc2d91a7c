"""Reads a driver's diary and evaluates it as of now."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.diary.queries import list_effective_entries
from haulbook.fatigue import FatigueEntry, FatigueResult, evaluate_fatigue
from haulbook.fatigue.rules import UNCHANGED_DIARY_MINUTES
from haulbook.fatigue_status.schemas import FatigueState
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.users.models import User

EVALUATED_HISTORY = timedelta(days=28)
UNCHANGED_DIARY_DURATION = timedelta(minutes=UNCHANGED_DIARY_MINUTES)
# Excess work grows, and a manager can close a shift, without any diary write.
OVERDUE_EVALUATION_INTERVAL = timedelta(minutes=5)


@dataclass(frozen=True)
class Assessment:
    result: FatigueResult
    state: FatigueState
    next_evaluation_at: datetime | None


def list_fatigue_entries(context: Context, driver: User, *, since: datetime) -> list[FatigueEntry]:
    entries = list_effective_entries(context, [driver.id], since=since).get(driver.id, [])
    return [
        FatigueEntry(entry.activity, entry.start, entry.end, entry.is_stationary)
        for entry in entries
    ]


def has_active_shift(context: Context, driver: User) -> bool:
    shifts = select_operator_rows(context, Shift).where(
        Shift.driver_id == driver.id, Shift.status == ShiftStatus.ACTIVE
    )
    return bool(context.session.scalar(shifts.exists().select()))


def assess_entries(
    entries: Sequence[FatigueEntry], *, now: datetime, time_zone: str, is_on_shift: bool
) -> Assessment | None:
    """Return None when `entries` is empty: the driver's hours are then unknown, not unused."""
    if not entries:
        return None
    latest_entry = max(entries, key=lambda entry: (entry.start, entry.end is None))
    # The latest entry comes from a phone, whose clock can be slightly ahead.
    now = max(now, latest_entry.end or latest_entry.start)
    recent_entries = [entry for entry in entries if (entry.end or now) > now - EVALUATED_HISTORY]
    result = evaluate_fatigue(entries=recent_entries, now=now, time_zone=time_zone)

    # The time after a closed entry is unrecorded, which counts as rest.
    activity_since = latest_entry.end or latest_entry.start
    unchanged_at = activity_since + UNCHANGED_DIARY_DURATION
    expects_change = result.is_working or is_on_shift
    must_rest = not result.is_working and result.effective_work_start > now
    state = FatigueState(
        activity=latest_entry.activity if result.is_working else "rest",
        activity_since=activity_since,
        rule=result.effective_rule,
        rest_due_at=result.critical_at,
        work_allowed_at=result.effective_work_start if must_rest else None,
        alert_severity=result.alert_severity,
        is_diary_unchanged=expects_change and unchanged_at <= now,
    )

    instants = [result.next_evaluation_at, unchanged_at if expects_change else None]
    if state.is_diary_unchanged or state.alert_severity == "critical":
        instants.append(now + OVERDUE_EVALUATION_INTERVAL)
    future_instants = (instant for instant in instants if instant and instant > now)
    return Assessment(result, state, next_evaluation_at=min(future_instants, default=None))
