from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from haulbook.alerts.models import AlertSeverity
from haulbook.core.schemas import (
    Instant,
    Latitude,
    Longitude,
    OptionalNote,
    RequestSchema,
    Schema,
    ShortText,
)
from haulbook.tracking.schemas import MAX_BATCH_PINGS
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.schemas import VehicleSummary


class ExternalPosition(RequestSchema):
    telematics_id: ShortText
    ts: Instant
    lat: Latitude
    lng: Longitude
    speed_kmh: float | None = Field(default=None, ge=0)
    heading_deg: float | None = Field(default=None, ge=0, le=360)
    accuracy_m: float | None = Field(default=None, ge=0)
    odometer_km: float | None = Field(default=None, ge=0)


class ExternalPositionBatch(RequestSchema):
    positions: list[ExternalPosition] = Field(max_length=MAX_BATCH_PINGS)


class PositionReceipt(Schema):
    unknown_telematics_ids: list[str] = Field(description="Their positions were skipped.")
    implausible_odometer_telematics_ids: list[str] = Field(
        description="A reading was too far above the vehicle's odometer, and was not applied."
    )


class CameraEventDetails(RequestSchema):
    reference: ShortText = Field(description="The caller's id. A repeat returns the first event.")
    title: ShortText
    severity: AlertSeverity
    occurred_at: Instant = Field(description="A future time is stored as the time of receipt.")
    description: OptionalNote = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    speed_kmh: float | None = Field(default=None, ge=0)

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be sent together")
        return self


class ExternalCameraEvent(CameraEventDetails):
    telematics_id: ShortText


class CameraEventSummary(Schema):
    id: UUID
    title: str
    severity: AlertSeverity
    occurred_at: datetime
    driver: PersonSummary | None


class CameraEventRecord(CameraEventSummary):
    vehicle: VehicleSummary
    description: str | None
    lat: float | None
    lng: float | None
    speed_kmh: float | None
    source_name: str


class CameraEvent(CameraEventRecord):
    related_events: list[CameraEventSummary] = Field(
        description="The first other events of its burst, most severe first, then newest."
    )
    related_event_count: int
