from datetime import timedelta

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from haulbook.audit.service import record_audit_entry
from haulbook.auth.passwords import generate_one_time_password, hash_password
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.events.service import queue_change
from haulbook.users.models import User
from haulbook.users.schemas import UserCreate

ONE_TIME_PASSWORD_LIFETIME = timedelta(days=7)


def create_user(context: Context, details: UserCreate) -> User:
    """Create a user who cannot sign in until `issue_one_time_password` is called."""
    user = User(**details.model_dump(), operator_id=context.operator.id, created_at=context.now)
    try:
        with context.session.begin_nested():
            context.session.add(user)
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("email_taken", f"email {details.email} is in use") from error
        raise
    record_audit_entry(context, "user.created", user, details={"role": details.role})
    queue_change(context, "users")
    return user


def issue_one_time_password(context: Context, user: User) -> str:
    password = generate_one_time_password()
    user.password_hash = hash_password(password)
    user.one_time_password_expires_at = context.now + ONE_TIME_PASSWORD_LIFETIME
    return password
