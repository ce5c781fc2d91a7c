"""A diary as alternating rests and work, up to now. It starts with a rest."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from typing import NamedTuple

from haulbook.fatigue.intervals import (
    DAY_MINUTES,
    MINUTE_MS,
    Interval,
    find_first_integer,
    floor_to_minute,
    get_overlap_minutes,
    to_epoch_ms,
)

# Unrecorded time is stationary rest. One day of it makes the first work start every period.
REST_BEFORE_HISTORY_MS = DAY_MINUTES * MINUTE_MS


@dataclass(frozen=True)
class FatigueEntry:
    """An effective diary entry, after corrections. An end of None means now."""

    activity: str
    start: datetime
    end: datetime | None = None
    is_stationary: bool = True


class Span(NamedTuple):
    start_ms: int
    end_ms: int


class ParsedEntry(NamedTuple):
    span: Span
    is_open: bool
    is_work: bool
    is_stationary: bool


@dataclass(frozen=True)
class Block(Interval):
    """minutes is the whole elapsed minutes, which can be one fewer than end - start."""

    start_ms: int
    minutes: int


@dataclass(frozen=True)
class Rest(Block):
    stationary_blocks: list[Block]


@dataclass(frozen=True)
class Work(Interval):
    """total_minutes includes all earlier work, so the work in any window is one subtraction."""

    total_minutes: int


@dataclass(frozen=True)
class Timeline:
    time_zone: str
    now_ms: int
    now: int
    history_start: int
    is_working: bool
    works: list[Work]
    rests: list[Rest]


def _parse_entry(entry: FatigueEntry, now_ms: int) -> ParsedEntry:
    start_ms = to_epoch_ms(entry.start)
    end_ms = now_ms if entry.end is None else to_epoch_ms(entry.end)
    if entry.end is not None and end_ms < start_ms:
        raise ValueError(f"end must be >= start {entry.start}, got {entry.end}")
    return ParsedEntry(
        span=Span(start_ms, min(end_ms, now_ms)),
        is_open=entry.end is None or end_ms > now_ms,
        is_work=entry.activity != "rest",
        is_stationary=entry.is_stationary,
    )


def _has_begun(entry: ParsedEntry, now_ms: int) -> bool:
    start_ms, end_ms = entry.span
    return start_ms < end_ms or (entry.is_open and start_ms == now_ms)


def _merge_spans(spans: Iterable[Span]) -> list[Span]:
    """Join the spans that touch or overlap. spans must be sorted by start."""
    merged: list[Span] = []
    for span in spans:
        if merged and span.start_ms <= merged[-1].end_ms:
            merged[-1] = Span(merged[-1].start_ms, max(merged[-1].end_ms, span.end_ms))
        else:
            merged.append(span)
    return merged


def _get_gaps(outer: Span, spans: Iterable[Span]) -> list[Span]:
    """Return the parts of outer before, between and after the sorted, disjoint spans."""
    gaps = []
    gap_start_ms = outer.start_ms
    for span in spans:
        gaps.append(Span(gap_start_ms, max(span.start_ms, gap_start_ms)))
        gap_start_ms = min(span.end_ms, outer.end_ms)
    return [*gaps, Span(gap_start_ms, outer.end_ms)]


def create_block(start_ms: int, end_ms: int) -> Block:
    return Block(
        start=floor_to_minute(start_ms),
        end=floor_to_minute(end_ms),
        start_ms=start_ms,
        minutes=floor_to_minute(end_ms - start_ms),
    )


def _attach_stationary_blocks(block: Block, stationary_blocks: list[Block]) -> Rest:
    return Rest(block.start, block.end, block.start_ms, block.minutes, stationary_blocks)


def _create_rest(rest_span: Span, non_stationary_spans: Sequence[Span]) -> Rest:
    interruptions = [
        span
        for span in non_stationary_spans
        if span.start_ms < rest_span.end_ms and span.end_ms > rest_span.start_ms
    ]
    stationary_blocks = [create_block(*gap) for gap in _get_gaps(rest_span, interruptions)]
    return _attach_stationary_blocks(create_block(*rest_span), stationary_blocks)


def _create_work(start: int, end: int, earlier_works: Sequence[Work]) -> Work:
    earlier_minutes = earlier_works[-1].total_minutes if earlier_works else 0
    return Work(start, end, earlier_minutes + end - start)


def build_timeline(*, entries: Iterable[FatigueEntry], now: datetime, time_zone: str) -> Timeline:
    now_ms = to_epoch_ms(now)
    parsed_entries = (_parse_entry(entry, now_ms) for entry in entries)
    begun = sorted(entry for entry in parsed_entries if _has_begun(entry, now_ms))
    work_spans = _merge_spans(entry.span for entry in begun if entry.is_work)
    non_stationary_spans = _merge_spans(
        entry.span for entry in begun if not entry.is_work and not entry.is_stationary
    )
    history_start_ms = begun[0].span.start_ms if begun else now_ms
    is_working = any(entry.is_work and entry.is_open for entry in begun)
    rest_spans = _get_gaps(Span(history_start_ms - REST_BEFORE_HISTORY_MS, now_ms), work_spans)
    if is_working:
        rest_spans.pop()
    works: list[Work] = []
    for start_ms, end_ms in work_spans:
        works.append(_create_work(floor_to_minute(start_ms), floor_to_minute(end_ms), works))

    return Timeline(
        time_zone=time_zone,
        now_ms=now_ms,
        now=floor_to_minute(now_ms),
        history_start=floor_to_minute(history_start_ms),
        is_working=is_working,
        works=works,
        rests=[_create_rest(span, non_stationary_spans) for span in rest_spans],
    )


def project_work(timeline: Timeline, until: int) -> Timeline:
    """Return the timeline as it would be with continuous work up to the minute until."""
    earlier_works = timeline.works[:-1] if timeline.is_working else timeline.works
    start = timeline.works[-1].start if timeline.is_working else timeline.now
    return replace(
        timeline,
        now_ms=until * MINUTE_MS,
        now=until,
        is_working=True,
        works=[*earlier_works, _create_work(start, until, earlier_works)],
    )


def project_rest(timeline: Timeline, until_ms: int) -> Timeline:
    """Return the timeline as it would be with stationary rest up to the instant until_ms."""
    if timeline.is_working:
        earlier_rests = timeline.rests
        rest = _create_rest(Span(timeline.now_ms, timeline.now_ms), [])
    else:
        *earlier_rests, rest = timeline.rests
    *earlier_blocks, last_block = rest.stationary_blocks
    stationary_blocks = [*earlier_blocks, create_block(last_block.start_ms, until_ms)]
    extended = _attach_stationary_blocks(create_block(rest.start_ms, until_ms), stationary_blocks)
    return replace(
        timeline,
        now_ms=until_ms,
        now=floor_to_minute(until_ms),
        is_working=False,
        rests=[*earlier_rests, extended],
    )


def _get_work_minutes_before(works: Sequence[Work], minute: int) -> int:
    started_count = find_first_integer(0, len(works), lambda index: works[index].start >= minute)
    if started_count == 0:
        return 0
    work = works[started_count - 1]
    return work.total_minutes - max(0, work.end - minute)


def get_work_minutes(timeline: Timeline, window: Interval) -> int:
    works = timeline.works
    return _get_work_minutes_before(works, window.end) - _get_work_minutes_before(
        works, window.start
    )


def get_rest_minutes(block: Block, window: Interval) -> int:
    """Return the minutes of a rest block inside window, at most its whole elapsed minutes."""
    return min(block.minutes, get_overlap_minutes(block, window))


def get_last_stationary_block(timeline: Timeline) -> Block:
    """Return the last stationary block of the last rest, empty if that rest ends in motion."""
    return timeline.rests[-1].stationary_blocks[-1]


def get_counted_until(timeline: Timeline) -> int:
    """Return the minute up to which rest is fully counted.

    A rest that began at 11:15:30 completes its 15th minute at 11:30:30, so a period that ends at
    11:30 is not assessed before then.
    """
    if timeline.is_working:
        return timeline.now
    open_blocks = [timeline.rests[-1], get_last_stationary_block(timeline)]
    return min(block.start + block.minutes for block in open_blocks)
