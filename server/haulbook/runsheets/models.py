from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, Uuid, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from haulbook.core.models import JsonObject, TenantModel, build_tenant_foreign_key, build_tenant_key
from haulbook.shifts.models import Shift
from haulbook.sites.models import SiteColumns

# A run-sheet stores no date and no driver. Both are its shift's, so it follows every change.
SHIFT_START = func.coalesce(Shift.planned_start, Shift.started_at)
Index("ix_shifts_start", Shift.operator_id, SHIFT_START)


class DistanceSource(StrEnum):
    ROUTE = "route"
    MANAGER = "manager"


class StopStatus(StrEnum):
    PENDING = "pending"
    ARRIVED = "arrived"
    DELIVERED = "delivered"
    FAILED = "failed"

    @property
    def is_completed(self) -> bool:
        return self in (StopStatus.DELIVERED, StopStatus.FAILED)


class RunSheet(TenantModel):
    """The work of one shift. `id` is that shift's id."""

    __tablename__ = "run_sheets"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("id", "shifts"),
        CheckConstraint(
            "(planned_km IS NULL) = (planned_km_source IS NULL)", name="distance_has_source"
        ),
    )

    planned_km: Mapped[float | None]
    planned_km_source: Mapped[DistanceSource | None]


class Stop(SiteColumns, TenantModel):
    """Written only under the lock of its shift: see `haulbook.runsheets.locks`."""

    __tablename__ = "stops"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("run_sheet_id", "run_sheets"),
        # Deferred, because renumbering passes through duplicates.
        UniqueConstraint("run_sheet_id", "seq", deferrable=True, initially="DEFERRED"),
        Index(
            "uq_stops_external_reference",
            "operator_id",
            "external_source",
            "external_reference",
            unique=True,
            postgresql_where=text("removed_at IS NULL"),
        ),
    )

    run_sheet_id: Mapped[UUID]
    # Counts from 1. Null for a removed stop, until a driver completes it regardless.
    seq: Mapped[int | None]
    window_start: Mapped[datetime | None]
    window_end: Mapped[datetime | None]
    # The planned load. What the driver counted is a deliveries.models.LoadSheet.
    consignment_no: Mapped[str | None]
    items: Mapped[str | None]
    weight_kg: Mapped[float | None]
    external_source: Mapped[str | None]
    external_reference: Mapped[str | None]
    # Element N is the schemas.StopDetails of revision N, which an offline phone may still show.
    past_details: Mapped[list[JsonObject]] = mapped_column(default=list)
    # Every driver who has had this stop. Each may still send what they recorded offline.
    assigned_driver_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    status: Mapped[StopStatus]
    arrived_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    failed_at: Mapped[datetime | None]
    failure_reason: Mapped[str | None]
    removed_at: Mapped[datetime | None]

    @property
    def revision(self) -> int:
        return len(self.past_details)
