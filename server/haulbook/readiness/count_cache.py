"""Keeps the cached counts of past KPI periods equal to the records.

Counting a year of shifts and diaries takes seconds, so `cache_period_counts` stores each settled
period. A write that can change an earlier count calls `invalidate_period_counts`.
"""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, func, select

from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.readiness.models import PeriodCounts

# A period is cached once every record that it depends on is this old.
SETTLED_AGE = timedelta(days=7)
# Shorter than SETTLED_AGE, which covers a long transaction and clocks that differ.
MIN_INVALIDATING_AGE = timedelta(days=6)


def invalidate_period_counts(context: Context, *, changed_from: datetime | None = None) -> None:
    """Delete the counts that a change from `changed_from` on affects; with None, all of them."""
    affected_ids = select_operator_rows(context, PeriodCounts).with_only_columns(PeriodCounts.id)
    if changed_from:
        if context.now - changed_from < MIN_INVALIDATING_AGE:
            return
        affected_ids = affected_ids.where(PeriodCounts.depends_until >= changed_from)
    context.session.execute(select(func.pg_advisory_xact_lock_shared(_get_lock_key(context))))
    context.session.execute(delete(PeriodCounts).where(PeriodCounts.id.in_(affected_ids)))


def try_lock_period_counts(context: Context) -> bool:
    """Hold off invalidating writes until the commit. Return False while one is uncommitted."""
    statement = select(func.pg_try_advisory_xact_lock(_get_lock_key(context)))
    return bool(context.session.scalar(statement))


def _get_lock_key(context: Context) -> ColumnElement[int]:
    return func.hashtextextended(f"period_counts:{context.operator.id}", 0)
