from collections.abc import Sequence
from datetime import datetime

from haulbook.core.clock import get_local_date
from haulbook.core.errors import ConflictError, InvalidInputError
from haulbook.inspections.models import Inspection, InspectionKind
from haulbook.vehicles.models import Vehicle


def check_combination(vehicles: Sequence[Vehicle]) -> None:
    lead_vehicle, *trailers = vehicles
    if not lead_vehicle.is_powered:
        raise InvalidInputError(
            "combination_invalid", f"vehicleId must be powered, got trailer {lead_vehicle.rego}"
        )
    for trailer in trailers:
        if trailer.is_powered:
            raise InvalidInputError(
                "combination_invalid", f"trailerIds must be trailers, got {trailer.rego}"
            )


def get_passed_pre_trip(
    vehicle: Vehicle, inspections: Sequence[Inspection], *, used_at: datetime, time_zone: str
) -> Inspection:
    """Apply the pre-trip gate to `vehicle`, given the driver's own `inspections`."""
    day = get_local_date(used_at, time_zone)
    pre_trips = [
        inspection
        for inspection in inspections
        if inspection.vehicle_id == vehicle.id
        and inspection.kind is InspectionKind.PRE
        and get_local_date(inspection.signed_at, time_zone) == day
    ]
    if not pre_trips:
        raise ConflictError(
            "pre_trip_missing", f"preTripIds has no pre-trip of {vehicle.rego} signed on {day}"
        )
    pre_trip = max(pre_trips, key=lambda inspection: inspection.signed_at)
    if pre_trip.major_defect:
        raise ConflictError(
            "pre_trip_has_major_defect", f"The pre-trip of {vehicle.rego} has a major defect"
        )
    return pre_trip
