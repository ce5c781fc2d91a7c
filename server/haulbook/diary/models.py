from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import JsonObject, TenantModel, build_tenant_foreign_key, build_tenant_key


class Activity(StrEnum):
    WORK = "work"
    DRIVE = "drive"
    REST = "rest"


class DiaryEntry(TenantModel):
    """An activity as it was recorded. Triggers make the row immutable; a correction replaces it."""

    __tablename__ = "diary_entries"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("driver_id", "users"),
        build_tenant_foreign_key("vehicle_id", "vehicles"),
        build_tenant_foreign_key("corrects_id", "diary_entries"),
        UniqueConstraint("corrects_id"),
        CheckConstraint("started_at < ended_at", name="period_is_ordered"),
        CheckConstraint("corrects_id IS NULL OR reason IS NOT NULL", name="correction_has_reason"),
        Index("ix_diary_entries_driver", "driver_id", "started_at", "recorded_at", "id"),
        Index("ix_diary_entries_root", "root_id"),
        Index("ix_diary_entries_started", "operator_id", "started_at"),
        Index("ix_diary_entries_retention", "operator_id", "retain_until"),
    )
    owner_column = "driver_id"

    driver_id: Mapped[UUID]
    activity: Mapped[Activity]
    start: Mapped[datetime] = mapped_column("started_at")
    # Null when the entry lasts until the next one starts.
    end: Mapped[datetime | None] = mapped_column("ended_at")
    start_odo: Mapped[int | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    vehicle_id: Mapped[UUID | None]
    # A copy, so that the record reads as it was written.
    rego: Mapped[str | None]
    corrects_id: Mapped[UUID | None]
    # The first entry of this chain of corrections, which may be this one.
    root_id: Mapped[UUID]
    reason: Mapped[str | None]
    note: Mapped[str | None]
    is_stationary: Mapped[bool]
    is_other_employer: Mapped[bool]
    is_removed: Mapped[bool]
    recorded_at: Mapped[datetime]
    received_at: Mapped[datetime]
    retain_until: Mapped[datetime]

    annotations: Mapped[list["DiaryAnnotation"]] = relationship(
        # Without the composite key's operator_id, loading needs no join back to the entries.
        primaryjoin="DiaryEntry.id == foreign(DiaryAnnotation.entry_id)",
        order_by="DiaryAnnotation.recorded_at",
        viewonly=True,
    )


class DiaryAnnotation(TenantModel):
    """A note, odometer reading or position that became known after its entry. Immutable."""

    __tablename__ = "diary_annotations"
    __table_args__ = (
        build_tenant_foreign_key("driver_id", "users"),
        build_tenant_foreign_key("entry_id", "diary_entries"),
        Index("ix_diary_annotations_entry", "entry_id"),
    )
    owner_column = "driver_id"

    driver_id: Mapped[UUID]
    entry_id: Mapped[UUID]
    start_odo: Mapped[int | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    note: Mapped[str | None]
    recorded_at: Mapped[datetime]
    retain_until: Mapped[datetime]


class DiaryConfirmation(TenantModel):
    """A driver's signature for one day. Immutable; a day that changes is confirmed again."""

    __tablename__ = "diary_confirmations"
    __table_args__ = (
        build_tenant_foreign_key("driver_id", "users"),
        Index("ix_diary_confirmations_driver", "driver_id", "day"),
        Index("ix_diary_confirmations_day", "operator_id", "day"),
        Index("ix_diary_confirmations_retention", "operator_id", "retain_until"),
    )
    owner_column = "driver_id"

    driver_id: Mapped[UUID]
    day: Mapped[date]
    signature: Mapped[JsonObject]
    confirmed_at: Mapped[datetime]
    received_at: Mapped[datetime]
    retain_until: Mapped[datetime]
