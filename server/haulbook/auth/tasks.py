from sqlalchemy import delete

from haulbook.auth.models import SignIn
from haulbook.core.context import open_transaction
from haulbook.core.resources import Resources


def delete_expired_sign_ins(resources: Resources) -> None:
    with open_transaction(resources) as transaction:
        transaction.session.execute(delete(SignIn).where(SignIn.expires_at <= transaction.now))
