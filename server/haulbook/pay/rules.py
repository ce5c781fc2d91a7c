"""The pay formula and the tolerances, as pure functions."""

from collections.abc import Iterable, Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from haulbook.pay.models import PayRate
from haulbook.pay.schemas import Earnings, RateTerms

SECONDS_PER_HOUR = 3600
HOURS_TOLERANCE_SECONDS = 1800
KM_TOLERANCE = Decimal("0.10")
CENT = Decimal("0.01")
ZERO_AMOUNT = Decimal("0.00")


def select_rate(rates: Iterable[PayRate], driver_id: UUID, day: date) -> PayRate | None:
    """Return the driver's latest own rate in force on `day`, or else the latest default."""
    in_force = [
        rate for rate in rates if rate.driver_id in (driver_id, None) and rate.effective_from <= day
    ]
    return max(
        in_force, key=lambda rate: (rate.driver_id is not None, rate.effective_from), default=None
    )


def calculate_earnings(
    *, work_day_seconds: Sequence[int], actual_km: int | None, rate: RateTerms | None
) -> Earnings | None:
    """Price the work days that begin on one date. Return None if a needed figure is unknown."""
    if not any(work_day_seconds) and actual_km == 0:
        return sum_earnings([])
    if rate is None or (actual_km is None and rate.per_km):
        return None

    threshold_seconds = int(rate.overtime_after_hours * SECONDS_PER_HOUR)
    ordinary_seconds = sum(min(seconds, threshold_seconds) for seconds in work_day_seconds)
    overtime_seconds = sum(work_day_seconds) - ordinary_seconds
    paid_seconds = ordinary_seconds + overtime_seconds * rate.overtime_multiplier
    # Dividing last keeps an exact half cent exact.
    time_amount = paid_seconds * rate.hourly / SECONDS_PER_HOUR
    amount = round_to_cents(time_amount + (actual_km or 0) * rate.per_km)

    ordinary_amount = round_to_cents(ordinary_seconds * rate.hourly / SECONDS_PER_HOUR)
    return Earnings(
        ordinary_hours=ordinary_seconds / SECONDS_PER_HOUR,
        overtime_hours=overtime_seconds / SECONDS_PER_HOUR,
        ordinary_amount=ordinary_amount,
        overtime_amount=round_to_cents(time_amount) - ordinary_amount,
        distance_amount=amount - round_to_cents(time_amount),
        amount=amount,
    )


def round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def sum_amounts(amounts: Iterable[Decimal]) -> Decimal:
    return sum(amounts, ZERO_AMOUNT)


def sum_earnings(parts: Sequence[Earnings | None]) -> Earnings | None:
    known = [part for part in parts if part]
    if len(known) < len(parts):
        return None
    return Earnings(
        ordinary_hours=sum(part.ordinary_hours for part in known),
        overtime_hours=sum(part.overtime_hours for part in known),
        ordinary_amount=sum_amounts(part.ordinary_amount for part in known),
        overtime_amount=sum_amounts(part.overtime_amount for part in known),
        distance_amount=sum_amounts(part.distance_amount for part in known),
        amount=sum_amounts(part.amount for part in known),
    )


def sum_km(distances: Sequence[int | None]) -> int | None:
    known = [distance for distance in distances if distance is not None]
    return sum(known) if len(known) == len(distances) else None


def has_hours_variance(*, roster_hours: float, diary_hours: float) -> bool:
    return round(abs(diary_hours - roster_hours) * SECONDS_PER_HOUR) > HOURS_TOLERANCE_SECONDS


def has_km_variance(*, planned_km: int | None, actual_km: int | None) -> bool:
    if planned_km is None or actual_km is None:
        return False
    return abs(actual_km - planned_km) > planned_km * KM_TOLERANCE
