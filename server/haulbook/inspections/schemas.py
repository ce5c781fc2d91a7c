from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import (
    Day,
    Instant,
    Latitude,
    Longitude,
    OdometerKm,
    OptionalNote,
    RequestSchema,
    Schema,
    SearchText,
    ShortText,
)
from haulbook.core.signatures import Signature
from haulbook.defects.models import DefectSeverity
from haulbook.inspections.models import InspectionFlag, InspectionKind, InspectionResult
from haulbook.sync.schemas import SyncPayload
from haulbook.uploads.schemas import Photo, PhotoReference, PhotoReferences
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.models import MAX_TRAILERS
from haulbook.vehicles.schemas import VehicleSummary

MAX_CHECKLIST_ITEMS = 100


class ItemResult(StrEnum):
    PASS = "pass"
    DEFECT = "defect"
    NOT_APPLICABLE = "na"


class ReviewOutcome(StrEnum):
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"


class ItemAnswer(RequestSchema):
    code: ShortText
    result: ItemResult
    severity: DefectSeverity | None = None
    note: OptionalNote = None
    photos: PhotoReferences = []

    @model_validator(mode="after")
    def check_evidence(self) -> Self:
        if self.result is ItemResult.DEFECT and not (self.severity and self.note and self.photos):
            raise ValueError(f"defect on {self.code!r} needs severity, note and photos")
        if self.result is not ItemResult.DEFECT and (self.severity or self.photos):
            raise ValueError(f"result {self.result} on {self.code!r} takes no severity or photos")
        return self


class RepairReviewCreate(RequestSchema):
    defect_id: UUID
    repaired_at: Instant
    outcome: ReviewOutcome
    note: OptionalNote = None

    @model_validator(mode="after")
    def check_note(self) -> Self:
        if self.outcome is ReviewOutcome.DISPUTED and not self.note:
            raise ValueError("note is required when outcome is disputed")
        return self


class InspectionCreate(RequestSchema):
    id: UUID
    vehicle_id: UUID
    checklist_id: UUID
    items: list[ItemAnswer] = Field(min_length=1, max_length=MAX_CHECKLIST_ITEMS)
    repair_reviews: list[RepairReviewCreate] = Field(default=[], max_length=MAX_CHECKLIST_ITEMS)

    @model_validator(mode="after")
    def check_answers(self) -> Self:
        if all(item.result is ItemResult.NOT_APPLICABLE for item in self.items):
            raise ValueError("items must not all be na")
        if len({review.defect_id for review in self.repair_reviews}) < len(self.repair_reviews):
            raise ValueError("repairReviews must not repeat a defectId")
        return self


class WalkAroundCreate(SyncPayload):
    kind: InspectionKind
    shift_id: UUID | None = None
    started_at: Instant
    signed_at: Instant
    clock_offset_ms: float = 0
    odometer_km: OdometerKm | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    fit_to_drive: bool | None = None
    signature: Signature
    inspections: list[InspectionCreate] = Field(min_length=1, max_length=1 + MAX_TRAILERS)

    @model_validator(mode="after")
    def check_walk_around(self) -> Self:
        if self.kind is InspectionKind.PRE and not self.fit_to_drive:
            raise ValueError(f"fitToDrive must be true for a pre-trip, got {self.fit_to_drive}")
        ids = {entry.id for entry in self.inspections}
        vehicle_ids = {entry.vehicle_id for entry in self.inspections}
        if min(len(ids), len(vehicle_ids)) < len(self.inspections):
            raise ValueError("inspections must not repeat an id or a vehicleId")
        return self


class SignedItem(Schema):
    """An answer with the wording that the driver saw, as stored in `Inspection.items`."""

    code: str
    label: str
    guidance: str
    result: ItemResult
    severity: DefectSeverity | None
    note: str | None
    photos: list[PhotoReference]


class InspectionItem(Schema):
    code: str
    label: str
    guidance: str
    result: ItemResult
    severity: DefectSeverity | None
    note: str | None
    photos: list[Photo]
    photo_uris: list[str]
    defect_id: UUID | None


class RepairReview(Schema):
    defect_id: UUID
    item_label: str
    severity: DefectSeverity
    repaired_at: datetime
    outcome: ReviewOutcome
    note: str | None


class InspectionSummary(Schema):
    id: UUID
    walk_around_id: UUID
    kind: InspectionKind
    shift_id: UUID | None
    vehicle: VehicleSummary
    driver: PersonSummary
    odometer_km: int | None
    started_at: datetime
    signed_at: datetime
    result: InspectionResult
    major_defect: bool
    defect_count: int
    flags: list[InspectionFlag]


class Inspection(InspectionSummary):
    items: list[InspectionItem]
    repair_reviews: list[RepairReview]
    signature: Signature
    signature_uri: str
    fit_to_drive: bool | None
    lat: float | None
    lng: float | None
    received_at: datetime
    content_hash: str
    checklist_version: int
    driver_licence_no: str | None
    other_inspections: list[InspectionSummary]


class WalkAroundResult(Schema):
    items: list[InspectionSummary]


class InspectionPage(Page[InspectionSummary]):
    pass


class InspectionQuery(PageQuery):
    search: SearchText | None = None
    vehicle_id: UUID | None = None
    driver_id: UUID | None = None
    from_day: Day | None = Field(default=None, alias="from")
    to_day: Day | None = Field(default=None, alias="to")
    kind: list[InspectionKind] = []
    result: list[InspectionResult] = []
    is_flagged: bool | None = None
