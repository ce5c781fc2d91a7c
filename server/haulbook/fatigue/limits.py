"""Combines the law's rules with the rolling limit."""

from typing import NamedTuple

from haulbook.fatigue.law_limits import find_lawful_work_start, get_rule_minutes_remaining
from haulbook.fatigue.rolling_limit import find_rolling_work_start, get_rolling_minutes_remaining
from haulbook.fatigue.rules import ROLLING_LIMIT, RULES, WorkLimit
from haulbook.fatigue.timeline import Timeline, project_work


class Limit(NamedTuple):
    rule: str
    minutes_remaining: int
    max_work_minutes: int
    is_history_unknown: bool


class Limits(NamedTuple):
    by_rule: list[Limit]
    rolling: Limit
    limiting: list[Limit]
    law_minutes: int
    effective: Limit


class RestDue(NamedTuple):
    rule: str
    minute: int


class WorkStarts(NamedTuple):
    lawful: int
    effective: int


def _create_limit(rule: WorkLimit, minutes_remaining: int, timeline: Timeline) -> Limit:
    return Limit(
        rule=rule.id,
        minutes_remaining=minutes_remaining,
        max_work_minutes=rule.max_work_minutes,
        is_history_unknown=timeline.history_start > timeline.now - rule.period_minutes,
    )


def get_limits(timeline: Timeline) -> Limits:
    by_rule = [
        _create_limit(rule, get_rule_minutes_remaining(rule, timeline), timeline) for rule in RULES
    ]
    rolling = _create_limit(ROLLING_LIMIT, get_rolling_minutes_remaining(timeline), timeline)
    law_minutes = min(limit.minutes_remaining for limit in by_rule)
    limiting = [limit for limit in by_rule if limit.minutes_remaining == law_minutes]
    # On a tie the law's longest period is named, because it needs the longest rest.
    effective = rolling if rolling.minutes_remaining < law_minutes else limiting[-1]
    return Limits(by_rule, rolling, limiting, law_minutes, effective)


def get_rest_due(timeline: Timeline, limits: Limits) -> RestDue:
    """Return the minute at which rest falls due, and under which rule.

    During work both are taken from the start of that work, so that they stay fixed after the limit
    has passed.
    """
    work_start = timeline.now
    if timeline.is_working:
        work_start = timeline.works[-1].start
        limits = get_limits(project_work(timeline, work_start))
    return RestDue(limits.effective.rule, work_start + limits.effective.minutes_remaining)


def find_work_starts(timeline: Timeline) -> WorkStarts:
    """Return the first minute with time remaining by law, and under both limits, given rest now."""
    lawful = find_lawful_work_start(timeline, timeline.now)
    rolling = find_rolling_work_start(timeline)
    effective = find_lawful_work_start(timeline, rolling) if rolling > lawful else lawful
    return WorkStarts(lawful, effective)
