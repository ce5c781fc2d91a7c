from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from psycopg.errors import UniqueViolation
from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from haulbook.audit.service import record_audit_entry
from haulbook.auth.codes import (
    ONE_TIME_PASSWORD_LIFETIME,
    derive_one_time_password,
    generate_seed,
    hash_one_time_password,
)
from haulbook.auth.service import cancel_password_reset, revoke_user_sign_ins
from haulbook.compliance.service import refresh_licence_alert
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.core.scoping import get_visible, select_operator_rows
from haulbook.events.service import queue_access_check, queue_change, queue_driver_change
from haulbook.mail.models import MailKind
from haulbook.mail.service import cancel_mail, queue_mail
from haulbook.operators.locks import lock_operator
from haulbook.readiness.count_cache import invalidate_period_counts
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.users.models import Role, User, UserStatus
from haulbook.users.schemas import UserCreate, UserUpdate


def create_user(context: Context, details: UserCreate) -> User:
    """Create a user who cannot sign in until `invite_user` is called."""
    user = User(**details.model_dump(), operator_id=context.operator.id, created_at=context.now)
    with _refuse_duplicate_email(context, details.email):
        context.session.add(user)
    record_audit_entry(context, "user.created", user, details={"role": details.role})
    _propagate_user_change(context, user)
    return user


def invite_user(context: Context, user: User) -> str:
    """Issue, e-mail and return a one-time password, which supersedes any earlier one."""
    seed = generate_seed()
    secret_key = context.resources.settings.secret_key
    password = derive_one_time_password(seed, secret_key)
    expires_at = context.now + ONE_TIME_PASSWORD_LIFETIME
    user.password_hash = hash_one_time_password(password, secret_key)
    user.one_time_password_expires_at = expires_at
    revoke_user_sign_ins(context, user)
    cancel_mail(context, user, MailKind.INVITATION)
    queue_mail(context, user, MailKind.INVITATION, expires_at=expires_at, code_seed=seed)
    return password


def resend_invitation(context: Context, user_id: UUID) -> User:
    user = _lock_user(context, user_id)
    if user.status is not UserStatus.INVITED:
        raise ConflictError("user_not_invited", f"status must be invited, got {user.status}")
    invite_user(context, user)
    record_audit_entry(context, "user.invitation_resent", user)
    queue_change(context, "users")
    return user


def update_user(context: Context, user_id: UUID, details: UserUpdate) -> User:
    user = _lock_user(context, user_id)
    changes = {field: value for field, value in details if getattr(user, field) != value}
    if not changes:
        return user
    with _refuse_duplicate_email(context, details.email):
        for field, value in changes.items():
            setattr(user, field, value)
    if "email" in changes:
        # Whoever reads the previous address must not be able to use what was sent there.
        cancel_password_reset(context, user)
        if user.status is UserStatus.INVITED:
            invite_user(context, user)
    if "base_time_zone" in changes:
        invalidate_period_counts(context)
    field_names = [to_camel(field) for field in changes]
    record_audit_entry(context, "user.updated", user, details={"fields": field_names})
    _propagate_user_change(context, user)
    return user


def change_role(context: Context, user_id: UUID, role: Role) -> User:
    user = _lock_user(context, user_id)
    if user.role is role:
        return user
    _require_another_admin(context, user)
    # Only the driver's screens can end the shift and its diary entry.
    if _has_active_shift(context, user):
        raise ConflictError("user_on_shift", f"User {user.id} has an active shift")
    details = {"fromRole": user.role, "toRole": role}
    record_audit_entry(context, "user.role_changed", user, details=details)
    user.role = role
    queue_access_check(context, user)
    _propagate_user_change(context, user)
    return user


def deactivate_user(context: Context, user_id: UUID) -> User:
    """The sign-ins are refused but kept, so that each phone is told why it was signed out."""
    user = _lock_user(context, user_id)
    if not user.active:
        return user
    _revoke_access(context, user)
    record_audit_entry(context, "user.deactivated", user)
    return user


def mark_user_deleted(context: Context, user_id: UUID) -> User:
    """Deactivate the user permanently, which queues the erasure of their personal data."""
    user = _lock_user(context, user_id)
    # Only the driver can record the end of the shift in their diary.
    if _has_active_shift(context, user):
        raise ConflictError("deletion_during_shift", f"User {user.id} has an active shift")
    _revoke_access(context, user)
    user.deleted_at = context.now
    record_audit_entry(context, "user.deleted", user)
    return user


def reactivate_user(context: Context, user_id: UUID) -> User:
    user = _lock_user(context, user_id)
    if user.active:
        return user
    user.active = True
    # A lost phone must not regain access with the sign-in that deactivation kept.
    revoke_user_sign_ins(context, user)
    if user.must_change_password:
        invite_user(context, user)
    record_audit_entry(context, "user.reactivated", user)
    _propagate_user_change(context, user)
    return user


def is_last_admin(context: Context, user: User) -> bool:
    """An invited admin is no replacement, because their invitation may never arrive."""
    if user.role is not Role.ADMIN or not user.active:
        return False
    other_admins = select_operator_rows(context, User).where(
        User.role == Role.ADMIN,
        User.active,
        User.one_time_password_expires_at.is_(None),
        User.id != user.id,
    )
    return not context.session.scalar(select(other_admins.exists()))


def _revoke_access(context: Context, user: User) -> None:
    _require_another_admin(context, user)
    user.active = False
    cancel_password_reset(context, user)
    cancel_mail(context, user, MailKind.INVITATION)
    queue_access_check(context, user)
    _propagate_user_change(context, user)


def _require_another_admin(context: Context, user: User) -> None:
    if is_last_admin(context, user):
        raise ConflictError("last_admin", f"User {user.id} is the last active admin")


def _has_active_shift(context: Context, user: User) -> bool:
    shifts = select_operator_rows(context, Shift).where(
        Shift.driver_id == user.id, Shift.status == ShiftStatus.ACTIVE
    )
    return bool(context.session.scalar(select(shifts.exists())))


def _lock_user(context: Context, user_id: UUID) -> User:
    """Lock the operator first, so that two admins cannot each remove the other."""
    lock_operator(context)
    user = get_visible(context, User, user_id)
    context.session.refresh(user, with_for_update={"key_share": True, "of": User})
    if user.deleted_at:
        raise ConflictError("user_deleted", f"User {user.id} is deleted and cannot be changed")
    return user


@contextmanager
def _refuse_duplicate_email(context: Context, email: str) -> Iterator[None]:
    try:
        with context.session.begin_nested():
            yield
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("email_taken", f"email {email} is in use") from error
        raise


def _propagate_user_change(context: Context, user: User) -> None:
    refresh_licence_alert(context, user)
    # The schedule lists active drivers, and marks the shifts of one who cannot drive.
    queue_change(context, "users", "drivers", "today", "shifts")
    queue_driver_change(context, user.id, "users")
