from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from haulbook.core.models import TenantModel


class ExportStatus(StrEnum):
    QUEUED = "queued"
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"
    EXPIRED = "expired"


PENDING_STATUSES = (ExportStatus.QUEUED, ExportStatus.BUILDING)


class EvidenceExport(TenantModel):
    """A request for a ZIP of the records in a date range, and the state of its build."""

    __tablename__ = "evidence_exports"
    __table_args__ = (
        CheckConstraint("from_day <= to_day", name="range_is_ordered"),
        Index("ix_evidence_exports_newest", "operator_id", "requested_at", "id"),
        Index("ix_evidence_exports_status", "status", "expires_at"),
    )

    from_day: Mapped[date]
    # Inclusive.
    to_day: Mapped[date]
    requested_by_name: Mapped[str]
    requested_at: Mapped[datetime]
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    progress_percent: Mapped[int] = mapped_column(default=0)

    # Set when the build succeeds.
    record_count: Mapped[int | None]
    pending_photo_count: Mapped[int | None]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    expires_at: Mapped[datetime | None]

    @property
    def storage_key(self) -> str:
        # Each attempt has its own file, so a superseded build cannot overwrite its successor's.
        return f"{self.operator_id}/exports/{self.id}-{self.attempt_count}.zip"

    @property
    def file_name(self) -> str:
        return f"haulbook-evidence-{self.from_day}-to-{self.to_day}.zip"
