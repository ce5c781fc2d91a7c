"""Groups one driver's diary into work days, and shares each shift's figures between them."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta

from haulbook.core.clock import get_local_date
from haulbook.diary.models import Activity
from haulbook.diary.rules import EffectiveEntry

WORK_DAY_REST = timedelta(hours=7)


@dataclass(frozen=True)
class Interval:
    start: datetime
    end: datetime

    @property
    def seconds(self) -> int:
        return max(0, round((self.end - self.start).total_seconds()))

    def intersect(self, other: "Interval") -> "Interval":
        return Interval(max(self.start, other.start), min(self.end, other.end))


@dataclass(frozen=True)
class WorkInterval(Interval):
    is_driving: bool
    is_open: bool
    is_other_employer: bool


@dataclass(frozen=True)
class WorkDay:
    date: date
    span: Interval
    # Only the work for this operator.
    intervals: list[WorkInterval]
    break_seconds: int


@dataclass(frozen=True)
class ShiftFigures:
    planned: Interval | None
    unpaid_break_seconds: int
    # Null until the shift starts. It ends at the present while the shift is open.
    worked: Interval | None
    is_open: bool
    planned_km: int | None
    actual_km: int | None


@dataclass
class DateFigures:
    """What belongs to one date. Usually one work day begins on it, but two can."""

    work_day_seconds: list[int] = field(default_factory=list)
    break_seconds: int = 0
    roster_seconds: int = 0
    # One element per shift; None is unknown.
    planned_kms: list[int | None] = field(default_factory=list)
    actual_kms: list[int | None] = field(default_factory=list)
    has_open_entry: bool = False
    has_open_shift: bool = False


def list_work_days(
    entries: Iterable[EffectiveEntry], *, time_zone: str, now: datetime
) -> list[WorkDay]:
    """Unrecorded time counts as rest. Work for another employer is unpaid, but is not rest."""
    groups: list[list[WorkInterval]] = []
    for entry in entries:
        if entry.activity is Activity.REST:
            continue
        interval = WorkInterval(
            entry.start,
            entry.end or max(entry.start, now),
            is_driving=entry.activity is Activity.DRIVE,
            is_open=entry.end is None,
            is_other_employer=entry.is_other_employer,
        )
        if not groups or interval.start - groups[-1][-1].end >= WORK_DAY_REST:
            groups.append([])
        groups[-1].append(interval)

    work_days = [_build_work_day(group, time_zone) for group in groups]
    return [work_day for work_day in work_days if work_day.intervals]


def collect_date_figures(
    work_days: Sequence[WorkDay], shifts: Iterable[ShiftFigures], *, time_zone: str, now: datetime
) -> dict[date, DateFigures]:
    figures: dict[date, DateFigures] = defaultdict(DateFigures)
    for shift in shifts:
        _add_shift(figures, shift, work_days, time_zone=time_zone, now=now)
    for work_day in work_days:
        day = figures[work_day.date]
        day.work_day_seconds.append(sum(interval.seconds for interval in work_day.intervals))
        day.break_seconds += work_day.break_seconds
        day.has_open_entry |= any(interval.is_open for interval in work_day.intervals)
        if any(interval.is_driving for interval in work_day.intervals):
            # Driving that no shift accounts for has an unknown distance, not a distance of 0.
            day.planned_kms = day.planned_kms or [None]
            day.actual_kms = day.actual_kms or [None]
    return dict(figures)


def split_total(total: int | None, weights: Mapping[date, int]) -> dict[date, int | None]:
    """Split `total` in proportion to `weights`, into whole numbers that add up to it."""
    if total is None:
        return dict.fromkeys(weights)
    total_weight = sum(weights.values())
    shares: dict[date, int | None] = {}
    running_weight = allocated = 0
    for day in sorted(weights):
        running_weight += weights[day]
        running_total = total * running_weight // total_weight
        shares[day] = running_total - allocated
        allocated = running_total
    return shares


def _build_work_day(intervals: list[WorkInterval], time_zone: str) -> WorkDay:
    span = Interval(intervals[0].start, intervals[-1].end)
    return WorkDay(
        date=get_local_date(span.start, time_zone),
        span=span,
        intervals=[interval for interval in intervals if not interval.is_other_employer],
        break_seconds=max(0, span.seconds - sum(interval.seconds for interval in intervals)),
    )


def _add_shift(
    figures: dict[date, DateFigures],
    shift: ShiftFigures,
    work_days: Sequence[WorkDay],
    *,
    time_zone: str,
    now: datetime,
) -> None:
    period = shift.worked or shift.planned
    if period is None:
        return
    overlapping_days = [
        each for each in work_days if each.span.start < period.end and period.start < each.span.end
    ]
    work_weights = _count_seconds_by_date(overlapping_days, period)
    if not work_weights and not shift.worked and period.end > now:
        return
    work_weights = work_weights or {get_local_date(period.start, time_zone): 1}
    km_weights = (
        _count_seconds_by_date(overlapping_days, period, is_driving_only=True) or work_weights
    )

    if shift.planned:
        roster_seconds = shift.planned.seconds - shift.unpaid_break_seconds
        for day, seconds in split_total(roster_seconds, work_weights).items():
            figures[day].roster_seconds += seconds or 0
    for day, planned_km in split_total(shift.planned_km, km_weights).items():
        figures[day].planned_kms.append(planned_km)
    if shift.worked:
        for day, actual_km in split_total(shift.actual_km, km_weights).items():
            figures[day].actual_kms.append(actual_km)
        for day in work_weights:
            figures[day].has_open_shift |= shift.is_open


def _count_seconds_by_date(
    work_days: Sequence[WorkDay], period: Interval, *, is_driving_only: bool = False
) -> dict[date, int]:
    seconds_by_date: Counter[date] = Counter()
    for work_day in work_days:
        for interval in work_day.intervals:
            is_overlapping = interval.start < period.end and period.start < interval.end
            if is_overlapping and (interval.is_driving or not is_driving_only):
                seconds_by_date[work_day.date] += interval.intersect(period).seconds
    return {day: seconds for day, seconds in seconds_by_date.items() if seconds}
