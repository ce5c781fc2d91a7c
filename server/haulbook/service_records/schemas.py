import datetime as dt
from decimal import Decimal
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from haulbook.core.schemas import Day, Note, OdometerKm, RequestSchema, Schema, ShortText


class ServiceDetails(RequestSchema):
    """With neither nextServiceKm nor nextServiceDate, the vehicle's next service is unchanged."""

    date: Day
    odometer_km: OdometerKm | None = Field(default=None, description="Optional for a trailer.")
    work: Note
    cost: Decimal = Field(ge=0, max_digits=12, decimal_places=2)
    provider: ShortText | None = None
    next_service_km: OdometerKm | None = None
    next_service_date: Day | None = None

    @model_validator(mode="after")
    def check_next_service(self) -> Self:
        if self.next_service_km is not None and self.next_service_km <= (self.odometer_km or 0):
            raise ValueError(f"nextServiceKm must be above odometerKm, got {self.next_service_km}")
        if self.next_service_date is not None and self.next_service_date <= self.date:
            raise ValueError(f"nextServiceDate must be after date, got {self.next_service_date}")
        return self


class ServiceRecordCreate(ServiceDetails):
    id: UUID = Field(description="Chosen by the client, so that a retry adds no second record.")
    vehicle_id: UUID


class ServiceRecord(Schema):
    id: UUID
    vehicle_id: UUID
    date: dt.date
    odometer_km: int | None
    work: str
    cost: Decimal
    provider: str | None
    next_service_km: int | None
    next_service_date: dt.date | None
    due_km: int | None
    due_date: dt.date | None
    is_on_time: bool | None = Field(description="Null when nothing was due.")
    recorded_by_name: str
    recorded_at: dt.datetime
    corrected_at: dt.datetime | None
