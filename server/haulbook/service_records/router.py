from uuid import UUID

from fastapi import APIRouter

from haulbook.api.dependencies import ManagerContext
from haulbook.service_records import corrections, schemas, service

router = APIRouter(tags=["service records"])


@router.post("/service-records")
def add_service_record(
    context: ManagerContext, body: schemas.ServiceRecordCreate
) -> schemas.ServiceRecord:
    return schemas.ServiceRecord.model_validate(service.add_service_record(context, body))


@router.put("/service-records/{id:uuid}")
def correct_service_record(
    context: ManagerContext, id: UUID, body: schemas.ServiceDetails
) -> schemas.ServiceRecord:
    return schemas.ServiceRecord.model_validate(
        corrections.correct_service_record(context, id, body)
    )


@router.delete("/service-records/{id:uuid}", status_code=204)
def remove_service_record(context: ManagerContext, id: UUID) -> None:
    corrections.remove_service_record(context, id)
