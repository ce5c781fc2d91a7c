from haulbook.checklists.schemas import ChecklistItem
from haulbook.vehicles.models import VehicleType

POWERED_ONLY_CODES = {"fluids", "mirrors"}

DEFAULT_ITEMS = [
    ChecklistItem(
        code="brakes",
        label="Brakes",
        guidance="Air tanks drained, no leaks, warning lamps off",
        common_faults=["Air leak", "Warning lamp on", "Low air pressure", "Park brake not holding"],
    ),
    ChecklistItem(
        code="lights",
        label="Lights",
        guidance="All lamps and indicators work, reflectors intact",
        common_faults=["Lamp out", "Indicator not working", "Cracked lens", "Reflector missing"],
    ),
    ChecklistItem(
        code="tyres",
        label="Tyres",
        guidance="Tread, pressure and sidewalls good, wheel nuts tight",
        common_faults=["Low tread", "Low pressure", "Cut or bulge", "Loose wheel nut"],
    ),
    ChecklistItem(
        code="load_restraint",
        label="Load restraint",
        guidance="Straps and gates sound, body and doors secure",
        common_faults=["Frayed strap", "Door won’t latch", "Torn curtain", "Body damage"],
    ),
    ChecklistItem(
        code="fluids",
        label="Fluids",
        guidance="Oil and coolant levels good, no leaks or engine warnings",
        common_faults=["Oil leak", "Coolant low", "Fuel leak", "Engine warning on"],
    ),
    ChecklistItem(
        code="mirrors",
        label="Mirrors",
        guidance="Mirrors and windscreen clear, wipers and washers work",
        common_faults=["Cracked mirror", "Loose mirror", "Windscreen chip", "Worn wipers"],
    ),
    ChecklistItem(
        code="coupling",
        label="Coupling",
        guidance="Coupling locked, air lines and leads secure",
        common_faults=["Not locking", "Air line damaged", "Lead damaged", "Excess play"],
    ),
]


def get_default_items(vehicle_type: VehicleType) -> list[ChecklistItem]:
    if vehicle_type is VehicleType.TRAILER:
        return [item for item in DEFAULT_ITEMS if item.code not in POWERED_ONLY_CODES]
    return DEFAULT_ITEMS
