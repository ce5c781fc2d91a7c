import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from haulbook.core.backoff import compute_backoff
from haulbook.core.context import open_transaction
from haulbook.core.resources import Resources
from haulbook.events.service import queue_change
from haulbook.mail.alerts import delete_old_notifications, queue_alert_mail
from haulbook.mail.messages import build_message
from haulbook.mail.models import MailKind, MailProblem, PendingMail
from haulbook.mail.sender import MailDeliveryError, Message, RecipientRefusedError

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)
# Other workers skip claimed mail for this long, and retry it if its worker has died.
LEASE_DURATION = timedelta(minutes=5)


def send_pending_mail(resources: Resources) -> None:
    """Deliver each due e-mail at least once. No lock is held while the mail server answers."""
    with open_transaction(resources) as transaction:
        transaction.session.execute(
            delete(PendingMail).where(PendingMail.expires_at <= transaction.now)
        )
        delete_old_notifications(transaction)
    with open_transaction(resources) as transaction:
        queue_alert_mail(transaction)

    while claimed := _claim_next_mail(resources):
        mail_id, message = claimed
        problem = _attempt_delivery(resources, mail_id, message) if message else None
        _record_outcome(resources, mail_id, problem)
        if problem is MailProblem.DELAYED:
            # Waiting out a timeout for every e-mail would occupy the threads of the other jobs.
            return


def get_retry_delay(failure_count: int) -> timedelta:
    return compute_backoff(failure_count, first_delay=FIRST_RETRY_DELAY, max_delay=MAX_RETRY_DELAY)


def _claim_next_mail(resources: Resources) -> tuple[UUID, Message | None] | None:
    with open_transaction(resources) as transaction:
        mail = transaction.session.scalar(
            select(PendingMail)
            .where(PendingMail.next_attempt_at <= transaction.now)
            .order_by(PendingMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is None:
            return None
        mail.next_attempt_at = transaction.now + LEASE_DURATION
        return mail.id, build_message(transaction, mail)


def _attempt_delivery(resources: Resources, mail_id: UUID, message: Message) -> MailProblem | None:
    try:
        resources.mail_sender.send_message(message)
    except MailDeliveryError as error:
        logger.warning("Mail %s was not delivered: %s", mail_id, error)
        is_refused = isinstance(error, RecipientRefusedError)
        return MailProblem.ADDRESS_REFUSED if is_refused else MailProblem.DELAYED
    return None


def _record_outcome(resources: Resources, mail_id: UUID, problem: MailProblem | None) -> None:
    with open_transaction(resources) as transaction:
        mail = transaction.session.get(PendingMail, mail_id, with_for_update=True)
        if mail is None:
            return
        if mail.kind is MailKind.INVITATION or mail.problem is not problem:
            queue_change(transaction.bind_operator(mail.user.operator), "users")
        if problem is None:
            transaction.session.delete(mail)
            return
        mail.problem = problem
        mail.failure_count += 1
        mail.next_attempt_at = transaction.now + get_retry_delay(mail.failure_count)
