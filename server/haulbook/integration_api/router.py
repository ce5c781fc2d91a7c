"""The API for other systems. docs/integrations.md describes it."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from haulbook.core.pagination import Page, PageQuery
from haulbook.integration_api import maintenance, operations, schemas
from haulbook.integration_api.dependencies import MaintenanceCaller, OperationsCaller
from haulbook.repair_proposals.service import propose_repair
from haulbook.service_records.schemas import ServiceRecordCreate
from haulbook.service_records.service import add_service_record
from haulbook.vehicles.schemas import VehicleQuery
from haulbook.vehicles.service import list_vehicles

router = APIRouter(prefix="/v1", tags=["integration API"])

ReferenceQuery = Annotated[schemas.ReferenceQuery, Query()]


@router.get("/shifts")
def list_external_shifts(
    caller: OperationsCaller, query: Annotated[schemas.DayQuery, Query()]
) -> schemas.ExternalShiftList:
    return schemas.ExternalShiftList(items=operations.list_shifts(caller.context, query.date))


@router.put("/stops")
def save_external_stop(
    caller: OperationsCaller, body: schemas.ExternalStop
) -> schemas.DeliveryResult:
    stop_id = operations.save_stop(caller.context, caller.integration, body)
    return operations.get_delivery_result(caller.context, caller.integration.id, stop_id)


@router.get("/stops")
def get_external_stop(caller: OperationsCaller, query: ReferenceQuery) -> schemas.DeliveryResult:
    stop_id = operations.get_stop_id(caller.context, caller.integration, query.reference)
    return operations.get_delivery_result(caller.context, caller.integration.id, stop_id)


@router.delete("/stops", status_code=204)
def cancel_external_stop(caller: OperationsCaller, query: ReferenceQuery) -> None:
    operations.cancel_stop(caller.context, caller.integration, query.reference)


@router.get(
    "/stops/{id:uuid}/photos/{photo_id:uuid}",
    response_class=Response,
    responses={200: {"content": {"image/*": {}}}},
)
def get_external_photo(caller: OperationsCaller, id: UUID, photo_id: UUID) -> Response:
    content, media_type = operations.read_delivery_photo(
        caller.context, stop_id=id, photo_id=photo_id
    )
    return Response(content, media_type=media_type)


@router.get("/vehicles")
def list_external_vehicles(
    caller: MaintenanceCaller, query: Annotated[VehicleQuery, Query()]
) -> Page[schemas.ExternalVehicle]:
    items, next_cursor = list_vehicles(caller.context, query)
    return Page[schemas.ExternalVehicle].model_validate({"items": items, "nextCursor": next_cursor})


@router.get("/defects")
def list_external_defects(
    caller: MaintenanceCaller, query: Annotated[PageQuery, Query()]
) -> Page[schemas.ExternalDefect]:
    items, next_cursor = maintenance.list_unresolved_defects(caller.context, query)
    return Page[schemas.ExternalDefect].model_validate({"items": items, "nextCursor": next_cursor})


@router.post("/service-records")
def add_external_service_record(
    caller: MaintenanceCaller, body: ServiceRecordCreate
) -> schemas.RecordReceipt:
    record = add_service_record(caller.context, body, recorded_by_name=caller.integration.name)
    return schemas.RecordReceipt(id=record.id)


@router.post("/repairs")
def propose_external_repair(
    caller: MaintenanceCaller, body: schemas.ExternalRepair
) -> schemas.RecordReceipt:
    return schemas.RecordReceipt(id=propose_repair(caller.context, caller.integration, body).id)
