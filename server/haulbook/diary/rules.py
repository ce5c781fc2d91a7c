"""How recorded entries become a diary. src/domain/diary/ applies the same rules on the phone."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from itertools import zip_longest
from typing import NamedTuple
from uuid import UUID

from haulbook.core.errors import ConflictError, InvalidInputError
from haulbook.diary.models import Activity
from haulbook.diary.schemas import CorrectionEntry, DiaryCorrection

MAX_CLOCK_SKEW = timedelta(minutes=5)


class EffectiveEntry(NamedTuple):
    id: UUID
    activity: Activity
    start: datetime
    end: datetime | None
    is_stationary: bool
    is_other_employer: bool
    recorded_at: datetime


def resolve_ends(entries: Iterable[EffectiveEntry]) -> list[EffectiveEntry]:
    """Sort one driver's uncorrected `entries`, and end each no later than the next one starts."""
    ordered = sorted(entries, key=lambda entry: (entry.start, entry.recorded_at, entry.id))
    resolved = []
    for entry, next_entry in zip_longest(ordered, ordered[1:]):
        if next_entry is None or (entry.end and entry.end <= next_entry.start):
            resolved.append(entry)
        elif entry.start < next_entry.start:
            resolved.append(entry._replace(end=next_entry.start))
    return resolved


def check_not_future(name: str, instant: datetime, *, now: datetime) -> None:
    if instant > now + MAX_CLOCK_SKEW:
        raise InvalidInputError(
            "diary_future_time",
            f"{name} {instant.isoformat()} is after the server's time {now.isoformat()}",
        )


def check_no_overlap(correction: DiaryCorrection, entries: Sequence[EffectiveEntry]) -> None:
    """Refuse entries that overlap each other, or one of `entries` that they do not replace."""
    replaced_ids = {entry.corrects_id for entry in correction.entries}
    kept_entries = [entry for entry in entries if entry.id not in replaced_ids]
    new_entries = [entry for entry in correction.entries if not entry.is_removed]
    for index, entry in enumerate(new_entries):
        # An open entry claims only the time that had passed when the driver wrote it.
        end = entry.end or max(entry.start, correction.recorded_at)
        others: list[EffectiveEntry | CorrectionEntry] = [*kept_entries, *new_entries[:index]]
        for other in others:
            if other.start < end and (other.end is None or entry.start < other.end):
                other_end = other.end.isoformat() if other.end else "now"
                raise ConflictError(
                    "diary_overlap",
                    f"Entry {entry.id} overlaps {other.activity} entry {other.id} "
                    f"from {other.start.isoformat()} to {other_end}",
                )
