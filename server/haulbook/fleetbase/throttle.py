from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from haulbook.core.context import Transaction, open_transaction
from haulbook.core.outbound import OutboundError
from haulbook.core.resources import Resources
from haulbook.fleetbase.models import Throttle
from haulbook.integrations.endpoint import Endpoint

WINDOW_DURATION = timedelta(minutes=1)
# Half of Fleetbase's 120 a minute, since one of its windows can overlap two of these.
MAX_REQUESTS_PER_WINDOW = 60


def count_request(resources: Resources, endpoint: Endpoint) -> None:
    """Count one request, or raise if the current window allows no more."""
    with open_transaction(resources) as transaction:
        throttle = _lock_throttle(transaction, endpoint)
        if throttle.window_ends_at <= transaction.now:
            throttle.window_ends_at = transaction.now + WINDOW_DURATION
            throttle.request_count = 0
        if throttle.request_count >= MAX_REQUESTS_PER_WINDOW:
            delay = throttle.window_ends_at - transaction.now
            detail = f"Requests are paused for {delay.total_seconds():.0f} s by the rate limit"
            raise OutboundError("remote_rate_limited", detail, retry_after=delay)
        throttle.request_count += 1


def pause_requests(resources: Resources, endpoint: Endpoint, delay: timedelta | None) -> None:
    with open_transaction(resources) as transaction:
        throttle = _lock_throttle(transaction, endpoint)
        throttle.window_ends_at = transaction.now + (delay or WINDOW_DURATION)
        throttle.request_count = MAX_REQUESTS_PER_WINDOW


def _lock_throttle(transaction: Transaction, endpoint: Endpoint) -> Throttle:
    statement = insert(Throttle).values(
        id=endpoint.integration_id,
        operator_id=endpoint.operator_id,
        window_ends_at=transaction.now,
        request_count=0,
    )
    transaction.session.execute(statement.on_conflict_do_nothing())
    return transaction.session.get_one(Throttle, endpoint.integration_id, with_for_update=True)
