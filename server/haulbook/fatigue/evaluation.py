"""Evaluates a work diary. docs/fatigue-rules.md gives the rules and describes each field."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from haulbook.fatigue.breaches import Breach, find_breaches
from haulbook.fatigue.intervals import to_datetime
from haulbook.fatigue.limits import Limit, RestDue, find_work_starts, get_limits, get_rest_due
from haulbook.fatigue.next_evaluation import find_next_evaluation
from haulbook.fatigue.rules import WARNING_MINUTES
from haulbook.fatigue.timeline import FatigueEntry, Timeline, build_timeline

AlertSeverity = Literal["warn", "critical"]


@dataclass(frozen=True)
class FatigueResult:
    breaches: list[Breach]
    work_minutes_remaining: int
    limiting_rules: list[str]
    earliest_work_start: datetime
    rolling_24h_minutes_remaining: int
    limits: list[Limit]
    effective_minutes_remaining: int
    effective_rule: str
    effective_work_start: datetime
    is_working: bool
    warn_at: datetime | None
    critical_at: datetime | None
    alert_severity: AlertSeverity | None
    is_history_unknown: bool
    next_evaluation_at: datetime | None


def _get_alert_severity(timeline: Timeline, rest_due: RestDue) -> AlertSeverity | None:
    if not timeline.is_working or timeline.now < rest_due.minute - WARNING_MINUTES:
        return None
    return "warn" if timeline.now < rest_due.minute else "critical"


def evaluate_fatigue(
    *, entries: Sequence[FatigueEntry], now: datetime, time_zone: str
) -> FatigueResult:
    """Evaluate entries, in any order, under standard hours for a solo driver.

    Anything after now is ignored. time_zone is the driver's base time zone.
    """
    timeline = build_timeline(entries=entries, now=now, time_zone=time_zone)
    limits = get_limits(timeline)
    rest_due = get_rest_due(timeline, limits)
    work_starts = find_work_starts(timeline)
    is_working = timeline.is_working

    return FatigueResult(
        breaches=find_breaches(timeline),
        work_minutes_remaining=limits.law_minutes,
        limiting_rules=[limit.rule for limit in limits.limiting],
        earliest_work_start=max(to_datetime(work_starts.lawful), now),
        rolling_24h_minutes_remaining=limits.rolling.minutes_remaining,
        limits=[*limits.by_rule, limits.rolling],
        effective_minutes_remaining=limits.effective.minutes_remaining,
        effective_rule=rest_due.rule,
        effective_work_start=max(to_datetime(work_starts.effective), now),
        is_working=is_working,
        warn_at=to_datetime(rest_due.minute - WARNING_MINUTES) if is_working else None,
        critical_at=to_datetime(rest_due.minute) if is_working else None,
        alert_severity=_get_alert_severity(timeline, rest_due),
        is_history_unknown=any(limit.is_history_unknown for limit in limits.by_rule),
        next_evaluation_at=find_next_evaluation(
            entries=entries, timeline=timeline, rest_due=rest_due, work_starts=work_starts
        ),
    )
