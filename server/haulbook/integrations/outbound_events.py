from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.integrations.models import (
    EventType,
    Integration,
    IntegrationKind,
    OutboundEvent,
    Scope,
)

SCOPE_BY_EVENT_TYPE = {
    EventType.STOP_COMPLETED: Scope.OPERATIONS,
    EventType.DEFECT_UPDATED: Scope.MAINTENANCE,
    EventType.ODOMETER_UPDATED: Scope.MAINTENANCE,
}


def queue_outbound_event(context: Context, event_type: EventType, subject_id: UUID) -> None:
    """Store the event, in the current transaction, for each integration that should receive it."""
    statement = (
        select_operator_rows(context, Integration)
        .with_only_columns(Integration.id)
        .where(Integration.is_enabled, Integration.url.is_not(None))
        .where(Integration.scopes.contains([SCOPE_BY_EVENT_TYPE[event_type].value]))
    )
    if event_type is EventType.ODOMETER_UPDATED:
        statement = statement.where(Integration.kind != IntegrationKind.FLEETBASE)
    integration_ids = context.session.scalars(statement).all()
    context.session.add_all(
        OutboundEvent(
            operator_id=context.operator.id,
            integration_id=integration_id,
            type=event_type,
            subject_id=subject_id,
            created_at=context.now,
            next_attempt_at=context.now,
        )
        for integration_id in integration_ids
    )
