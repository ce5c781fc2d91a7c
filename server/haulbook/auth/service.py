import hmac
import secrets
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import Connection, any_, bindparam, delete, select
from sqlalchemy.orm import joinedload

from haulbook.auth.codes import ONE_TIME_PASSWORD_HASH_PREFIX, hash_one_time_password
from haulbook.auth.models import PasswordReset, SignIn
from haulbook.auth.passwords import hash_password, verify_password
from haulbook.auth.schemas import LoginRequest, PasswordChange
from haulbook.auth.tokens import decode_access_token, encode_access_token, hash_refresh_token
from haulbook.core.context import Transaction
from haulbook.core.errors import ForbiddenError, InvalidInputError, UnauthorizedError
from haulbook.events.service import queue_access_check, queue_change
from haulbook.mail.models import MailKind
from haulbook.mail.service import cancel_mail
from haulbook.users.models import Role, User

SIGN_IN_LIFETIME = timedelta(days=60)
# Only failures count, so that a depot behind one address can all sign in at once.
FAILURES_PER_ACCOUNT = RateLimitItemPerMinute(10, 15)
FAILURES_PER_ADDRESS = RateLimitItemPerMinute(100, 15)

# Built once, because every request runs one of them and building costs as much as running.
IS_UNEXPIRED = SignIn.expires_at > bindparam("now")
UNEXPIRED_SIGN_INS = (
    select(SignIn).where(IS_UNEXPIRED).options(joinedload(SignIn.user).joinedload(User.operator))
)
SIGN_IN_BY_ID = UNEXPIRED_SIGN_INS.where(SignIn.id == bindparam("id"))
SIGN_IN_BY_TOKEN_HASH = UNEXPIRED_SIGN_INS.where(SignIn.refresh_token_hash == bindparam("hash"))
USER_ACCESS_BY_SIGN_IN_IDS = (
    select(
        SignIn.id,
        User.id,
        User.operator_id,
        User.role,
        User.active,
        User.deleted_at,
        User.one_time_password_expires_at.is_not(None),
    )
    .join_from(SignIn, SignIn.user)
    .where(IS_UNEXPIRED, SignIn.id == any_(bindparam("ids")))
)


class UserAccess(NamedTuple):
    """The attributes of `User` that decide access."""

    id: UUID
    operator_id: UUID
    role: Role
    active: bool
    deleted_at: datetime | None
    must_change_password: bool


def verify_credentials(
    transaction: Transaction, credentials: LoginRequest, *, client_address: str
) -> User:
    limiter = transaction.resources.rate_limiter
    limiter.check_limit(FAILURES_PER_ACCOUNT, "login", credentials.email)
    limiter.check_limit(FAILURES_PER_ADDRESS, "login", client_address)

    user = transaction.session.scalar(select(User).where(User.email == credentials.email))
    is_correct = _is_password_correct(transaction, user, credentials.password)
    if user is None or not is_correct:
        limiter.record_attempt(FAILURES_PER_ACCOUNT, "login", credentials.email)
        limiter.record_attempt(FAILURES_PER_ADDRESS, "login", client_address)
        raise UnauthorizedError("wrong_credentials", "Wrong credentials")

    _require_active(user)
    expires_at = user.one_time_password_expires_at
    if expires_at and expires_at <= transaction.now:
        raise UnauthorizedError("one_time_password_expired", "The one-time password has expired")
    return user


def create_sign_in(transaction: Transaction, user: User) -> tuple[SignIn, str]:
    """Return the sign-in and its refresh token, of which only the hash is stored."""
    refresh_token = secrets.token_urlsafe(32)
    sign_in = SignIn(
        operator_id=user.operator_id,
        user=user,
        refresh_token_hash=hash_refresh_token(refresh_token),
        created_at=transaction.now,
        # A sign-in made with a one-time password must not outlive that password.
        expires_at=user.one_time_password_expires_at or transaction.now + SIGN_IN_LIFETIME,
    )
    transaction.session.add(sign_in)
    transaction.session.flush()
    return sign_in, refresh_token


def issue_access_token(transaction: Transaction, sign_in: SignIn) -> str:
    secret_key = transaction.resources.settings.secret_key
    return encode_access_token(sign_in.id, now=transaction.now, secret_key=secret_key)


def extend_sign_in(transaction: Transaction, refresh_token: str) -> SignIn:
    sign_in = _find_sign_in(transaction, refresh_token)
    if sign_in is None:
        raise UnauthorizedError("session_expired", "refreshToken is expired or revoked")
    _require_active(sign_in.user)
    if not sign_in.user.must_change_password:
        sign_in.expires_at = transaction.now + SIGN_IN_LIFETIME
    return sign_in


