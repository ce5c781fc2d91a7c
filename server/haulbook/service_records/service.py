from datetime import date, datetime, timedelta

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
from haulbook.service_records.schedule import apply_schedule
from haulbook.service_records.schemas import ServiceDetails, ServiceRecordCreate
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import check_not_archived, lock_vehicles, record_odometer

MIDDAY = timedelta(hours=12)


def add_service_record(
    context: Context, details: ServiceRecordCreate, *, recorded_by_name: str | None = None
) -> ServiceRecord:
    """Add a service. `recorded_by_name` names the integration when no user is acting."""
    [vehicle] = lock_vehicles(context, [details.vehicle_id])
    if existing := _find_repeated_record(context, details):
        return existing
    check_details(context, vehicle, details)

    record = ServiceRecord(
        **details.model_dump(),
        operator_id=context.operator.id,
        serviced_at=get_service_instant(context, details.date, recorded_at=context.now),
        recorded_by_id=context.actor.id if context.actor else None,
        recorded_by_name=recorded_by_name or context.user.name,
        recorded_at=context.now,
    )
    apply_schedule(context, vehicle, record)
    _insert_record(context, record)

    raise_odometer(context, vehicle, record, captured_at=record.serviced_at)
    refresh_service_alert(context, vehicle)
    audit_details = {"rego": vehicle.rego, "date": record.date, "cost": record.cost}
    record_audit_entry(context, "vehicle.serviced", vehicle, details=audit_details)
    queue_change(context, "vehicles")
    return record


def check_details(context: Context, vehicle: Vehicle, details: ServiceDetails) -> None:
    check_not_archived(vehicle)
    today = get_local_date(context.now, context.operator.timezone)
    if details.date > today:
        raise InvalidInputError(
            "service_date_in_future", f"date must be on or before {today}, got {details.date}"
        )
    if vehicle.is_powered and details.odometer_km is None:
        raise InvalidInputError("odometer_required", f"odometerKm is required for {vehicle.rego}")


def get_service_instant(context: Context, day: date, *, recorded_at: datetime) -> datetime:
    time_zone = context.operator.timezone
    if day == get_local_date(recorded_at, time_zone):
        return recorded_at
    return get_day_start(day, time_zone) + MIDDAY


def raise_odometer(
    context: Context, vehicle: Vehicle, record: ServiceRecord, *, captured_at: datetime
) -> None:
    """Apply `record`'s reading, and keep the one that it replaces in case it is a typo."""
    if record.odometer_km is None:
        return
    previous_km = vehicle.odometer_km
    record_odometer(context, vehicle, reading_km=record.odometer_km, captured_at=captured_at)
    if vehicle.odometer_km > previous_km and record.replaced_odometer_km is None:
        record.replaced_odometer_km = previous_km


def _find_repeated_record(context: Context, details: ServiceRecordCreate) -> ServiceRecord | None:
    record = context.session.scalar(
        select_visible(context, ServiceRecord).where(ServiceRecord.id == details.id)
    )
    if record and any(getattr(record, name) != value for name, value in details):
        raise ConflictError("id_conflict", f"id {details.id} was saved with other content")
    return record


def _insert_record(context: Context, record: ServiceRecord) -> None:
    try:
        with context.session.begin_nested():
            context.session.add(record)
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("id_conflict", f"id {record.id} is already in use") from error
        raise
