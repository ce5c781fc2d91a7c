"""Prices one driver's dates, and compares them with what was approved."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from haulbook.core.clock import get_local_date
from haulbook.core.hashing import compute_content_hash
from haulbook.pay import rules, schemas
from haulbook.pay.models import PayApproval, PayDistance, PayFlag, PayRate
from haulbook.pay.rules import SECONDS_PER_HOUR
from haulbook.pay.schemas import Blocker, PayDay, PayFigures, PayLineDay, PayStatus
from haulbook.pay.work_days import DateFigures
from haulbook.users.models import User

IN_PROGRESS_BLOCKERS = frozenset({Blocker.ENTRY_OPEN, Blocker.SHIFT_OPEN})


@dataclass(frozen=True)
class DriverRecords:
    """Everything that a line is built from. Approvals, flags and distances are oldest first."""

    driver: User
    figures_by_date: Mapping[date, DateFigures]
    rates: Sequence[PayRate]
    approvals: Sequence[PayApproval]
    flags: Sequence[PayFlag]
    distances: Sequence[PayDistance]
    # Diaries and shifts before this date may have been removed, while approvals stay.
    first_retained_date: date


def build_line(records: DriverRecords, period: schemas.PayPeriod) -> schemas.PayLineDetail:
    days = _list_line_days(records, period)
    totals = _sum_days([day.figures for day in days])
    current_days = [day.revised or day.figures for day in days]
    revised = _sum_days(current_days) if any(day.revised for day in days) else None

    pending_days = list_pending_days(days)
    blockers = [each for each in Blocker if any(each in day.blockers for day in pending_days)]
    variance_dates = [day.date for day in pending_days if _has_variance(day)]
    open_flags = [
        flag for flag in records.flags if any(flag.includes_date(day.date) for day in pending_days)
    ]
    if revised:
        status = PayStatus.REVIEW
    elif days and not pending_days:
        status = PayStatus.APPROVED
    elif (
        open_flags
        or variance_dates
        or _has_variance(totals)
        or Blocker.DISTANCE_UNKNOWN in blockers
    ):
        status = PayStatus.FLAGGED
    else:
        status = PayStatus.DRAFT

    return schemas.PayLineDetail(
        **dict(totals),
        driver=schemas.PayDriver.model_validate(records.driver),
        period_start=period.from_day,
        period_end=period.to_day,
        status=status,
        blockers=blockers,
        flag_note=open_flags[-1].note if open_flags else None,
        variance_dates=variance_dates,
        approved_amount=sum_known_amounts([day.figures for day in days if day.is_approved]),
        revised=revised,
        difference=_get_difference(totals, revised),
        fingerprint=compute_content_hash([days, [flag.id for flag in open_flags]]),
        days=days,
        approvals=[schemas.PayApproval.model_validate(each) for each in records.approvals],
        flags=[schemas.PayHistoryEntry.model_validate(each) for each in records.flags],
        distances=[schemas.PayDistance.model_validate(each) for each in records.distances],
    )


def list_pending_days(days: Sequence[PayLineDay]) -> list[PayDay]:
    """Return the current figures of the days that an approval would freeze."""
    return [day.revised or day.figures for day in days if day.revised or not day.is_approved]


def sum_known_amounts(figures: Sequence[PayFigures]) -> Decimal:
    return rules.sum_amounts(each.earnings.amount for each in figures if each.earnings)


def _list_line_days(records: DriverRecords, period: schemas.PayPeriod) -> list[PayLineDay]:
    stored_days = (PayDay.model_validate(day) for each in records.approvals for day in each.days)
    approved_by_date = {day.date: day for day in stored_days}
    entered_km_by_date = {each.period_start: each.actual_km for each in records.distances}

    days = []
    for offset in range((period.to_day - period.from_day).days + 1):
        day = period.from_day + timedelta(days=offset)
        figures, approved = records.figures_by_date.get(day), approved_by_date.get(day)
        if figures is None and approved is None:
            continue
        if approved and day < records.first_retained_date:
            days.append(PayLineDay(figures=approved, is_approved=True, revised=None))
            continue
        # An entered distance lapses when a correction leaves its date with no work and no shift.
        entered_km = entered_km_by_date.get(day) if figures else None
        current = _price_date(records, day, figures or DateFigures(), entered_km=entered_km)
        if approved is None and _is_approved_as_day_off(records, day):
            approved = _price_date(records, day, DateFigures(), entered_km=None)
        revised = current if approved and _has_pay_changed(approved, current) else None
        days.append(
            PayLineDay(figures=approved or current, is_approved=bool(approved), revised=revised)
        )
    return days


def _is_approved_as_day_off(records: DriverRecords, day: date) -> bool:
    return any(
        approval.includes_date(day)
        and day < get_local_date(approval.recorded_at, records.driver.time_zone)
        for approval in records.approvals
    )


def _price_date(
    records: DriverRecords, day: date, figures: DateFigures, *, entered_km: int | None
) -> PayDay:
    stored_rate = rules.select_rate(records.rates, records.driver.id, day)
    rate = schemas.RateTerms.model_validate(stored_rate) if stored_rate else None
    roster_hours = figures.roster_seconds / SECONDS_PER_HOUR
    diary_hours = sum(figures.work_day_seconds) / SECONDS_PER_HOUR
    planned_km = rules.sum_km(figures.planned_kms)
    actual_km = rules.sum_km(figures.actual_kms) if entered_km is None else entered_km
    earnings = rules.calculate_earnings(
        work_day_seconds=figures.work_day_seconds, actual_km=actual_km, rate=rate
    )

    is_finished = not figures.has_open_entry and not figures.has_open_shift
    is_blocked_by = {
        Blocker.ENTRY_OPEN: figures.has_open_entry,
        Blocker.SHIFT_OPEN: figures.has_open_shift,
        Blocker.RATE_MISSING: earnings is None and rate is None,
        Blocker.DISTANCE_UNKNOWN: earnings is None and rate is not None and is_finished,
    }
    return PayDay(
        date=day,
        rate=rate,
        roster_hours=roster_hours,
        diary_hours=diary_hours,
        break_hours=figures.break_seconds / SECONDS_PER_HOUR,
        planned_km=planned_km,
        actual_km=actual_km,
        is_km_entered=entered_km is not None,
        earnings=earnings,
        has_hours_variance=is_finished
        and rules.has_hours_variance(roster_hours=roster_hours, diary_hours=diary_hours),
        has_km_variance=is_finished
        and rules.has_km_variance(planned_km=planned_km, actual_km=actual_km),
        blockers=[blocker for blocker, is_blocked in is_blocked_by.items() if is_blocked],
    )


def _sum_days(days: Sequence[PayDay]) -> PayFigures:
    # A day in progress is always short of its plan, so variances leave it out.
    finished = [day for day in days if IN_PROGRESS_BLOCKERS.isdisjoint(day.blockers)]
    return PayFigures(
        roster_hours=sum(day.roster_hours for day in days),
        diary_hours=sum(day.diary_hours for day in days),
        planned_km=rules.sum_km([day.planned_km for day in days]),
        actual_km=rules.sum_km([day.actual_km for day in days]),
        earnings=rules.sum_earnings([day.earnings for day in days]),
        has_hours_variance=rules.has_hours_variance(
            roster_hours=sum(day.roster_hours for day in finished),
            diary_hours=sum(day.diary_hours for day in finished),
        ),
        has_km_variance=rules.has_km_variance(
            planned_km=rules.sum_km([day.planned_km for day in finished]),
            actual_km=rules.sum_km([day.actual_km for day in finished]),
        ),
    )


def _has_variance(figures: PayFigures) -> bool:
    return figures.has_hours_variance or figures.has_km_variance


def _has_pay_changed(approved: PayDay, current: PayDay) -> bool:
    return approved.earnings != current.earnings or approved.actual_km != current.actual_km


def _get_difference(totals: PayFigures, revised: PayFigures | None) -> Decimal | None:
    if totals.earnings and revised and revised.earnings:
        return revised.earnings.amount - totals.earnings.amount
    return None
