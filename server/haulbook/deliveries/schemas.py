from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from haulbook.core.optional_fields import OptionalPosition, OptionalShortText
from haulbook.core.schemas import Instant, Note, OptionalNote
from haulbook.core.signatures import Signature
from haulbook.deliveries.models import PodFlag
from haulbook.runsheets.schemas import Load, LoadInput, PodSummary, StopDetails
from haulbook.sync.schemas import SyncPayload
from haulbook.uploads.schemas import Photo, PhotoReferences


class StopArrival(SyncPayload):
    stop_id: UUID
    arrived_at: Instant


class StopFailure(SyncPayload):
    stop_id: UUID
    failed_at: Instant
    reason: Note


class LoadSheetCreate(SyncPayload, LoadInput):
    stop_id: UUID
    captured_at: Instant
    photos: PhotoReferences = []

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not (self.consignment_no or self.items or self.photos) and self.weight_kg is None:
            raise ValueError("one of consignmentNo, items, weightKg and photos is required")
        return self


class PodCreate(SyncPayload, OptionalPosition):
    stop_id: UUID
    stop_revision: int | None = Field(
        default=None, ge=0, description="The revision of the stop that the phone showed."
    )
    captured_at: Instant
    receiver_name: OptionalShortText = None
    signature: Signature | None = None
    unavailable_reason: OptionalNote = None
    photos: PhotoReferences = []

    @model_validator(mode="after")
    def check_proof(self) -> Self:
        if self.unavailable_reason is None:
            if not (self.receiver_name and self.signature):
                raise ValueError("receiverName and signature, or unavailableReason, are required")
        elif self.signature or self.receiver_name:
            raise ValueError("unavailableReason takes no receiverName or signature")
        elif not self.photos:
            raise ValueError("unavailableReason needs >= 1 element in photos, got 0")
        return self


class Pod(PodSummary):
    stop_id: UUID
    shift_id: UUID
    driver_id: UUID
    rego: str | None
    stop: StopDetails = Field(description="The stop as the driver saw it.")
    load: Load = Field(description="The driver's load sheet, or else the planned load.")
    signature: Signature | None
    signature_uri: str | None
    photos: list[Photo]
    photo_uris: list[str]
    lat: float | None
    lng: float | None
    flags: list[PodFlag]
    received_at: datetime
    content_hash: str
