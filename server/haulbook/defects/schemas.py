from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from haulbook.core.schemas import (
    Day,
    Instant,
    Latitude,
    Longitude,
    Note,
    RequestSchema,
    Schema,
    ShortText,
)
from haulbook.core.signatures import Signature
from haulbook.defects.models import DefectSeverity, DefectStatus
from haulbook.sync.schemas import SyncPayload
from haulbook.uploads.schemas import PhotoReferences


class KnownDefect(Schema):
    """What any driver may know about a defect: no name, photo, signature or cost."""

    id: UUID
    vehicle_id: UUID
    item_code: str
    item_label: str
    severity: DefectSeverity
    status: DefectStatus
    note: str
    reported_at: datetime
    deferred_until: date | None
    repaired_at: datetime | None
    repair_work: str | None


class DefectReportCreate(SyncPayload):
    vehicle_id: UUID
    item_code: ShortText
    severity: DefectSeverity
    note: Note
    photos: PhotoReferences = []
    reported_at: Instant
    lat: Latitude | None = None
    lng: Longitude | None = None
    signature: Signature | None = None


class DefectReportResult(Schema):
    defect_id: UUID


class RepairCreate(RequestSchema):
    repairer: ShortText
    work: Note
    cost: Decimal | None = Field(default=None, ge=0, max_digits=12, decimal_places=2)
    photos: PhotoReferences = []
    signature: Signature


class NoRepairNeededCreate(RequestSchema):
    note: Note
    signature: Signature


class DeferralCreate(RequestSchema):
    deferred_until: Day
    note: Note
    signature: Signature | None = None
