from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from haulbook.core.pagination import Page
from haulbook.core.schemas import Day, RequestSchema, Schema
from haulbook.evidence.models import ExportStatus


class EvidenceExportCreate(RequestSchema):
    from_day: Day = Field(alias="from")
    to_day: Day = Field(alias="to", description="Inclusive, and at most 366 days in all.")


class EvidenceExport(Schema):
    id: UUID
    from_day: date = Field(alias="from")
    to_day: date = Field(alias="to")
    requested_by_name: str
    requested_at: datetime
    status: ExportStatus
    progress_percent: int
    record_count: int | None
    pending_photo_count: int | None = Field(description="Photos whose files were not available.")
    size_bytes: int | None
    expires_at: datetime | None
    file_name: str


class EvidenceExportPage(Page[EvidenceExport]):
    pass
