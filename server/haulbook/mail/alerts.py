"""Queues an e-mail to an operator's managers for each raise or escalation of a critical alert."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from haulbook.alerts.models import UNRESOLVED_ALERT_STATUSES, Alert
from haulbook.core.context import Transaction
from haulbook.mail.models import AlertNotification, MailKind
from haulbook.mail.service import queue_mail
from haulbook.operators.models import Operator
from haulbook.users.models import MANAGER_ROLES, User

# Covers a worker outage, and keeps a first run from e-mailing the whole history.
MAX_ALERT_AGE = timedelta(hours=24)
ALERT_MAIL_LIFETIME = timedelta(days=3)


def queue_alert_mail(transaction: Transaction) -> None:
    alert_ids_by_operator = claim_critical_alerts(transaction)
    # An invited user's address is unconfirmed until they have replaced the one-time password.
    recipients = transaction.session.scalars(
        select(User).where(
            User.operator_id.in_(alert_ids_by_operator),
            User.role.in_(MANAGER_ROLES),
            User.active,
            User.one_time_password_expires_at.is_(None),
        )
    ).all()
    expires_at = transaction.now + ALERT_MAIL_LIFETIME
    for user in recipients:
        for alert_id in alert_ids_by_operator[user.operator_id]:
            queue_mail(
                transaction, user, MailKind.CRITICAL_ALERT, expires_at=expires_at, alert_id=alert_id
            )


def claim_critical_alerts(transaction: Transaction) -> dict[UUID, list[UUID]]:
    """Mark the new critical alerts as notified, and return their ids by operator id."""
    new_alerts = (
        select(func.gen_random_uuid(), Alert.operator_id, Alert.id, Alert.raised_at)
        # The join lets PostgreSQL use ix_alerts_list, which starts with operator_id.
        .join(Operator, Operator.id == Alert.operator_id)
        .where(
            Alert.status.in_(UNRESOLVED_ALERT_STATUSES),
            Alert.is_critical,
            Alert.raised_at > transaction.now - MAX_ALERT_AGE,
            ~exists().where(
                AlertNotification.alert_id == Alert.id,
                AlertNotification.raised_at == Alert.raised_at,
            ),
        )
        # Two workers that inserted in different orders could deadlock.
        .order_by(Alert.id)
    )
    claimed_rows = transaction.session.execute(
        insert(AlertNotification)
        .from_select(["id", "operator_id", "alert_id", "raised_at"], new_alerts)
        .on_conflict_do_nothing()
        .returning(AlertNotification.operator_id, AlertNotification.alert_id)
    )
    alert_ids_by_operator = defaultdict(list)
    for operator_id, alert_id in claimed_rows:
        alert_ids_by_operator[operator_id].append(alert_id)
    return alert_ids_by_operator


def delete_old_notifications(transaction: Transaction) -> None:
    # The margin covers workers whose clocks differ.
    cutoff = transaction.now - 2 * MAX_ALERT_AGE
    transaction.session.execute(
        delete(AlertNotification).where(AlertNotification.raised_at < cutoff)
    )
