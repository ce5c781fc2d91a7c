from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import JsonObject, TenantModel, build_tenant_foreign_key, build_tenant_key
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle


class InspectionKind(StrEnum):
    PRE = "pre"
    POST = "post"


class InspectionResult(StrEnum):
    CLEAR = "clear"
    MINOR = "minor"
    MAJOR = "major"


class InspectionFlag(StrEnum):
    VERY_QUICK = "very_quick"
    CRITICAL_ITEM_SKIPPED = "critical_item_skipped"
    LIBRARY_PHOTO = "library_photo"
    CLOCK_WRONG = "clock_wrong"


class Inspection(TenantModel):
    """One vehicle's part of a signed walk-around. Triggers make the row immutable."""

    __tablename__ = "inspections"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("vehicle_id", "vehicles"),
        build_tenant_foreign_key("driver_id", "users"),
        build_tenant_foreign_key("checklist_id", "checklists"),
        UniqueConstraint("operator_id", "walk_around_id", "position"),
        Index("ix_inspections_newest", "operator_id", "signed_at", "id"),
        Index("ix_inspections_result", "operator_id", "result", "signed_at", "id"),
        Index("ix_inspections_vehicle", "vehicle_id", "signed_at", "id"),
        Index("ix_inspections_driver", "driver_id", "signed_at", "id"),
        Index("ix_inspections_shift", "shift_id"),
        Index("ix_inspections_retention", "operator_id", "retain_until"),
        Index(
            "ix_inspections_photos",
            "items",
            postgresql_using="gin",
            postgresql_ops={"items": "jsonb_path_ops"},
            postgresql_where=text("defect_count > 0"),
        ),
        Index(
            "ix_inspections_flagged",
            "operator_id",
            "signed_at",
            "id",
            postgresql_where=text("flags <> '{}'"),
        ),
    )
    owner_column = "driver_id"

    walk_around_id: Mapped[UUID]
    position: Mapped[int]
    kind: Mapped[InspectionKind]
    # No foreign key: the pre-trip of an unrostered shift arrives before the shift exists.
    shift_id: Mapped[UUID | None]
    vehicle_id: Mapped[UUID] = mapped_column()
    driver_id: Mapped[UUID] = mapped_column()
    checklist_id: Mapped[UUID]
    checklist_version: Mapped[int]
    # Copies, so that the record reads as it was signed.
    rego: Mapped[str]
    driver_name: Mapped[str]
    driver_licence_no: Mapped[str | None]
    # Elements are schemas.SignedItem and schemas.RepairReview.
    items: Mapped[list[JsonObject]] = mapped_column(deferred_group="content")
    repair_reviews: Mapped[list[JsonObject]] = mapped_column(deferred_group="content")
    signature: Mapped[JsonObject] = mapped_column(deferred_group="content")
    fit_to_drive: Mapped[bool | None]
    odometer_km: Mapped[int | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    started_at: Mapped[datetime]
    signed_at: Mapped[datetime]
    clock_offset_ms: Mapped[float]
    result: Mapped[InspectionResult]
    defect_count: Mapped[int]
    flags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    received_at: Mapped[datetime]
    content_hash: Mapped[str]
    retain_until: Mapped[datetime]

    vehicle: Mapped[Vehicle] = relationship(foreign_keys=vehicle_id)
    driver: Mapped[User] = relationship(foreign_keys=driver_id)

    @property
    def major_defect(self) -> bool:
        return self.result is InspectionResult.MAJOR

    @property
    def signature_uri(self) -> str:
        return f"/inspections/{self.id}/signature"
