from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Numeric, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import TenantModel, build_tenant_foreign_key
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle


class ReportType(StrEnum):
    INCIDENT = "incident"
    INFRINGEMENT = "infringement"
    DAMAGE = "damage"


class ReportStatus(StrEnum):
    OPEN = "open"
    REVIEWED = "reviewed"
    CLOSED = "closed"


class Report(TenantModel):
    """A driver's account of an event. A trigger refuses changes to the columns above `status`."""

    __tablename__ = "reports"
    __table_args__ = (
        build_tenant_foreign_key("vehicle_id", "vehicles"),
        build_tenant_foreign_key("driver_id", "users"),
        Index("ix_reports_newest", "operator_id", "occurred_at", "id"),
        Index("ix_reports_status", "operator_id", "status", "occurred_at", "id"),
        Index("ix_reports_vehicle", "vehicle_id", "occurred_at", "id"),
        Index("ix_reports_driver", "driver_id", "occurred_at", "id"),
        Index("ix_reports_photos", "photo_ids", postgresql_using="gin"),
    )
    owner_column = "driver_id"

    type: Mapped[ReportType]
    vehicle_id: Mapped[UUID] = mapped_column()
    driver_id: Mapped[UUID] = mapped_column()
    occurred_at: Mapped[datetime]
    description: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    location: Mapped[str | None]
    notice_no: Mapped[str | None]
    amount: Mapped[Decimal | None] = mapped_column(Numeric(12, 2))
    received_at: Mapped[datetime]
    retain_until: Mapped[datetime]

    status: Mapped[ReportStatus]
    reviewed_at: Mapped[datetime | None]
    reviewed_by_name: Mapped[str | None]
    review_note: Mapped[str | None]
    closed_at: Mapped[datetime | None]
    closed_by_name: Mapped[str | None]
    close_note: Mapped[str | None]

    vehicle: Mapped[Vehicle] = relationship(foreign_keys=vehicle_id)
    driver: Mapped[User] = relationship(foreign_keys=driver_id)

    @property
    def photo_count(self) -> int:
        return len(self.photo_ids)
