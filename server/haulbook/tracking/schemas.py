from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field, OnErrorOmit, field_validator

from haulbook.core.schemas import Instant, Latitude, Longitude, RequestSchema, Schema
from haulbook.fatigue.evaluation import AlertSeverity
from haulbook.sync.schemas import VehicleState
from haulbook.tracking.models import PingSource
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.schemas import VehicleSummary

MAX_BATCH_PINGS = 1_000


class Ping(BaseModel):
    # A ping has no text, so it skips the per-field text validator of RequestSchema.
    model_config = RequestSchema.model_config

    vehicle_id: UUID
    ts: Instant
    lat: Latitude
    lng: Longitude
    speed_kmh: float | None = Field(default=None, ge=0)
    heading_deg: float | None = Field(default=None, ge=0, le=360)
    accuracy_m: float | None = Field(default=None, ge=0)


class PingBatch(RequestSchema):
    pings: list[OnErrorOmit[Ping]] = Field(
        max_length=MAX_BATCH_PINGS, description="An invalid ping is skipped."
    )

    @field_validator("pings", mode="before")
    @classmethod
    def check_ping_count(cls, pings: object) -> object:
        # max_length does not count the pings that are skipped.
        if isinstance(pings, list) and len(pings) > MAX_BATCH_PINGS:
            raise ValueError(f"pings must have <= {MAX_BATCH_PINGS} elements, got {len(pings)}")
        return pings


class PingResponse(Schema):
    vehicles: list[VehicleState] = Field(description="Empty when the driver has no active shift.")


class LivePosition(Schema):
    lat: float
    lng: float
    speed_kmh: float | None
    heading_deg: float | None
    captured_at: datetime
    source: PingSource


class LiveFatigue(Schema):
    activity: Literal["work", "drive", "rest"]
    rest_due_at: datetime | None
    severity: AlertSeverity | None


class LiveProgress(Schema):
    stop_count: int
    completed_count: int


class LiveVehicle(Schema):
    vehicle: VehicleSummary
    trailer_regos: list[str]
    position: LivePosition | None
    driver: PersonSummary | None
    shift_id: UUID | None
    fatigue: LiveFatigue | None
    progress: LiveProgress | None = Field(description="Null when the shift has no stops.")


class LiveFleet(Schema):
    items: list[LiveVehicle] = Field(description="Ordered by rego.")
