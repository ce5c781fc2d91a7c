from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from haulbook.core.schemas import Day, RequestSchema, Schema
from haulbook.runsheets.schemas import RunSheetProgress
from haulbook.shifts.models import ShiftStatus
from haulbook.shifts.schemas import PlannedPeriod, Problem, ShiftPlan
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.schemas import VehicleSummary

WEEK_DAY_COUNT = 7


class ScheduleQuery(RequestSchema):
    from_day: Day = Field(alias="from")
    to_day: Day = Field(alias="to", description="Included in the range.")

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if not 0 <= (self.to_day - self.from_day).days < WEEK_DAY_COUNT:
            raise ValueError(
                f"from and to must span 1 to {WEEK_DAY_COUNT} days, "
                f"got {self.from_day} and {self.to_day}"
            )
        return self


class AvailabilityQuery(PlannedPeriod):
    shift_id: UUID | None = Field(default=None, description="The shift being edited.")


class ShiftCreate(RequestSchema):
    id: UUID
    plan: ShiftPlan


class PlanCheckRequest(RequestSchema):
    shift_id: UUID | None = Field(default=None, description="The shift being edited.")
    plan: ShiftPlan


class VehicleReplacement(RequestSchema):
    from_vehicle_id: UUID
    to_vehicle_id: UUID


class WeekCopyRequest(RequestSchema):
    week_start: Day = Field(description="The first day to fill, from the seven days before it.")


class ScheduledShift(Schema):
    id: UUID
    status: ShiftStatus
    driver: PersonSummary
    vehicles: list[VehicleSummary] = Field(description="The powered vehicle, then its trailers.")
    start: datetime = Field(description="Actual once started, and until then planned.")
    end: datetime = Field(
        description="Actual once closed. An active shift ends no earlier than now."
    )
    unpaid_break_minutes: int | None
    length_m: float | None
    gross_mass_kg: int | None
    run_sheet: RunSheetProgress
    problems: list[Problem]


class Schedule(Schema):
    drivers: list[PersonSummary]
    vehicles: list[VehicleSummary]
    shifts: list[ScheduledShift]


class PlanCheck(Schema):
    refusals: list[Problem]
    warnings: list[Problem]


class DriverAvailability(Schema):
    driver: PersonSummary
    problem: Problem | None


class VehicleAvailability(Schema):
    vehicle: VehicleSummary
    problem: Problem | None


class Availability(Schema):
    drivers: list[DriverAvailability]
    vehicles: list[VehicleAvailability]


class SkippedShift(Schema):
    source_shift_id: UUID
    driver: PersonSummary
    planned_start: datetime = Field(description="The start that the copy would have.")
    problem: Problem


class WeekCopy(Schema):
    copied_count: int
    skipped: list[SkippedShift]
