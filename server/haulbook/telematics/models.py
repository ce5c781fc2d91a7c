from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.alerts.models import AlertSeverity
from haulbook.core.models import TenantModel, build_tenant_foreign_key
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle


class CameraEvent(TenantModel):
    """An event that a vehicle's camera or tracker reported."""

    __tablename__ = "camera_events"
    __table_args__ = (
        build_tenant_foreign_key("vehicle_id", "vehicles"),
        build_tenant_foreign_key("driver_id", "users"),
        Index(
            "uq_camera_events_external_reference",
            "operator_id",
            "external_source",
            "external_reference",
            unique=True,
        ),
        Index("ix_camera_events_vehicle", "vehicle_id", "occurred_at", "id"),
        Index("ix_camera_events_driver", "driver_id"),
        Index("ix_camera_events_burst", "burst_id"),
        Index("ix_camera_events_retention", "operator_id", "retain_until"),
    )
    owner_column = "driver_id"

    vehicle_id: Mapped[UUID] = mapped_column()
    driver_id: Mapped[UUID | None] = mapped_column()
    # The id of the first event received in its burst. A burst has one alert.
    burst_id: Mapped[UUID]
    external_source: Mapped[str]
    external_reference: Mapped[str]
    # A copy, because the event outlives its integration.
    source_name: Mapped[str]
    title: Mapped[str]
    severity: Mapped[AlertSeverity]
    description: Mapped[str | None]
    occurred_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    speed_kmh: Mapped[float | None]
    received_at: Mapped[datetime]
    retain_until: Mapped[datetime]

    vehicle: Mapped[Vehicle] = relationship(foreign_keys=vehicle_id, viewonly=True)
    driver: Mapped[User | None] = relationship(foreign_keys=driver_id, viewonly=True)
