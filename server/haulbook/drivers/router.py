from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.api.dependencies import ManagerContext
from haulbook.drivers import schemas, service

router = APIRouter(tags=["drivers"])


@router.get("/drivers")
def list_drivers(
    context: ManagerContext, query: Annotated[schemas.DriverQuery, Query()]
) -> schemas.DriverPage:
    return service.list_drivers(context, query)


@router.get("/drivers/{id:uuid}")
def get_driver(context: ManagerContext, id: UUID) -> schemas.DriverProfile:
    return schemas.DriverProfile.model_validate(service.get_driver(context, id))


@router.get("/drivers/{id:uuid}/shifts")
def get_driver_shifts(context: ManagerContext, id: UUID) -> schemas.DriverShifts:
    return service.get_driver_shifts(context, id)
