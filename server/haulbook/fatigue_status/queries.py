from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.orm import joinedload

from haulbook.core.context import Context
from haulbook.core.errors import NotFoundError
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import get_visible, select_visible
from haulbook.fatigue_status.assessment import (
    EVALUATED_HISTORY,
    assess_entries,
    has_active_shift,
    list_fatigue_entries,
)
from haulbook.fatigue_status.models import FatigueBreach, FatigueStatus
from haulbook.fatigue_status.schemas import (
    BreachQuery,
    DriverFatigue,
    DriverFatigueSummary,
    FatigueLimit,
    FatigueState,
)
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.users.models import Role, User
from haulbook.users.schemas import PersonSummary


def list_driver_summaries(context: Context) -> list[DriverFatigueSummary]:
    """Return every active driver's stored state, most urgent first."""
    is_on_shift = exists().where(Shift.driver_id == User.id, Shift.status == ShiftStatus.ACTIVE)
    rows = context.session.execute(
        select_visible(context, User)
        .add_columns(FatigueStatus, is_on_shift)
        .outerjoin(FatigueStatus, FatigueStatus.driver_id == User.id)
        .where(User.role == Role.DRIVER, User.active)
        .order_by(User.name, User.id)
    )
    summaries = [
        _build_summary(
            driver,
            FatigueState.model_validate(status) if status and status.activity else None,
            is_on_shift=has_shift,
        )
        for driver, status, has_shift in rows
    ]
    return sorted(summaries, key=lambda summary: _get_urgency_key(summary, context.now))


def get_driver_fatigue(context: Context, driver_id: UUID) -> DriverFatigue:
    """Evaluate the diary now, because the time remaining under each rule changes every minute."""
    driver = get_visible(context, User, driver_id)
    if driver.role is not Role.DRIVER:
        raise NotFoundError("Driver", driver_id)
    entries = list_fatigue_entries(context, driver, since=context.now - EVALUATED_HISTORY)
    is_on_shift = has_active_shift(context, driver)
    assessment = assess_entries(
        entries, now=context.now, time_zone=driver.time_zone, is_on_shift=is_on_shift
    )
    state, limits = (assessment.state, assessment.result.limits) if assessment else (None, [])
    return DriverFatigue(
        **dict(_build_summary(driver, state, is_on_shift=is_on_shift)),
        limits=[FatigueLimit(**limit._asdict()) for limit in limits],
    )


def list_breaches(
    context: Context, query: BreachQuery
) -> tuple[Sequence[FatigueBreach], str | None]:
    statement = select_visible(context, FatigueBreach).options(joinedload(FatigueBreach.driver))
    if query.driver_id:
        statement = statement.where(FatigueBreach.driver_id == query.driver_id)
    if query.from_day:
        statement = statement.where(FatigueBreach.day >= query.from_day)
    if query.to_day:
        statement = statement.where(FatigueBreach.day <= query.to_day)
    if not query.include_removed:
        statement = statement.where(FatigueBreach.removed_at.is_(None))
    sort_key = (FatigueBreach.day, FatigueBreach.occurred_at, FatigueBreach.id)
    return fetch_page(context.session, statement, query, sort_key=sort_key, descending=True)


def _build_summary(
    driver: User, state: FatigueState | None, *, is_on_shift: bool
) -> DriverFatigueSummary:
    return DriverFatigueSummary(
        driver=PersonSummary.model_validate(driver),
        time_zone=driver.time_zone,
        last_synced_at=driver.last_synced_at,
        is_on_shift=is_on_shift,
        state=state,
    )


def _get_urgency_key(summary: DriverFatigueSummary, now: datetime) -> tuple[int, datetime]:
    """Order: working by when rest is due, required to rest, resting on shift, off."""
    state = summary.state
    if state and state.rest_due_at:
        return 0, state.rest_due_at
    if state and state.work_allowed_at:
        return 1, state.work_allowed_at
    return 2 if summary.is_on_shift else 3, now
