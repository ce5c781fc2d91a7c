from datetime import datetime
from decimal import Decimal
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from haulbook.core.optional_fields import OptionalPosition, OptionalShortText
from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import Instant, Note, OptionalNote, Schema, StrictRequestSchema
from haulbook.reports.models import ReportStatus, ReportType
from haulbook.sync.schemas import SyncPayload
from haulbook.uploads.schemas import Photo, PhotoReferences
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.schemas import VehicleSummary


class ReportCreate(SyncPayload, OptionalPosition):
    type: ReportType
    vehicle_id: UUID
    occurred_at: Instant
    description: Note
    location: OptionalShortText = None
    photos: PhotoReferences = []
    # Optional for an infringement too, whose notice may still be in the mail.
    notice_no: OptionalShortText = None
    amount: Decimal | None = Field(default=None, ge=0, max_digits=12, decimal_places=2)

    @model_validator(mode="after")
    def check_notice(self) -> Self:
        has_notice = self.notice_no is not None or self.amount is not None
        if has_notice and self.type is not ReportType.INFRINGEMENT:
            raise ValueError(f"type {self.type} takes no noticeNo or amount")
        return self


class ReportUpdate(StrictRequestSchema):
    status: ReportStatus
    note: OptionalNote = None


class ReportQuery(PageQuery):
    status: list[ReportStatus] = []
    type: list[ReportType] = []
    vehicle_id: UUID | None = None
    driver_id: UUID | None = None


class ReportSummary(Schema):
    id: UUID
    type: ReportType
    status: ReportStatus
    vehicle: VehicleSummary
    driver: PersonSummary
    occurred_at: datetime
    description: str
    location: str | None
    lat: float | None
    lng: float | None
    notice_no: str | None
    amount: Decimal | None
    photo_count: int
    received_at: datetime
    reviewed_at: datetime | None
    reviewed_by_name: str | None
    review_note: str | None
    closed_at: datetime | None
    closed_by_name: str | None
    close_note: str | None


class Report(ReportSummary):
    photos: list[Photo]
    photo_uris: list[str]


class ReportPage(Page[ReportSummary]):
    pass
