"""Time remaining and the earliest start, by the law's counting."""

from collections.abc import Callable
from typing import NamedTuple

from haulbook.fatigue.breaches import has_rest_breach, has_work_breach
from haulbook.fatigue.intervals import MINUTE_MS
from haulbook.fatigue.periods import get_periods
from haulbook.fatigue.rest_requirements import Period, get_rest_requirement
from haulbook.fatigue.rules import RULES, Rule
from haulbook.fatigue.timeline import Timeline, project_rest


class Constraint(NamedTuple):
    """The continuous work allowed from now and, if 0, the minute before which no rest lifts it."""

    minutes: int
    get_release: Callable[[], int]


def _get_period_constraints(period: Period, timeline: Timeline, horizon: int) -> list[Constraint]:
    rule = period.rule
    requirement = get_rest_requirement(rule)
    if period.has_ended:
        if not has_work_breach(period) and not has_rest_breach(period):
            return []
        return [Constraint(0, lambda: requirement.get_minimum_completion(rule, timeline))]

    constraints = []
    unused_minutes = rule.max_work_minutes - period.work_minutes
    if unused_minutes < period.end - timeline.now:
        constraints.append(Constraint(max(0, unused_minutes), lambda: period.end))
    if not period.rest_taken.is_met:
        constraints.append(
            Constraint(
                max(0, requirement.get_deadline(period, timeline, horizon) - timeline.now),
                lambda: min(period.end, requirement.get_next_gain(period, timeline)),
            )
        )
    return constraints


def _get_constraining_periods(rule: Rule, timeline: Timeline) -> list[Period]:
    requirement = get_rest_requirement(rule)
    # A breach stops work until a rest of the rule's minimum follows it, so the periods that ended
    # by the end of the last such rest no longer matter.
    recovery_rest = next(
        rest
        for rest in reversed(timeline.rests)
        if requirement.holds_minimum(rule, rest, timeline.time_zone)
    )
    return get_periods(rule, timeline, recovery_rest.end)


def get_rule_minutes_remaining(rule: Rule, timeline: Timeline) -> int:
    """Return the longest continuous work that, followed by rest, does not breach the rule."""
    minutes = rule.max_work_minutes
    for period in _get_constraining_periods(rule, timeline):
        constraints = _get_period_constraints(period, timeline, timeline.now + minutes)
        minutes = min([minutes, *(constraint.minutes for constraint in constraints)])
    return minutes


def find_lawful_work_start(timeline: Timeline, from_minute: int) -> int:
    """Return the first minute, from from_minute on, with time remaining after stationary rest.

    Bisection would be wrong here: a rest deadline can pass during the rest and stop work again.
    """
    rested = project_rest(timeline, max(timeline.now_ms, from_minute * MINUTE_MS))
    for rule in RULES:
        releases = [
            constraint.get_release()
            for period in _get_constraining_periods(rule, rested)
            for constraint in _get_period_constraints(period, rested, from_minute + 1)
            if constraint.minutes == 0
        ]
        if releases:
            return find_lawful_work_start(timeline, max(from_minute + 1, *releases))
    return from_minute
