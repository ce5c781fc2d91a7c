"""Night rests, in the driver's base time zone."""

from collections.abc import Set
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from haulbook.fatigue.intervals import (
    DAY_MINUTES,
    EPOCH,
    Interval,
    ceil_to_minute,
    floor_to_minute,
    get_overlap_minutes,
    to_epoch_ms,
)
from haulbook.fatigue.rules import NIGHT_REST, Rule
from haulbook.fatigue.timeline import Block, get_rest_minutes


@dataclass(frozen=True)
class Night(Interval):
    """index is the days from 1970-01-01 to the local date of the evening."""

    index: int


@lru_cache(maxsize=4096)
def _get_night(index: int, time_zone: str) -> Night:
    zone = ZoneInfo(time_zone)
    evening = EPOCH.date() + timedelta(days=index)
    start = datetime.combine(evening, NIGHT_REST.window_start, zone)
    end = datetime.combine(evening + timedelta(days=1), NIGHT_REST.window_end, zone)
    return Night(floor_to_minute(to_epoch_ms(start)), floor_to_minute(to_epoch_ms(end)), index)


def _get_overlapping_nights(window: Interval, time_zone: str) -> list[Night]:
    # The night of the previous UTC date can still be running at window.start.
    indexes = range(window.start // DAY_MINUTES - 1, window.end // DAY_MINUTES + 1)
    nights = (_get_night(index, time_zone) for index in indexes)
    return [night for night in nights if night.start < window.end and night.end > window.start]


def get_night_rests(block: Block, window: Interval, time_zone: str) -> frozenset[int]:
    """Return the indexes of the nights on which the part of a stationary block in window counts."""
    minutes = get_rest_minutes(block, window)
    if minutes < NIGHT_REST.minutes:
        return frozenset()

    start, end = max(block.start, window.start), min(block.end, window.end)
    return _find_night_rests(start, end, minutes, time_zone)


# Cached, because a rest lies in up to 14 overlapping periods.
@lru_cache(maxsize=4096)
def _find_night_rests(start: int, end: int, minutes: int, time_zone: str) -> frozenset[int]:
    part = Interval(start, end)
    nights = _get_overlapping_nights(part, time_zone)
    held_nights = frozenset(
        night.index for night in nights if get_overlap_minutes(part, night) >= NIGHT_REST.minutes
    )
    if held_nights or minutes < NIGHT_REST.substitute_minutes:
        return held_nights
    return frozenset({max(nights, key=lambda night: get_overlap_minutes(part, night)).index})


def has_enough_night_rests(rule: Rule, night_indexes: Set[int]) -> bool:
    has_consecutive_pair = any(index + 1 in night_indexes for index in night_indexes)
    return len(night_indexes) >= rule.min_night_rest_count and has_consecutive_pair


def _find_next_attainable_night(block: Block, time_zone: str) -> Night:
    search_window = Interval(block.end - 1, block.end + 2 * DAY_MINUTES)
    return next(
        night
        for night in _get_overlapping_nights(search_window, time_zone)
        if get_rest_minutes(block, night) < NIGHT_REST.minutes
        and max(block.start, night.start) + NIGHT_REST.minutes <= night.end
    )


def get_next_night_rest_completion(block: Block, time_zone: str) -> int:
    """Return the first whole minute at which an open stationary block gains another night rest."""
    first_whole_minute = ceil_to_minute(block.start_ms)
    next_night = _find_next_attainable_night(block, time_zone)
    completion = max(first_whole_minute, next_night.start) + NIGHT_REST.minutes
    if get_night_rests(block, block, time_zone):
        return completion
    return min(completion, first_whole_minute + NIGHT_REST.substitute_minutes)


def get_next_night_rest_change(block: Block, time_zone: str) -> int:
    """Return the first whole minute at which an open stationary block can count on other nights."""
    completion = get_next_night_rest_completion(block, time_zone)
    if block.minutes < NIGHT_REST.substitute_minutes:
        return completion
    # A 24 h rest that holds no night rest moves to the next night once it overlaps that one more.
    next_night = _find_next_attainable_night(block, time_zone)
    previous_night = _get_night(next_night.index - 1, time_zone)
    move_minute = next_night.start + get_overlap_minutes(block, previous_night) + 1
    return min(move_minute, completion) if move_minute > block.end else completion
