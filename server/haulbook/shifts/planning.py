from psycopg.errors import ExclusionViolation
from sqlalchemy.exc import IntegrityError

from haulbook.audit.service import record_audit_entry
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.core.scoping import get_visible
from haulbook.events.service import queue_change, queue_driver_change
from haulbook.shifts.models import Allocation, Shift, ShiftStatus
from haulbook.shifts.rules import check_combination
from haulbook.shifts.schemas import ShiftPlan
from haulbook.users.models import User
from haulbook.vehicles.models import VehicleStatus
from haulbook.vehicles.service import lock_vehicles


def plan_shift(context: Context, plan: ShiftPlan) -> Shift:
    driver = get_visible(context, User, plan.driver_id)
    vehicles = lock_vehicles(context, plan.vehicle_ids)
    check_combination(vehicles)
    for vehicle in vehicles:
        if vehicle.status is VehicleStatus.OUT_OF_SERVICE:
            raise ConflictError("vehicle_out_of_service", f"{vehicle.rego} is out of service")

    shift = Shift(
        operator_id=context.operator.id,
        driver_id=driver.id,
        status=ShiftStatus.PLANNED,
        planned_start=plan.planned_start,
        planned_end=plan.planned_end,
        allocations=[
            Allocation(
                operator_id=context.operator.id,
                vehicle_id=vehicle.id,
                position=position,
                shift_status=ShiftStatus.PLANNED,
                planned_start=plan.planned_start,
                planned_end=plan.planned_end,
            )
            for position, vehicle in enumerate(vehicles)
        ],
    )
    try:
        with context.session.begin_nested():
            context.session.add(shift)
    except IntegrityError as error:
        if not isinstance(error.orig, ExclusionViolation):
            raise
        subject = "driver" if error.orig.diag.table_name == Shift.__tablename__ else "vehicle"
        raise ConflictError(
            f"{subject}_overlap",
            f"The {subject} has another shift between {plan.planned_start.isoformat()} "
            f"and {plan.planned_end.isoformat()}",
        ) from error
    record_audit_entry(context, "shift.planned", shift, details=plan.model_dump(by_alias=True))
    queue_shift_change(context, shift)
    return shift


def queue_shift_change(context: Context, shift: Shift) -> None:
    queue_change(context, "shifts", "runsheets", "today")
    queue_driver_change(context, shift.driver_id, "shifts", "runsheets", "driverOverview")
