import datetime as dt
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from haulbook.core.schemas import (
    Day,
    Note,
    RequestSchema,
    Schema,
    ShortText,
)
from haulbook.defects.models import DefectSeverity, DefectStatus
from haulbook.runsheets.schemas import StopInput, StopState
from haulbook.shifts.models import ShiftStatus
from haulbook.vehicles.schemas import VehicleSummary


class DayQuery(RequestSchema):
    date: Day


class ReferenceQuery(RequestSchema):
    reference: ShortText


class ExternalShift(Schema):
    id: UUID
    status: ShiftStatus
    planned_start: dt.datetime | None
    planned_end: dt.datetime | None
    driver_name: str
    regos: list[str] = Field(description="The powered vehicle first.")


class ExternalShiftList(Schema):
    items: list[ExternalShift]


class ExternalStop(StopInput):
    reference: ShortText = Field(description="The caller's id. Sending it again updates the stop.")
    shift_id: UUID


class DeliveryProof(Schema):
    receiver_name: str | None
    unavailable_reason: str | None
    captured_at: dt.datetime
    lat: float | None
    lng: float | None
    signature_svg: str | None
    photo_ids: list[UUID]


class DeliveryResult(StopState):
    reference: str | None = Field(description="Null for a stop that this caller did not create.")
    shift_id: UUID
    site_name: str
    consignment_no: str | None
    proof: DeliveryProof | None


class ExternalVehicle(VehicleSummary):
    telematics_id: str | None
    next_service_km: int | None
    next_service_date: dt.date | None


class ExternalDefect(Schema):
    id: UUID
    vehicle: VehicleSummary
    item_label: str
    severity: DefectSeverity
    status: DefectStatus
    note: str
    reported_at: dt.datetime
    deferred_until: dt.date | None
    repaired_at: dt.datetime | None


class ExternalRepair(RequestSchema):
    """A repair for a manager to review. Only their signature returns a vehicle to service."""

    reference: ShortText
    defect_id: UUID
    repairer: ShortText
    work: Note
    cost: Decimal | None = Field(default=None, ge=0, max_digits=12, decimal_places=2)


class RecordReceipt(Schema):
    id: UUID
