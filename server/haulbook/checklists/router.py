from fastapi import APIRouter

from haulbook.api.dependencies import AdminContext
from haulbook.checklists import publishing, schemas, service

router = APIRouter(tags=["checklists"])


@router.get("/checklists")
def list_checklists(context: AdminContext) -> schemas.ChecklistList:
    return schemas.ChecklistList.model_validate({"items": service.list_current_checklists(context)})


@router.post("/checklists")
def publish_checklist(
    context: AdminContext, body: schemas.ChecklistDraft
) -> schemas.ChecklistDetail:
    return schemas.ChecklistDetail.model_validate(publishing.publish_checklist(context, body))
