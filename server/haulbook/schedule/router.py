from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.api.dependencies import ManagerContext
from haulbook.schedule import checks, copying, queries, schemas, service
from haulbook.shifts.schemas import ShiftPlan

router = APIRouter(tags=["schedule"])


@router.get("/schedule")
def get_schedule(
    context: ManagerContext, query: Annotated[schemas.ScheduleQuery, Query()]
) -> schemas.Schedule:
    return queries.get_schedule(context, query)


@router.get("/schedule/availability")
def get_availability(
    context: ManagerContext, query: Annotated[schemas.AvailabilityQuery, Query()]
) -> schemas.Availability:
    return checks.get_availability(context, query)


@router.post("/schedule/check")
def check_plan(context: ManagerContext, body: schemas.PlanCheckRequest) -> schemas.PlanCheck:
    return checks.check_plan(context, body.plan, shift_id=body.shift_id)


@router.get("/schedule/copy")
def preview_week_copy(
    context: ManagerContext, query: Annotated[schemas.WeekCopyRequest, Query()]
) -> schemas.WeekCopy:
    return copying.preview_week_copy(context, query.week_start)


@router.post("/schedule/copy")
def copy_week(context: ManagerContext, body: schemas.WeekCopyRequest) -> schemas.WeekCopy:
    return copying.copy_week(context, body.week_start)


@router.post("/schedule/shifts")
def create_shift(context: ManagerContext, body: schemas.ShiftCreate) -> schemas.ScheduledShift:
    service.create_shift(context, body.id, body.plan)
    return queries.get_scheduled_shift(context, body.id)


@router.get("/schedule/shifts/{id:uuid}")
def get_scheduled_shift(context: ManagerContext, id: UUID) -> schemas.ScheduledShift:
    return queries.get_scheduled_shift(context, id)


@router.put("/schedule/shifts/{id:uuid}")
def update_shift(context: ManagerContext, id: UUID, body: ShiftPlan) -> schemas.ScheduledShift:
    service.update_shift(context, id, body)
    return queries.get_scheduled_shift(context, id)


@router.post("/schedule/shifts/{id:uuid}/swap")
def replace_vehicle(
    context: ManagerContext, id: UUID, body: schemas.VehicleReplacement
) -> schemas.ScheduledShift:
    service.replace_vehicle(context, id, body)
    return queries.get_scheduled_shift(context, id)


@router.post("/schedule/shifts/{id:uuid}/cancel")
def cancel_shift(context: ManagerContext, id: UUID) -> schemas.ScheduledShift:
    service.cancel_shift(context, id)
    return queries.get_scheduled_shift(context, id)
