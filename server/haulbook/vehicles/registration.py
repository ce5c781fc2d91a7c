"""An admin's changes to the fleet."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from psycopg.errors import UniqueViolation
from pydantic.alias_generators import to_camel
from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from haulbook.audit.service import record_audit_entry
from haulbook.compliance.service import refresh_vehicle_alerts
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.core.models import JsonObject
from haulbook.events.service import queue_all_drivers_change, queue_change
from haulbook.inspections.models import Inspection
from haulbook.shifts.models import Allocation, VehicleUse
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.schemas import VehicleCreate, VehicleUpdate
from haulbook.vehicles.service import lock_vehicles


def register_vehicle(context: Context, details: VehicleCreate) -> Vehicle:
    vehicle = Vehicle(**details.model_dump(), operator_id=context.operator.id)
    with _refuse_duplicates(context, details.rego, details.telematics_id):
        context.session.add(vehicle)
    _record_change(context, "vehicle.registered", vehicle)
    return vehicle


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
    with _refuse_duplicates(context, details.rego, details.telematics_id):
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
    with _refuse_duplicates(context, vehicle.rego, vehicle.telematics_id):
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
def _refuse_duplicates(context: Context, rego: str, telematics_id: str | None) -> Iterator[None]:
    try:
        with context.session.begin_nested():
            yield
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        if error.orig.diag.constraint_name == "uq_vehicles_telematics_id":
            raise ConflictError(
                "telematics_id_taken", f"Another vehicle has telematicsId {telematics_id}"
            ) from error
        raise ConflictError("rego_taken", f"Another vehicle has rego {rego}") from error


def _record_change(
    context: Context, action: str, vehicle: Vehicle, details: JsonObject | None = None
) -> None:
    record_audit_entry(context, action, vehicle, details={"rego": vehicle.rego, **(details or {})})
    refresh_vehicle_alerts(context, vehicle)
    queue_change(context, "vehicles", "shifts", "today")
    queue_all_drivers_change(context, "driverOverview")
