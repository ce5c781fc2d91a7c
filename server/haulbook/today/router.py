from fastapi import APIRouter

from haulbook.api.dependencies import ManagerContext
from haulbook.today import deliveries, schemas, service

router = APIRouter(tags=["today"])


@router.get("/today")
def get_today(context: ManagerContext) -> schemas.Today:
    return service.get_today(context)


@router.get("/today/deliveries")
def get_today_deliveries(context: ManagerContext) -> schemas.TodayDeliveries:
    return deliveries.summarize_deliveries(context)
