from sqlalchemy import select

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.inspections.models import Inspection
from haulbook.operators.schemas import SetupProgress
from haulbook.users.models import Role, User
from haulbook.vehicles.models import Vehicle, VehicleType


def get_setup_progress(context: Context) -> SetupProgress:
    vehicles = select_visible(context, Vehicle).where(Vehicle.archived_at.is_(None))
    powered_vehicles = vehicles.where(Vehicle.type != VehicleType.TRAILER)
    drivers = select_visible(context, User).where(User.role == Role.DRIVER, User.active)
    signed_in_drivers = drivers.where(User.one_time_password_expires_at.is_(None))
    row = (
        context.session.execute(
            select(
                vehicles.exists().label("has_vehicle"),
                powered_vehicles.exists().label("has_powered_vehicle"),
                drivers.exists().label("has_driver"),
                signed_in_drivers.exists().label("has_signed_in_driver"),
                select_visible(context, Inspection).exists().label("has_inspection"),
            )
        )
        .mappings()
        .one()
    )
    return SetupProgress(**row, has_office_phone=context.operator.office_phone is not None)
