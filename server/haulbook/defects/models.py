from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, Identity, Index, Numeric, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import JsonObject, TenantModel, build_tenant_foreign_key, build_tenant_key
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle

OTHER_ITEM_CODE = "other"
OTHER_ITEM_LABEL = "Other"


class DefectSeverity(StrEnum):
    MINOR = "minor"
    MAJOR = "major"


class DefectStatus(StrEnum):
    OPEN = "open"
    DEFERRED = "deferred"
    REPAIRED = "repaired"
    NO_REPAIR_NEEDED = "no_repair_needed"
    CONFIRMED = "confirmed"


UNRESOLVED_DEFECT_STATUSES = (DefectStatus.OPEN, DefectStatus.DEFERRED)
AWAITING_CONFIRMATION_STATUSES = (DefectStatus.REPAIRED, DefectStatus.NO_REPAIR_NEEDED)
UNCONFIRMED_DEFECT_STATUSES = UNRESOLVED_DEFECT_STATUSES + AWAITING_CONFIRMATION_STATUSES


class DefectEventKind(StrEnum):
    REPORTED = "reported"
    DEFERRED = "deferred"
    REPAIRED = "repaired"
    NO_REPAIR_NEEDED = "no_repair_needed"
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"


REPORT_EVENT_KINDS = (DefectEventKind.REPORTED, DefectEventKind.DISPUTED)

PRIORITY_SQL = (
    "CASE WHEN status = 'open' AND severity = 'major' THEN 4 WHEN status = 'open' THEN 3 "
    "WHEN status = 'deferred' THEN 2 WHEN status <> 'confirmed' THEN 1 ELSE 0 END"
)


class Defect(TenantModel):
    """The current state of one fault. Its history and signatures are in `DefectEvent`."""

    __tablename__ = "defects"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("vehicle_id", "vehicles"),
        CheckConstraint(
            "(out_of_service_since IS NOT NULL) = (severity = 'major' AND status = 'open')",
            name="open_major_is_out_of_service",
        ),
        Index(
            "uq_defects_unconfirmed_item",
            "vehicle_id",
            "item_code",
            unique=True,
            postgresql_where=text("status <> 'confirmed' AND item_code <> 'other'"),
        ),
        Index("ix_defects_status", "operator_id", "status", "reported_at", "id"),
        Index("ix_defects_reported", "operator_id", "reported_at"),
        Index("ix_defects_item", "vehicle_id", "item_code", "repaired_at"),
        Index("ix_defects_out_of_service", "vehicle_id", "out_of_service_since"),
        Index("ix_defects_list", "operator_id", "priority", "reported_at", "id"),
        Index("ix_defects_vehicle_list", "vehicle_id", "priority", "reported_at", "id"),
        Index(
            "ix_defects_deferred",
            "operator_id",
            "deferred_until",
            postgresql_where=text("deferred_until IS NOT NULL"),
        ),
    )

    vehicle_id: Mapped[UUID] = mapped_column()
    item_code: Mapped[str]
    item_label: Mapped[str]
    severity: Mapped[DefectSeverity]
    status: Mapped[DefectStatus]
    # Sorts lists: the higher the value, the sooner a manager must act.
    priority: Mapped[int] = mapped_column(Computed(PRIORITY_SQL, persisted=True))
    # The note of the report captured at last_reported_at.
    note: Mapped[str]
    reported_at: Mapped[datetime]
    last_reported_at: Mapped[datetime]
    out_of_service_since: Mapped[datetime | None]
    deferred_until: Mapped[date | None]
    # The manager's sign-off, for both a repair and "no repair needed". Cleared by reopening.
    repaired_at: Mapped[datetime | None]
    repair_work: Mapped[str | None]

    vehicle: Mapped[Vehicle] = relationship(foreign_keys=vehicle_id)


class DefectEvent(TenantModel):
    """One step of a defect's history. Triggers make the table append-only."""

    __tablename__ = "defect_events"
    __table_args__ = (
        build_tenant_foreign_key("defect_id", "defects"),
        build_tenant_foreign_key("actor_id", "users"),
        build_tenant_foreign_key("inspection_id", "inspections"),
        Index("ix_defect_events_defect", "defect_id", "occurred_at"),
        Index("ix_defect_events_inspection", "inspection_id"),
        Index("ix_defect_events_occurred", "operator_id", "occurred_at"),
        Index("ix_defect_events_photos", "photo_ids", postgresql_using="gin"),
    )
    owner_column = "actor_id"

    # Arrival order, which differs from the order of occurred_at for offline reports.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    defect_id: Mapped[UUID] = mapped_column()
    kind: Mapped[DefectEventKind]
    actor_id: Mapped[UUID] = mapped_column()
    actor_name: Mapped[str]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]
    # True when the event arrived too late to change the defect.
    is_stale: Mapped[bool] = mapped_column(default=False)
    severity: Mapped[DefectSeverity | None]
    note: Mapped[str | None]
    signature: Mapped[JsonObject | None]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    inspection_id: Mapped[UUID | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    repairer: Mapped[str | None]
    cost: Mapped[Decimal | None] = mapped_column(Numeric(12, 2))
    deferred_until: Mapped[date | None]
    retain_until: Mapped[datetime]

    defect: Mapped[Defect] = relationship(foreign_keys=defect_id)
    actor: Mapped[User] = relationship(foreign_keys=actor_id)
