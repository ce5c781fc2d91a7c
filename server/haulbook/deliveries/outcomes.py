"""Every arrival, failure and delivery changes its stop through `record_stop_outcome`."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func

from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.events.service import queue_driver_change
from haulbook.integrations.models import EventType
from haulbook.integrations.outbound_events import queue_outbound_event
from haulbook.runsheets.models import Stop, StopStatus
from haulbook.runsheets.planning import queue_run_sheet_change
from haulbook.shifts.models import Shift


@dataclass(frozen=True)
class StopOutcome:
    status: StopStatus
    occurred_at: datetime
    failure_reason: str | None = None
    pod_id: UUID | None = None


def record_stop_outcome(context: Context, shift: Shift, stop: Stop, outcome: StopOutcome) -> None:
    """Apply `outcome` to the locked `stop`. The result is the same in any order of arrival."""
    occurred_at = outcome.occurred_at
    if outcome.status is StopStatus.ARRIVED:
        stop.arrived_at = min(occurred_at, stop.arrived_at or occurred_at)
    elif outcome.status is StopStatus.DELIVERED:
        stop.delivered_at = min(occurred_at, stop.delivered_at or occurred_at)
    elif stop.failed_at is None or stop.failed_at <= occurred_at:
        stop.failed_at = occurred_at
        stop.failure_reason = outcome.failure_reason
    stop.status = _compute_status(stop)

    # A removed stop that was completed regardless returns, last, so that managers see it.
    if stop.seq is None and stop.status.is_completed:
        stop.seq = _get_last_seq(context, shift) + 1
    if outcome.status.is_completed:
        queue_outbound_event(context, EventType.STOP_COMPLETED, stop.id)
    queue_run_sheet_change(context, shift)
    queue_driver_change(context, context.user.id, "runsheets")


def _compute_status(stop: Stop) -> StopStatus:
    if stop.delivered_at:
        return StopStatus.DELIVERED
    return StopStatus.FAILED if stop.failed_at else StopStatus.ARRIVED


def _get_last_seq(context: Context, shift: Shift) -> int:
    statement = select_operator_rows(context, Stop).where(Stop.run_sheet_id == shift.id)
    return context.session.scalar(statement.with_only_columns(func.max(Stop.seq))) or 0
