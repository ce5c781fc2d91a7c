from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from haulbook.audit.models import AuditEntry
from haulbook.audit.schemas import AuditQuery
from haulbook.core.context import Context
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import select_visible
from haulbook.users.models import User


def list_audit_entries(
    context: Context, query: AuditQuery
) -> tuple[Sequence[AuditEntry], str | None]:
    statement = select_visible(context, AuditEntry).options(selectinload(AuditEntry.actor))
    if query.subject_table:
        statement = statement.where(AuditEntry.subject_table == query.subject_table)
    if query.actor_id:
        statement = statement.where(AuditEntry.actor_id == query.actor_id)
    sort_key = (AuditEntry.occurred_at, AuditEntry.id)
    return fetch_page(context.session, statement, query, sort_key=sort_key, descending=True)


def list_audit_actors(context: Context) -> Sequence[User]:
    """Return everyone with an entry, whatever their current role or status."""
    # Unlike EXISTS, LIMIT 1 stops the planner from hashing the whole log.
    first_entry_time = (
        select(AuditEntry.occurred_at)
        .where(AuditEntry.actor_id == User.id)
        .order_by(AuditEntry.occurred_at)
        .limit(1)
        .scalar_subquery()
    )
    return context.session.scalars(
        select_visible(context, User).where(first_entry_time.is_not(None)).order_by(User.name)
    ).all()
