import logging
from uuid import UUID

from sqlalchemy import select

from haulbook.core.context import open_operator_context, open_transaction
from haulbook.core.resources import Resources
from haulbook.operators.models import Operator
from haulbook.retention.rules import RETENTION_RULES, RetentionRule
from haulbook.retention.service import delete_expired_batch

logger = logging.getLogger(__name__)

BATCH_SIZE = 500


def delete_expired_records(resources: Resources, *, batch_size: int = BATCH_SIZE) -> None:
    """Apply every retention rule, with one transaction per batch."""
    with open_transaction(resources) as transaction:
        operator_ids = transaction.session.scalars(select(Operator.id)).all()
    for operator_id in operator_ids:
        for rule in RETENTION_RULES:
            try:
                _apply_rule(resources, operator_id, rule, batch_size=batch_size)
            except Exception:
                table_name = rule.model.__tablename__
                logger.exception("Deleting from %s for operator %s failed", table_name, operator_id)


def _apply_rule(
    resources: Resources, operator_id: UUID, rule: RetentionRule, *, batch_size: int
) -> None:
    row_count = batch_size
    while row_count == batch_size:
        with open_operator_context(resources, operator_id) as context:
            row_count = delete_expired_batch(context, rule, batch_size=batch_size)
