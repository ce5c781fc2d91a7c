import logging
from uuid import UUID

from sqlalchemy import select

from haulbook.core.context import open_transaction
from haulbook.core.resources import Resources
from haulbook.erasure.service import erase_user
from haulbook.users.models import User

logger = logging.getLogger(__name__)


def erase_deleted_users(resources: Resources) -> None:
    is_pending = User.deleted_at.is_not(None) & User.erased_at.is_(None)
    with open_transaction(resources) as transaction:
        user_ids = transaction.session.scalars(select(User.id).where(is_pending)).all()
    for user_id in user_ids:
        try:
            _erase_deleted_user(resources, user_id)
        except Exception:
            logger.exception("Erasing user %s failed", user_id)


def _erase_deleted_user(resources: Resources, user_id: UUID) -> None:
    with open_transaction(resources) as transaction:
        user = transaction.session.get_one(User, user_id)
        erase_user(transaction.bind_operator(user.operator), user)
