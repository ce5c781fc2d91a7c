from fastapi import APIRouter

from haulbook.api.dependencies import UserContext
from haulbook.defects import schemas
from haulbook.sync.receipts import apply_once

router = APIRouter(tags=["defects"])


@router.post("/defects")
def report_defect(
    context: UserContext, body: schemas.DefectReportCreate
) -> schemas.DefectReportResult:
    return schemas.DefectReportResult(defect_id=apply_once(context, "defect_reports", body))
