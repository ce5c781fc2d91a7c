"""Whether a driver or a vehicle may be allocated to a shift, regardless of other shifts."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from haulbook.core.clock import get_local_date
from haulbook.core.errors import ConflictError
from haulbook.core.wording import format_date
from haulbook.shifts.schemas import Problem, ProblemCode
from haulbook.users.models import Role, User
from haulbook.vehicles.models import Vehicle, VehicleStatus


def get_last_day(planned_end: datetime, time_zone: str) -> date:
    """Return the last day worked. `planned_end` is exclusive, so midnight starts no new day."""
    return get_local_date(planned_end - timedelta.resolution, time_zone)


def find_driver_problem(driver: User, *, planned_end: datetime) -> Problem | None:
    code: ProblemCode
    expiry = driver.licence_expiry
    if not driver.active:
        code, message = "driver_inactive", f"{driver.name} is deactivated."
    elif driver.role is not Role.DRIVER:
        code, message = "not_a_driver", f"{driver.name} is not a driver."
    elif expiry and expiry < get_last_day(planned_end, driver.time_zone):
        code = "licence_expired"
        message = f"{driver.name}’s licence is only valid until {format_date(expiry)}."
    else:
        return None
    return Problem(code=code, message=message, vehicle_id=None)


def find_vehicle_problem(vehicle: Vehicle, *, last_day: date) -> Problem | None:
    code: ProblemCode
    expiry = vehicle.rego_expiry
    if vehicle.archived_at:
        code, message = "vehicle_archived", f"{vehicle.rego} is archived."
    elif vehicle.status is VehicleStatus.OUT_OF_SERVICE:
        code, message = "vehicle_out_of_service", f"{vehicle.rego} is out of service."
    elif expiry and expiry < last_day:
        code = "rego_expired"
        message = f"{vehicle.rego}’s rego is only valid until {format_date(expiry)}."
    else:
        return None
    return Problem(code=code, message=message, vehicle_id=vehicle.id)


def list_eligibility_problems(
    driver: User, vehicles: Sequence[Vehicle], *, planned_end: datetime
) -> list[Problem]:
    last_day = get_last_day(planned_end, driver.time_zone)
    problems = [
        find_driver_problem(driver, planned_end=planned_end),
        *(find_vehicle_problem(vehicle, last_day=last_day) for vehicle in vehicles),
    ]
    return [problem for problem in problems if problem]


def raise_first_problem(problems: Sequence[Problem]) -> None:
    if problems:
        raise ConflictError(problems[0].code, problems[0].message)
