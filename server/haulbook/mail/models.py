from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import TenantModel, build_tenant_foreign_key
from haulbook.users.models import User


class MailKind(StrEnum):
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"
    CRITICAL_ALERT = "critical_alert"


class MailProblem(StrEnum):
    DELAYED = "delayed"
    ADDRESS_REFUSED = "address_refused"


class PendingMail(TenantModel):
    """An undelivered e-mail, worded at each attempt and deleted once sent, expired or cancelled."""

    __tablename__ = "pending_mail"
    __table_args__ = (
        build_tenant_foreign_key("user_id", "users"),
        Index("ix_pending_mail_due", "next_attempt_at"),
        Index("ix_pending_mail_user", "operator_id", "user_id"),
    )
    owner_column = "user_id"

    user_id: Mapped[UUID] = mapped_column()
    kind: Mapped[MailKind]
    # See haulbook.auth.codes.
    code_seed: Mapped[str | None]
    alert_id: Mapped[UUID | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    problem: Mapped[MailProblem | None]
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(foreign_keys=user_id)


class AlertNotification(TenantModel):
    """Records that mail was queued for one raise or escalation of an alert."""

    __tablename__ = "alert_notifications"
    __table_args__ = (UniqueConstraint("alert_id", "raised_at"),)

    alert_id: Mapped[UUID]
    raised_at: Mapped[datetime]
