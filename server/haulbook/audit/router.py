from typing import Annotated

from fastapi import APIRouter, Query

from haulbook.api.dependencies import AdminContext
from haulbook.audit import queries, schemas

router = APIRouter(tags=["audit"])


@router.get("/audit/entries")
def list_audit_entries(
    context: AdminContext, query: Annotated[schemas.AuditQuery, Query()]
) -> schemas.AuditPage:
    entries, next_cursor = queries.list_audit_entries(context, query)
    return schemas.AuditPage.model_validate({"items": entries, "next_cursor": next_cursor})


@router.get("/audit/actors")
def list_audit_actors(context: AdminContext) -> schemas.AuditActorList:
    return schemas.AuditActorList.model_validate({"items": queries.list_audit_actors(context)})
