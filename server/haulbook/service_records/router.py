from fastapi import APIRouter

from haulbook.api.dependencies import ManagerContext
from haulbook.service_records import schemas, service

router = APIRouter(tags=["service records"])


@router.post("/service-records")
def add_service_record(
    context: ManagerContext, body: schemas.ServiceRecordCreate
) -> schemas.ServiceRecord:
    return schemas.ServiceRecord.model_validate(service.add_service_record(context, body))
