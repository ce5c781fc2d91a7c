from dev.server.seed.demo import Demo
from dev.server.users import create_demo_user
from dev.server.vehicles import create_demo_vehicle
from haulbook.core.context import open_transaction
from haulbook.operators.schemas import OperatorCreate
from haulbook.operators.service import create_operator
from haulbook.users.models import Role
from haulbook.users.schemas import UserCreate
from haulbook.vehicles.models import VehicleType

USERS = [
    UserCreate(role=Role.ADMIN, name="Helen Marsh", email="coastal@example.com"),
    UserCreate(role=Role.DRIVER, name="Pete Lawson", email="coastal.driver@example.com"),
]


def seed_second_operator(demo: Demo) -> None:
    details = OperatorCreate(
        name="Coastal Haulage", timezone="Australia/Sydney", office_phone="02 5550 0877"
    )
    with open_transaction(demo.resources, now=demo.now) as transaction:
        context = transaction.bind_operator(create_operator(transaction, details))
        for user in USERS:
            create_demo_user(context, user)
        create_demo_vehicle(context, "XO44CH", VehicleType.RIGID, "Hino 500", odometer_km=88_240)
        create_demo_vehicle(context, "XO45CH", VehicleType.RIGID, "Isuzu FRR", odometer_km=131_905)
