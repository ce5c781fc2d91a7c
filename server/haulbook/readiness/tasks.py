from datetime import datetime

from sqlalchemy import func

from haulbook.core.clock import get_day_end, get_local_date
from haulbook.core.context import Context
from haulbook.core.jobs import run_for_each_operator
from haulbook.core.resources import Resources
from haulbook.core.scoping import select_operator_rows
from haulbook.readiness.count_cache import SETTLED_AGE, try_lock_period_counts
from haulbook.readiness.counts import count_periods, load_cached_counts
from haulbook.readiness.periods import DayRange, list_trend_periods
from haulbook.readiness.records import TIME_ZONE_MARGIN, is_near_days
from haulbook.shifts.models import Shift


def cache_period_counts(resources: Resources) -> None:
    """Store the counts of each settled KPI period that has none."""
    run_for_each_operator(resources, _cache_operator_counts)


def _cache_operator_counts(context: Context) -> None:
    if not try_lock_period_counts(context):
        return
    # A change of time zone may have been committed between loading the operator and the lock.
    context.session.refresh(context.operator)
    periods = list_trend_periods(get_local_date(context.now, context.operator.timezone))
    cached_counts = load_cached_counts(context, periods)
    for period in periods:
        if period in cached_counts:
            continue
        depends_until = _get_dependency_end(context, period)
        if depends_until <= context.now - SETTLED_AGE:
            counts = count_periods(context, [period])[period]
            counts.depends_until = depends_until
            context.session.add(counts)


def _get_dependency_end(context: Context, period: DayRange) -> datetime:
    """A shift counts in the period of its start, but its pre-trips are assessed until it closes."""
    period_end = get_day_end(period.to_day, context.operator.timezone)
    last_shift_end = context.session.scalar(
        select_operator_rows(context, Shift)
        .where(is_near_days(context, Shift.started_at, period))
        .with_only_columns(func.max(func.coalesce(Shift.closed_at, context.now)))
    )
    return max(period_end, last_shift_end or period_end) + TIME_ZONE_MARGIN
