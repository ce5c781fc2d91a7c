from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import TenantModel, build_tenant_key
from haulbook.operators.models import Operator


class Role(StrEnum):
    DRIVER = "driver"
    MANAGER = "manager"
    ADMIN = "admin"


class UserStatus(StrEnum):
    ACTIVE = "active"
    INVITED = "invited"
    DEACTIVATED = "deactivated"
    DELETED = "deleted"


ALL_ROLES = frozenset(Role)
DRIVER_ROLES = frozenset({Role.DRIVER})
MANAGER_ROLES = frozenset({Role.MANAGER, Role.ADMIN})


class User(TenantModel):
    __tablename__ = "users"
    __table_args__ = (
        build_tenant_key(),
        CheckConstraint("email = lower(email)", name="email_is_lower_case"),
        CheckConstraint("deleted_at IS NULL OR NOT active", name="deleted_user_is_inactive"),
        Index(
            "ix_users_pending_erasure",
            "deleted_at",
            postgresql_where=text("deleted_at IS NOT NULL AND erased_at IS NULL"),
        ),
    )
    owner_column = "id"

    role: Mapped[Role]
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    phone: Mapped[str | None]
    licence_no: Mapped[str | None]
    licence_expiry: Mapped[date | None]
    base_time_zone: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str | None]
    # Set exactly while password_hash holds a one-time password.
    one_time_password_expires_at: Mapped[datetime | None]
    last_synced_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    # A user with deleted_at and no erased_at is queued for erasure.
    deleted_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    operator: Mapped[Operator] = relationship()

    @property
    def time_zone(self) -> str:
        """The zone that defines this user's calendar day."""
        return self.base_time_zone or self.operator.timezone

    @property
    def operator_name(self) -> str:
        return self.operator.name

    @property
    def office_phone(self) -> str | None:
        return self.operator.office_phone

    @property
    def must_change_password(self) -> bool:
        return self.one_time_password_expires_at is not None

    @property
    def status(self) -> UserStatus:
        if self.deleted_at:
            return UserStatus.DELETED
        if not self.active:
            return UserStatus.DEACTIVATED
        return UserStatus.INVITED if self.must_change_password else UserStatus.ACTIVE
