"""When an alert can next change, if no new diary entry arrives."""

from collections.abc import Sequence
from datetime import datetime

from haulbook.fatigue.breaches import has_work_breach
from haulbook.fatigue.intervals import to_datetime, to_epoch_ms
from haulbook.fatigue.limits import RestDue, WorkStarts
from haulbook.fatigue.periods import get_periods
from haulbook.fatigue.rest_requirements import Period
from haulbook.fatigue.rules import RULES, WARNING_MINUTES
from haulbook.fatigue.timeline import FatigueEntry, Timeline, get_counted_until


def _get_breach_minutes(period: Period, timeline: Timeline) -> list[int]:
    """Return the minutes at which a breach can appear, change category or become final."""
    minutes = []
    if has_work_breach(period) or not period.rest_taken.is_met:
        # A period can end up to a minute before its last rest is fully counted.
        minutes.append(max(period.end, timeline.now + 1))
    if timeline.is_working:
        limit_minute = timeline.now + period.rule.max_work_minutes - period.work_minutes
        risk_minutes = (limit_minute + step for step in period.rule.excess_work_risk_from.values())
        minutes.extend(minute for minute in risk_minutes if minute <= period.end)
    return minutes


def find_next_evaluation(
    *,
    entries: Sequence[FatigueEntry],
    timeline: Timeline,
    rest_due: RestDue,
    work_starts: WorkStarts,
) -> datetime | None:
    """Return an instant after now before which no alert changes, or None if none ever will."""
    if timeline.is_working:
        minutes = [rest_due.minute - WARNING_MINUTES, rest_due.minute]
    else:
        minutes = [work_starts.lawful, work_starts.effective]

    for rule in RULES:
        for period in get_periods(rule, timeline, get_counted_until(timeline)):
            # The period that an open rest would start exists only once work resumes.
            if timeline.is_working or period.start < timeline.now:
                minutes.extend(_get_breach_minutes(period, timeline))

    # A phone's clock can run slightly ahead, so an entry can begin or end after now.
    boundaries = [instant for entry in entries for instant in (entry.start, entry.end) if instant]
    instants = [*map(to_datetime, minutes), *boundaries]
    future_instants = (instant for instant in instants if to_epoch_ms(instant) > timeline.now_ms)
    return min(future_instants, key=to_epoch_ms, default=None)
