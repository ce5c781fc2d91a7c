from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.api.dependencies import AdminContext, ManagerContext
from haulbook.core.scoping import get_visible
from haulbook.vehicles import overview, registration, schemas, service, timeline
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


@router.get("/vehicles/{id:uuid}/overview")
def get_vehicle_overview(context: ManagerContext, id: UUID) -> overview.VehicleOverview:
    return overview.get_vehicle_overview(context, id)


@router.get("/vehicles/{id:uuid}/timeline")
def list_vehicle_timeline(
    context: ManagerContext, id: UUID, query: Annotated[timeline.TimelineQuery, Query()]
) -> timeline.VehicleTimelinePage:
    return timeline.list_timeline(context, id, query)


@router.put("/vehicles/{id:uuid}/odometer")
def save_odometer(
    context: ManagerContext, id: UUID, body: schemas.OdometerUpdate
) -> schemas.Vehicle:
    return schemas.Vehicle.model_validate(service.save_odometer(context, id, body))


@router.post("/vehicles")
def register_vehicle(context: AdminContext, body: schemas.VehicleCreate) -> schemas.Vehicle:
    return schemas.Vehicle.model_validate(registration.register_vehicle(context, body))


@router.put("/vehicles/{id:uuid}")
def update_vehicle(context: AdminContext, id: UUID, body: schemas.VehicleUpdate) -> schemas.Vehicle:
    return schemas.Vehicle.model_validate(registration.update_vehicle(context, id, body))


@router.post("/vehicles/{id:uuid}/archive")
def archive_vehicle(context: AdminContext, id: UUID) -> schemas.Vehicle:
    return schemas.Vehicle.model_validate(registration.archive_vehicle(context, id))


@router.post("/vehicles/{id:uuid}/restore")
def restore_vehicle(context: AdminContext, id: UUID) -> schemas.Vehicle:
    return schemas.Vehicle.model_validate(registration.restore_vehicle(context, id))
