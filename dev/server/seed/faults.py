"""The defects that drivers find in the demo's history, and what the manager does about them."""

from dataclasses import dataclass
from decimal import Decimal

from haulbook.defects.models import DefectSeverity
from haulbook.inspections.models import InspectionKind


@dataclass(frozen=True)
class Repair:
    repairer: str
    work: str
    cost: Decimal
    # The note with which the next driver disputes the repair, instead of confirming it.
    dispute: str | None = None


@dataclass(frozen=True)
class Fault:
    rego: str
    # Counted back from the driver's current shift, which is 0.
    shifts_ago: int
    item_code: str
    severity: DefectSeverity
    note: str
    repair: Repair | None = None
    deferral_note: str | None = None
    found_at: InspectionKind = InspectionKind.POST


MINOR, MAJOR = DefectSeverity.MINOR, DefectSeverity.MAJOR
WORKSHOP = "Eastern Creek workshop"

FAULTS = [
    Fault(
        "XK90PS",
        0,
        "brakes",
        MAJOR,
        "Air leak at the left steer wheel",
        found_at=InspectionKind.PRE,
    ),
    Fault(
        "YT41KP",
        1,
        "lights",
        MINOR,
        "Left rear indicator not working",
        Repair(WORKSHOP, "Replaced the indicator lamp", Decimal("86.50")),
    ),
    Fault(
        "XB18RD",
        4,
        "mirrors",
        MINOR,
        "Small crack in the kerb-side spotter mirror",
        deferral_note="Mirror on order. The view is not obstructed.",
    ),
    Fault("XN55TA", 1, "mirrors", MINOR, "Passenger-side wiper blade is split"),
    Fault("XP47GN", 1, "tyres", MINOR, "Right drive tyre close to the wear bars"),
    Fault(
        "XV19RD",
        3,
        "lights",
        MINOR,
        "Cracked lens on the right tail lamp",
        Repair(WORKSHOP, "Sealed the lens", Decimal("25.00"), "Lens is still letting water in"),
    ),
    Fault(
        "XQ72LM",
        9,
        "tyres",
        MAJOR,
        "Bulge in the left steer tyre sidewall",
        Repair("Western Truck Tyres", "Replaced the left steer tyre", Decimal("780.00")),
    ),
    Fault(
        "XN55TA",
        12,
        "lights",
        MINOR,
        "Right brake lamp out",
        Repair(WORKSHOP, "Replaced the globe", Decimal("18.90")),
    ),
    Fault(
        "YQ96TA",
        6,
        "brakes",
        MAJOR,
        "Brake dragging on the rear axle",
        Repair("Arndell Park Brake Service", "Replaced the slack adjuster", Decimal("640.00")),
    ),
    Fault(
        "XG58NP",
        15,
        "mirrors",
        MINOR,
        "Driver’s mirror shakes at speed",
        Repair(WORKSHOP, "Replaced the mirror arm bolts", Decimal("42.00")),
    ),
]
