import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, exists, select, update

from haulbook.core.backoff import compute_backoff
from haulbook.core.context import open_transaction
from haulbook.core.outbound import OutboundError
from haulbook.core.resources import Resources
from haulbook.integrations.connectors import CONNECTORS
from haulbook.integrations.endpoint import ClaimedEvent, Endpoint, call_integration
from haulbook.integrations.models import Integration, OutboundEvent
from haulbook.integrations.outbound_events import SCOPE_BY_EVENT_TYPE

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
EVENT_LIFETIME = timedelta(days=30)
# Other workers skip a claimed event for this long, and retry it if its worker has died.
LEASE_DURATION = timedelta(minutes=5)
MAX_EVENTS_PER_RUN = 100
# These are particular to one event. Any other failure would meet the rest too.
EVENT_ERROR_CODES = ("remote_refused", "order_not_dispatched", "photo_not_uploaded")


def deliver_outbound_events(resources: Resources) -> None:
    """Deliver each due event at least once."""
    with open_transaction(resources) as transaction:
        transaction.session.execute(
            delete(OutboundEvent).where(OutboundEvent.created_at < transaction.now - EVENT_LIFETIME)
        )
        has_due_event = exists().where(
            OutboundEvent.integration_id == Integration.id,
            OutboundEvent.next_attempt_at <= transaction.now,
        )
        rows = transaction.session.execute(
            select(Integration.operator_id, Integration.id).where(
                Integration.is_enabled, Integration.url.is_not(None), has_due_event
            )
        ).all()
    for operator_id, integration_id in rows:
        try:
            _deliver_due_events(resources, operator_id, integration_id)
        except Exception:
            logger.exception("Delivery failed for integration %s", integration_id)


def _deliver_due_events(resources: Resources, operator_id: UUID, integration_id: UUID) -> None:
    for _ in range(MAX_EVENTS_PER_RUN):
        event = _claim_next_event(resources, integration_id)
        if event is None:
            return
        failure = call_integration(
            resources,
            partial(_deliver_event, resources, event),
            operator_id=operator_id,
            integration_id=integration_id,
        )
        _record_outcome(resources, event.id, failure)
        if failure and failure.code not in EVENT_ERROR_CODES:
            return


def _deliver_event(resources: Resources, event: ClaimedEvent, endpoint: Endpoint) -> None:
    CONNECTORS[endpoint.kind].deliver_event(resources, endpoint, event)


def _claim_next_event(resources: Resources, integration_id: UUID) -> ClaimedEvent | None:
    with open_transaction(resources) as transaction:
        scopes = transaction.session.get_one(Integration, integration_id).scopes
        event_types = [each for each, scope in SCOPE_BY_EVENT_TYPE.items() if scope in scopes]
        event = transaction.session.scalar(
            select(OutboundEvent)
            .where(OutboundEvent.integration_id == integration_id)
            .where(OutboundEvent.type.in_(event_types))
            .where(OutboundEvent.next_attempt_at <= transaction.now)
            .order_by(OutboundEvent.next_attempt_at, OutboundEvent.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if event is None:
            return None
        event.next_attempt_at = transaction.now + LEASE_DURATION
        return ClaimedEvent(event.id, event.type, event.subject_id, event.created_at)


def _record_outcome(resources: Resources, event_id: UUID, failure: OutboundError | None) -> None:
    with open_transaction(resources) as transaction:
        event = transaction.session.get_one(OutboundEvent, event_id)
        if failure is None:
            transaction.session.delete(event)
            return
        event.failure_count += 1
        backoff = compute_backoff(
            event.failure_count, first_delay=FIRST_RETRY_DELAY, max_delay=MAX_RETRY_DELAY
        )
        event.next_attempt_at = transaction.now + max(backoff, failure.retry_after or timedelta())
        if failure.code not in EVENT_ERROR_CODES:
            transaction.session.execute(
                update(OutboundEvent)
                .where(OutboundEvent.integration_id == event.integration_id)
                .where(OutboundEvent.next_attempt_at < event.next_attempt_at)
                .values(next_attempt_at=event.next_attempt_at)
            )
