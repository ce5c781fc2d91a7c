"""What saving a plan would meet, without saving it."""

from uuid import UUID, uuid4

from haulbook.core.context import Context
from haulbook.core.scoping import get_visible
from haulbook.schedule import schemas
from haulbook.schedule.bookings import list_refusals, load_bookings
from haulbook.schedule.fatigue import list_plan_fatigue_problems
from haulbook.schedule.forecast import RosteredPeriod
from haulbook.schedule.queries import get_shift_period, list_drivers, list_shifts, list_vehicles
from haulbook.shifts.eligibility import find_driver_problem, find_vehicle_problem, get_last_day
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.rules import check_combination
from haulbook.shifts.schemas import PlannedPeriod, Problem, ShiftPlan
from haulbook.users.models import User
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.schemas import VehicleSummary


def check_plan(context: Context, plan: ShiftPlan, *, shift_id: UUID | None) -> schemas.PlanCheck:
    driver = get_visible(context, User, plan.driver_id)
    vehicles = [get_visible(context, Vehicle, vehicle_id) for vehicle_id in plan.vehicle_ids]
    check_combination(vehicles)
    start, end = plan.planned_start, plan.planned_end
    bookings = load_bookings(context, start, end, excluded_shift_id=shift_id)
    if refusals := list_refusals(bookings, driver, vehicles, plan):
        return schemas.PlanCheck(refusals=refusals, warnings=[])

    in_use = _find_vehicles_in_use(context, plan)
    candidate = RosteredPeriod(shift_id or uuid4(), start, end, plan.unpaid_break_minutes or 0)
    warnings = [
        *(in_use[vehicle_id] for vehicle_id in plan.vehicle_ids if vehicle_id in in_use),
        *list_plan_fatigue_problems(context, driver, candidate),
    ]
    return schemas.PlanCheck(refusals=[], warnings=warnings)


def get_availability(context: Context, query: schemas.AvailabilityQuery) -> schemas.Availability:
    start, end = query.planned_start, query.planned_end
    bookings = load_bookings(context, start, end, excluded_shift_id=query.shift_id)
    in_use = _find_vehicles_in_use(context, query)
    last_day = get_last_day(end, context.user.time_zone)
    return schemas.Availability(
        drivers=[
            schemas.DriverAvailability(
                driver=PersonSummary.model_validate(driver),
                problem=find_driver_problem(driver, planned_end=end)
                or bookings.find_driver_overlap(driver, query),
            )
            for driver in list_drivers(context)
        ],
        vehicles=[
            schemas.VehicleAvailability(
                vehicle=VehicleSummary.model_validate(vehicle),
                problem=find_vehicle_problem(vehicle, last_day=last_day)
                or bookings.find_vehicle_overlap(vehicle, query)
                or in_use.get(vehicle.id),
            )
            for vehicle in list_vehicles(context)
        ],
    )


def _find_vehicles_in_use(context: Context, period: PlannedPeriod) -> dict[UUID, Problem]:
    """An unrostered shift, a mid-shift swap or an overrun holds a vehicle with no booking."""
    problems = {}
    for shift in list_shifts(context, Shift.status == ShiftStatus.ACTIVE):
        start, end = get_shift_period(shift, context.now)
        if start < period.planned_end and end > period.planned_start:
            for vehicle in shift.vehicles:
                problems[vehicle.id] = Problem(
                    code="vehicle_in_use",
                    message=f"{vehicle.rego} is on the road with {shift.driver.name}.",
                    vehicle_id=vehicle.id,
                )
    return problems
