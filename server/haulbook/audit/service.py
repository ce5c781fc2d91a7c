from pydantic_core import to_jsonable_python

from haulbook.audit.labels import get_subject_label
from haulbook.audit.models import AuditEntry
from haulbook.core.context import Context
from haulbook.core.models import RECORD_RETENTION, JsonObject, Model
from haulbook.events.service import queue_change


def record_audit_entry(
    context: Context, action: str, subject: Model, *, details: JsonObject | None = None
) -> None:
    """Append `action` ("noun.past_tense") on the flushed row `subject`.

    Entries cannot be erased, so `details` must hold no credentials or contact details.
    The app shows a pair of keys such as `fromRole` and `toRole` as one change.
    """
    context.session.add(
        AuditEntry(
            operator_id=context.operator.id,
            actor_id=context.actor.id if context.actor else None,
            action=action,
            subject_table=subject.__tablename__,
            subject_id=subject.id,
            subject_label=get_subject_label(context, subject),
            details=to_jsonable_python(details or {}),
            occurred_at=context.now,
            retain_until=context.now + RECORD_RETENTION,
        )
    )
    queue_change(context, "audit")