def revoke_sign_in(transaction: Transaction, refresh_token: str) -> None:
    sign_in = _find_sign_in(transaction, refresh_token)
    if sign_in:
        transaction.session.execute(delete(SignIn).where(SignIn.id == sign_in.id))
        queue_access_check(transaction, sign_in.user)


def revoke_user_sign_ins(
    transaction: Transaction, user: User, *, except_id: UUID | None = None
) -> None:
    transaction.session.execute(
        delete(SignIn).where(SignIn.user_id == user.id, SignIn.id.is_distinct_from(except_id))
    )
    queue_access_check(transaction, user)


def verify_current_password(transaction: Transaction, user: User, password: str) -> None:
    limiter = transaction.resources.rate_limiter
    limiter.check_limit(FAILURES_PER_ACCOUNT, "password", str(user.id))
    if not _is_password_correct(transaction, user, password):
        limiter.record_attempt(FAILURES_PER_ACCOUNT, "password", str(user.id))
        raise InvalidInputError("wrong_current_password", "currentPassword is incorrect")


def change_password(transaction: Transaction, sign_in: SignIn, change: PasswordChange) -> None:
    user = sign_in.user
    verify_current_password(transaction, user, change.current_password)
    if change.new_password == change.current_password:
        raise InvalidInputError("password_unchanged", "newPassword equals currentPassword")

    set_password(transaction, user, change.new_password)
    sign_in.expires_at = transaction.now + SIGN_IN_LIFETIME
    revoke_user_sign_ins(transaction, user, except_id=sign_in.id)


def set_password(transaction: Transaction, user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    user.one_time_password_expires_at = None
    transaction.session.flush()
    cancel_mail(transaction, user, MailKind.INVITATION)
    cancel_password_reset(transaction, user)
    queue_change(transaction.bind_user(user), "users")


def cancel_password_reset(transaction: Transaction, user: User) -> None:
    transaction.session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    cancel_mail(transaction, user, MailKind.PASSWORD_RESET)


def authenticate_token(transaction: Transaction, token: str) -> SignIn:
    secret_key = transaction.resources.settings.secret_key
    sign_in_id = decode_access_token(token, now=transaction.now, secret_key=secret_key)
    return get_valid_sign_in(transaction, sign_in_id)


def get_valid_sign_in(transaction: Transaction, sign_in_id: UUID) -> SignIn:
    sign_in = transaction.session.scalar(SIGN_IN_BY_ID, {"id": sign_in_id, "now": transaction.now})
    if sign_in is None:
        raise UnauthorizedError("token_invalid", "Access token was revoked")
    _require_active(sign_in.user)
    return sign_in


def load_user_access(
    connection: Connection, sign_in_ids: list[UUID], *, now: datetime
) -> dict[UUID, UserAccess]:
    """Return the user of each unexpired sign-in, without the cost of a session and ORM objects."""
    rows = connection.execute(USER_ACCESS_BY_SIGN_IN_IDS, {"ids": sign_in_ids, "now": now})
    return {row[0]: UserAccess._make(row[1:]) for row in rows}


def authorize_user_access(user: UserAccess | None, roles: frozenset[Role]) -> UserAccess:
    """Apply the checks of `authorize_request` to a result of `load_user_access`."""
    if user is None:
        raise UnauthorizedError("token_invalid", "Access token was revoked")
    _require_active(user)
    require_permanent_password(user)
    require_role(user, roles)
    return user


def require_permanent_password(user: User | UserAccess) -> None:
    if user.must_change_password:
        raise ForbiddenError("password_change_required", "Replace the one-time password first")


def require_role(user: User | UserAccess, roles: frozenset[Role]) -> None:
    if user.role not in roles:
        expected = " or ".join(sorted(roles))
        raise ForbiddenError("forbidden", f"role must be {expected}, got {user.role}")


def _is_password_correct(transaction: Transaction, user: User | None, password: str) -> bool:
    stored_hash = user.password_hash if user else None
    if stored_hash is None or not stored_hash.startswith(ONE_TIME_PASSWORD_HASH_PREFIX):
        return verify_password(password, stored_hash)
    # Takes as long as any other check, so that timing reveals no invitation.
    verify_password(password, None)
    secret_key = transaction.resources.settings.secret_key
    return hmac.compare_digest(stored_hash, hash_one_time_password(password, secret_key))


def _require_active(user: User | UserAccess) -> None:
    if user.deleted_at:
        raise UnauthorizedError("account_deleted", f"User {user.id} is deleted")
    if not user.active:
        raise ForbiddenError("account_disabled", "Account disabled – contact your operator")


def _find_sign_in(transaction: Transaction, refresh_token: str) -> SignIn | None:
    parameters = {"hash": hash_refresh_token(refresh_token), "now": transaction.now}
    return transaction.session.scalar(SIGN_IN_BY_TOKEN_HASH, parameters)
