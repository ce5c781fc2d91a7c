from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Boolean, Column, DateTime, Double, Index, Table, Text, Uuid, text
from sqlalchemy.orm import Mapped

from haulbook.core.models import Model, TenantModel, build_tenant_foreign_key


class PingSource(StrEnum):
    PHONE = "phone"
    TELEMATICS = "telematics"


# The largest table, written only in sets. It has no surrogate id, which would double its indexes.
PINGS = Table(
    "pings",
    Model.metadata,
    Column("operator_id", Uuid, nullable=False),
    Column("vehicle_id", Uuid, primary_key=True),
    Column("captured_at", DateTime(timezone=True), primary_key=True),
    Column("driver_id", Uuid),
    Column("source", Text, nullable=False),
    Column("lat", Double, nullable=False),
    Column("lng", Double, nullable=False),
    Column("speed_kmh", Double),
    Column("heading_deg", Double),
    Column("accuracy_m", Double),
    # No shift shows the driver using the vehicle at captured_at. Its start may still be on the way.
    Column("is_unverified", Boolean, nullable=False),
    build_tenant_foreign_key("vehicle_id", "vehicles", ondelete="CASCADE"),
    build_tenant_foreign_key("driver_id", "users", ondelete="CASCADE"),
    Index("ix_pings_unverified", "driver_id", postgresql_where=text("is_unverified")),
)


class VehiclePosition(TenantModel):
    """A vehicle's latest verified, accurate ping. `id` is the vehicle's id."""

    __tablename__ = "vehicle_positions"
    __table_args__ = (
        build_tenant_foreign_key("id", "vehicles", ondelete="CASCADE"),
        build_tenant_foreign_key("driver_id", "users", ondelete="CASCADE"),
    )
    owner_column = "driver_id"

    captured_at: Mapped[datetime]
    driver_id: Mapped[UUID | None]
    source: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    speed_kmh: Mapped[float | None]
    heading_deg: Mapped[float | None]
