from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.api.dependencies import DriverContext, ManagerContext, UserContext
from haulbook.reports import schemas, service
from haulbook.sync.receipts import apply_once

router = APIRouter(tags=["reports"])


@router.post("/reports")
def submit_report(context: DriverContext, body: schemas.ReportCreate) -> schemas.Report:
    return service.get_report(context, apply_once(context, "reports", body))


@router.get("/reports")
def list_reports(
    context: UserContext, query: Annotated[schemas.ReportQuery, Query()]
) -> schemas.ReportPage:
    return service.list_reports(context, query)


@router.get("/reports/{id:uuid}")
def get_report(context: UserContext, id: UUID) -> schemas.Report:
    return service.get_report(context, id)


@router.patch("/reports/{id:uuid}")
def advance_report(context: ManagerContext, id: UUID, body: schemas.ReportUpdate) -> schemas.Report:
    service.advance_report(context, id, body)
    return service.get_report(context, id)
