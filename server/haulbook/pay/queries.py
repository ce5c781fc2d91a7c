"""Loads pay lines with a fixed number of queries for each batch of drivers."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Row, func, select

from haulbook.core.clock import get_day_end, get_day_start
from haulbook.core.context import Context
from haulbook.core.filters import match_ids
from haulbook.core.models import RECORD_RETENTION
from haulbook.core.scoping import get_visible, select_visible
from haulbook.diary.queries import list_effective_entries
from haulbook.pay import rules, schemas
from haulbook.pay.lines import DriverRecords, build_line, sum_known_amounts
from haulbook.pay.models import PayApproval, PayDistance, PayFlag, PayRate, PayRecord
from haulbook.pay.work_days import Interval, ShiftFigures, collect_date_figures, list_work_days
from haulbook.runsheets.models import SHIFT_START, RunSheet
from haulbook.shifts.models import Shift, ShiftStatus, VehicleUse
from haulbook.users.models import User

# A day's figures also depend on entries and shifts that began in the days before it.
RETENTION_MARGIN = timedelta(days=14)
# Covers the rest before the first work day, and a driver's zone that is not the operator's.
MARGIN_BEFORE = timedelta(days=2)
# Covers a last work day that runs on without a long rest.
MARGIN_AFTER = timedelta(days=7)
MAX_SHIFT_DURATION = timedelta(days=62)
# Bounds the diary entries that are in memory at once.
DRIVER_BATCH_SIZE = 200

RecordT = TypeVar("RecordT", bound=PayRecord)


def get_payroll(context: Context, period: schemas.PayPeriod) -> schemas.Payroll:
    # Every user, because a deactivated or promoted driver is still owed their pay.
    users = context.session.scalars(select_visible(context, User))
    lines = [
        # The summary releases the line's days, which the response leaves out.
        schemas.PayLine(**dict(line))
        for drivers in users.partitions(DRIVER_BATCH_SIZE)
        for line in list_lines(context, drivers, period)
        if line.days
    ]
    statuses = list(schemas.PayStatus)
    lines.sort(key=lambda line: (statuses.index(line.status), line.driver.name.casefold()))
    return schemas.Payroll(
        lines=lines,
        total_amount=sum_known_amounts(lines),
        has_rates=context.session.scalar(select_visible(context, PayRate).limit(1)) is not None,
    )


def get_line(context: Context, driver_id: UUID, period: schemas.PayPeriod) -> schemas.PayLineDetail:
    [line] = list_lines(context, [get_visible(context, User, driver_id)], period)
    return line


def list_lines(
    context: Context, drivers: Sequence[User], period: schemas.PayPeriod
) -> list[schemas.PayLineDetail]:
    driver_ids = [driver.id for driver in drivers]
    since = get_day_start(period.from_day, context.operator.timezone) - MARGIN_BEFORE
    until = get_day_end(period.to_day, context.operator.timezone) + MARGIN_AFTER
    shifts = _list_shifts(context, driver_ids, since=since, until=until)
    # A trip's distance is shared between all of its days, even those outside the period.
    trips = [shift.worked for each in shifts.values() for shift in each if shift.worked]
    entries = list_effective_entries(
        context,
        driver_ids,
        since=min([since, *(trip.start for trip in trips)]),
        until=max([until, *(trip.end for trip in trips)]),
    )
    rates: dict[UUID | None, list[PayRate]] = defaultdict(list)
    for rate in context.session.scalars(select_visible(context, PayRate)):
        rates[rate.driver_id].append(rate)
    approvals = _list_records(context, PayApproval, driver_ids, period)
    flags = _list_records(context, PayFlag, driver_ids, period)
    distances = _list_records(context, PayDistance, driver_ids, period)

    lines = []
    for driver in drivers:
        work_days = list_work_days(entries[driver.id], time_zone=driver.time_zone, now=context.now)
        records = DriverRecords(
            driver=driver,
            figures_by_date=collect_date_figures(
                work_days, shifts[driver.id], time_zone=driver.time_zone, now=context.now
            ),
            rates=[*rates[None], *rates[driver.id]],
            approvals=approvals[driver.id],
            flags=flags[driver.id],
            distances=distances[driver.id],
            first_retained_date=(context.now - RECORD_RETENTION + RETENTION_MARGIN).date(),
        )
        lines.append(build_line(records, period))
    return lines


def _list_shifts(
    context: Context, driver_ids: Sequence[UUID], *, since: datetime, until: datetime
) -> dict[UUID, list[ShiftFigures]]:
    use_kms = select(
        func.array_agg(VehicleUse.end_odometer_km - VehicleUse.start_odometer_km)
    ).where(VehicleUse.shift_id == Shift.id, VehicleUse.position == 0)
    statement = (
        select_visible(context, Shift)
        .with_only_columns(
            Shift.driver_id,
            Shift.status,
            Shift.planned_start,
            Shift.planned_end,
            Shift.unpaid_break_minutes,
            Shift.started_at,
            Shift.closed_at,
            RunSheet.planned_km,
            use_kms.label("use_kms"),
        )
        .outerjoin_from(Shift, RunSheet, RunSheet.id == Shift.id)
        .where(
            match_ids(Shift.driver_id, driver_ids),
            Shift.status != ShiftStatus.CANCELLED,
            SHIFT_START.between(since - MAX_SHIFT_DURATION, until),
            (Shift.status == ShiftStatus.ACTIVE)
            | (Shift.closed_at >= since)
            | ((Shift.status == ShiftStatus.PLANNED) & (Shift.planned_end >= since)),
        )
    )
    shifts: dict[UUID, list[ShiftFigures]] = defaultdict(list)
    for shift in context.session.execute(statement):
        shifts[shift.driver_id].append(_describe_shift(shift, now=context.now))
    return shifts


def _describe_shift(shift: Row[*tuple[Any, ...]], *, now: datetime) -> ShiftFigures:
    start, end = shift.planned_start, shift.planned_end
    return ShiftFigures(
        planned=Interval(start, end) if start and end else None,
        unpaid_break_seconds=(shift.unpaid_break_minutes or 0) * 60,
        worked=Interval(shift.started_at, shift.closed_at or now) if shift.started_at else None,
        is_open=shift.status is ShiftStatus.ACTIVE,
        planned_km=None if shift.planned_km is None else round(shift.planned_km),
        actual_km=rules.sum_km([_discard_negative(km) for km in shift.use_kms or []]),
    )


def _discard_negative(distance_km: int | None) -> int | None:
    """An end odometer below the start odometer was mistyped, so the distance is unknown."""
    return None if distance_km is None or distance_km < 0 else distance_km


def _list_records(
    context: Context, model: type[RecordT], driver_ids: Sequence[UUID], period: schemas.PayPeriod
) -> dict[UUID, list[RecordT]]:
    latest_end = period.to_day + timedelta(days=schemas.MAX_PERIOD_DAYS)
    statement = (
        select_visible(context, model)
        .where(
            match_ids(model.driver_id, driver_ids),
            model.period_end.between(period.from_day, latest_end),
            model.period_start <= period.to_day,
        )
        .order_by(model.sequence)
    )
    records: dict[UUID, list[RecordT]] = defaultdict(list)
    for record in context.session.scalars(statement):
        records[record.driver_id].append(record)
    return records
