import logging
from datetime import datetime, timedelta

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError

from haulbook.core.context import Context
from haulbook.events.service import queue_change
from haulbook.fatigue_status.alerts import refresh_breach_alerts, refresh_state_alerts
from haulbook.fatigue_status.assessment import (
    assess_entries,
    has_active_shift,
    list_fatigue_entries,
)
from haulbook.fatigue_status.breaches import get_history_start, store_breaches
from haulbook.fatigue_status.models import FatigueStatus
from haulbook.fatigue_status.schemas import FatigueState
from haulbook.users.models import Role, User

logger = logging.getLogger(__name__)

# The first part of an offline backlog ends in an open entry, which looks like hours of unbroken
# work. A change older than LATE_CHANGE_AGE therefore waits BACKLOG_DELAY for the remainder.
LATE_CHANGE_AGE = timedelta(minutes=1)
BACKLOG_DELAY = timedelta(seconds=10)


def refresh_driver_fatigue(context: Context, driver: User, *, changed_from: datetime) -> None:
    """Have `scan_fatigue` evaluate `driver`'s diary from `changed_from`. Never fails the write."""
    # context.now is fixed for a whole batch, which can take longer than BACKLOG_DELAY.
    is_late = context.now - changed_from > LATE_CHANGE_AGE
    due_at = context.resources.clock() + BACKLOG_DELAY if is_late else context.now
    statement = (
        insert(FatigueStatus)
        .values(
            operator_id=context.operator.id,
            driver_id=driver.id,
            evaluated_until=changed_from,
            next_evaluation_at=due_at,
        )
        .on_conflict_do_update(
            index_elements=[FatigueStatus.driver_id],
            set_={
                "evaluated_until": func.least(FatigueStatus.evaluated_until, changed_from),
                "next_evaluation_at": due_at,
            },
        )
    )
    # begin_nested flushes the caller's rows, and an error in those is the caller's to handle.
    savepoint = context.session.begin_nested()
    try:
        with savepoint:
            context.session.execute(statement)
    except SQLAlchemyError:
        logger.exception("Scheduling the fatigue evaluation of driver %s failed", driver.id)


def evaluate_status(context: Context, status: FatigueStatus) -> None:
    """Bring the locked `status`, and its driver's breaches and alerts, up to `context.now`."""
    driver = context.session.get_one(User, status.driver_id)
    changed_from = min(status.evaluated_until, context.now)
    entries = list_fatigue_entries(context, driver, since=get_history_start(changed_from))
    changes = store_breaches(context, driver, entries, changed_from=changed_from)
    refresh_breach_alerts(context, driver, changes)

    is_on_shift = has_active_shift(context, driver)
    assessment = assess_entries(
        entries, now=context.now, time_zone=driver.time_zone, is_on_shift=is_on_shift
    )
    # A deactivated or promoted driver cannot end an open entry, so it would raise alerts for ever.
    is_monitored = assessment is not None and driver.active and driver.role is Role.DRIVER
    refresh_state_alerts(context, driver, assessment.state if assessment and is_monitored else None)

    if assessment:
        for field in FatigueState.model_fields:
            setattr(status, field, getattr(assessment.state, field))
    else:
        status.activity = None
    status.evaluated_until = context.now
    status.next_evaluation_at = (
        assessment.next_evaluation_at if assessment and is_monitored else None
    )
    queue_change(context, "fatigue")
