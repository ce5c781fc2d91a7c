import logging
from collections.abc import Callable

from sqlalchemy import select

from haulbook.core.context import Context, open_operator_context, open_transaction
from haulbook.core.resources import Resources
from haulbook.operators.models import Operator

logger = logging.getLogger(__name__)


def run_for_each_operator(resources: Resources, step: Callable[[Context], None]) -> None:
    """Run `step` in one transaction per operator, so that a failure for one stops no other."""
    with open_transaction(resources) as transaction:
        operator_ids = transaction.session.scalars(select(Operator.id)).all()
    for operator_id in operator_ids:
        try:
            with open_operator_context(resources, operator_id) as context:
                step(context)
        except Exception:
            logger.exception("%s failed for operator %s", step.__name__, operator_id)
