from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from haulbook.alerts.models import Alert, AlertKind, AlertSeverity, AlertStatus, AlertSubjectType
from haulbook.alerts.schemas import AlertCounts, AlertQuery
from haulbook.audit.service import record_audit_entry
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import get_visible, select_operator_rows, select_visible
from haulbook.events.service import queue_change, queue_driver_change


@dataclass(frozen=True)
class AlertCondition:
    """A type of problem. The domain that detects it declares it as a constant."""

    code: str
    kind: AlertKind
    subject_type: AlertSubjectType


def raise_alert(
    context: Context,
    condition: AlertCondition,
    subject_id: UUID,
    *,
    severity: AlertSeverity,
    title: str,
    message: str,
    fingerprint: str | None = None,
    due_at: datetime | None = None,
    inspection_id: UUID | None = None,
    driver_id: UUID | None = None,
    notify_driver: bool = False,
) -> Alert:
    """State that `condition` holds for `subject_id`. Safe to repeat on every write or scan.

    A repeat only updates the alert's details. An acknowledged or resolved alert opens again when
    `severity` rises or `fingerprint` (such as the stage of an expiry) changes.
    `notify_driver` also shows the alert to `driver_id`.
    """
    details = {
        "severity": severity,
        "title": title,
        "message": message,
        "fingerprint": fingerprint,
        "due_at": due_at,
        "inspection_id": inspection_id,
        "driver_id": driver_id,
        "notified_driver_id": driver_id if notify_driver else None,
    }
    # Scans repeat far more alerts than they raise, so the read comes first.
    alerts = _lock_current_alerts(context, condition, subject_id)
    if not alerts:
        if created := _insert_alert(context, condition, subject_id, details):
            _queue_alert_change(context, created)
            return created
        alerts = _lock_current_alerts(context, condition, subject_id)

    [alert] = alerts
    if severity.rank > alert.severity.rank or fingerprint != alert.fingerprint:
        alert.status = AlertStatus.OPEN
        alert.raised_at = context.now
        alert.acknowledged_at = alert.resolved_at = None
    for column, value in details.items():
        setattr(alert, column, value)
    if context.session.is_modified(alert):
        _queue_alert_change(context, alert)
    return alert


def resolve_alert(context: Context, condition: AlertCondition, subject_id: UUID) -> None:
    """State that `condition` does not hold for `subject_id`. A recurrence raises a new alert."""
    for alert in _lock_current_alerts(context, condition, subject_id):
        alert.condition_ended_at = context.now
        if alert.status is not AlertStatus.RESOLVED:
            alert.status = AlertStatus.RESOLVED
            alert.resolved_at = context.now
            _queue_alert_change(context, alert)


def change_alert_subject(
    context: Context, condition: AlertCondition, *, from_id: UUID, to_id: UUID
) -> None:
    """Make the current alert of subject `from_id` open `to_id` instead. Its status is kept."""
    for alert in _lock_current_alerts(context, condition, from_id):
        alert.subject_id = to_id
        _queue_alert_change(context, alert)
    context.session.flush()


def set_alert_status(context: Context, alert_id: UUID, status: AlertStatus) -> Alert:
    """Apply a manager's acknowledgement or resolution, which never changes the alert's subject."""
    alert = get_visible(context, Alert, alert_id)
    context.session.refresh(alert, with_for_update=True)
    if alert.status is status:
        return alert
    if alert.status is AlertStatus.RESOLVED:
        raise ConflictError("alert_resolved", f"Alert {alert_id} is already resolved")

    alert.status = status
    if status is AlertStatus.RESOLVED:
        alert.resolved_at = context.now
    else:
        alert.acknowledged_at = context.now
    record_audit_entry(context, f"alert.{status}", alert, details={"condition": alert.condition})
    _queue_alert_change(context, alert)
    return alert


def list_alerts(context: Context, query: AlertQuery) -> tuple[Sequence[Alert], str | None]:
    statement = select_visible(context, Alert).where(Alert.status.in_(query.status))
    if query.severity:
        statement = statement.where(Alert.severity.in_(query.severity))
    if query.kind:
        statement = statement.where(Alert.kind.in_(query.kind))
    sort_key = (Alert.is_critical, Alert.raised_at, Alert.id)
    return fetch_page(context.session, statement, query, sort_key=sort_key, descending=True)


def count_open_alerts(context: Context) -> AlertCounts:
    open_count, critical_count = context.session.execute(
        select_visible(context, Alert)
        .where(Alert.status == AlertStatus.OPEN)
        .with_only_columns(func.count(), func.count().filter(Alert.is_critical))
    ).one()
    return AlertCounts(open=open_count, critical=critical_count)


def _insert_alert(
    context: Context, condition: AlertCondition, subject_id: UUID, details: Mapping[str, object]
) -> Alert | None:
    """Return None when a concurrent transaction has inserted the same alert."""
    return context.session.scalar(
        insert(Alert)
        .values(
            **details,
            operator_id=context.operator.id,
            kind=condition.kind,
            condition=condition.code,
            subject_type=condition.subject_type,
            subject_id=subject_id,
            status=AlertStatus.OPEN,
            raised_at=context.now,
        )
        .on_conflict_do_nothing()
        .returning(Alert)
    )


def _lock_current_alerts(
    context: Context, condition: AlertCondition, subject_id: UUID
) -> Sequence[Alert]:
    return context.session.scalars(
        select_operator_rows(context, Alert)
        .where(
            Alert.subject_id == subject_id,
            Alert.condition == condition.code,
            Alert.condition_ended_at.is_(None),
        )
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()


def _queue_alert_change(context: Context, alert: Alert) -> None:
    queue_change(context, "alerts", "today")
    if alert.notified_driver_id:
        queue_driver_change(context, alert.notified_driver_id, "driverOverview")
