from dataclasses import replace

from sqlalchemy import select

from haulbook.audit.models import AuditEntry
from haulbook.auth.service import SIGN_IN_LIFETIME, require_role
from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.users.models import Role, User


def authorize_write(context: Context, roles: frozenset[Role]) -> Context:
    """Return the context in which to apply a write that only `roles` may make.

    A phone that was offline during a promotion still holds a driver's records. They are accepted
    for as long as its sign-in can last, with a driver's access and no more.
    """
    if context.user.role not in roles and Role.DRIVER in roles and _was_recently_driver(context):
        return replace(context, acting_role=Role.DRIVER)
    require_role(context.user, roles)
    return context


def _was_recently_driver(context: Context) -> bool:
    promotions = select_operator_rows(context, AuditEntry).where(
        AuditEntry.subject_table == User.__tablename__,
        AuditEntry.subject_id == context.user.id,
        AuditEntry.action == "user.role_changed",
        AuditEntry.details["fromRole"].as_string() == Role.DRIVER.value,
        AuditEntry.occurred_at >= context.now - SIGN_IN_LIFETIME,
    )
    return bool(context.session.scalar(select(promotions.exists())))
