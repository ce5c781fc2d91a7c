from dataclasses import dataclass
from functools import cache
from uuid import uuid4

from sqlalchemy import update

from haulbook.auth.passwords import hash_password
from haulbook.checklists.models import Checklist
from haulbook.checklists.service import list_current_checklists
from haulbook.core.context import open_transaction, open_user_context
from haulbook.core.resources import Resources
from haulbook.operators.models import Operator
from haulbook.operators.schemas import OperatorCreate
from haulbook.operators.service import create_operator
from haulbook.users.models import Role, User
from haulbook.vehicles.models import Vehicle, VehicleType

PASSWORD = "correct horse battery"
ODOMETER_KM = 100_000


@dataclass(frozen=True)
class Fleet:
    """One operator. The rows are detached snapshots: read current state through the API."""

    resources: Resources
    operator: Operator
    admin: User
    manager: User
    driver: User
    other_driver: User
    rigid: Vehicle
    prime_mover: Vehicle
    trailer: Vehicle
    checklists: dict[VehicleType, Checklist]

    def open_context(self, user):
        return open_user_context(self.resources, user.id)

    def update_row(self, row, **values):
        model = type(row)
        with self.resources.engine.begin() as connection:
            connection.execute(update(model).where(model.id == row.id).values(**values))


@cache
def get_password_hash():
    return hash_password(PASSWORD)


def build_user(operator, role, name):
    return User(
        operator_id=operator.id,
        role=role,
        name=name,
        email=f"{uuid4().hex}@example.com",
        licence_no="21458876",
        password_hash=get_password_hash(),
        created_at=operator.created_at,
    )


def build_vehicle(operator, vehicle_type, rego):
    return Vehicle(
        operator_id=operator.id,
        type=vehicle_type,
        rego=rego,
        make="Kenworth",
        model="T610",
        odometer_km=0 if vehicle_type is VehicleType.TRAILER else ODOMETER_KM,
    )


def create_fleet(resources, *, name="Southern Freight"):
    with open_transaction(resources) as transaction:
        transaction.session.expire_on_commit = False
        details = OperatorCreate(name=name, timezone="Australia/Sydney")
        operator = create_operator(transaction, details)
        rows = {
            "admin": build_user(operator, Role.ADMIN, "Grace Kelleher"),
            "manager": build_user(operator, Role.MANAGER, "Dan Murphy"),
            "driver": build_user(operator, Role.DRIVER, "Mia Nguyen"),
            "other_driver": build_user(operator, Role.DRIVER, "Tom Walker"),
            "rigid": build_vehicle(operator, VehicleType.RIGID, "XB18RD"),
            "prime_mover": build_vehicle(operator, VehicleType.PRIME_MOVER, "XQ72LM"),
            "trailer": build_vehicle(operator, VehicleType.TRAILER, "YT41KP"),
        }
        transaction.session.add_all(rows.values())
        checklists = list_current_checklists(transaction.bind_operator(operator))
    checklists_by_type = {checklist.vehicle_type: checklist for checklist in checklists}
    return Fleet(resources=resources, operator=operator, checklists=checklists_by_type, **rows)
