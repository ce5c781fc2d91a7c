from datetime import date, datetime, timedelta
from random import Random

from dev.server.seed.demo import (
    DEPOT_LAT,
    DEPOT_LNG,
    HISTORY_DAYS,
    TIME_ZONE,
    Demo,
    DemoDriver,
    DemoVehicle,
)
from dev.server.seed.drivers import DRIVER_PROFILES, MANAGER_NAME, DriverProfile
from dev.server.users import create_demo_user
from dev.server.vehicles import create_demo_vehicle
from haulbook.checklists.schemas import Checklist
from haulbook.checklists.service import list_current_checklists
from haulbook.core.clock import get_local_date
from haulbook.core.context import Context, open_transaction
from haulbook.core.resources import Resources
from haulbook.operators.schemas import OperatorCreate
from haulbook.operators.service import create_operator
from haulbook.users.models import Role
from haulbook.users.schemas import UserCreate
from haulbook.vehicles.models import VehicleType

TRAILER_MODELS = ["Vawdrey Titeliner", "Maxi-CUBE Classic", "Krueger Drop Deck"]
SPARE_VEHICLES = [
    ("XS12PK", VehicleType.RIGID, "Isuzu FRR", 274_600),
    ("XY38MC", VehicleType.PRIME_MOVER, "Mack Trident", 702_150),
    ("YL85DS", VehicleType.TRAILER, "Krueger Drop Deck", 0),
]
LICENCE_DAYS_LEFT = {"Mia Nguyen": 26}
REGO_DAYS_LEFT = {"XK90PS": 26}
# From the numbers that the ACMA reserves for fiction.
MOBILE_NUMBERS = ["0491 570 156", "0491 570 157", "0491 570 158", "0491 570 159", "0491 570 110"]


def seed_fleet(resources: Resources, *, now: datetime) -> Demo:
    today = get_local_date(now, TIME_ZONE)
    details = OperatorCreate(
        name="Southern Freight",
        timezone=TIME_ZONE,
        office_phone="02 5550 0142",
        depot_address="Wonderland Dr, Eastern Creek NSW",
        depot_lat=DEPOT_LAT,
        depot_lng=DEPOT_LNG,
    )
    with open_transaction(resources, now=now - timedelta(days=HISTORY_DAYS + 8)) as transaction:
        context = transaction.bind_operator(create_operator(transaction, details))
        admin = create_demo_user(
            context, UserCreate(role=Role.ADMIN, name="Grace Kelleher", email="admin@example.com")
        )
        context = transaction.bind_user(admin)
        manager = create_demo_user(
            context, UserCreate(role=Role.MANAGER, name=MANAGER_NAME, email="manager@example.com")
        )
        create_demo_user(
            context,
            UserCreate(role=Role.DRIVER, name="Craig Sutton", email="disabled@example.com"),
            active=False,
        )
        drivers = [_create_driver(context, profile, today) for profile in DRIVER_PROFILES]
        vehicles = [vehicle for driver in drivers for vehicle in driver.vehicles]
        vehicles += [_create_vehicle(context, *spare, today) for spare in SPARE_VEHICLES]
        return Demo(
            resources=resources,
            now=now,
            operator_id=context.operator.id,
            admin_id=admin.id,
            manager_id=manager.id,
            drivers=drivers,
            vehicles_by_rego={vehicle.rego: vehicle for vehicle in vehicles},
        )


def _create_driver(context: Context, profile: DriverProfile, today: date) -> DemoDriver:
    random = Random(profile.name)
    licence_days = LICENCE_DAYS_LEFT.get(profile.name, random.randint(90, 1_600))
    details = UserCreate(
        role=Role.DRIVER,
        name=profile.name,
        email=profile.email,
        phone=random.choice(MOBILE_NUMBERS),
        licence_no=str(random.randint(11_000_000, 24_999_999)),
        licence_expiry=today + timedelta(days=licence_days),
    )
    truck_type = VehicleType.PRIME_MOVER if profile.trailer_rego else VehicleType.RIGID
    specifications = [(profile.rego, truck_type, profile.truck, profile.odometer_km)]
    if profile.trailer_rego:
        model = random.choice(TRAILER_MODELS)
        specifications.append((profile.trailer_rego, VehicleType.TRAILER, model, 0))
    return DemoDriver(
        id=create_demo_user(context, details).id,
        profile=profile,
        vehicles=[_create_vehicle(context, *each, today) for each in specifications],
    )


def _create_vehicle(
    context: Context,
    rego: str,
    vehicle_type: VehicleType,
    description: str,
    odometer_km: int,
    today: date,
) -> DemoVehicle:
    random = Random(rego)
    next_service_km = round(odometer_km + random.randint(16_000, 30_000), -3)
    vehicle = create_demo_vehicle(
        context,
        rego,
        vehicle_type,
        description,
        odometer_km=odometer_km,
        rego_expiry=today + timedelta(days=REGO_DAYS_LEFT.get(rego, random.randint(45, 360))),
        next_service_km=None if vehicle_type is VehicleType.TRAILER else next_service_km,
        next_service_date=today + timedelta(days=random.randint(30, 150)),
    )
    checklists = {each.vehicle_type: each for each in list_current_checklists(context)}
    return DemoVehicle(vehicle.id, rego, Checklist.model_validate(checklists[vehicle_type]))
