"""The periods that a rule is counted over."""

from math import inf

from haulbook.fatigue.intervals import Interval
from haulbook.fatigue.rest_requirements import Period, get_rest_requirement
from haulbook.fatigue.rules import MIN_REST_BLOCK_MINUTES, Rule
from haulbook.fatigue.timeline import Timeline, get_counted_until, get_work_minutes


def _get_period_starts(rule: Rule, timeline: Timeline) -> list[int]:
    """An open rest counts as ending now, which gives the periods that work would start."""
    rests = [rest for rest in timeline.rests if rest.minutes >= MIN_REST_BLOCK_MINUTES]
    if rule.rest_kind == "blocks":
        return [rest.end for rest in rests]

    requirement = get_rest_requirement(rule)
    starts = []
    major_rest_end = -inf
    for rest in rests:
        is_major_rest = requirement.holds_minimum(rule, rest, timeline.time_zone)
        if is_major_rest:
            major_rest_end = rest.end
        if is_major_rest or rest.end - major_rest_end >= rule.period_minutes:
            starts.append(rest.end)
    return starts


def get_periods(rule: Rule, timeline: Timeline, ending_after: float = -inf) -> list[Period]:
    """Return the rule's periods that end after the minute ending_after, with work and rest."""
    requirement = get_rest_requirement(rule)
    counted_until = get_counted_until(timeline)
    windows = (
        Interval(start, start + rule.period_minutes)
        for start in _get_period_starts(rule, timeline)
        if start + rule.period_minutes > ending_after
    )
    return [
        Period(
            rule=rule,
            start=window.start,
            end=window.end,
            has_ended=window.end <= counted_until,
            work_minutes=get_work_minutes(timeline, window),
            rest_taken=requirement.measure(rule, window, timeline),
        )
        for window in windows
    ]
