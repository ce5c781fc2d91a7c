"""An admin's changes to the fleet."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from psycopg.errors import UniqueViolation
from pydantic.alias_generators import to_camel
from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from haulbook.audit.service import record_audit_entry
from haulbook.compliance.scans import refresh_due_vehicle_alerts
from haulbook.compliance.service import refresh_vehicle_alerts
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.core.filters import match_ids
from haulbook.core.models import JsonObject
from haulbook.events.service import queue_all_drivers_change, queue_change
from haulbook.inspections.models import Inspection
from haulbook.shifts.models import Allocation, VehicleUse
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.schemas import VehicleCreate, VehicleUpdate
from haulbook.vehicles.service import lock_vehicles


def register_vehicle(context: Context, details: VehicleCreate) -> Vehicle:
    [vehicle] = register_vehicles(context, [details])
    return vehicle


def register_vehicles(context: Context, entries: Sequence[VehicleCreate]) -> list[Vehicle]:
    vehicles = [Vehicle(**each.model_dump(), operator_id=context.operator.id) for each in entries]
    with _refuse_duplicates(context):
        context.session.add_all(vehicles)
    for vehicle in vehicles:
        record_audit_entry(context, "vehicle.registered", vehicle, details={"rego": vehicle.rego})
    refresh_due_vehicle_alerts(context, match_ids(Vehicle.id, [each.id for each in vehicles]))
    _queue_fleet_change(context)
    return vehicles


def update_vehicle(context: Context, vehicle_id: UUID, details: VehicleUpdate) -> Vehicle:
    [vehicle] = lock_vehicles(context, [vehicle_id])
    changes = {name: value for name, value in details if getattr(vehicle, name) != value}
    if not changes:
        return vehicle
    if "type" in changes:
        _check_type_can_change(context, vehicle)

    audited_changes = {
        to_camel(name): {"from": getattr(vehicle, name), "to": value}
        for name, value in changes.items()
    }
    with _refuse_duplicates(context):
        for name, value in changes.items():
            setattr(vehicle, name, value)
    _record_change(context, "vehicle.updated", vehicle, {"changes": audited_changes})
    return vehicle


def archive_vehicle(context: Context, vehicle_id: UUID) -> Vehicle:
    [vehicle] = lock_vehicles(context, [vehicle_id])
    if vehicle.archived_at:
        return vehicle
    # The status cannot tell, because out_of_service outranks in_use.
    is_in_use = exists().where(VehicleUse.vehicle_id == vehicle.id, VehicleUse.ended_at.is_(None))
    if context.session.scalar(select(is_in_use)):
        raise ConflictError("vehicle_in_use", f"{vehicle.rego} is on an active shift")
    vehicle.archived_at = context.now
    _record_change(context, "vehicle.archived", vehicle)
    return vehicle


def restore_vehicle(context: Context, vehicle_id: UUID) -> Vehicle:
    [vehicle] = lock_vehicles(context, [vehicle_id])
    if vehicle.archived_at is None:
        return vehicle
    with _refuse_duplicates(context):
        vehicle.archived_at = None
    _record_change(context, "vehicle.restored", vehicle)
    return vehicle


def _check_type_can_change(context: Context, vehicle: Vehicle) -> None:
    """The type selects a vehicle's checklist and its position in a shift's combination."""
    is_inspected = exists().where(Inspection.vehicle_id == vehicle.id)
    is_allocated = exists().where(Allocation.vehicle_id == vehicle.id)
    if context.session.scalar(select(is_inspected | is_allocated)):
        raise ConflictError(
            "vehicle_type_locked", f"type cannot change: {vehicle.rego} has inspections or shifts"
        )


@contextmanager
def _refuse_duplicates(context: Context) -> Iterator[None]:
    try:
        with context.session.begin_nested():
            yield
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        key_detail = error.orig.diag.message_detail
        if error.orig.diag.constraint_name == "uq_vehicles_telematics_id":
            raise ConflictError(
                "telematics_id_taken", f"Another vehicle has this telematicsId. {key_detail}"
            ) from error
        raise ConflictError("rego_taken", f"Another vehicle has this rego. {key_detail}") from error


def _record_change(
    context: Context, action: str, vehicle: Vehicle, details: JsonObject | None = None
) -> None:
    record_audit_entry(context, action, vehicle, details={"rego": vehicle.rego, **(details or {})})
    refresh_vehicle_alerts(context, vehicle)
    _queue_fleet_change(context)


def _queue_fleet_change(context: Context) -> None:
    queue_change(context, "vehicles", "shifts", "today")
    queue_all_drivers_change(context, "driverOverview")
