from datetime import date
from uuid import UUID

from pydantic import Field

from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import Day, Schema
from haulbook.defects.models import DefectSeverity
from haulbook.fatigue.rules import RiskCategory


class Kpi(Schema):
    numerator: int
    denominator: int
    value: float | None = Field(description="numerator / denominator; null when there is no data.")


class RiskCategoryCount(Schema):
    risk_category: RiskCategory | None
    count: int


class ReadinessPeriod(Schema):
    from_day: date = Field(alias="from")
    to_day: date = Field(alias="to", description="Inclusive.")
    is_current: bool
    pre_trips: Kpi = Field(description="Shifts with every pre-trip signed, per shift.")
    repairs: Kpi = Field(description="Minutes from report to repair, per repaired defect.")
    services: Kpi = Field(description="Services done on time, per service done or overdue.")
    breaches: Kpi = Field(description="Possible fatigue breaches, per work day.")
    diary_days: Kpi = Field(description="Confirmed diary days, per work day to confirm.")
    breach_counts: list[RiskCategoryCount]


class Readiness(Schema):
    periods: list[ReadinessPeriod] = Field(
        description="Oldest first, from the first with data to the current one; at most 13."
    )


class KpiRecordQuery(PageQuery):
    period: Day = Field(description="Any day of the four-weekly period.")


class PreTripKpiRecord(Schema):
    id: UUID = Field(description="The shift's id.")
    day: date
    driver_name: str
    missed_day: date | None = Field(description="The first day that lacks a pre-trip.")


class RepairKpiRecord(Schema):
    id: UUID = Field(description="The defect's id.")
    day: date
    rego: str
    item_label: str
    severity: DefectSeverity
    repair_minutes: int


class ServiceKpiRecord(Schema):
    id: UUID = Field(description="The service record's id, or the vehicle's while it is overdue.")
    day: date
    vehicle_id: UUID
    rego: str
    is_done: bool
    is_missed: bool
    due_date: date | None
    due_km: int | None
    odometer_km: int | None


class DiaryDayKpiRecord(Schema):
    day: date
    driver_id: UUID
    driver_name: str
    is_missed: bool


class PreTripKpiPage(Page[PreTripKpiRecord]):
    pass


class RepairKpiPage(Page[RepairKpiRecord]):
    pass


class ServiceKpiPage(Page[ServiceKpiRecord]):
    pass


class DiaryDayKpiPage(Page[DiaryDayKpiRecord]):
    pass
