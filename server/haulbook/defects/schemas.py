from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from haulbook.checklists.schemas import Checklist
from haulbook.core.pagination import Page, PageQuery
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
from haulbook.defects.models import DefectEventKind, DefectSeverity, DefectStatus
from haulbook.shifts.schemas import AffectedShift
from haulbook.sync.schemas import SyncPayload
from haulbook.uploads.schemas import Photo, PhotoReferences
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.schemas import VehicleSummary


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


class DefectSummary(KnownDefect):
    vehicle: VehicleSummary
    out_of_service_since: datetime | None


class DefectPage(Page[DefectSummary]):
    pass


class DefectQuery(PageQuery):
    vehicle_id: UUID | None = None
    status: list[DefectStatus] = []
    severity: list[DefectSeverity] = []


class DefectEventFields(Schema):
    id: UUID
    kind: DefectEventKind
    actor: PersonSummary
    actor_name: str = Field(description="The actor's name when the event was signed.")
    occurred_at: datetime
    received_at: datetime
    is_stale: bool = Field(description="The event arrived too late to change the defect.")
    severity: DefectSeverity | None
    note: str | None
    signature: Signature | None
    inspection_id: UUID | None
    repairer: str | None
    cost: Decimal | None
    deferred_until: date | None


class DefectEvent(DefectEventFields):
    photos: list[Photo]


class RepairProposal(Schema):
    """A repair that a maintenance system reported, which no manager has signed."""

    source_name: str
    repairer: str
    work: str
    cost: Decimal | None
    proposed_at: datetime


class Defect(DefectSummary):
    report_count: int = Field(description="Reports and disputes. A decision must repeat it.")
    events: list[DefectEvent] = Field(description="In order of arrival.")
    other_major_defects: list[KnownDefect] = Field(description="Open ones on the same vehicle.")
    affected_shifts: list[AffectedShift]
    repair_proposal: RepairProposal | None


class DefectReportOptions(Schema):
    vehicle: VehicleSummary
    checklist: Checklist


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


class DefectDecision(RequestSchema):
    seen_report_count: int = Field(ge=1, description="The reportCount that the manager reviewed.")


class RepairCreate(DefectDecision):
    repairer: ShortText
    work: Note
    cost: Decimal | None = Field(default=None, ge=0, max_digits=12, decimal_places=2)
    photos: PhotoReferences = []
    signature: Signature


class NoRepairNeededCreate(DefectDecision):
    note: Note
    signature: Signature


class DeferralCreate(DefectDecision):
    deferred_until: Day
    note: Note
    signature: Signature | None = None
