from datetime import date, datetime, timedelta
from typing import TypeVar

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from haulbook.audit.service import record_audit_entry
from haulbook.compliance.service import refresh_service_alert
from haulbook.core.clock import get_day_start, get_local_date
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, InvalidInputError
from haulbook.core.scoping import select_visible
from haulbook.events.service import queue_change
from haulbook.service_records.models import ServiceRecord
from haulbook.service_records.schemas import ServiceRecordCreate
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import check_not_archived, lock_vehicles, record_odometer

LimitT = TypeVar("LimitT", int, date)

MIDDAY = timedelta(hours=12)


def add_service_record(
    context: Context, details: ServiceRecordCreate, *, recorded_by_name: str | None = None
) -> ServiceRecord:
    """Add a service. `recorded_by_name` names the integration when no user is acting."""
    [vehicle] = lock_vehicles(context, [details.vehicle_id])
    if existing := _find_repeated_record(context, details):
        return existing
    today = get_local_date(context.now, context.operator.timezone)
    _check_details(vehicle, details, today=today)

    record = ServiceRecord(
        **details.model_dump(),
        operator_id=context.operator.id,
        serviced_at=context.now if details.date == today else _get_midday(context, details.date),
        recorded_by_id=context.actor.id if context.actor else None,
        recorded_by_name=recorded_by_name or context.user.name,
        recorded_at=context.now,
    )
    if record.next_service_km is not None or record.next_service_date is not None:
        _apply_schedule(context, vehicle, record, is_back_dated=record.date < today)
    _insert_record(context, record)

    if record.odometer_km is not None:
        record_odometer(
            context, vehicle, reading_km=record.odometer_km, captured_at=record.serviced_at
        )
    refresh_service_alert(context, vehicle)
    audit_details = {"rego": vehicle.rego, "date": record.date, "cost": record.cost}
    record_audit_entry(context, "vehicle.serviced", vehicle, details=audit_details)
    queue_change(context, "vehicles")
    return record


def _find_repeated_record(context: Context, details: ServiceRecordCreate) -> ServiceRecord | None:
    record = context.session.scalar(
        select_visible(context, ServiceRecord).where(ServiceRecord.id == details.id)
    )
    if record and any(getattr(record, name) != value for name, value in details):
        raise ConflictError("id_conflict", f"id {details.id} was saved with other content")
    return record


def _check_details(vehicle: Vehicle, details: ServiceRecordCreate, *, today: date) -> None:
    check_not_archived(vehicle)
    if details.date > today:
        raise InvalidInputError(
            "service_date_in_future", f"date must be on or before {today}, got {details.date}"
        )
    if vehicle.is_powered and details.odometer_km is None:
        raise InvalidInputError("odometer_required", f"odometerKm is required for {vehicle.rego}")


def _get_midday(context: Context, day: date) -> datetime:
    return get_day_start(day, context.operator.timezone) + MIDDAY


def _apply_schedule(
    context: Context, vehicle: Vehicle, record: ServiceRecord, *, is_back_dated: bool
) -> None:
    """Store on `record` what was due, and move `vehicle`'s next service unless it is history."""
    scheduled_records = select_visible(context, ServiceRecord).where(
        ServiceRecord.vehicle_id == vehicle.id,
        ServiceRecord.next_service_km.is_not(None) | ServiceRecord.next_service_date.is_not(None),
    )
    later_record = context.session.scalar(
        scheduled_records.where(ServiceRecord.date > record.date).limit(1)
    )
    is_km_later = _is_later(record.next_service_km, vehicle.next_service_km)
    is_date_later = _is_later(record.next_service_date, vehicle.next_service_date)

    if later_record or (is_back_dated and not is_km_later and not is_date_later):
        previous_record = context.session.scalar(
            scheduled_records.where(ServiceRecord.date < record.date)
            .order_by(ServiceRecord.serviced_at.desc())
            .limit(1)
        )
        if previous_record:
            record.due_km = previous_record.next_service_km
            record.due_date = previous_record.next_service_date
        return

    record.due_km, record.due_date = vehicle.next_service_km, vehicle.next_service_date
    # This service satisfies both limits, so one that the record omits is cleared.
    if is_km_later or not is_back_dated or record.next_service_km is None:
        vehicle.next_service_km = record.next_service_km
    if is_date_later or not is_back_dated or record.next_service_date is None:
        vehicle.next_service_date = record.next_service_date


def _is_later(new_limit: LimitT | None, current_limit: LimitT | None) -> bool:
    return new_limit is not None and (current_limit is None or new_limit > current_limit)


def _insert_record(context: Context, record: ServiceRecord) -> None:
    try:
        with context.session.begin_nested():
            context.session.add(record)
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("id_conflict", f"id {record.id} is already in use") from error
        raise
