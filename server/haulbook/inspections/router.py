from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from haulbook.api.dependencies import DriverContext, UserContext
from haulbook.core.scoping import get_visible
from haulbook.core.signatures import Signature, render_signature_svg
from haulbook.inspections import queries, schemas
from haulbook.inspections.models import Inspection
from haulbook.sync.receipts import apply_once

router = APIRouter(tags=["inspections"])


@router.post("/inspections")
def submit_walk_around(
    context: DriverContext, body: schemas.WalkAroundCreate
) -> schemas.WalkAroundResult:
    walk_around_id = apply_once(context, "inspections", body)
    return schemas.WalkAroundResult(items=queries.list_walk_around(context, walk_around_id))


@router.get("/inspections")
def list_inspections(
    context: UserContext, query: Annotated[schemas.InspectionQuery, Query()]
) -> schemas.InspectionPage:
    return queries.list_inspections(context, query)


@router.get("/inspections/{id:uuid}")
def get_inspection(context: UserContext, id: UUID) -> schemas.Inspection:
    return queries.get_inspection(context, id)


@router.get(
    "/inspections/{id:uuid}/signature",
    response_class=Response,
    responses={200: {"content": {"image/svg+xml": {}}}},
)
def get_inspection_signature(context: UserContext, id: UUID) -> Response:
    signature = Signature(**get_visible(context, Inspection, id).signature)
    return Response(render_signature_svg(signature), media_type="image/svg+xml")
