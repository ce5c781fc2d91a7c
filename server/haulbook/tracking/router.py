from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter

from haulbook.api.dependencies import (
    AppResources,
    BearerCredentials,
    ManagerContext,
    authorize_request,
)
from haulbook.core.context import open_transaction
from haulbook.tracking import queries, schemas, service
from haulbook.tracking.announcements import announce_positions
from haulbook.tracking.models import PingSource
from haulbook.users.models import DRIVER_ROLES

# Leaves most of the connection pool to other requests when a fleet reconnects at once.
MAX_PING_SESSIONS = 4

router = APIRouter(tags=["tracking"])
_session_limiter = CapacityLimiter(MAX_PING_SESSIONS)


@router.post("/pings")
async def record_pings(
    resources: AppResources, credentials: BearerCredentials, body: schemas.PingBatch
) -> schemas.PingResponse:
    # One hop to a worker thread. DriverContext and a synchronous route would take five.
    def handle_request() -> schemas.PingResponse:
        with open_transaction(resources) as transaction:
            context = authorize_request(transaction, credentials, DRIVER_ROLES)
            operator_id = context.operator.id
            has_moved = service.store_pings(context, body.pings, source=PingSource.PHONE)
            vehicles = service.list_shift_vehicle_states(context)
        if has_moved:
            announce_positions(resources, operator_id)
        return schemas.PingResponse(vehicles=vehicles)

    return await to_thread.run_sync(handle_request, limiter=_session_limiter)


@router.get("/vehicles/live")
def list_live_vehicles(context: ManagerContext) -> schemas.LiveFleet:
    return schemas.LiveFleet(items=queries.list_live_vehicles(context))
