"""The three kinds of minimum rest that a rule can have."""

from dataclasses import dataclass
from typing import Protocol

from haulbook.fatigue.intervals import (
    DAY_MINUTES,
    MINUTE_MS,
    Interval,
    ceil_to_minute,
    find_first_integer,
    select_overlapping,
)
from haulbook.fatigue.nights import (
    get_next_night_rest_change,
    get_next_night_rest_completion,
    get_night_rests,
    has_enough_night_rests,
)
from haulbook.fatigue.rules import MIN_REST_BLOCK_MINUTES, RestKind, Rule
from haulbook.fatigue.timeline import (
    Block,
    Rest,
    Timeline,
    create_block,
    get_last_stationary_block,
    get_rest_minutes,
)


@dataclass(frozen=True)
class RestTaken:
    is_met: bool
    minutes: int = 0
    night_indexes: frozenset[int] = frozenset()


@dataclass(frozen=True)
class Period(Interval):
    rule: Rule
    has_ended: bool
    work_minutes: int
    rest_taken: RestTaken


class RestRequirement(Protocol):
    def holds_minimum(self, rule: Rule, rest: Rest, time_zone: str) -> bool:
        """Does this one rest hold the rule's minimum, continuously?"""

    def get_minimum_completion(self, rule: Rule, timeline: Timeline) -> int:
        """At which minute will the open rest hold it?"""

    def measure(self, rule: Rule, window: Interval, timeline: Timeline) -> RestTaken:
        """How much qualifying rest lies in the window, and is it enough?"""

    def get_deadline(self, period: Period, timeline: Timeline, horizon: int) -> int:
        """By which minute must rest start, to meet an unmet period?

        A deadline later than horizon may be given as horizon.
        """

    def get_next_gain(self, period: Period, timeline: Timeline) -> int:
        """From which minute can the open rest give back working time?"""


def _select_stationary_blocks(timeline: Timeline, window: Interval) -> list[Block]:
    rests = select_overlapping(timeline.rests, window)
    return [block for rest in rests for block in rest.stationary_blocks]


class BlocksRequirement:
    """A total of rest, in blocks of 15 minutes or more."""

    def holds_minimum(self, rule: Rule, rest: Rest, time_zone: str) -> bool:
        return rest.minutes >= rule.min_rest_minutes

    def get_minimum_completion(self, rule: Rule, timeline: Timeline) -> int:
        return ceil_to_minute(timeline.rests[-1].start_ms) + rule.min_rest_minutes

    def measure(self, rule: Rule, window: Interval, timeline: Timeline) -> RestTaken:
        rests = select_overlapping(timeline.rests, window)
        block_lengths = (get_rest_minutes(rest, window) for rest in rests)
        minutes = sum(length for length in block_lengths if length >= MIN_REST_BLOCK_MINUTES)
        return RestTaken(minutes=minutes, is_met=minutes >= rule.min_rest_minutes)

    def get_deadline(self, period: Period, timeline: Timeline, horizon: int) -> int:
        shortfall_minutes = period.rule.min_rest_minutes - period.rest_taken.minutes
        return period.end - max(shortfall_minutes, MIN_REST_BLOCK_MINUTES)

    def get_next_gain(self, period: Period, timeline: Timeline) -> int:
        rest = timeline.rests[-1]
        if rest.minutes < MIN_REST_BLOCK_MINUTES:
            return ceil_to_minute(rest.start_ms) + MIN_REST_BLOCK_MINUTES
        # The deadline moves no faster than the clock, so no time is gained until the shortfall
        # is met.
        return timeline.now + period.rule.min_rest_minutes - period.rest_taken.minutes


class StationaryRequirement:
    """One continuous stationary rest."""

    def holds_minimum(self, rule: Rule, rest: Rest, time_zone: str) -> bool:
        return any(block.minutes >= rule.min_rest_minutes for block in rest.stationary_blocks)

    def get_minimum_completion(self, rule: Rule, timeline: Timeline) -> int:
        return ceil_to_minute(get_last_stationary_block(timeline).start_ms) + rule.min_rest_minutes

    def measure(self, rule: Rule, window: Interval, timeline: Timeline) -> RestTaken:
        blocks = _select_stationary_blocks(timeline, window)
        minutes = max((get_rest_minutes(block, window) for block in blocks), default=0)
        return RestTaken(minutes=minutes, is_met=minutes >= rule.min_rest_minutes)

    def get_deadline(self, period: Period, timeline: Timeline, horizon: int) -> int:
        return period.end - period.rule.min_rest_minutes

    def get_next_gain(self, period: Period, timeline: Timeline) -> int:
        return self.get_minimum_completion(period.rule, timeline)


class NightsRequirement:
    """A number of night rests, two of them on consecutive days."""

    def holds_minimum(self, rule: Rule, rest: Rest, time_zone: str) -> bool:
        return any(get_night_rests(block, block, time_zone) for block in rest.stationary_blocks)

    def get_minimum_completion(self, rule: Rule, timeline: Timeline) -> int:
        block = get_last_stationary_block(timeline)
        return get_next_night_rest_completion(block, timeline.time_zone)

    def measure(self, rule: Rule, window: Interval, timeline: Timeline) -> RestTaken:
        night_indexes = frozenset(
            index
            for block in _select_stationary_blocks(timeline, window)
            if block.minutes >= rule.min_rest_minutes
            for index in get_night_rests(block, window, timeline.time_zone)
        )
        is_met = has_enough_night_rests(rule, night_indexes)
        return RestTaken(night_indexes=night_indexes, is_met=is_met)

    def get_deadline(self, period: Period, timeline: Timeline, horizon: int) -> int:
        def is_too_late(rest_start: int) -> bool:
            block = create_block(rest_start * MINUTE_MS, period.end * MINUTE_MS)
            future_nights = get_night_rests(block, period, timeline.time_zone)
            all_nights = period.rest_taken.night_indexes | future_nights
            return not has_enough_night_rests(period.rule, all_nights)

        # A rest of one day more than the required count of nights always holds them all.
        sufficient_start = period.end - (period.rule.min_night_rest_count + 1) * DAY_MINUTES
        search_start = max(timeline.now, sufficient_start)
        if search_start >= horizon:
            return horizon
        if is_too_late(search_start):
            return search_start
        return find_first_integer(search_start + 1, min(period.end, horizon + 1), is_too_late) - 1

    def get_next_gain(self, period: Period, timeline: Timeline) -> int:
        return get_next_night_rest_change(get_last_stationary_block(timeline), timeline.time_zone)


_REQUIREMENTS_BY_KIND: dict[RestKind, RestRequirement] = {
    "blocks": BlocksRequirement(),
    "stationary": StationaryRequirement(),
    "nights": NightsRequirement(),
}


def get_rest_requirement(rule: Rule) -> RestRequirement:
    return _REQUIREMENTS_BY_KIND[rule.rest_kind]
