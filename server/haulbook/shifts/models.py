from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    column,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from haulbook.core.models import TenantModel, build_tenant_foreign_key, build_tenant_key
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle

PLANNED_PERIOD = func.tstzrange(column("planned_start"), column("planned_end"))


class ShiftStatus(StrEnum):
    PLANNED = "planned"
    ACTIVE = "active"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class Shift(TenantModel):
    """A driver's shift. `allocations` are the plan, and `uses` are what happened."""

    __tablename__ = "shifts"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("driver_id", "users"),
        UniqueConstraint(
            "operator_id", "id", "status", "planned_start", "planned_end", name="uq_shifts_plan"
        ),
        CheckConstraint("planned_start < planned_end", name="plan_is_ordered"),
        CheckConstraint("(planned_start IS NULL) = (planned_end IS NULL)", name="plan_is_complete"),
        ExcludeConstraint(
            ("driver_id", "="),
            (PLANNED_PERIOD, "&&"),
            where=text("status IN ('planned', 'active') AND planned_start IS NOT NULL"),
            name="ex_shifts_driver_overlap",
        ),
        Index("ix_shifts_status", "operator_id", "status", "planned_end"),
        Index("ix_shifts_closed", "operator_id", "closed_at"),
        Index("ix_shifts_started", "operator_id", "started_at"),
        Index("ix_shifts_driver_status", "driver_id", "status", "planned_end"),
        Index("ix_shifts_driver_closed", "driver_id", "closed_at"),
        Index("ix_shifts_requested", "requested_shift_id"),
    )
    owner_column = "driver_id"

    driver_id: Mapped[UUID] = mapped_column()
    # The shiftId that the phone started. It differs from id when that shift was no longer this
    # driver's to start, and the phone's queued swaps, post-trip and close still name it.
    requested_shift_id: Mapped[UUID | None]
    status: Mapped[ShiftStatus]
    planned_start: Mapped[datetime | None]
    planned_end: Mapped[datetime | None]
    # Part of the planned period that pay does not count as rostered.
    unpaid_break_minutes: Mapped[int | None]
    started_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    post_trip_skip_reason: Mapped[str | None]
    manager_close_reason: Mapped[str | None]
    # The whole combination's, for routing. Null means that the vehicles' own figures apply.
    length_m: Mapped[float | None]
    gross_mass_kg: Mapped[int | None]
    # Loaded by queries.select_shifts.
    is_post_trip_skipped: Mapped[bool] = query_expression()

    driver: Mapped[User] = relationship(foreign_keys=driver_id)
    allocations: Mapped[list["Allocation"]] = relationship(
        foreign_keys="Allocation.shift_id",
        order_by="Allocation.position",
        cascade="all, delete-orphan",
        back_populates="shift",
    )
    uses: Mapped[list["VehicleUse"]] = relationship(
        foreign_keys="VehicleUse.shift_id",
        order_by="VehicleUse.started_at",
        back_populates="shift",
    )

    @property
    def current_uses(self) -> list["VehicleUse"]:
        """The latest combination, powered vehicle first."""
        uses = [use for use in self.uses if not use.is_swapped_out]
        return sorted(uses, key=lambda use: use.position)

    @property
    def vehicles(self) -> list[Vehicle]:
        """The latest combination once started, and until then the planned one."""
        if self.started_at:
            return [use.vehicle for use in self.current_uses]
        return [allocation.vehicle for allocation in self.allocations]

    @property
    def vehicle_id(self) -> UUID:
        return self.vehicles[0].id

    @property
    def trailer_ids(self) -> list[UUID]:
        return [trailer.id for trailer in self.vehicles[1:]]

    @property
    def start_odometer_km(self) -> int | None:
        return self.current_uses[0].start_odometer_km if self.started_at else None

    @property
    def end_odometer_km(self) -> int | None:
        return self.current_uses[0].end_odometer_km if self.started_at else None


class Allocation(TenantModel):
    """A vehicle reserved for a planned shift."""

    __tablename__ = "allocations"
    __table_args__ = (
        build_tenant_foreign_key("vehicle_id", "vehicles"),
        # An exclusion constraint sees one table, so this key cascades the shift's plan into it.
        ForeignKeyConstraint(
            ["operator_id", "shift_id", "shift_status", "planned_start", "planned_end"],
            [
                "shifts.operator_id",
                "shifts.id",
                "shifts.status",
                "shifts.planned_start",
                "shifts.planned_end",
            ],
            name="fk_allocations_shift_plan",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        ExcludeConstraint(
            ("vehicle_id", "="),
            (PLANNED_PERIOD, "&&"),
            where=text("shift_status IN ('planned', 'active')"),
            name="ex_allocations_vehicle_overlap",
        ),
        Index("ix_allocations_shift", "shift_id"),
        Index("ix_allocations_vehicle", "vehicle_id", "planned_end"),
    )

    shift_id: Mapped[UUID] = mapped_column()
    vehicle_id: Mapped[UUID] = mapped_column()
    # 0 is the powered vehicle; trailers follow in coupling order.
    position: Mapped[int]
    shift_status: Mapped[ShiftStatus]
    planned_start: Mapped[datetime]
    planned_end: Mapped[datetime]

    shift: Mapped[Shift] = relationship(foreign_keys=shift_id, back_populates="allocations")
    vehicle: Mapped[Vehicle] = relationship(foreign_keys=vehicle_id)


class VehicleUse(TenantModel):
    """A period in which a shift used a vehicle. Uses recorded offline may overlap."""

    __tablename__ = "vehicle_uses"
    __table_args__ = (
        build_tenant_foreign_key("shift_id", "shifts"),
        build_tenant_foreign_key("vehicle_id", "vehicles"),
        build_tenant_foreign_key("pre_trip_id", "inspections"),
        Index("ix_vehicle_uses_shift", "shift_id"),
        Index("ix_vehicle_uses_vehicle", "vehicle_id", "ended_at"),
        Index("ix_vehicle_uses_pre_trip", "pre_trip_id"),
    )

    shift_id: Mapped[UUID] = mapped_column()
    vehicle_id: Mapped[UUID] = mapped_column()
    pre_trip_id: Mapped[UUID]
    position: Mapped[int]
    is_swapped_out: Mapped[bool] = mapped_column(default=False)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    # Null for trailers.
    start_odometer_km: Mapped[int | None]
    end_odometer_km: Mapped[int | None]

    shift: Mapped[Shift] = relationship(foreign_keys=shift_id, back_populates="uses")
    vehicle: Mapped[Vehicle] = relationship(foreign_keys=vehicle_id)
