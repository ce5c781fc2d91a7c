import logging

from sqlalchemy import select

from haulbook.core.context import open_operator_context, open_transaction
from haulbook.core.resources import Resources
from haulbook.defects.models import Defect
from haulbook.defects.sign_off import expire_deferrals

logger = logging.getLogger(__name__)


def reopen_overdue_deferrals(resources: Resources) -> None:
    with open_transaction(resources) as transaction:
        operator_ids = transaction.session.scalars(
            select(Defect.operator_id).where(Defect.deferred_until.is_not(None)).distinct()
        ).all()
    for operator_id in operator_ids:
        try:
            with open_operator_context(resources, operator_id) as context:
                expire_deferrals(context)
        except Exception:
            logger.exception("Reopening overdue deferrals failed for operator %s", operator_id)
