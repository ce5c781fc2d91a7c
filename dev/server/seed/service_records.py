"""Each vehicle's service history, and the licence, rego and service alerts."""

from datetime import timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from dev.server.seed.demo import TIME_ZONE, Demo
from haulbook.compliance.tasks import scan_operator
from haulbook.core.clock import get_local_date
from haulbook.core.context import Context, open_user_context
from haulbook.service_records.schemas import ServiceRecordCreate
from haulbook.service_records.service import add_service_record
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import lock_vehicles

SERVICE_DUE_REGO = "XB18RD"
RECENTLY_SERVICED_REGOS = {"YL85DS", "YM30RW", "YN64VK", "YP23HG"}
SERVICE_DUE_IN_KM = 700
SERVICE_INTERVAL_KM = 40_000
SERVICE_INTERVAL = timedelta(days=190)
PROVIDERS = ["Eastern Creek Diesel", "Wetherill Park Truck Repairs", "Depot workshop"]
# Work and typical cost in dollars, oldest first.
TRUCK_SERVICES = [
    ("B service: oil, all filters, brake adjustment and wheel alignment", 1_850),
    ("A service: oil, filters and grease", 780),
]
TRAILER_SERVICES = [
    ("Wheel bearings repacked and brakes relined", 1_400),
    ("Grease, brake adjustment and kingpin check", 420),
]


def seed_service_records(demo: Demo) -> None:
    with open_user_context(demo.resources, demo.manager_id, now=demo.now) as context:
        today = get_local_date(context.now, TIME_ZONE)
        vehicle_ids = [vehicle.id for vehicle in demo.vehicles_by_rego.values()]
        for vehicle in lock_vehicles(context, vehicle_ids):
            if vehicle.rego == SERVICE_DUE_REGO:
                vehicle.next_service_km = round(vehicle.odometer_km + SERVICE_DUE_IN_KM, -2)
            if vehicle.rego in RECENTLY_SERVICED_REGOS:
                vehicle.next_service_date = today + SERVICE_INTERVAL
            _add_history(context, vehicle)
        scan_operator(context)


def _add_history(context: Context, vehicle: Vehicle) -> None:
    """Add the services that lead to the vehicle's next service."""
    random = Random(vehicle.rego)
    services = TRUCK_SERVICES if vehicle.is_powered else TRAILER_SERVICES
    due_km = vehicle.next_service_km
    due_date = vehicle.next_service_date or get_local_date(context.now, TIME_ZONE)
    for index, (work, cost) in enumerate(services):
        later_count = len(services) - 1 - index
        next_date = due_date - later_count * SERVICE_INTERVAL
        next_km = due_km - later_count * SERVICE_INTERVAL_KM if due_km else None
        odometer_km = next_km - SERVICE_INTERVAL_KM - random.randint(-90, 900) if next_km else None
        if odometer_km is not None and odometer_km <= 0:
            continue
        details = ServiceRecordCreate(
            id=uuid4(),
            vehicle_id=vehicle.id,
            date=next_date - SERVICE_INTERVAL - timedelta(days=random.randint(0, 9)),
            odometer_km=odometer_km,
            work=work,
            cost=cost + Decimal(random.randint(0, 24_000)) / 100,
            provider=random.choice(PROVIDERS),
            next_service_km=next_km,
            next_service_date=next_date,
        )
        add_service_record(context, details)
