from typing import Annotated

from fastapi import APIRouter, Query

from haulbook.api.dependencies import ManagerContext
from haulbook.drivers import schemas, service

router = APIRouter(tags=["drivers"])


@router.get("/drivers")
def list_drivers(
    context: ManagerContext, query: Annotated[schemas.DriverQuery, Query()]
) -> schemas.DriverPage:
    return service.list_drivers(context, query)
