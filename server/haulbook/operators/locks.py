from sqlalchemy import select

from haulbook.core.context import Context
from haulbook.operators.models import Operator


def lock_operator(context: Context) -> None:
    """Serialise a change whose checks span many of the operator's rows."""
    context.session.execute(
        select(Operator.id)
        .where(Operator.id == context.operator.id)
        .with_for_update(key_share=True)
    )
