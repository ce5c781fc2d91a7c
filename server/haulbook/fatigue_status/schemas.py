from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import Day, Schema
from haulbook.fatigue.breaches import BreachKind
from haulbook.fatigue.evaluation import AlertSeverity
from haulbook.fatigue.rules import RiskCategory
from haulbook.users.schemas import PersonSummary


class FatigueState(Schema):
    activity: Literal["work", "drive", "rest"]
    activity_since: datetime
    rule: str = Field(description="The limit that comes first.")
    rest_due_at: datetime | None = Field(description="Set during work.")
    work_allowed_at: datetime | None = Field(description="Set during a rest that must continue.")
    alert_severity: AlertSeverity | None
    is_diary_unchanged: bool = Field(description="No change for 14 h, at work or on shift.")


class DriverFatigueSummary(Schema):
    driver: PersonSummary
    time_zone: str
    last_synced_at: datetime | None
    is_on_shift: bool
    state: FatigueState | None = Field(description="Null when the diary has no entry.")


class FleetFatigue(Schema):
    items: list[DriverFatigueSummary] = Field(description="Active drivers, most urgent first.")


class FatigueLimit(Schema):
    rule: str
    minutes_remaining: int
    max_work_minutes: int
    is_history_unknown: bool


class DriverFatigue(DriverFatigueSummary):
    limits: list[FatigueLimit] = Field(description="Empty when the diary has no entry.")


class Breach(Schema):
    id: UUID
    driver: PersonSummary
    time_zone: str
    rule: str
    kind: BreachKind
    period_start: datetime
    period_end: datetime
    occurred_at: datetime
    day: date
    actual_minutes: int | None
    night_rest_count: int | None
    risk_category: RiskCategory | None
    removed_at: datetime | None


class BreachPage(Page[Breach]):
    pass


class BreachQuery(PageQuery):
    driver_id: UUID | None = None
    from_day: Day | None = Field(default=None, alias="from")
    to_day: Day | None = Field(default=None, alias="to", description="Inclusive.")
    include_removed: bool = True
