from fastapi import APIRouter

from haulbook.api.dependencies import ManagerContext
from haulbook.today import schemas, service

router = APIRouter(tags=["today"])


@router.get("/today")
def get_today(context: ManagerContext) -> schemas.Today:
    return service.get_today(context)
