from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select

from haulbook.audit.service import record_audit_entry
from haulbook.compliance.service import refresh_service_alert
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, NotFoundError
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import select_visible
from haulbook.defects.models import Defect
from haulbook.events.service import queue_change
from haulbook.integrations.models import EventType
from haulbook.integrations.outbound_events import queue_outbound_event
from haulbook.shifts.models import VehicleUse
from haulbook.vehicles.drivers import queue_vehicle_drivers_change
from haulbook.vehicles.models import Vehicle, VehicleStatus
from haulbook.vehicles.schemas import OdometerUpdate, VehicleQuery, normalize_rego


def list_vehicles(context: Context, query: VehicleQuery) -> tuple[Sequence[Vehicle], str | None]:
    statement = select_visible(context, Vehicle).where(
        Vehicle.archived_at.is_not(None) if query.is_archived else Vehicle.archived_at.is_(None)
    )
    if query.search:
        description = func.concat_ws(" ", Vehicle.rego, Vehicle.make, Vehicle.model)
        statement = statement.where(
            description.icontains(query.search, autoescape=True)
            | Vehicle.rego.contains(normalize_rego(query.search), autoescape=True)
        )
    if query.status:
        statement = statement.where(Vehicle.status.in_(query.status))
    if query.type:
        statement = statement.where(Vehicle.type.in_(query.type))
    return fetch_page(context.session, statement, query, sort_key=[Vehicle.rego, Vehicle.id])


def lock_vehicles(context: Context, vehicle_ids: Sequence[UUID]) -> list[Vehicle]:
    """Lock and return vehicles in the order of `vehicle_ids`.

    The lock guards a vehicle's status, odometer, defects and uses. Take every vehicle of a write
    in one call, after any shift lock: a fixed order is what prevents deadlocks.
    """
    statement = (
        select_visible(context, Vehicle)
        .where(Vehicle.id.in_(vehicle_ids))
        .order_by(Vehicle.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    vehicles = {vehicle.id: vehicle for vehicle in context.session.scalars(statement)}
    for vehicle_id in vehicle_ids:
        if vehicle_id not in vehicles:
            raise NotFoundError("Vehicle", vehicle_id)
    return [vehicles[vehicle_id] for vehicle_id in vehicle_ids]


def check_not_archived(vehicle: Vehicle) -> None:
    if vehicle.archived_at:
        raise ConflictError("vehicle_archived", f"{vehicle.rego} is archived")


def refresh_vehicle_status(context: Context, vehicle: Vehicle) -> None:
    """Derive the locked `vehicle`'s status from its defects and uses."""
    out_of_service_since, is_in_use = context.session.execute(
        select(
            select(func.min(Defect.out_of_service_since))
            .where(Defect.vehicle_id == vehicle.id)
            .scalar_subquery(),
            exists().where(VehicleUse.vehicle_id == vehicle.id, VehicleUse.ended_at.is_(None)),
        )
    ).one()
    if out_of_service_since:
        status = VehicleStatus.OUT_OF_SERVICE
    else:
        status = VehicleStatus.IN_USE if is_in_use else VehicleStatus.AVAILABLE

    if status is not vehicle.status:
        queue_change(context, "vehicles", "today")
        if VehicleStatus.OUT_OF_SERVICE in (status, vehicle.status):
            queue_vehicle_drivers_change(context, vehicle.id)
    vehicle.status = status
    vehicle.out_of_service_since = out_of_service_since


def record_odometer(
    context: Context, vehicle: Vehicle, *, reading_km: int, captured_at: datetime
) -> None:
    """Apply a reading from any source to the locked `vehicle`."""
    corrected_at = vehicle.odometer_corrected_at
    is_superseded = corrected_at is not None and captured_at <= corrected_at
    if reading_km > vehicle.odometer_km and not is_superseded:
        _set_odometer(context, vehicle, reading_km)


def save_odometer(context: Context, vehicle_id: UUID, update: OdometerUpdate) -> Vehicle:
    """Apply a manager's reading. One below the current reading is a correction."""
    [vehicle] = lock_vehicles(context, [vehicle_id])
    check_not_archived(vehicle)
    if update.odometer_km < vehicle.odometer_km:
        if update.reason is None:
            raise ConflictError(
                "odometer_reason_required",
                f"reason is required for odometerKm below {vehicle.odometer_km}, "
                f"got {update.odometer_km}",
            )
        correct_odometer(context, vehicle_id, odometer_km=update.odometer_km, reason=update.reason)
    else:
        details = {"fromKm": vehicle.odometer_km, "toKm": update.odometer_km}
        record_audit_entry(context, "vehicle.odometer_saved", vehicle, details=details)
        _set_odometer(context, vehicle, update.odometer_km)
    queue_vehicle_drivers_change(context, vehicle.id)
    return vehicle


def correct_odometer(
    context: Context, vehicle_id: UUID, *, odometer_km: int, reason: str
) -> Vehicle:
    """Apply a manager's correction, the only way in which an odometer goes down."""
    [vehicle] = lock_vehicles(context, [vehicle_id])
    details = {"fromKm": vehicle.odometer_km, "toKm": odometer_km, "reason": reason}
    record_audit_entry(context, "vehicle.odometer_corrected", vehicle, details=details)
    vehicle.odometer_corrected_at = context.now
    _set_odometer(context, vehicle, odometer_km)
    return vehicle


def _set_odometer(context: Context, vehicle: Vehicle, odometer_km: int) -> None:
    vehicle.odometer_km = odometer_km
    queue_outbound_event(context, EventType.ODOMETER_UPDATED, vehicle.id)
    refresh_service_alert(context, vehicle)
    queue_change(context, "vehicles")
