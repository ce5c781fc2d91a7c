from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import JsonObject, TenantModel, build_tenant_foreign_key
from haulbook.users.models import User


class AuditEntry(TenantModel):
    """A manager's or admin's change. Triggers make the table append-only."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        build_tenant_foreign_key("actor_id", "users"),
        Index("ix_audit_entries_newest", "operator_id", "occurred_at", "id"),
        Index("ix_audit_entries_subject", "operator_id", "subject_table", "occurred_at", "id"),
        Index("ix_audit_entries_retention", "operator_id", "retain_until"),
        Index("ix_audit_entries_actor", "actor_id", "occurred_at", "id"),
        Index("ix_audit_entries_actor_subject", "actor_id", "subject_table", "occurred_at", "id"),
    )
    owner_column = "actor_id"

    actor_id: Mapped[UUID | None] = mapped_column()
    action: Mapped[str]
    subject_table: Mapped[str]
    subject_id: Mapped[UUID]
    # How people knew the subject at the time, such as its rego.
    subject_label: Mapped[str | None]
    details: Mapped[JsonObject]
    occurred_at: Mapped[datetime]
    retain_until: Mapped[datetime]

    actor: Mapped[User | None] = relationship(foreign_keys=actor_id)
