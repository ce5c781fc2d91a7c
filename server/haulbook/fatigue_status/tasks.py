import logging
from uuid import UUID

from sqlalchemy import select

from haulbook.core.context import open_operator_context, open_transaction
from haulbook.core.resources import Resources
from haulbook.core.scoping import select_operator_rows
from haulbook.fatigue_status.models import FatigueStatus
from haulbook.fatigue_status.service import evaluate_status

logger = logging.getLogger(__name__)


def scan_fatigue(resources: Resources) -> None:
    """Evaluate the drivers who are due, each in a transaction so that a failure stops no other."""
    with open_transaction(resources) as transaction:
        due_rows = transaction.session.execute(
            select(FatigueStatus.operator_id, FatigueStatus.driver_id)
            .where(FatigueStatus.next_evaluation_at <= transaction.now)
            .order_by(FatigueStatus.next_evaluation_at)
        ).all()
    for operator_id, driver_id in due_rows:
        try:
            _evaluate_if_due(resources, operator_id, driver_id)
        except Exception:
            logger.exception("Fatigue evaluation of driver %s failed", driver_id)


def _evaluate_if_due(resources: Resources, operator_id: UUID, driver_id: UUID) -> None:
    with open_operator_context(resources, operator_id) as context:
        # A locked row belongs to another scan, or to a diary write that leaves it due.
        status = context.session.scalar(
            select_operator_rows(context, FatigueStatus)
            .where(FatigueStatus.driver_id == driver_id)
            .where(FatigueStatus.next_evaluation_at <= context.now)
            .with_for_update(skip_locked=True)
        )
        if status:
            evaluate_status(context, status)
