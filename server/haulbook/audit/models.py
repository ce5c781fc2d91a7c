from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from haulbook.core.models import JsonObject, TenantModel, build_tenant_foreign_key


class AuditEntry(TenantModel):
    """A manager's or admin's change. Triggers make the table append-only."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        build_tenant_foreign_key("actor_id", "users"),
        Index("ix_audit_entries_newest", "operator_id", "occurred_at", "id"),
    )
    owner_column = "actor_id"

    actor_id: Mapped[UUID | None]
    action: Mapped[str]
    subject_table: Mapped[str]
    subject_id: Mapped[UUID]
    details: Mapped[JsonObject]
    occurred_at: Mapped[datetime]
    retain_until: Mapped[datetime]
