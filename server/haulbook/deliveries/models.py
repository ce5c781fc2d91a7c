from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from haulbook.core.models import JsonObject, TenantModel, build_tenant_foreign_key


class PodFlag(StrEnum):
    """What the office had changed by the time that the POD arrived."""

    STOP_CHANGED = "stop_changed"
    STOP_REMOVED = "stop_removed"
    SHIFT_REASSIGNED = "shift_reassigned"
    SHIFT_CANCELLED = "shift_cancelled"


class LoadSheet(TenantModel):
    """A driver's count of a stop's load. A correction is a new row, and the latest is shown."""

    __tablename__ = "load_sheets"
    __table_args__ = (
        build_tenant_foreign_key("stop_id", "stops"),
        build_tenant_foreign_key("driver_id", "users"),
        Index("ix_load_sheets_stop", "stop_id"),
        Index("ix_load_sheets_photos", "photo_ids", postgresql_using="gin"),
    )
    owner_column = "driver_id"

    stop_id: Mapped[UUID]
    driver_id: Mapped[UUID]
    consignment_no: Mapped[str | None]
    items: Mapped[str | None]
    weight_kg: Mapped[float | None]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    captured_at: Mapped[datetime]
    received_at: Mapped[datetime]


class Pod(TenantModel):
    """A proof of delivery. Triggers make the row immutable."""

    __tablename__ = "pods"
    __table_args__ = (
        build_tenant_foreign_key("stop_id", "stops"),
        build_tenant_foreign_key("driver_id", "users"),
        Index("ix_pods_stop", "stop_id"),
        Index("ix_pods_newest", "operator_id", "captured_at", "id"),
        Index(
            "ix_pods_photos",
            "photos",
            postgresql_using="gin",
            postgresql_ops={"photos": "jsonb_path_ops"},
        ),
    )
    owner_column = "driver_id"

    stop_id: Mapped[UUID]
    driver_id: Mapped[UUID]
    # Copies, so that the record reads as it was signed.
    driver_name: Mapped[str]
    rego: Mapped[str | None]
    # A runsheets.schemas.StopDetails, and the runsheets.schemas.Load that was delivered.
    stop_details: Mapped[JsonObject] = mapped_column(deferred_group="content")
    load: Mapped[JsonObject] = mapped_column(deferred_group="content")
    signature: Mapped[JsonObject | None] = mapped_column(deferred_group="content")
    receiver_name: Mapped[str | None]
    unavailable_reason: Mapped[str | None]
    # Elements are uploads.schemas.PhotoReference, so that content_hash covers each photo's file.
    photos: Mapped[list[JsonObject]]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    captured_at: Mapped[datetime]
    flags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    received_at: Mapped[datetime]
    content_hash: Mapped[str]
    retain_until: Mapped[datetime]

    @property
    def photo_ids(self) -> list[UUID]:
        return [UUID(photo["id"]) for photo in self.photos]

    @property
    def photo_count(self) -> int:
        return len(self.photos)

    @property
    def signature_uri(self) -> str | None:
        return f"/pods/{self.id}/signature" if self.signature else None
