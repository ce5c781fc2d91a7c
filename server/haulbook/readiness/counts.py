"""Aggregates the KPI records by period."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Integer, Subquery, func, select, type_coerce

from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.readiness import records
from haulbook.readiness.models import PeriodCounts
from haulbook.readiness.periods import PERIOD_DAYS, DayRange, get_period, join_periods


def get_period_counts(
    context: Context, periods: Sequence[DayRange]
) -> dict[DayRange, PeriodCounts]:
    """Return each period's cached counts, or else count its records now."""
    cached_counts = load_cached_counts(context, periods)
    uncached_periods = [period for period in periods if period not in cached_counts]
    return cached_counts | count_periods(context, uncached_periods)


def load_cached_counts(
    context: Context, periods: Sequence[DayRange]
) -> dict[DayRange, PeriodCounts]:
    periods_by_day = {period.from_day: period for period in periods}
    statement = select_operator_rows(context, PeriodCounts).where(
        PeriodCounts.from_day.in_(periods_by_day)
    )
    return {periods_by_day[row.from_day]: row for row in context.session.scalars(statement)}


def count_periods(context: Context, periods: Sequence[DayRange]) -> dict[DayRange, PeriodCounts]:
    """Return unsaved counts of the sorted, non-empty `periods`, without `depends_until`."""
    days = join_periods(periods)
    shifts = records.select_shifts(context, days)
    shift_totals = aggregate_by_period(
        context, shifts, days, func.count(), func.count().filter(~shifts.c.is_missed)
    )
    work_days = records.select_work_days(context, days)
    day_totals = aggregate_by_period(
        context,
        work_days,
        days,
        func.count(),
        func.count().filter(work_days.c.is_diary_day),
        func.count().filter(~work_days.c.is_missed),
    )
    counts = {}
    for period in periods:
        shift_count, signed_shift_count = shift_totals[period]
        work_day_count, diary_day_count, confirmed_day_count = day_totals[period]
        counts[period] = PeriodCounts(
            operator_id=context.operator.id,
            from_day=period.from_day,
            shift_count=shift_count,
            signed_shift_count=signed_shift_count,
            work_day_count=work_day_count,
            diary_day_count=diary_day_count,
            confirmed_day_count=confirmed_day_count,
        )
    return counts


def aggregate_by_period(
    context: Context, rows: Subquery, days: DayRange, *aggregates: ColumnElement[Any]
) -> defaultdict[DayRange, Sequence[int]]:
    """Return `aggregates` for each period of `days`, by the `day` of `rows`. The default is 0."""
    period_index = type_coerce(rows.c.day - days.from_day, Integer) // PERIOD_DAYS
    statement = select(func.min(rows.c.day), *aggregates).group_by(period_index)
    totals: defaultdict[DayRange, Sequence[int]] = defaultdict(lambda: [0] * len(aggregates))
    for day, *values in context.session.execute(statement):
        totals[get_period(day)] = values
    return totals
