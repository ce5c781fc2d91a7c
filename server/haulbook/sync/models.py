from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import TenantModel, build_tenant_foreign_key
from haulbook.users.models import User


class Receipt(TenantModel):
    """Proof that a write was applied, which makes its repetition harmless."""

    __tablename__ = "receipts"
    __table_args__ = (
        build_tenant_foreign_key("user_id", "users"),
        UniqueConstraint("user_id", "item_id"),
        Index("ix_receipts_applied", "operator_id", "applied_at"),
    )
    owner_column = "user_id"

    user_id: Mapped[UUID]
    item_id: Mapped[UUID]
    content_hash: Mapped[str]
    result_id: Mapped[UUID]
    applied_at: Mapped[datetime]


class RejectedItem(TenantModel):
    """The latest copy of a refused item, so that a legal record is never only on a phone."""

    __tablename__ = "rejected_items"
    __table_args__ = (
        build_tenant_foreign_key("driver_id", "users"),
        UniqueConstraint("driver_id", "item_id"),
    )
    owner_column = "driver_id"

    driver_id: Mapped[UUID] = mapped_column()
    item_id: Mapped[UUID]
    table: Mapped[str] = mapped_column("table_name")
    payload: Mapped[object] = mapped_column(JSONB)
    status: Mapped[int]
    code: Mapped[str]
    detail: Mapped[str]
    rejected_at: Mapped[datetime]
    applied_at: Mapped[datetime | None]

    driver: Mapped[User] = relationship(foreign_keys=driver_id)
