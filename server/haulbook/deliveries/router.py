from uuid import UUID

from fastapi import APIRouter, Response

from haulbook.api.dependencies import DriverContext, UserContext
from haulbook.core.signatures import render_signature_svg
from haulbook.deliveries import queries, schemas
from haulbook.runsheets.schemas import StopState
from haulbook.sync.receipts import apply_once

router = APIRouter(tags=["deliveries"])


@router.post("/stops/arrive")
def record_arrival(context: DriverContext, body: schemas.StopArrival) -> StopState:
    return queries.get_stop_state(context, apply_once(context, "stop_arrivals", body))


@router.post("/stops/fail")
def record_failure(context: DriverContext, body: schemas.StopFailure) -> StopState:
    return queries.get_stop_state(context, apply_once(context, "stop_failures", body))


@router.post("/load-sheets")
def record_load_sheet(context: DriverContext, body: schemas.LoadSheetCreate) -> StopState:
    return queries.get_stop_state(context, apply_once(context, "load_sheets", body))


@router.post("/pods")
def record_pod(context: DriverContext, body: schemas.PodCreate) -> schemas.Pod:
    return queries.get_pod(context, apply_once(context, "pods", body))


@router.get("/pods/{id:uuid}")
def get_pod(context: UserContext, id: UUID) -> schemas.Pod:
    return queries.get_pod(context, id)


@router.get(
    "/pods/{id:uuid}/signature",
    response_class=Response,
    responses={200: {"content": {"image/svg+xml": {}}}},
)
def get_pod_signature(context: UserContext, id: UUID) -> Response:
    signature = queries.get_pod_signature(context, id)
    return Response(render_signature_svg(signature), media_type="image/svg+xml")
