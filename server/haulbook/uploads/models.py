from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from haulbook.core.models import TenantModel, build_tenant_foreign_key


class PhotoSource(StrEnum):
    CAMERA = "camera"
    LIBRARY = "library"


class Photo(TenantModel):
    """A photo that a record declared. Its file arrives later."""

    __tablename__ = "photos"
    __table_args__ = (
        build_tenant_foreign_key("owner_id", "users"),
        Index("ix_photos_owner", "owner_id"),
        Index("ix_photos_declared", "operator_id", "declared_at"),
    )
    owner_column = "owner_id"

    owner_id: Mapped[UUID]
    sha256: Mapped[str]
    source: Mapped[PhotoSource]
    declared_at: Mapped[datetime]
    uploaded_at: Mapped[datetime | None]
    media_type: Mapped[str | None]

    @property
    def is_uploaded(self) -> bool:
        return self.uploaded_at is not None

    @property
    def uri(self) -> str:
        return f"/uploads/{self.id}"
