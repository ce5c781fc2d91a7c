"""`id` in /runsheets/{id} is the shift's id. Each write returns the whole run-sheet."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.api.dependencies import ManagerContext, UserContext
from haulbook.runsheets import planning, queries, schemas

router = APIRouter(tags=["runsheets"])


@router.get("/runsheets")
def list_run_sheets(
    context: UserContext, query: Annotated[schemas.RunSheetQuery, Query()]
) -> schemas.RunSheetList:
    return schemas.RunSheetList(items=queries.list_run_sheets(context, query.date))


@router.get("/runsheets/{id:uuid}")
def get_run_sheet(context: UserContext, id: UUID) -> schemas.RunSheet:
    return queries.get_run_sheet(context, id)


@router.post("/runsheets/{id:uuid}/stops")
def add_stop(context: ManagerContext, id: UUID, body: schemas.StopCreate) -> schemas.RunSheet:
    planning.add_stops(context, id, [body])
    return queries.get_run_sheet(context, id)


@router.put("/runsheets/{id:uuid}/order")
def reorder_stops(context: ManagerContext, id: UUID, body: schemas.StopOrder) -> schemas.RunSheet:
    planning.reorder_stops(context, id, body.stop_ids)
    return queries.get_run_sheet(context, id)


@router.put("/runsheets/{id:uuid}/distance")
def set_planned_distance(
    context: ManagerContext, id: UUID, body: schemas.PlannedDistance
) -> schemas.RunSheet:
    planning.set_planned_distance(context, id, body)
    return queries.get_run_sheet(context, id)


@router.put("/stops/{id:uuid}")
def update_stop(context: ManagerContext, id: UUID, body: schemas.StopInput) -> schemas.RunSheet:
    return queries.get_run_sheet(context, planning.update_stop(context, id, body))


@router.delete("/stops/{id:uuid}")
def remove_stop(context: ManagerContext, id: UUID) -> schemas.RunSheet:
    return queries.get_run_sheet(context, planning.remove_stop(context, id))
