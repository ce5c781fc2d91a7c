from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.api.dependencies import ManagerContext
from haulbook.core.scoping import get_visible
from haulbook.vehicles import schemas, service
from haulbook.vehicles.models import Vehicle

router = APIRouter(tags=["vehicles"])


@router.get("/vehicles")
def list_vehicles(
    context: ManagerContext, query: Annotated[schemas.VehicleQuery, Query()]
) -> schemas.VehiclePage:
    vehicles, next_cursor = service.list_vehicles(context, query)
    items = [schemas.Vehicle.model_validate(vehicle) for vehicle in vehicles]
    return schemas.VehiclePage(items=items, next_cursor=next_cursor)


@router.get("/vehicles/{id:uuid}")
def get_vehicle(context: ManagerContext, id: UUID) -> schemas.Vehicle:
    return schemas.Vehicle.model_validate(get_visible(context, Vehicle, id))
