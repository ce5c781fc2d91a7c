from haulbook.checklists.service import create_default_checklists
from haulbook.core.context import Transaction
from haulbook.operators.models import Operator
from haulbook.operators.schemas import OperatorCreate


def create_operator(transaction: Transaction, details: OperatorCreate) -> Operator:
    operator = Operator(**details.model_dump(), created_at=transaction.now)
    transaction.session.add(operator)
    transaction.session.flush()
    create_default_checklists(transaction.bind_operator(operator))
    return operator
