from haulbook.core.context import Context
from haulbook.vehicles.models import Vehicle, VehicleType

# Height (m), length (m) and gross mass (kg). A prime mover and trailer together weigh 42.5 t,
# the general mass limit for a six-axle semi-trailer.
DIMENSIONS = {
    VehicleType.RIGID: (3.8, 9.8, 22_500),
    VehicleType.PRIME_MOVER: (4.0, 7.2, 22_500),
    VehicleType.TRAILER: (4.3, 13.7, 20_000),
}
WIDTH_M = 2.5


def create_demo_vehicle(
    context: Context, rego: str, vehicle_type: VehicleType, description: str, **columns: object
) -> Vehicle:
    """Create a vehicle from a `description` of the form "Kenworth T610"."""
    make, model = description.split(" ", 1)
    height_m, length_m, gross_mass_kg = DIMENSIONS[vehicle_type]
    vehicle = Vehicle(
        operator_id=context.operator.id,
        rego=rego,
        type=vehicle_type,
        make=make,
        model=model,
        rego_state="NSW",
        height_m=height_m,
        width_m=WIDTH_M,
        length_m=length_m,
        gross_mass_kg=gross_mass_kg,
        **columns,
    )
    context.session.add(vehicle)
    context.session.flush()
    return vehicle
