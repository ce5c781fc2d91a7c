from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from haulbook.core.models import TenantModel, build_tenant_key

MAX_TRAILERS = 3


class VehicleType(StrEnum):
    RIGID = "rigid"
    PRIME_MOVER = "prime_mover"
    TRAILER = "trailer"


class VehicleStatus(StrEnum):
    AVAILABLE = "available"
    IN_USE = "in_use"
    OUT_OF_SERVICE = "out_of_service"


class Vehicle(TenantModel):
    __tablename__ = "vehicles"
    __table_args__ = (
        build_tenant_key(),
        CheckConstraint("odometer_km >= 0", name="odometer_is_not_negative"),
        Index(
            "uq_vehicles_rego",
            "operator_id",
            "rego",
            unique=True,
            postgresql_where=text("archived_at IS NULL"),
        ),
        Index(
            "uq_vehicles_telematics_id",
            "operator_id",
            "telematics_id",
            unique=True,
            postgresql_where=text("archived_at IS NULL"),
        ),
    )

    rego: Mapped[str]
    type: Mapped[VehicleType]
    make: Mapped[str]
    model: Mapped[str]
    # Written only by refresh_vehicle_status.
    status: Mapped[VehicleStatus] = mapped_column(default=VehicleStatus.AVAILABLE)
    out_of_service_since: Mapped[datetime | None]
    # After registration, written only by the odometer functions of vehicles.service.
    odometer_km: Mapped[int] = mapped_column(default=0)
    odometer_corrected_at: Mapped[datetime | None]
    rego_state: Mapped[str | None]
    rego_expiry: Mapped[date | None]
    height_m: Mapped[float | None]
    width_m: Mapped[float | None]
    length_m: Mapped[float | None]
    gross_mass_kg: Mapped[int | None]
    next_service_km: Mapped[int | None]
    next_service_date: Mapped[date | None]
    telematics_id: Mapped[str | None]
    archived_at: Mapped[datetime | None]

    @property
    def is_powered(self) -> bool:
        return self.type is not VehicleType.TRAILER
