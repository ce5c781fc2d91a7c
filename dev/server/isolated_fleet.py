"""A small operator that one end-to-end test has to itself."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from pydantic import Field

from dev.server.sites import SOUTHERN_SITES
from dev.server.stops import build_demo_stops
from dev.server.users import DEMO_PASSWORD, create_demo_user
from dev.server.vehicles import create_demo_vehicle
from haulbook.core.context import Context, Transaction
from haulbook.core.schemas import Instant, RequestSchema, Schema
from haulbook.operators.schemas import OperatorCreate
from haulbook.operators.service import create_operator
from haulbook.runsheets.planning import add_stops
from haulbook.shifts.planning import plan_shift
from haulbook.shifts.queries import get_shift
from haulbook.shifts.schemas import Shift, ShiftPlan
from haulbook.users.models import Role
from haulbook.users.schemas import UserCreate
from haulbook.vehicles.models import VehicleType
from haulbook.vehicles.schemas import VehicleSummary

UserKey = Literal["admin", "manager", "mia", "tom"]
VehicleKey = Literal["rigid", "primeMover", "trailer"]

SHIFT_DURATION = timedelta(hours=9)
STOP_INTERVAL = timedelta(minutes=90)
USERS: dict[UserKey, tuple[Role, str]] = {
    "admin": (Role.ADMIN, "Grace Kelleher"),
    "manager": (Role.MANAGER, "Dan Murphy"),
    "mia": (Role.DRIVER, "Mia Nguyen"),
    "tom": (Role.DRIVER, "Tom Walker"),
}
VEHICLES: dict[VehicleKey, tuple[str, VehicleType, str, int]] = {
    "rigid": ("XB18RD", VehicleType.RIGID, "Isuzu FVR", 99_000),
    "primeMover": ("XQ72LM", VehicleType.PRIME_MOVER, "Kenworth T610", 412_000),
    "trailer": ("YT41KP", VehicleType.TRAILER, "Vawdrey Titeliner", 0),
}


class FleetShift(RequestSchema, extra="forbid"):
    driver: Literal["mia", "tom"] = "mia"
    vehicles: list[VehicleKey] = Field(default=["rigid"], min_length=1)
    # Defaults to the present, so that the shift is today's at any hour.
    planned_start: Instant | None = None
    stops: int = Field(default=0, ge=0, le=len(SOUTHERN_SITES), description="How many to add.")


class FleetCreate(RequestSchema, extra="forbid"):
    shifts: list[FleetShift] = Field(default=[])
    deactivated: list[UserKey] = Field(default=[])


class Login(Schema):
    id: UUID
    name: str
    email: str
    password: str


class IsolatedFleet(Schema):
    operator_id: UUID
    users: dict[UserKey, Login]
    vehicles: dict[VehicleKey, VehicleSummary]
    shifts: list[Shift]


def create_isolated_fleet(transaction: Transaction, options: FleetCreate) -> IsolatedFleet:
    details = OperatorCreate(
        name="Southern Freight", timezone="Australia/Sydney", office_phone="02 5550 0142"
    )
    context = transaction.bind_operator(create_operator(transaction, details))
    users = {key: _create_login(context, key, key not in options.deactivated) for key in USERS}
    vehicles = {
        key: create_demo_vehicle(context, rego, vehicle_type, description, odometer_km=odometer_km)
        for key, (rego, vehicle_type, description, odometer_km) in VEHICLES.items()
    }
    shifts = []
    for shift in options.shifts:
        vehicle_id, *trailer_ids = (vehicles[key].id for key in shift.vehicles)
        planned_start = shift.planned_start or context.now.replace(second=0, microsecond=0)
        plan = ShiftPlan(
            driver_id=users[shift.driver].id,
            vehicle_id=vehicle_id,
            trailer_ids=trailer_ids,
            planned_start=planned_start,
            planned_end=planned_start + SHIFT_DURATION,
        )
        shift_id = plan_shift(context, plan).id
        stops = build_demo_stops(
            SOUTHERN_SITES[: shift.stops], first_window_start=planned_start, interval=STOP_INTERVAL
        )
        add_stops(context, shift_id, stops)
        shifts.append(get_shift(context, shift_id))
    return IsolatedFleet(
        operator_id=context.operator.id,
        users=users,
        vehicles={key: VehicleSummary.model_validate(each) for key, each in vehicles.items()},
        shifts=shifts,
    )


def _create_login(context: Context, key: UserKey, active: bool) -> Login:
    role, name = USERS[key]
    details = UserCreate(
        role=role,
        name=name,
        email=f"{key}.{context.operator.id.hex[:12]}@example.com",
        phone="0491 570 156",
        licence_no="21458876" if role is Role.DRIVER else None,
    )
    user = create_demo_user(context, details, active=active)
    return Login(id=user.id, name=name, email=user.email, password=DEMO_PASSWORD)
