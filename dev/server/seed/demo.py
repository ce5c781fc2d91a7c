from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from dev.server.seed.drivers import DriverProfile
from haulbook.checklists.schemas import Checklist
from haulbook.core.resources import Resources

TIME_ZONE = "Australia/Sydney"
DEPOT_LAT, DEPOT_LNG = -33.8087, 150.8425
HISTORY_DAYS = 28
ROSTER_DAYS = 14
UNPAID_BREAK_MINUTES = 60


@dataclass(frozen=True)
class DemoVehicle:
    id: UUID
    rego: str
    checklist: Checklist


@dataclass
class DemoShift:
    id: UUID
    # Days from the driver's current shift; negative in the past.
    day_offset: int
    planned_start: datetime
    planned_end: datetime
    distance_km: int
    # Set by work_shifts once the shift is worked.
    started_at: datetime | None = None
    closed_at: datetime | None = None
    start_odometer_km: int | None = None


@dataclass
class DemoDriver:
    id: UUID
    profile: DriverProfile
    # The powered vehicle first.
    vehicles: list[DemoVehicle]
    shifts: list[DemoShift] = field(default_factory=list)


@dataclass(frozen=True)
class Demo:
    """What earlier seed steps created, for later steps to build on."""

    resources: Resources
    now: datetime
    operator_id: UUID
    admin_id: UUID
    manager_id: UUID
    drivers: list[DemoDriver]
    vehicles_by_rego: dict[str, DemoVehicle]
