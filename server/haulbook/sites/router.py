from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.api.dependencies import ManagerContext
from haulbook.sites import schemas, service

router = APIRouter(tags=["sites"])


@router.get("/sites")
def list_sites(
    context: ManagerContext, query: Annotated[schemas.SiteQuery, Query()]
) -> schemas.SitePage:
    return service.list_sites(context, query)


@router.post("/sites")
def save_site(context: ManagerContext, body: schemas.SiteInput) -> schemas.Site:
    return schemas.Site.model_validate(service.save_site(context, body))


@router.delete("/sites/{id:uuid}", status_code=204)
def delete_site(context: ManagerContext, id: UUID) -> None:
    service.delete_site(context, id)
