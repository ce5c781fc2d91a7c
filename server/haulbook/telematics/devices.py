"""Finds the vehicles that devices belong to, and tells the admin about devices that need fixing."""

from collections.abc import Collection
from datetime import timedelta

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.integrations.models import Integration
from haulbook.integrations.service import record_error
from haulbook.vehicles.models import Vehicle

# A device repeats its fault with every position, and each update locks the integration's row.
ERROR_RECORD_INTERVAL = timedelta(minutes=1)


def find_vehicles(context: Context, telematics_ids: Collection[str]) -> dict[str, Vehicle]:
    """Return the vehicles that are not archived, by telematics id."""
    vehicles = context.session.scalars(
        select_visible(context, Vehicle).where(
            Vehicle.telematics_id.in_(telematics_ids), Vehicle.archived_at.is_(None)
        )
    )
    return {vehicle.telematics_id: vehicle for vehicle in vehicles if vehicle.telematics_id}


def report_unknown_devices(
    context: Context, integration: Integration, telematics_ids: Collection[str]
) -> None:
    detail = f"No vehicle has telematics id {', '.join(telematics_ids)}"
    _record_device_error(context, integration, code="unknown_device", detail=detail)


def report_implausible_odometers(
    context: Context, integration: Integration, vehicles: Collection[Vehicle]
) -> None:
    regos = ", ".join(vehicle.rego for vehicle in vehicles)
    detail = f"The device's reading is too far above the recorded odometer of {regos}"
    _record_device_error(context, integration, code="odometer_implausible", detail=detail)


def _record_device_error(
    context: Context, integration: Integration, *, code: str, detail: str
) -> None:
    last_error_at = integration.last_error_at
    is_recent = last_error_at and context.now - last_error_at < ERROR_RECORD_INTERVAL
    if code != integration.last_error_code or not is_recent:
        record_error(context, integration, code=code, detail=detail)
