from fastapi import APIRouter

from haulbook.api.dependencies import RequestTransaction
from haulbook.health import schemas, service

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process answers requests, whatever the state of its dependencies."""


@router.get("/health/ready")
def check_health(transaction: RequestTransaction) -> schemas.HealthStatus:
    """Responds with 503 unless PostgreSQL is reachable and at this release's migration."""
    return service.check_health(transaction)
