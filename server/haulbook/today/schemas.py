import datetime as dt
from uuid import UUID

from pydantic import Field

from haulbook.alerts.schemas import Alert
from haulbook.core.schemas import Schema
from haulbook.inspections.schemas import InspectionSummary
from haulbook.shifts.schemas import AffectedShift
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.schemas import VehicleSummary


class MissingPreTrip(Schema):
    """A shift that is due and lacks a pre-trip. `vehicle` is the first one not inspected."""

    shift_id: UUID
    driver: PersonSummary
    vehicle: VehicleSummary
    due_at: dt.datetime


class SkippedPostTrip(Schema):
    shift_id: UUID
    driver: PersonSummary
    vehicle: VehicleSummary
    closed_at: dt.datetime
    reason: str | None


class OutOfServiceVehicle(Schema):
    """A vehicle with the oldest of its open major defects."""

    vehicle: VehicleSummary
    since: dt.datetime
    defect_id: UUID
    item_code: str
    item_label: str
    note: str
    inspection_id: UUID | None
    major_defect_count: int
    affected_shifts: list[AffectedShift]


class UrgentAlert(Alert):
    driver: PersonSummary | None


class Today(Schema):
    date: dt.date
    pre_trips_signed: int
    pre_trips_expected: int = Field(description="One per shift that is active or starts today.")
    on_road_count: int = Field(description="Active shifts.")
    out_of_service_count: int
    vehicle_count: int
    missing_pre_trips: list[MissingPreTrip]
    skipped_post_trips: list[SkippedPostTrip] = Field(description="Since the start of yesterday.")
    out_of_service_vehicles: list[OutOfServiceVehicle]
    flagged_inspections: list[InspectionSummary] = Field(
        description="Since the start of yesterday."
    )
    urgent_alerts: list[UrgentAlert] = Field(
        description="Open critical and fatigue alerts that outOfServiceVehicles does not cover."
    )
    other_alert_count: int = Field(description="Open alerts that no list here covers.")
    latest_inspections: list[InspectionSummary]


class FailedStop(Schema):
    shift_id: UUID
    site_name: str
    driver_name: str


class TodayDeliveries(Schema):
    run_sheet_count: int
    stop_count: int
    delivered_count: int
    failed_count: int
    latest_failure: FailedStop | None
