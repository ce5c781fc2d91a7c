from datetime import date, datetime
from uuid import UUID

from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import Schema, SearchText
from haulbook.vehicles.models import VehicleStatus, VehicleType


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
