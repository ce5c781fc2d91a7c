from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import TenantModel, build_tenant_foreign_key
from haulbook.users.models import User


class SignIn(TenantModel):
    """One signed-in phone. Deleting the row revokes its refresh token and access tokens."""

    __tablename__ = "sign_ins"
    __table_args__ = (
        build_tenant_foreign_key("user_id", "users"),
        Index("ix_sign_ins_user", "user_id"),
        Index("ix_sign_ins_expiry", "expires_at"),
    )
    owner_column = "user_id"

    user_id: Mapped[UUID] = mapped_column()
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(foreign_keys=user_id)


class PasswordReset(TenantModel):
    """A user's latest e-mailed reset code. Their password stays valid until it is used."""

    __tablename__ = "password_resets"
    __table_args__ = (build_tenant_foreign_key("user_id", "users"),)
    owner_column = "user_id"

    user_id: Mapped[UUID] = mapped_column(unique=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
