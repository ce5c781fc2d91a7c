"""The records behind each KPI. A figure and its drill-down read the same subquery."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    ScalarSelect,
    SQLColumnExpression,
    Subquery,
    cast,
    exists,
    false,
    func,
    literal,
    select,
    true,
    union_all,
)

from haulbook.core.clock import get_day_end, get_day_start, get_local_date
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.defects.models import Defect, DefectEvent, DefectEventKind
from haulbook.diary.models import Activity, DiaryConfirmation, DiaryEntry
from haulbook.diary.queries import IS_IN_FORCE
from haulbook.fatigue_status.models import FatigueBreach
from haulbook.inspections.models import Inspection, InspectionKind
from haulbook.pay.work_days import WORK_DAY_REST
from haulbook.readiness.periods import DayRange
from haulbook.service_records.models import ServiceRecord
from haulbook.shifts.models import Shift, VehicleUse
from haulbook.users.local_days import get_driver_day, get_driver_day_start
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle

# The longest legal work day. The phone asks for another pre-trip only after WORK_DAY_REST.
PRE_TRIP_CARRY_OVER = timedelta(hours=24) - WORK_DAY_REST
# Covers any difference between a driver's time zone and the operator's.
TIME_ZONE_MARGIN = timedelta(days=2)

SqlValue = SQLColumnExpression[Any]


def select_shifts(context: Context, days: DayRange) -> Subquery:
    """Select the shifts that started in `days`."""
    day = get_driver_day(context, Shift.started_at)
    shifts = (
        select_visible(context, Shift)
        .join(User, User.id == Shift.driver_id)
        .where(is_near_days(context, Shift.started_at, days), _is_within(day, days))
        .with_only_columns(
            Shift.id,
            day.label("day"),
            User.name.label("driver_name"),
            _select_missed_pre_trip_day(context).label("missed_day"),
        )
        .subquery()
    )
    return select(shifts, shifts.c.missed_day.is_not(None).label("is_missed")).subquery()


def select_repairs(context: Context, days: DayRange) -> Subquery:
    """Select the defects repaired in `days`. A repair that was later reopened does not count."""
    day = cast(func.timezone(context.operator.timezone, DefectEvent.occurred_at), Date)
    seconds = func.extract("epoch", DefectEvent.occurred_at - Defect.reported_at)
    return (
        select_visible(context, DefectEvent)
        .join(Defect, Defect.id == DefectEvent.defect_id)
        .join(Vehicle, Vehicle.id == Defect.vehicle_id)
        .where(
            DefectEvent.kind == DefectEventKind.REPAIRED,
            DefectEvent.occurred_at == Defect.repaired_at,
            is_near_days(context, DefectEvent.occurred_at, days),
            _is_within(day, days),
        )
        .with_only_columns(
            Defect.id,
            day.label("day"),
            Vehicle.rego,
            Defect.item_label,
            Defect.severity,
            cast(func.greatest(seconds / 60, 0), Integer).label("repair_minutes"),
        )
        .subquery()
    )


def select_services(context: Context, days: DayRange) -> Subquery:
    """Select the scheduled services done in `days` and, if it has today, those now overdue."""
    today = get_local_date(context.now, context.operator.timezone)
    done = (
        select_visible(context, ServiceRecord)
        .join(Vehicle, Vehicle.id == ServiceRecord.vehicle_id)
        .where(_is_within(ServiceRecord.date, days), ServiceRecord.is_on_time.is_not(None))
        .with_only_columns(
            ServiceRecord.id,
            ServiceRecord.date.label("day"),
            ServiceRecord.vehicle_id,
            Vehicle.rego,
            true().label("is_done"),
            (~ServiceRecord.is_on_time).label("is_missed"),
            ServiceRecord.due_date,
            ServiceRecord.due_km,
            ServiceRecord.odometer_km,
        )
    )
    overdue = (
        select_visible(context, Vehicle)
        .where(
            _is_within(literal(today), days),
            Vehicle.archived_at.is_(None),
            (Vehicle.next_service_date < today) | (Vehicle.odometer_km > Vehicle.next_service_km),
        )
        .with_only_columns(
            Vehicle.id,
            literal(today),
            Vehicle.id.label("vehicle_id"),
            Vehicle.rego,
            false().label("is_done"),
            true().label("is_missed"),
            Vehicle.next_service_date,
            Vehicle.next_service_km,
            Vehicle.odometer_km,
        )
    )
    return union_all(done, overdue).subquery()


def select_breaches(context: Context, days: DayRange) -> Subquery:
    return (
        select_visible(context, FatigueBreach)
        .where(_is_within(FatigueBreach.day, days), FatigueBreach.removed_at.is_(None))
        .with_only_columns(FatigueBreach.day, FatigueBreach.risk_category)
        .subquery()
    )


def select_work_days(context: Context, days: DayRange) -> Subquery:
    """Select each driver's calendar days on which a work or drive entry starts."""
    day = get_driver_day(context, DiaryEntry.start)
    work_days = (
        select_visible(context, DiaryEntry)
        .join(User, User.id == DiaryEntry.driver_id)
        .where(
            DiaryEntry.activity != Activity.REST,
            IS_IN_FORCE,
            is_near_days(context, DiaryEntry.start, days),
            _is_within(day, days),
        )
        .with_only_columns(DiaryEntry.driver_id, day.label("day"))
        .distinct()
        .subquery()
    )
    is_confirmed = exists().where(
        DiaryConfirmation.driver_id == work_days.c.driver_id,
        DiaryConfirmation.day == work_days.c.day,
        _is_within(DiaryConfirmation.day, days),
    )
    has_ended = work_days.c.day < get_driver_day(context, literal(context.now))
    return (
        select(
            work_days,
            User.name.label("driver_name"),
            (~is_confirmed).label("is_missed"),
            (has_ended | is_confirmed).label("is_diary_day"),
        )
        .join_from(work_days, User, User.id == work_days.c.driver_id)
        .subquery()
    )


