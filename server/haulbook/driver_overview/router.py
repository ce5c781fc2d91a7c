from fastapi import APIRouter

from haulbook.api.dependencies import DriverContext
from haulbook.driver_overview import schemas, service

router = APIRouter(tags=["driver"])


@router.get("/driver/overview")
def get_driver_overview(context: DriverContext) -> schemas.DriverOverview:
    return service.get_driver_overview(context)
