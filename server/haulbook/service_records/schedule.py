"""Each scheduled service sets the limits by which the following one is due."""

from datetime import date
from typing import TypeVar

from sqlalchemy import Select, tuple_

from haulbook.core.clock import get_local_date
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.service_records.models import ServiceRecord
from haulbook.vehicles.models import Vehicle

LimitT = TypeVar("LimitT", int, date)


def apply_schedule(context: Context, vehicle: Vehicle, record: ServiceRecord) -> None:
    """Store on `record` what was due, and move `vehicle`'s next service unless it is history."""
    if not record.is_scheduled:
        return
    other_records = _select_other_scheduled_records(context, record)
    later_record = context.session.scalar(
        other_records.where(ServiceRecord.date > record.date).limit(1)
    )
    is_back_dated = record.date < get_local_date(record.recorded_at, context.operator.timezone)
    is_km_later = _is_later(record.next_service_km, vehicle.next_service_km)
    is_date_later = _is_later(record.next_service_date, vehicle.next_service_date)

    if later_record or (is_back_dated and not is_km_later and not is_date_later):
        previous_record = context.session.scalar(
            other_records.where(ServiceRecord.date < record.date)
            .order_by(ServiceRecord.serviced_at.desc())
            .limit(1)
        )
        if previous_record:
            record.due_km = previous_record.next_service_km
            record.due_date = previous_record.next_service_date
        return

    record.has_set_schedule = True
    record.due_km, record.due_date = vehicle.next_service_km, vehicle.next_service_date
    # This service satisfies both limits, so one that the record omits is cleared.
    if is_km_later or not is_back_dated or record.next_service_km is None:
        vehicle.next_service_km = record.next_service_km
    if is_date_later or not is_back_dated or record.next_service_date is None:
        vehicle.next_service_date = record.next_service_date


def revert_schedule(context: Context, vehicle: Vehicle, record: ServiceRecord) -> None:
    """Undo `apply_schedule`: what was due before `record` is due again."""
    if not record.is_scheduled:
        return
    replace_limits(context, vehicle, record, limit_km=record.due_km, limit_date=record.due_date)
    record.has_set_schedule = False
    record.due_km = record.due_date = None


def replace_limits(
    context: Context,
    vehicle: Vehicle,
    record: ServiceRecord,
    *,
    limit_km: int | None,
    limit_date: date | None,
) -> None:
    """Replace `record`'s limits where they were copied: on the following service, or `vehicle`.

    A limit that no longer equals `record`'s was changed by an admin, and is kept.
    """
    position = tuple_(ServiceRecord.date, ServiceRecord.recorded_at)
    following_record = context.session.scalar(
        _select_other_scheduled_records(context, record)
        .where(position > (record.date, record.recorded_at))
        .order_by(ServiceRecord.date, ServiceRecord.recorded_at)
        .limit(1)
    )
    if following_record:
        if following_record.due_km == record.next_service_km:
            following_record.due_km = limit_km
        if following_record.due_date == record.next_service_date:
            following_record.due_date = limit_date
    elif record.has_set_schedule:
        if vehicle.next_service_km == record.next_service_km:
            vehicle.next_service_km = limit_km
        if vehicle.next_service_date == record.next_service_date:
            vehicle.next_service_date = limit_date


def is_order_changed(context: Context, record: ServiceRecord, new_date: date) -> bool:
    """Whether moving `record` to `new_date` passes another scheduled service."""
    if new_date == record.date:
        return False
    passed_records = _select_other_scheduled_records(context, record).where(
        ServiceRecord.date.between(min(record.date, new_date), max(record.date, new_date))
    )
    return context.session.scalar(passed_records.limit(1)) is not None


def _select_other_scheduled_records(
    context: Context, record: ServiceRecord
) -> Select[ServiceRecord]:
    return select_visible(context, ServiceRecord).where(
        ServiceRecord.vehicle_id == record.vehicle_id,
        ServiceRecord.id != record.id,
        ServiceRecord.next_service_km.is_not(None) | ServiceRecord.next_service_date.is_not(None),
    )


def _is_later(new_limit: LimitT | None, current_limit: LimitT | None) -> bool:
    return new_limit is not None and (current_limit is None or new_limit > current_limit)
