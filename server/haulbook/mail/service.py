from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func

from haulbook.core.context import Context, Transaction
from haulbook.core.scoping import select_visible
from haulbook.mail.models import MailKind, MailProblem, PendingMail
from haulbook.mail.schemas import MailStatus
from haulbook.users.models import User

# Mail that is not even attempted within this time shows that the worker is down or behind.
MAX_EXPECTED_WAIT = timedelta(minutes=2)


def queue_mail(
    transaction: Transaction,
    user: User,
    kind: MailKind,
    *,
    expires_at: datetime,
    code_seed: str | None = None,
    alert_id: UUID | None = None,
) -> None:
    transaction.session.add(
        PendingMail(
            operator_id=user.operator_id,
            user_id=user.id,
            kind=kind,
            code_seed=code_seed,
            alert_id=alert_id,
            created_at=transaction.now,
            next_attempt_at=transaction.now,
            expires_at=expires_at,
        )
    )


def cancel_mail(transaction: Transaction, user: User, kind: MailKind) -> None:
    transaction.session.execute(
        delete(PendingMail).where(
            PendingMail.operator_id == user.operator_id,
            PendingMail.user_id == user.id,
            PendingMail.kind == kind,
        )
    )


def group_pending_mail(context: Context, users: Sequence[User]) -> dict[UUID, list[PendingMail]]:
    """Return each user's undelivered mail by user id."""
    groups: dict[UUID, list[PendingMail]] = {user.id: [] for user in users}
    statement = select_visible(context, PendingMail).where(PendingMail.user_id.in_(groups))
    for mail in context.session.scalars(statement):
        groups[mail.user_id].append(mail)
    return groups


def get_mail_problem(pending_mail: Sequence[PendingMail], *, now: datetime) -> MailProblem | None:
    if any(mail.problem is MailProblem.ADDRESS_REFUSED for mail in pending_mail):
        return MailProblem.ADDRESS_REFUSED
    if any(mail.problem or mail.created_at <= now - MAX_EXPECTED_WAIT for mail in pending_mail):
        return MailProblem.DELAYED
    return None


def get_mail_status(context: Context) -> MailStatus:
    is_overdue = PendingMail.created_at <= context.now - MAX_EXPECTED_WAIT
    delayed_count, delayed_since = context.session.execute(
        select_visible(context, PendingMail)
        .where(
            (PendingMail.problem == MailProblem.DELAYED)
            | (PendingMail.problem.is_(None) & is_overdue)
        )
        .with_only_columns(func.count(), func.min(PendingMail.created_at))
    ).one()
    return MailStatus(delayed_count=delayed_count, delayed_since=delayed_since)
