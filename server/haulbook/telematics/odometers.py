from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from haulbook.core.context import Context
from haulbook.core.schemas import MAX_ODOMETER_KM
from haulbook.tracking.service import MAX_CLOCK_SKEW
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import lock_vehicles, record_odometer

# Each change sends webhooks and refreshes managers' screens.
MIN_ODOMETER_STEP_KM = 25
# A day of two-up driving. Only a manager can lower an odometer, so a larger jump is not applied.
MAX_ODOMETER_STEP_KM = 2_500


@dataclass(frozen=True)
class OdometerReading:
    vehicle: Vehicle
    odometer_km: int
    captured_at: datetime

    @property
    def step_km(self) -> int:
        return self.odometer_km - self.vehicle.odometer_km

    @property
    def is_plausible(self) -> bool:
        return self.step_km <= MAX_ODOMETER_STEP_KM and self.odometer_km <= MAX_ODOMETER_KM


def apply_odometer_readings(context: Context, readings: Sequence[OdometerReading]) -> list[Vehicle]:
    """Apply each vehicle's highest plausible reading. Return the vehicles with an implausible one.

    This locks vehicles, so call it before `store_pings`: a shift start locks in that order too.
    """
    implausible_vehicles = {each.vehicle for each in readings if not each.is_plausible}
    highest_readings = {
        reading.vehicle.id: reading
        for reading in sorted(readings, key=lambda each: each.odometer_km)
        if reading.is_plausible
        and reading.step_km >= MIN_ODOMETER_STEP_KM
        and reading.captured_at <= context.now + MAX_CLOCK_SKEW
    }
    if highest_readings:
        for vehicle in lock_vehicles(context, list(highest_readings)):
            reading = highest_readings[vehicle.id]
            record_odometer(
                context, vehicle, reading_km=reading.odometer_km, captured_at=reading.captured_at
            )
    return sorted(implausible_vehicles, key=lambda vehicle: vehicle.rego)
