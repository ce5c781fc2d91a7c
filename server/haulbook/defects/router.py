from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.api.dependencies import ManagerContext, UserContext
from haulbook.defects import queries, schemas, sign_off
from haulbook.sync.receipts import apply_once

router = APIRouter(tags=["defects"])


@router.post("/defects")
def report_defect(
    context: UserContext, body: schemas.DefectReportCreate
) -> schemas.DefectReportResult:
    return schemas.DefectReportResult(defect_id=apply_once(context, "defect_reports", body))


@router.get("/defects")
def list_defects(
    context: ManagerContext, query: Annotated[schemas.DefectQuery, Query()]
) -> schemas.DefectPage:
    return queries.list_defects(context, query)


@router.get("/defects/{id:uuid}")
def get_defect(context: ManagerContext, id: UUID) -> schemas.Defect:
    return queries.get_defect(context, id)


@router.post("/defects/{id:uuid}/repair")
def record_repair(context: ManagerContext, id: UUID, body: schemas.RepairCreate) -> schemas.Defect:
    sign_off.record_repair(context, id, body)
    return queries.get_defect(context, id)


@router.post("/defects/{id:uuid}/no-repair-needed")
def record_no_repair_needed(
    context: ManagerContext, id: UUID, body: schemas.NoRepairNeededCreate
) -> schemas.Defect:
    sign_off.record_no_repair_needed(context, id, body)
    return queries.get_defect(context, id)


@router.post("/defects/{id:uuid}/deferral")
def defer_defect(context: ManagerContext, id: UUID, body: schemas.DeferralCreate) -> schemas.Defect:
    sign_off.defer_defect(context, id, body)
    return queries.get_defect(context, id)


@router.get("/vehicles/{id:uuid}/defect-report-options")
def get_defect_report_options(context: ManagerContext, id: UUID) -> schemas.DefectReportOptions:
    return queries.get_report_options(context, id)
