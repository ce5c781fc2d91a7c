"""Haulbook's own limit of 12 hours of work in any 24, which is stricter than the law's counting."""

from haulbook.fatigue.intervals import Interval, find_first_integer
from haulbook.fatigue.rules import ROLLING_LIMIT
from haulbook.fatigue.timeline import Timeline, get_work_minutes


def _get_recorded_work_in_window(timeline: Timeline, window_end: int) -> int:
    window = Interval(window_end - ROLLING_LIMIT.period_minutes, window_end)
    return get_work_minutes(timeline, window)


def get_rolling_minutes_remaining(timeline: Timeline) -> int:
    def exceeds_limit(extra_minutes: int) -> bool:
        recorded_minutes = _get_recorded_work_in_window(timeline, timeline.now + extra_minutes)
        return recorded_minutes + extra_minutes > ROLLING_LIMIT.max_work_minutes

    return find_first_integer(1, ROLLING_LIMIT.max_work_minutes + 1, exceeds_limit) - 1


def find_rolling_work_start(timeline: Timeline) -> int:
    """Return the first minute from now at which one more minute of work fits, given rest."""

    def fits_one_minute(start: int) -> bool:
        return _get_recorded_work_in_window(timeline, start + 1) < ROLLING_LIMIT.max_work_minutes

    search_end = timeline.now + ROLLING_LIMIT.period_minutes
    return find_first_integer(timeline.now, search_end, fits_one_minute)
