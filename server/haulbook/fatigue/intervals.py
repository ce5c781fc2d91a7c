"""Names that end in _ms are epoch milliseconds; other instants are epoch minutes."""

from bisect import bisect_left, bisect_right
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import TypeVar

MINUTE_MS = 60_000
DAY_MINUTES = 24 * 60
MILLISECOND = timedelta(milliseconds=1)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Interval:
    """Minutes since the Unix epoch, with the end excluded."""

    start: int
    end: int


IntervalT = TypeVar("IntervalT", bound=Interval)


def to_epoch_ms(instant: datetime) -> int:
    if instant.utcoffset() is None:
        raise ValueError(f"instant must have a UTC offset, got {instant.isoformat()}")
    return (instant - EPOCH) // MILLISECOND


def to_datetime(minute: int) -> datetime:
    return EPOCH + timedelta(minutes=minute)


def floor_to_minute(instant_ms: int) -> int:
    return instant_ms // MINUTE_MS


def ceil_to_minute(instant_ms: int) -> int:
    return floor_to_minute(instant_ms + MINUTE_MS - 1)


def get_overlap_minutes(first: Interval, second: Interval) -> int:
    return max(0, min(first.end, second.end) - max(first.start, second.start))


def find_first_integer(low: int, high: int, predicate: Callable[[int], bool]) -> int:
    """Bisect [low, high) for the first integer that satisfies a monotonic predicate, else high."""
    return low + bisect_left(range(low, high), True, key=predicate)


def select_overlapping(intervals: Sequence[IntervalT], window: Interval) -> Sequence[IntervalT]:
    """intervals must be sorted and disjoint."""
    first_index = bisect_right(intervals, window.start, key=lambda interval: interval.end)
    end_index = bisect_left(intervals, window.end, key=lambda interval: interval.start)
    return intervals[first_index:end_index]
