from datetime import datetime
from typing import Literal
from uuid import UUID

from haulbook.alerts.models import (
    UNRESOLVED_ALERT_STATUSES,
    AlertKind,
    AlertSeverity,
    AlertStatus,
    AlertSubjectType,
)
from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import RequestSchema, Schema


class Alert(Schema):
    id: UUID
    kind: AlertKind
    condition: str
    subject_type: AlertSubjectType
    subject_id: UUID
    severity: AlertSeverity
    status: AlertStatus
    title: str
    message: str
    due_at: datetime | None
    raised_at: datetime
    acknowledged_at: datetime | None
    resolved_at: datetime | None
    inspection_id: UUID | None
    driver_id: UUID | None


class AlertPage(Page[Alert]):
    pass


class AlertQuery(PageQuery):
    severity: list[AlertSeverity] = []
    kind: list[AlertKind] = []
    status: list[AlertStatus] = list(UNRESOLVED_ALERT_STATUSES)


class AlertCounts(Schema):
    """Alerts that nobody has acknowledged, and how many of those are critical."""

    open: int
    critical: int


class AlertUpdate(RequestSchema):
    status: Literal["acknowledged", "resolved"]
