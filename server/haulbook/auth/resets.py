"""Forgotten passwords. No result or rate limit here depends on whether an account exists."""

import hmac

from limits import RateLimitItemPerHour
from sqlalchemy import select

from haulbook.auth import codes
from haulbook.auth.models import PasswordReset
from haulbook.auth.schemas import PasswordResetConfirmation
from haulbook.auth.service import (
    FAILURES_PER_ADDRESS,
    cancel_password_reset,
    revoke_user_sign_ins,
    set_password,
)
from haulbook.core.context import Transaction
from haulbook.mail.models import MailKind
from haulbook.mail.service import queue_mail
from haulbook.users.models import User

MAX_FAILURES_PER_CODE = 5
REQUESTS_PER_ACCOUNT = RateLimitItemPerHour(5)
REQUESTS_PER_ADDRESS = RateLimitItemPerHour(50)


def request_reset(transaction: Transaction, email: str, *, client_address: str) -> None:
    """E-mail a code that replaces any earlier one, if `email` belongs to an active user."""
    limiter = transaction.resources.rate_limiter
    limiter.check_limit(REQUESTS_PER_ACCOUNT, "reset-request", email)
    limiter.check_limit(REQUESTS_PER_ADDRESS, "reset-request", client_address)
    limiter.record_attempt(REQUESTS_PER_ACCOUNT, "reset-request", email)
    limiter.record_attempt(REQUESTS_PER_ADDRESS, "reset-request", client_address)

    user = _lock_active_user(transaction, email)
    if user is None:
        return
    cancel_password_reset(transaction, user)
    secret_key = transaction.resources.settings.secret_key
    seed = codes.generate_seed()
    expires_at = transaction.now + codes.RESET_CODE_LIFETIME
    transaction.session.add(
        PasswordReset(
            operator_id=user.operator_id,
            user_id=user.id,
            code_hash=codes.hash_reset_code(codes.derive_reset_code(seed, secret_key), secret_key),
            expires_at=expires_at,
        )
    )
    queue_mail(transaction, user, MailKind.PASSWORD_RESET, expires_at=expires_at, code_seed=seed)


def redeem_reset_code(
    transaction: Transaction, confirmation: PasswordResetConfirmation, *, client_address: str
) -> User | None:
    """Set the new password and end every sign-in, or count a failure and return None."""
    limiter = transaction.resources.rate_limiter
    limiter.check_limit(FAILURES_PER_ADDRESS, "reset-code", client_address)

    user = _lock_active_user(transaction, confirmation.email)
    if user is None or not _verify_code(transaction, user, confirmation.code):
        limiter.record_attempt(FAILURES_PER_ADDRESS, "reset-code", client_address)
        return None
    set_password(transaction, user, confirmation.new_password)
    revoke_user_sign_ins(transaction, user)
    return user


def _lock_active_user(transaction: Transaction, email: str) -> User | None:
    """The lock makes parallel guesses count one by one."""
    return transaction.session.scalar(
        select(User).where(User.email == email, User.active).with_for_update(key_share=True)
    )


def _verify_code(transaction: Transaction, user: User, code: str) -> bool:
    reset = transaction.session.scalar(
        select(PasswordReset).where(
            PasswordReset.user_id == user.id,
            PasswordReset.expires_at > transaction.now,
            PasswordReset.failure_count < MAX_FAILURES_PER_CODE,
        )
    )
    if reset is None:
        return False
    code_hash = codes.hash_reset_code(code, transaction.resources.settings.secret_key)
    is_correct = hmac.compare_digest(code_hash, reset.code_hash)
    if not is_correct:
        reset.failure_count += 1
    return is_correct
