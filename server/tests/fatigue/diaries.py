"""Diary builders and Hypothesis strategies for the fatigue tests."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from pathlib import Path

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

from haulbook.fatigue import FatigueEntry, FatigueResult, evaluate_fatigue

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
DIARY_START = datetime.fromisoformat("2026-11-02T06:00:00+10:00")

PROPERTY_SETTINGS = settings(
    max_examples=100,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
)


@dataclass(frozen=True)
class Diary:
    """A diary whose last entry is open."""

    now: datetime = DIARY_START
    time_zone: str = "Australia/Brisbane"
    entries: tuple[FatigueEntry, ...] = ()

    def add(self, activity, minutes, seconds=0, *, is_stationary=True) -> "Diary":
        closed_entries = [replace(entry, end=entry.end or self.now) for entry in self.entries[-1:]]
        entry = FatigueEntry(activity, self.now, None, is_stationary)
        diary = replace(self, entries=(*self.entries[:-1], *closed_entries, entry))
        return diary.advance(minutes, seconds)

    def advance(self, minutes, seconds=0) -> "Diary":
        return replace(self, now=self.now + timedelta(minutes=minutes, seconds=seconds))

    def evaluate(self) -> FatigueResult:
        return evaluate_fatigue(entries=self.entries, now=self.now, time_zone=self.time_zone)


def get_instant(minutes: int) -> datetime:
    return DIARY_START + timedelta(minutes=minutes)


TIME_ZONES = [
    f"Australia/{city}"
    for city in ("Sydney", "Adelaide", "Lord_Howe", "Brisbane", "Darwin", "Perth", "Eucla")
]
# Each is six days before a daylight saving change.
FIRST_DAYS = [
    datetime.fromisoformat("2026-09-28T00:00:00Z"),
    datetime.fromisoformat("2027-03-29T00:00:00Z"),
]

_SECONDS = st.one_of(st.just(0), st.integers(0, 59_999).map(lambda value: value / 1000))
_BREAK_MINUTES = st.one_of(st.sampled_from([14, 15, 29, 30, 59, 60]), st.integers(0, 360))
_MAJOR_REST_MINUTES = st.one_of(
    st.sampled_from([419, 420, 1439, 1440]), st.integers(420, 960), st.integers(420, 2400)
)


@st.composite
def generate_diaries(draw) -> Diary:
    """Up to 24 shifts of one to four stints, cut off after any stint or rest of the last shift."""
    start = draw(st.sampled_from(FIRST_DAYS)) + timedelta(minutes=draw(st.integers(0, 8640)))
    diary = Diary(now=start, time_zone=draw(st.sampled_from(TIME_ZONES)))
    for _ in range(draw(st.integers(1, 24))):
        stint_count = draw(st.integers(1, 4))
        states = []
        for stint_number in range(1, stint_count + 1):
            rest_minutes = _MAJOR_REST_MINUTES if stint_number == stint_count else _BREAK_MINUTES
            is_stationary = draw(st.integers(0, 19)) < 19
            worked = diary.add("drive", draw(st.integers(1, 330)), draw(_SECONDS))
            diary = worked.add(
                "rest", draw(rest_minutes), draw(_SECONDS), is_stationary=is_stationary
            )
            states += [worked, diary]
    return draw(st.sampled_from(states))
