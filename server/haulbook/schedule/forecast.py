"""Applies the fatigue rules to a driver's diary followed by their roster. Pure functions."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from haulbook.core.durations import format_minutes
from haulbook.fatigue.breaches import has_rest_breach, has_work_breach
from haulbook.fatigue.intervals import floor_to_minute, to_epoch_ms
from haulbook.fatigue.periods import get_periods
from haulbook.fatigue.rest_requirements import Period
from haulbook.fatigue.rules import RULES
from haulbook.fatigue.timeline import FatigueEntry, Timeline, build_timeline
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
    """Warn about the last shift in each breached period, naming the shortest rule it breaches."""
    roster = sorted((each for each in roster if each.end > now), key=lambda each: each.start)
    if not roster:
        return {}
    recorded = [replace(entry, end=max(entry.start, entry.end or now)) for entry in diary]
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
    return warnings


def _project_work(period: RosteredPeriod) -> Iterator[FatigueEntry]:
    """A shift of more than a day is a trip, with a full work day in every 24 hours."""
    is_trip = period.end - period.start > DAY
    day_start = period.start
    while day_start < period.end:
        day_end = min(day_start + FULL_WORK_DAY, period.end) if is_trip else period.end
        block_start = day_start
        while block_start < day_end:
            yield FatigueEntry("work", block_start, min(block_start + WORK_BLOCK, day_end))
            block_start += WORK_BLOCK + BREAK
        day_start += DAY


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
        work, limit = format_minutes(period.work_minutes), format_minutes(rule.max_work_minutes)
        return f"would work {work} in {period_name} with {{shift}}; the limit is {limit}"
    if rule.rest_kind == "nights":
        return (
            f"gets too few night rests in {period_name} with {{shift}}; "
            f"needs {rule.min_night_rest_count}, two of them in a row"
        )
    return f"gets no {required_rest} unbroken rest in {period_name} with {{shift}}"


def _to_minute(instant: datetime) -> int:
    return floor_to_minute(to_epoch_ms(instant))
