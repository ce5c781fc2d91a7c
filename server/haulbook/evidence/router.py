from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from haulbook.api.dependencies import ManagerContext
from haulbook.core.pagination import PageQuery
from haulbook.evidence import schemas, service

router = APIRouter(tags=["evidence"])

ZIP_MEDIA_TYPE = "application/zip"


@router.post("/evidence-exports")
def request_evidence_export(
    context: ManagerContext, body: schemas.EvidenceExportCreate
) -> schemas.EvidenceExport:
    return schemas.EvidenceExport.model_validate(service.request_export(context, body))


@router.get("/evidence-exports")
def list_evidence_exports(
    context: ManagerContext, query: Annotated[PageQuery, Query()]
) -> schemas.EvidenceExportPage:
    return service.list_exports(context, query)


@router.get(
    "/evidence-exports/{id:uuid}/file",
    response_class=StreamingResponse,
    responses={200: {"content": {ZIP_MEDIA_TYPE: {}}}},
)
def download_evidence_export(context: ManagerContext, id: UUID) -> StreamingResponse:
    export, chunks = service.open_download(context, id)
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f'attachment; filename="{export.file_name}"',
        "Content-Length": str(export.size_bytes),
    }
    return StreamingResponse(chunks, media_type=ZIP_MEDIA_TYPE, headers=headers)
