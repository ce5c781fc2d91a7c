import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from haulbook.core.schemas import Day, Note, OptionalNote, RequestSchema, Schema

MAX_PERIOD_DAYS = 62
MAX_DAY_KM = 5_000
MAX_APPROVAL_LINES = 2_000


class PayStatus(StrEnum):
    """In the order in which lines are listed."""

    REVIEW = "review"
    FLAGGED = "flagged"
    DRAFT = "draft"
    APPROVED = "approved"


class Blocker(StrEnum):
    """Why a line cannot be approved. Each value is also the code of the refusal."""

    ENTRY_OPEN = "pay_entry_open"
    SHIFT_OPEN = "pay_shift_open"
    RATE_MISSING = "pay_rate_missing"
    DISTANCE_UNKNOWN = "pay_distance_unknown"


class PayRateInput(RequestSchema):
    driver_id: UUID | None = Field(default=None, description="Null for the operator's default.")
    effective_from: Day
    hourly: Decimal = Field(ge=0, le=1_000, decimal_places=4)
    per_km: Decimal = Field(ge=0, le=100, decimal_places=4)
    overtime_after_hours: Decimal = Field(ge=0, le=24, decimal_places=2)
    overtime_multiplier: Decimal = Field(ge=1, le=10, decimal_places=2)

    @model_validator(mode="after")
    def check_rate_pays(self) -> Self:
        if not self.hourly and not self.per_km:
            raise ValueError("hourly and perKm must not both be 0")
        return self


class PayPeriod(RequestSchema):
    from_day: Day = Field(alias="from")
    to_day: Day = Field(alias="to", description="Inclusive.")

    @model_validator(mode="after")
    def check_length(self) -> Self:
        if not 0 <= (self.to_day - self.from_day).days < MAX_PERIOD_DAYS:
            raise ValueError(
                f"from and to must span 1 to {MAX_PERIOD_DAYS} days, "
                f"got {self.from_day} and {self.to_day}"
            )
        return self


class ReviewedLine(RequestSchema):
    driver_id: UUID
    fingerprint: str = Field(max_length=64, description="Of the line that the manager saw.")


class PayApprovalCreate(PayPeriod):
    lines: list[ReviewedLine] = Field(min_length=1, max_length=MAX_APPROVAL_LINES)
    note: OptionalNote = None


class PayFlagCreate(PayPeriod):
    driver_id: UUID
    note: Note


class PayDistanceCreate(RequestSchema):
    driver_id: UUID
    date: Day
    actual_km: int = Field(ge=0, le=MAX_DAY_KM)
    note: Note


class PayDriver(Schema):
    id: UUID
    name: str


class RateTerms(Schema):
    hourly: Decimal
    per_km: Decimal
    overtime_after_hours: Decimal
    overtime_multiplier: Decimal


class PayRate(RateTerms):
    id: UUID
    driver: PayDriver | None = Field(description="Null for the operator's default.")
    effective_from: dt.date


class PayRateList(Schema):
    items: list[PayRate]


class Earnings(Schema):
    """The three amounts add up to `amount` exactly."""

    ordinary_hours: float
    overtime_hours: float
    ordinary_amount: Decimal
    overtime_amount: Decimal
    distance_amount: Decimal
    amount: Decimal


class PayFigures(Schema):
    """A null figure is unknown, and makes every total that includes it unknown."""

    roster_hours: float
    diary_hours: float
    planned_km: int | None
    actual_km: int | None
    earnings: Earnings | None
    has_hours_variance: bool
    has_km_variance: bool


class PayDay(PayFigures):
    """Approvals store this shape for seven years, so a new field needs a default."""

    date: dt.date
    rate: RateTerms | None
    break_hours: float
    is_km_entered: bool = Field(description="A manager entered actualKm.")
    blockers: list[Blocker]


class PayLineDay(Schema):
    figures: PayDay = Field(description="Frozen once approved.")
    is_approved: bool
    revised: PayDay | None = Field(description="The current figures, if changed since approval.")


class PayHistoryEntry(Schema):
    id: UUID
    period_start: dt.date
    period_end: dt.date
    note: str | None
    recorded_by_name: str
    recorded_at: dt.datetime


class PayApproval(PayHistoryEntry):
    amount: Decimal = Field(description="What it added to the earlier approvals of its period.")


class PayDistance(PayHistoryEntry):
    actual_km: int


class PayLine(PayFigures):
    driver: PayDriver
    period_start: dt.date
    period_end: dt.date
    status: PayStatus
    blockers: list[Blocker]
    flag_note: str | None = Field(description="The latest note on days that await approval.")
    variance_dates: list[dt.date]
    approved_amount: Decimal = Field(description="Of the days approved so far, in any period.")
    revised: PayFigures | None = Field(description="The current totals of a line under review.")
    difference: Decimal | None = Field(description="The revised amount less the frozen amount.")
    fingerprint: str


class PayLineDetail(PayLine):
    days: list[PayLineDay]
    approvals: list[PayApproval]
    flags: list[PayHistoryEntry]
    distances: list[PayDistance]


class Payroll(Schema):
    lines: list[PayLine]
    total_amount: Decimal = Field(description="Leaves out the lines whose earnings are unknown.")
    has_rates: bool
