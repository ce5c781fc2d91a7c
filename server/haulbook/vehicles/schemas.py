import re
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import (
    Day,
    OdometerKm,
    OptionalNote,
    RequestSchema,
    Schema,
    SearchText,
    ShortText,
)
from haulbook.vehicles.models import VehicleStatus, VehicleType

REGO_SEPARATORS = re.compile(r"[\s.·-]")
REGO_PATTERN = re.compile(r"[A-Z0-9]{1,9}")


def normalize_rego(text: str) -> str:
    return REGO_SEPARATORS.sub("", text).upper()


def parse_rego(text: str) -> str:
    rego = normalize_rego(text)
    if not REGO_PATTERN.fullmatch(rego):
        raise ValueError(f"rego must be 1 to 9 letters and digits, got {text!r}")
    return rego


Rego = Annotated[ShortText, AfterValidator(parse_rego)]
RegoState = Literal["ACT", "NSW", "NT", "QLD", "SA", "TAS", "VIC", "WA"]


class VehicleSummary(Schema):
    id: UUID
    rego: str
    type: VehicleType
    make: str
    model: str
    status: VehicleStatus
    odometer_km: int


class Vehicle(VehicleSummary):
    rego_state: str | None
    rego_expiry: date | None
    height_m: float | None
    width_m: float | None
    length_m: float | None
    gross_mass_kg: int | None
    next_service_km: int | None
    next_service_date: date | None
    telematics_id: str | None
    archived_at: datetime | None


class VehiclePage(Page[Vehicle]):
    pass


class VehicleQuery(PageQuery):
    search: SearchText | None = None
    status: list[VehicleStatus] = []
    type: list[VehicleType] = []
    is_archived: bool = False


class VehicleUpdate(RequestSchema):
    """Replaces a vehicle's details. Truck routing uses the dimensions, so they are bounded."""

    rego: Rego
    type: VehicleType
    make: ShortText
    model: ShortText
    rego_state: RegoState | None = None
    rego_expiry: Day | None = None
    height_m: float | None = Field(default=None, ge=1, le=5)
    width_m: float | None = Field(default=None, ge=1, le=3.5)
    length_m: float | None = Field(default=None, ge=2, le=30)
    gross_mass_kg: int | None = Field(default=None, ge=500, le=100_000)
    next_service_km: OdometerKm | None = None
    next_service_date: Day | None = None
    telematics_id: ShortText | None = None


class VehicleCreate(VehicleUpdate):
    odometer_km: OdometerKm = 0


class OdometerUpdate(RequestSchema):
    odometer_km: OdometerKm
    reason: OptionalNote = Field(default=None, description="Required for a lower reading.")
