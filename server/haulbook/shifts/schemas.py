from datetime import datetime, timedelta
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from haulbook.core.schemas import Instant, Note, OdometerKm, OptionalNote, RequestSchema, Schema
from haulbook.inspections.schemas import InspectionSummary
from haulbook.shifts.models import ShiftStatus
from haulbook.sync.schemas import SyncPayload
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.models import MAX_TRAILERS
from haulbook.vehicles.schemas import VehicleSummary

MAX_SHIFT_DURATION = timedelta(days=7)

ProblemCode = Literal[
    "driver_inactive",
    "not_a_driver",
    "licence_expired",
    "driver_overlap",
    "vehicle_archived",
    "vehicle_out_of_service",
    "rego_expired",
    "vehicle_overlap",
    "vehicle_in_use",
    "fatigue",
    "already_copied",
    "start_in_past",
]


class Combination(RequestSchema):
    vehicle_id: UUID
    trailer_ids: list[UUID] = Field(default=[], max_length=MAX_TRAILERS)

    @property
    def vehicle_ids(self) -> list[UUID]:
        return [self.vehicle_id, *self.trailer_ids]

    @model_validator(mode="after")
    def check_distinct_vehicles(self) -> Self:
        if len(set(self.vehicle_ids)) < len(self.vehicle_ids):
            raise ValueError("vehicleId and trailerIds must not repeat a vehicle")
        return self


class PlannedPeriod(RequestSchema):
    planned_start: Instant
    planned_end: Instant

    @model_validator(mode="after")
    def check_period(self) -> Self:
        if self.planned_end <= self.planned_start:
            raise ValueError(f"plannedEnd must be after {self.planned_start.isoformat()}")
        if self.planned_end - self.planned_start > MAX_SHIFT_DURATION:
            raise ValueError(
                f"plannedEnd must be within {MAX_SHIFT_DURATION.days} days of plannedStart"
            )
        return self


class ShiftPlan(Combination, PlannedPeriod):
    driver_id: UUID
    length_m: float | None = Field(default=None, ge=2, le=60)
    gross_mass_kg: int | None = Field(default=None, ge=500, le=200_000)
    unpaid_break_minutes: int | None = Field(
        default=None,
        ge=0,
        description="The total of the breaks, which pay deducts from the roster.",
    )

    @model_validator(mode="after")
    def check_unpaid_break(self) -> Self:
        shift_minutes = (self.planned_end - self.planned_start) / timedelta(minutes=1)
        if self.unpaid_break_minutes and self.unpaid_break_minutes >= shift_minutes:
            raise ValueError(
                f"unpaidBreakMinutes must be < {shift_minutes:g}, got {self.unpaid_break_minutes}"
            )
        return self


class Problem(Schema):
    """A reason to refuse a plan, or to warn about it."""

    code: ProblemCode
    message: str = Field(description="Names who and why, in the user's words.")
    vehicle_id: UUID | None


class ShiftStart(SyncPayload, Combination):
    shift_id: UUID
    started_at: Instant
    pre_trip_ids: list[UUID] = Field(max_length=1 + MAX_TRAILERS)
    odometer_km: OdometerKm


class VehicleSwap(SyncPayload, Combination):
    shift_id: UUID
    swapped_at: Instant
    pre_trip_ids: list[UUID] = Field(max_length=1 + MAX_TRAILERS)
    end_odometer_km: OdometerKm | None = None
    odometer_km: OdometerKm | None = None


class ShiftClose(SyncPayload):
    shift_id: UUID
    closed_at: Instant
    odometer_km: OdometerKm
    post_trip_skip_reason: OptionalNote = None


class ManagerShiftClose(RequestSchema):
    reason: Note


class Shift(Schema):
    id: UUID
    requested_shift_id: UUID | None = Field(
        description="The shiftId of the start. It differs from id when that shift had been "
        "cancelled, reassigned or closed. Swaps and closes accept either."
    )
    driver: PersonSummary
    vehicle_id: UUID
    trailer_ids: list[UUID]
    planned_start: datetime | None
    planned_end: datetime | None
    status: ShiftStatus
    started_at: datetime | None
    closed_at: datetime | None
    start_odometer_km: int | None
    end_odometer_km: int | None
    is_post_trip_skipped: bool
    post_trip_skip_reason: str | None


class AffectedShift(Schema):
    id: UUID
    driver: PersonSummary
    planned_start: datetime
    planned_end: datetime


class VehicleUse(Schema):
    id: UUID
    vehicle: VehicleSummary
    started_at: datetime
    ended_at: datetime | None
    start_odometer_km: int | None
    end_odometer_km: int | None


class ShiftDetail(Shift):
    unpaid_break_minutes: int | None
    planned_vehicles: list[VehicleSummary]
    uses: list[VehicleUse]
    inspections: list[InspectionSummary]
    manager_close_reason: str | None
