from haulbook.core.errors import InvalidInputError
from haulbook.routing.schemas import RouteCombination
from haulbook.shifts.models import Shift
from haulbook.vehicles.models import Vehicle


def compute_combination(shift: Shift) -> RouteCombination:
    """Take the greatest height and width, and the shift's length and mass or else their sums."""
    vehicles = shift.vehicles
    problems = [
        f"{vehicle.rego} has no {', '.join(names)}"
        for vehicle in vehicles
        if (names := _list_missing_dimensions(shift, vehicle))
    ]
    if problems:
        raise InvalidInputError("route_dimensions_missing", "; ".join(problems))
    return RouteCombination(
        vehicle_ids=[vehicle.id for vehicle in vehicles],
        height_m=max(vehicle.height_m or 0 for vehicle in vehicles),
        width_m=max(vehicle.width_m or 0 for vehicle in vehicles),
        length_m=shift.length_m or round(sum(vehicle.length_m or 0 for vehicle in vehicles), 2),
        gross_mass_kg=shift.gross_mass_kg or sum(each.gross_mass_kg or 0 for each in vehicles),
    )


def _list_missing_dimensions(shift: Shift, vehicle: Vehicle) -> list[str]:
    dimensions = {
        "heightM": vehicle.height_m,
        "widthM": vehicle.width_m,
        "lengthM": shift.length_m or vehicle.length_m,
        "grossMassKg": shift.gross_mass_kg or vehicle.gross_mass_kg,
    }
    return [name for name, value in dimensions.items() if not value]
