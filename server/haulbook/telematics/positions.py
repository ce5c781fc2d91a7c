from collections.abc import Sequence

from haulbook.core.context import Context
from haulbook.integrations.models import Integration
from haulbook.telematics.devices import (
    find_vehicles,
    report_implausible_odometers,
    report_unknown_devices,
)
from haulbook.telematics.odometers import OdometerReading, apply_odometer_readings
from haulbook.telematics.schemas import ExternalPosition, PositionReceipt
from haulbook.tracking.models import PingSource
from haulbook.tracking.schemas import Ping
from haulbook.tracking.service import store_pings


def record_positions(
    context: Context, integration: Integration, positions: Sequence[ExternalPosition]
) -> tuple[PositionReceipt, bool]:
    """Return the receipt, and whether any vehicle's latest position changed."""
    telematics_ids = {position.telematics_id for position in positions}
    vehicles = find_vehicles(context, telematics_ids)
    pings, readings = [], []
    for position in positions:
        if vehicle := vehicles.get(position.telematics_id):
            pings.append(Ping.model_validate({**dict(position), "vehicle_id": vehicle.id}))
            if position.odometer_km is not None:
                readings.append(OdometerReading(vehicle, int(position.odometer_km), position.ts))

    implausible_vehicles = apply_odometer_readings(context, readings)
    has_moved = store_pings(context, pings, source=PingSource.TELEMATICS)
    unknown_ids = sorted(telematics_ids - vehicles.keys())
    # An integration holds one last error, and lost positions matter more than a skipped reading.
    if unknown_ids:
        report_unknown_devices(context, integration, unknown_ids)
    elif implausible_vehicles:
        report_implausible_odometers(context, integration, implausible_vehicles)
    receipt = PositionReceipt(
        unknown_telematics_ids=unknown_ids,
        implausible_odometer_telematics_ids=[
            telematics_id
            for telematics_id, vehicle in sorted(vehicles.items())
            if vehicle in implausible_vehicles
        ],
    )
    return receipt, has_moved
