import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Boolean, CheckConstraint, Index, Numeric, false, func
from sqlalchemy.orm import Mapped, column_property, mapped_column

from haulbook.core.models import TenantModel, build_tenant_foreign_key


class ServiceRecord(TenantModel):
    __tablename__ = "service_records"
    __table_args__ = (
        build_tenant_foreign_key("vehicle_id", "vehicles"),
        build_tenant_foreign_key("recorded_by_id", "users"),
        CheckConstraint("cost >= 0", name="cost_is_not_negative"),
        Index("ix_service_records_vehicle", "vehicle_id", "serviced_at", "id"),
        Index("ix_service_records_date", "operator_id", "date"),
    )

    vehicle_id: Mapped[UUID]
    date: Mapped[dt.date] = mapped_column()
    # An instant within `date`, which orders the record among the vehicle's other records.
    serviced_at: Mapped[dt.datetime]
    # Null only for a trailer.
    odometer_km: Mapped[int | None] = mapped_column()
    work: Mapped[str]
    cost: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    provider: Mapped[str | None]
    # Both are null for unscheduled work.
    next_service_km: Mapped[int | None]
    next_service_date: Mapped[dt.date | None]
    # The schedule that applied when this service was done.
    due_km: Mapped[int | None] = mapped_column()
    due_date: Mapped[dt.date | None] = mapped_column()
    # False for unscheduled work, and for history that was entered after a newer schedule.
    has_set_schedule: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The vehicle's odometer before this record raised it. Null when it did not.
    replaced_odometer_km: Mapped[int | None]
    # Null when an integration recorded it.
    recorded_by_id: Mapped[UUID | None]
    recorded_by_name: Mapped[str]
    recorded_at: Mapped[dt.datetime]
    corrected_at: Mapped[dt.datetime | None]
    # Null when nothing was due. LEAST ignores nulls, and orders false before true.
    is_on_time: Mapped[bool | None] = column_property(
        func.least(odometer_km <= due_km, date <= due_date, type_=Boolean)
    )

    @property
    def is_scheduled(self) -> bool:
        return self.next_service_km is not None or self.next_service_date is not None
