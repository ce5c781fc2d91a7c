"""Applies the fatigue rules to a driver's diary followed by their roster. Pure functions."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from haulbook.core.durations import format_minutes
from haulbook.fatigue.breaches import has_rest_breach, has_work_breach
from haulbook.fatigue.intervals import Interval, floor_to_minute, to_epoch_ms
from haulbook.fatigue.periods import get_periods
from haulbook.fatigue.rest_requirements import Period
from haulbook.fatigue.rules import ROLLING_LIMIT, RULES, WorkLimit
from haulbook.fatigue.timeline import FatigueEntry, Timeline, build_timeline, get_work_minutes
from haulbook.fatigue_status.alerts import PERIOD_NAMES

# Breaks within a shift satisfy the other rules, and are the driver's to take.
ROSTER_RULES = [rule for rule in RULES if rule.rest_kind != "blocks"]
DAILY_RULE = ROSTER_RULES[0]
LONGEST_PERIOD = timedelta(minutes=ROSTER_RULES[-1].period_minutes)

# This cycle meets the 5½, 8 and 11 hour rules, and reaches 12 hours of work after 13 hours.
WORK_BLOCK = timedelta(hours=5)
BREAK = timedelta(minutes=30)
FULL_WORK_DAY = timedelta(hours=13)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class RosteredPeriod:
    shift_id: UUID
    start: datetime
    end: datetime
    unpaid_break_minutes: int


@dataclass(frozen=True)
class FatigueWarning:
    period: RosteredPeriod
    rule: str
    # A predicate whose subject is the driver, with a {shift} placeholder.
    template: str


def forecast_fatigue(
    diary: Sequence[FatigueEntry],
    roster: Sequence[RosteredPeriod],
    *,
    now: datetime,
    time_zone: str,
) -> dict[UUID, FatigueWarning]:
    """Warn about the last shift in each breached period, naming the shortest rule it breaches.

    The rolling limit is not the law's, so it is named only when no rule is breached.
    """
    roster = sorted((each for each in roster if each.end > now), key=lambda each: each.start)
    if not roster:
        return {}
    recorded = [each if each.end else replace(each, end=max(each.start, now)) for each in diary]
    projected = [
        replace(entry, start=max(entry.start, now))
        for period in roster
        for entry in _project_work(period)
        if entry.end and entry.end > now
    ]
    # Every period has ended by then, so that its rest is assessed.
    horizon = roster[-1].end + LONGEST_PERIOD + DAY
    timeline = build_timeline(entries=[*recorded, *projected], now=horizon, time_zone=time_zone)

    warnings: dict[UUID, FatigueWarning] = {}
    for rule in ROSTER_RULES:
        for period in get_periods(rule, timeline, _to_minute(roster[0].start)):
            if not (has_work_breach(period) or has_rest_breach(period)):
                continue
            if shift := _find_last_shift(roster, period):
                template = _describe_breach(period, shift, timeline)
                warnings.setdefault(shift.shift_id, FatigueWarning(shift, rule.id, template))
    for shift in roster:
        work_minutes = _get_peak_rolling_work_minutes(shift, timeline)
        if work_minutes > ROLLING_LIMIT.max_work_minutes:
            template = _describe_excess_work(ROLLING_LIMIT, work_minutes)
            warnings.setdefault(shift.shift_id, FatigueWarning(shift, ROLLING_LIMIT.id, template))
    return warnings


def _project_work(period: RosteredPeriod) -> Iterator[FatigueEntry]:
    """A shift of more than a day is a trip, with a full work day in every 24 hours."""
    is_trip = period.end - period.start > DAY
    extra_break = timedelta() if is_trip else _get_extra_break(period)
    day_start = period.start
    while day_start < period.end:
        day_end = min(day_start + FULL_WORK_DAY, period.end) if is_trip else period.end
        block_start = day_start
        while block_start < day_end:
            yield FatigueEntry("work", block_start, min(block_start + WORK_BLOCK, day_end))
            block_start += WORK_BLOCK + BREAK + extra_break
            extra_break = timedelta()
        day_start += DAY


def _get_extra_break(period: RosteredPeriod) -> timedelta:
    """Return how much longer the unpaid break is than the breaks between the work blocks."""
    unpaid_break = timedelta(minutes=period.unpaid_break_minutes)
    work_block_count = math.ceil((period.end - period.start - unpaid_break) / WORK_BLOCK)
    return max(unpaid_break - (work_block_count - 1) * BREAK, timedelta())


def _get_peak_rolling_work_minutes(shift: RosteredPeriod, timeline: Timeline) -> int:
    """The work in a rolling window peaks when a block of work ends."""
    start, end = _to_minute(shift.start), _to_minute(shift.end)
    window_ends = [
        min(work.end, end) for work in timeline.works if work.end > start and work.start < end
    ]
    windows = (Interval(each - ROLLING_LIMIT.period_minutes, each) for each in window_ends)
    return max((get_work_minutes(timeline, window) for window in windows), default=0)


def _find_last_shift(roster: Sequence[RosteredPeriod], period: Period) -> RosteredPeriod | None:
    for shift in reversed(roster):
        if _to_minute(shift.start) < period.end and _to_minute(shift.end) > period.start:
            return shift
    return None


def _describe_breach(period: Period, shift: RosteredPeriod, timeline: Timeline) -> str:
    rule = period.rule
    period_name = PERIOD_NAMES[rule.id]
    required_rest = format_minutes(rule.min_rest_minutes)
    start = _to_minute(shift.start)
    if rule is DAILY_RULE and period.start < start:
        work_end = max(work.end for work in timeline.works if work.start < start)
        rest_minutes = max(start - work_end, 0)
        if rest_minutes < rule.min_rest_minutes:
            rest = format_minutes(rest_minutes) if rest_minutes else "no"
            return f"gets {rest} rest before {{shift}}; needs {required_rest}"
    if has_work_breach(period):
        return _describe_excess_work(rule, period.work_minutes)
    if rule.rest_kind == "nights":
        return (
            f"gets too few night rests in {period_name} with {{shift}}; "
            f"needs {rule.min_night_rest_count}, two of them in a row"
        )
    return f"gets no {required_rest} unbroken rest in {period_name} with {{shift}}"


def _describe_excess_work(limit: WorkLimit, work_minutes: int) -> str:
    return (
        f"would work {format_minutes(work_minutes)} in {PERIOD_NAMES[limit.id]} with {{shift}}; "
        f"the limit is {format_minutes(limit.max_work_minutes)}"
    )


def _to_minute(instant: datetime) -> int:
    return floor_to_minute(to_epoch_ms(instant))
