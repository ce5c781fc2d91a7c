from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import TenantModel, build_tenant_foreign_key
from haulbook.users.models import User


class AlertKind(StrEnum):
    FATIGUE = "fatigue"
    LICENCE = "licence"
    SERVICE = "service"
    DEFECT = "defect"
    REGO = "rego"
    SHIFT = "shift"
    SYNC = "sync"
    REPORT = "report"
    CAMERA = "camera"


class AlertSubjectType(StrEnum):
    DEFECT = "defect"
    VEHICLE = "vehicle"
    DRIVER = "driver"
    SHIFT = "shift"
    REJECTED_ITEM = "rejected_item"
    REPORT = "report"
    CAMERA_EVENT = "camera_event"


class AlertSeverity(StrEnum):
    INFO = "info"
    WARN = "warn"
    CRITICAL = "critical"

    @property
    def rank(self) -> int:
        return list(AlertSeverity).index(self)


class AlertStatus(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


UNRESOLVED_ALERT_STATUSES = (AlertStatus.OPEN, AlertStatus.ACKNOWLEDGED)


class Alert(TenantModel):
    __tablename__ = "alerts"
    __table_args__ = (
        build_tenant_foreign_key("driver_id", "users"),
        build_tenant_foreign_key("notified_driver_id", "users"),
        build_tenant_foreign_key("inspection_id", "inspections"),
        Index(
            "uq_alerts_current_condition",
            "operator_id",
            "subject_id",
            "condition",
            unique=True,
            postgresql_where=text("condition_ended_at IS NULL"),
        ),
        Index("ix_alerts_list", "operator_id", "status", "is_critical", "raised_at", "id"),
        Index("ix_alerts_notified_driver", "notified_driver_id", "status"),
        Index("ix_alerts_kind", "operator_id", "status", "kind", "is_critical", "raised_at", "id"),
        Index(
            "ix_alerts_severity",
            "operator_id",
            "status",
            "severity",
            "is_critical",
            "raised_at",
            "id",
        ),
        Index("ix_alerts_raised", "operator_id", "raised_at"),
        Index("ix_alerts_subject", "subject_id"),
        Index("ix_alerts_inspection", "inspection_id"),
    )
    owner_column = "notified_driver_id"

    kind: Mapped[AlertKind]
    condition: Mapped[str]
    subject_type: Mapped[AlertSubjectType]
    subject_id: Mapped[UUID]
    severity: Mapped[AlertSeverity]
    is_critical: Mapped[bool] = mapped_column(Computed("severity = 'critical'", persisted=True))
    status: Mapped[AlertStatus]
    title: Mapped[str]
    message: Mapped[str]
    fingerprint: Mapped[str | None]
    due_at: Mapped[datetime | None]
    inspection_id: Mapped[UUID | None]
    driver_id: Mapped[UUID | None] = mapped_column()
    notified_driver_id: Mapped[UUID | None]
    raised_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    # Stays null when a manager resolves the alert, so that the same condition cannot raise another.
    condition_ended_at: Mapped[datetime | None]

    driver: Mapped[User | None] = relationship(foreign_keys=driver_id, viewonly=True)