def select_diary_days(context: Context, days: DayRange) -> Subquery:
    """Select the work days that have ended or are already confirmed."""
    work_days = select_work_days(context, days)
    return select(work_days).where(work_days.c.is_diary_day).subquery()


def _select_missed_pre_trip_day(context: Context) -> ScalarSelect[date]:
    """Select the first day on which the enclosing query's shift drove an uninspected vehicle.

    The day on which a vehicle joins the shift is skipped, because the pre-trip gate covers it.
    """
    first_day = get_driver_day(context, VehicleUse.started_at)
    second_day_start = get_driver_day_start(context, first_day + 1)
    use_end = func.coalesce(VehicleUse.ended_at, context.now)
    day = get_driver_day(context, DiaryEntry.start)
    valid_from = func.least(
        get_driver_day_start(context, day), DiaryEntry.start - PRE_TRIP_CARRY_OVER
    )
    has_pre_trip = (
        exists()
        .where(
            Inspection.driver_id == DiaryEntry.driver_id,
            Inspection.vehicle_id == VehicleUse.vehicle_id,
            Inspection.kind == InspectionKind.PRE,
            Inspection.signed_at >= valid_from,
            Inspection.signed_at < get_driver_day_start(context, day + 1),
        )
        .correlate_except(Inspection)
    )
    return (
        select(func.min(day))
        .select_from(VehicleUse)
        .join(DiaryEntry, DiaryEntry.driver_id == Shift.driver_id)
        .where(
            VehicleUse.shift_id == Shift.id,
            # Implied by the next two terms, but it spares most shifts a read of the diary.
            second_day_start < use_end,
            DiaryEntry.start >= second_day_start,
            DiaryEntry.start < use_end,
            DiaryEntry.activity == Activity.DRIVE,
            ~DiaryEntry.is_other_employer,
            IS_IN_FORCE,
            ~has_pre_trip,
        )
        .correlate(Shift, User)
        .scalar_subquery()
    )


def _is_within(day: SqlValue, days: DayRange) -> ColumnElement[bool]:
    return day.between(days.from_day, days.to_day)


def is_near_days(context: Context, instant: SqlValue, days: DayRange) -> ColumnElement[bool]:
    """Bound `instant` loosely in a way that can use an index, which a local day cannot."""
    time_zone = context.operator.timezone
    return instant.between(
        get_day_start(days.from_day, time_zone) - TIME_ZONE_MARGIN,
        get_day_end(days.to_day, time_zone) + TIME_ZONE_MARGIN,
    )
