from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from haulbook.auth.service import authenticate_token, get_valid_sign_in, require_permanent_password
from haulbook.core.context import open_transaction
from haulbook.core.errors import UnauthorizedError
from haulbook.core.resources import Resources
from haulbook.users.models import Role

# A user's id, or a whole group.
Audience = UUID | Literal["managers", "drivers"]


@dataclass(frozen=True)
class Subscriber:
    """A socket's identity, copied so that the socket holds no database session."""

    sign_in_id: UUID
    operator_id: UUID
    user_id: UUID
    role: Role

    @property
    def audiences(self) -> list[Audience]:
        return [self.user_id, "drivers" if self.role is Role.DRIVER else "managers"]


def authenticate_subscriber(resources: Resources, token: str) -> Subscriber:
    with open_transaction(resources) as transaction:
        sign_in = authenticate_token(transaction, token)
        require_permanent_password(sign_in.user)
        return Subscriber(sign_in.id, sign_in.operator_id, sign_in.user_id, sign_in.user.role)


def check_subscriber_access(resources: Resources, subscriber: Subscriber) -> None:
    with open_transaction(resources) as transaction:
        role = get_valid_sign_in(transaction, subscriber.sign_in_id).user.role
    if role is not subscriber.role:
        raise UnauthorizedError("token_invalid", f"role changed from {subscriber.role} to {role}")
