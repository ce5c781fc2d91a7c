from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.api.dependencies import ManagerContext
from haulbook.fatigue_status import queries, schemas

router = APIRouter(tags=["fatigue status"])


@router.get("/fatigue/drivers")
def get_fleet_fatigue(context: ManagerContext) -> schemas.FleetFatigue:
    return schemas.FleetFatigue(items=queries.list_driver_summaries(context))


@router.get("/fatigue/drivers/{id:uuid}")
def get_driver_fatigue(context: ManagerContext, id: UUID) -> schemas.DriverFatigue:
    return queries.get_driver_fatigue(context, id)


@router.get("/fatigue/breaches")
def list_breaches(
    context: ManagerContext, query: Annotated[schemas.BreachQuery, Query()]
) -> schemas.BreachPage:
    breaches, next_cursor = queries.list_breaches(context, query)
    items = [schemas.Breach.model_validate(breach) for breach in breaches]
    return schemas.BreachPage(items=items, next_cursor=next_cursor)
