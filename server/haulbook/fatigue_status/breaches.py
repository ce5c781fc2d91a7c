"""Keeps the stored possible breaches equal to those that the diary shows."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.fatigue import Breach, FatigueEntry
from haulbook.fatigue.breaches import find_breaches
from haulbook.fatigue.intervals import (
    Interval,
    find_first_integer,
    floor_to_minute,
    to_datetime,
    to_epoch_ms,
)
from haulbook.fatigue.rules import RULES, RULES_BY_ID
from haulbook.fatigue.timeline import Timeline, build_timeline, get_work_minutes
from haulbook.fatigue_status.models import FatigueBreach
from haulbook.users.models import User

# The longest period, with a margin for the rest that starts it.
PERIOD_REACH = timedelta(minutes=max(rule.period_minutes for rule in RULES), days=1)


@dataclass(frozen=True)
class BreachChanges:
    # New, restored, or in a different risk category.
    raised: list[FatigueBreach]
    removed: list[FatigueBreach]


def get_history_start(changed_from: datetime) -> datetime:
    """Return the instant from which `store_breaches` needs entries.

    A change affects periods that start up to PERIOD_REACH before it. Cutting the diary can create
    breaches for PERIOD_REACH after the cut, so the cut lies that much earlier again.
    """
    return changed_from - 2 * PERIOD_REACH


def store_breaches(
    context: Context, driver: User, entries: Sequence[FatigueEntry], *, changed_from: datetime
) -> BreachChanges:
    earliest_start = changed_from - PERIOD_REACH
    stored_rows = context.session.scalars(
        select_operator_rows(context, FatigueBreach).where(
            FatigueBreach.driver_id == driver.id, FatigueBreach.period_start >= earliest_start
        )
    )
    unmatched_rows = {(row.rule, row.kind, row.period_start): row for row in stored_rows}
    timeline = build_timeline(entries=entries, now=context.now, time_zone=driver.time_zone)
    # Two rests can end in the same minute, so one key can be found twice.
    breaches = {
        (breach.rule, breach.kind, breach.period_start): breach
        for breach in find_breaches(timeline)
        if breach.period_start >= earliest_start
    }

    raised = []
    for key, breach in breaches.items():
        stored_row = unmatched_rows.pop(key, None)
        row = stored_row or _add_row(context, driver, breach)
        if not stored_row or row.removed_at or row.risk_category != breach.risk_category:
            raised.append(row)
        _update_row(row, breach, timeline)

    removed = [row for row in unmatched_rows.values() if row.removed_at is None]
    for row in removed:
        row.removed_at = context.now
    context.session.flush()
    return BreachChanges(raised, removed)


def _add_row(context: Context, driver: User, breach: Breach) -> FatigueBreach:
    row = FatigueBreach(
        operator_id=context.operator.id,
        driver_id=driver.id,
        rule=breach.rule,
        kind=breach.kind,
        period_start=breach.period_start,
        period_end=breach.period_start + timedelta(minutes=RULES_BY_ID[breach.rule].period_minutes),
    )
    context.session.add(row)
    return row


def _update_row(row: FatigueBreach, breach: Breach, timeline: Timeline) -> None:
    is_excess_work = breach.kind == "max_work"
    row.occurred_at = _find_limit_instant(breach, timeline) if is_excess_work else row.period_end
    row.day = row.occurred_at.astimezone(ZoneInfo(timeline.time_zone)).date()
    row.actual_minutes = breach.actual_minutes
    row.night_rest_count = breach.night_rest_count
    row.risk_category = breach.risk_category
    row.removed_at = None


def _find_limit_instant(breach: Breach, timeline: Timeline) -> datetime:
    """Return the start of the first minute of excess work."""
    rule = RULES_BY_ID[breach.rule]
    start = floor_to_minute(to_epoch_ms(breach.period_start))

    def is_excess(minute: int) -> bool:
        return get_work_minutes(timeline, Interval(start, minute + 1)) > rule.max_work_minutes

    return to_datetime(find_first_integer(start, start + rule.period_minutes, is_excess))
