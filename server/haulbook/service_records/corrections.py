"""Fixes a mistyped service record, with its effects on the schedule and the odometer."""

from uuid import UUID

from pydantic.alias_generators import to_camel

from haulbook.audit.service import record_audit_entry
from haulbook.compliance.service import refresh_service_alert
from haulbook.core.context import Context
from haulbook.core.models import JsonObject
from haulbook.core.scoping import get_visible
from haulbook.events.service import queue_all_drivers_change, queue_change
from haulbook.service_records import schedule
from haulbook.service_records.models import ServiceRecord
from haulbook.service_records.schemas import ServiceDetails
from haulbook.service_records.service import check_details, get_service_instant, raise_odometer
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import check_not_archived, correct_odometer, lock_vehicles

SCHEDULE_FIELDS = frozenset({"date", "next_service_km", "next_service_date"})


def correct_service_record(
    context: Context, record_id: UUID, details: ServiceDetails
) -> ServiceRecord:
    vehicle, record = _lock_record(context, record_id)
    check_details(context, vehicle, details)
    changes = {name: value for name, value in details if getattr(record, name) != value}
    if not changes:
        return record
    audited_changes = {
        to_camel(name): {"from": getattr(record, name), "to": value}
        for name, value in changes.items()
    }
    is_rescheduled = not SCHEDULE_FIELDS.isdisjoint(changes)
    is_odometer_changed = "odometer_km" in changes

    if is_rescheduled:
        _update_copied_limits(context, vehicle, record, details)
    if is_odometer_changed:
        _lower_odometer(context, vehicle, record, corrected_km=details.odometer_km or 0)
    for name, value in changes.items():
        setattr(record, name, value)
    record.serviced_at = get_service_instant(context, record.date, recorded_at=record.recorded_at)
    record.corrected_at = context.now
    if is_rescheduled and not record.has_set_schedule:
        schedule.apply_schedule(context, vehicle, record)
    if is_odometer_changed:
        raise_odometer(context, vehicle, record, captured_at=context.now)

    audit_details = {"serviceDate": record.date, "changes": audited_changes}
    _record_change(context, "vehicle.service_corrected", vehicle, audit_details)
    return record


def remove_service_record(context: Context, record_id: UUID) -> None:
    """Delete a record. Its audit entry keeps what it said."""
    vehicle, record = _lock_record(context, record_id)
    check_not_archived(vehicle)
    values = {to_camel(name): getattr(record, name) for name in ServiceDetails.model_fields}
    schedule.revert_schedule(context, vehicle, record)
    _lower_odometer(context, vehicle, record, corrected_km=0)
    context.session.delete(record)
    audit_details = {name: value for name, value in values.items() if value is not None}
    _record_change(context, "vehicle.service_removed", vehicle, audit_details)


def _lock_record(context: Context, record_id: UUID) -> tuple[Vehicle, ServiceRecord]:
    """The vehicle's lock guards its records, so the record is read again once it is held."""
    record = get_visible(context, ServiceRecord, record_id)
    [vehicle] = lock_vehicles(context, [record.vehicle_id])
    context.session.expire(record)
    return vehicle, get_visible(context, ServiceRecord, record_id)


def _update_copied_limits(
    context: Context, vehicle: Vehicle, record: ServiceRecord, details: ServiceDetails
) -> None:
    limit_km, limit_date = details.next_service_km, details.next_service_date
    stays_scheduled = record.is_scheduled and (limit_km, limit_date) != (None, None)
    if stays_scheduled and not schedule.is_order_changed(context, record, details.date):
        schedule.replace_limits(context, vehicle, record, limit_km=limit_km, limit_date=limit_date)
    else:
        schedule.revert_schedule(context, vehicle, record)


def _lower_odometer(
    context: Context, vehicle: Vehicle, record: ServiceRecord, *, corrected_km: int
) -> None:
    """Take back `record`'s reading, if the vehicle still shows it and it was too high."""
    replaced_km = record.replaced_odometer_km
    if replaced_km is None or vehicle.odometer_km != record.odometer_km:
        return
    odometer_km = max(replaced_km, corrected_km)
    if odometer_km < vehicle.odometer_km:
        correct_odometer(
            context, vehicle.id, odometer_km=odometer_km, reason="A service record was wrong"
        )
        queue_all_drivers_change(context, "driverOverview")


def _record_change(context: Context, action: str, vehicle: Vehicle, details: JsonObject) -> None:
    record_audit_entry(context, action, vehicle, details=details)
    refresh_service_alert(context, vehicle)
    queue_change(context, "vehicles")
