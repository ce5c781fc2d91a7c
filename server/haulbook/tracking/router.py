import asyncio

from anyio import to_thread
from fastapi import APIRouter, Request

from haulbook.api.dependencies import BearerCredentials, ManagerContext
from haulbook.auth.tokens import decode_access_token
from haulbook.core.resources import Resources
from haulbook.tracking import queries, schemas
from haulbook.tracking.announcements import announce_positions, is_announcement_deferred
from haulbook.tracking.writer import PingWriter

router = APIRouter(tags=["tracking"])


@router.post("/pings")
async def record_pings(
    request: Request, credentials: BearerCredentials, body: schemas.PingBatch
) -> schemas.PingResponse:
    # The writer checks the sign-in. DriverContext would cost this route five thread hops.
    resources: Resources = request.app.state.resources
    writer: PingWriter = request.app.state.ping_writer
    sign_in_id = decode_access_token(
        credentials.credentials if credentials else "",
        now=resources.clock(),
        secret_key=resources.settings.secret_key,
    )
    outcome = await asyncio.wrap_future(writer.submit_pings(sign_in_id, body.pings))
    if outcome.has_moved and not is_announcement_deferred(outcome.operator_id):
        await to_thread.run_sync(announce_positions, resources, outcome.operator_id)
    return schemas.PingResponse(vehicles=outcome.shift_vehicles)


@router.get("/vehicles/live")
def list_live_vehicles(context: ManagerContext) -> schemas.LiveFleet:
    return schemas.LiveFleet(items=queries.list_live_vehicles(context))
