from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter

from haulbook.api.dependencies import AppResources, BearerCredentials, ManagerContext
from haulbook.auth.service import authorize_sign_in
from haulbook.auth.tokens import decode_access_token
from haulbook.tracking import queries, schemas, service
from haulbook.tracking.announcements import announce_positions
from haulbook.users.models import DRIVER_ROLES

# Leaves most of the connection pool to other requests when a fleet reconnects at once.
MAX_PING_SESSIONS = 4

router = APIRouter(tags=["tracking"])
_session_limiter = CapacityLimiter(MAX_PING_SESSIONS)


@router.post("/pings")
async def record_pings(
    resources: AppResources, credentials: BearerCredentials, body: schemas.PingBatch
) -> schemas.PingResponse:
    # The busiest route takes one thread hop and two statements, with no ORM and no transaction.
    # DriverContext and a synchronous route would take five hops.
    now = resources.clock()
    token = credentials.credentials if credentials else ""
    sign_in_id = decode_access_token(token, now=now, secret_key=resources.settings.secret_key)

    def handle_request() -> schemas.PingResponse:
        with resources.engine.connect() as connection:
            connection.execution_options(isolation_level="AUTOCOMMIT")
            driver = authorize_sign_in(connection, sign_in_id, roles=DRIVER_ROLES, now=now)
            outcome = service.insert_pings(
                connection, body.pings, operator_id=driver.operator_id, driver_id=driver.id, now=now
            )
        if outcome.has_moved:
            announce_positions(resources, driver.operator_id)
        return schemas.PingResponse(vehicles=outcome.shift_vehicles)

    return await to_thread.run_sync(handle_request, limiter=_session_limiter)


@router.get("/vehicles/live")
def list_live_vehicles(context: ManagerContext) -> schemas.LiveFleet:
    return schemas.LiveFleet(items=queries.list_live_vehicles(context))
