from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

PERIOD_DAYS = 28
TREND_PERIOD_COUNT = 13
# A Monday. Every period starts a multiple of PERIOD_DAYS from it, so boundaries never move.
PERIOD_EPOCH = date(2024, 1, 1)


@dataclass(frozen=True)
class DayRange:
    from_day: date
    # Inclusive.
    to_day: date


def get_period(day: date) -> DayRange:
    """Return the four-weekly period that contains `day`."""
    from_day = day - timedelta(days=(day - PERIOD_EPOCH).days % PERIOD_DAYS)
    return DayRange(from_day, from_day + timedelta(days=PERIOD_DAYS - 1))


def list_trend_periods(today: date) -> list[DayRange]:
    """Return a year of periods, oldest first, ending with the current one."""
    return [
        get_period(today - timedelta(days=PERIOD_DAYS * index))
        for index in reversed(range(TREND_PERIOD_COUNT))
    ]


def join_periods(periods: Sequence[DayRange]) -> DayRange:
    """Return the range from the first of the sorted `periods` to the last."""
    return DayRange(periods[0].from_day, periods[-1].to_day)
