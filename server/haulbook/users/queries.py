from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func

from haulbook.core.context import Context
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import select_visible
from haulbook.mail.models import MailKind, PendingMail
from haulbook.mail.service import get_mail_problem, group_pending_mail
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.queries import select_shifts
from haulbook.users.models import User, UserStatus
from haulbook.users.responses import (
    Invitation,
    InvitationStatus,
    UserDetail,
    UserPage,
    UserShift,
    UserSummary,
)
from haulbook.users.schemas import UserQuery
from haulbook.users.service import is_last_admin

MAX_LISTED_SHIFTS = 3
STATUS_FILTERS = {
    UserStatus.ACTIVE: User.active & User.one_time_password_expires_at.is_(None),
    UserStatus.INVITED: User.active & User.one_time_password_expires_at.is_not(None),
    UserStatus.DEACTIVATED: ~User.active & User.deleted_at.is_(None),
    UserStatus.DELETED: User.deleted_at.is_not(None),
}


def list_users(context: Context, query: UserQuery) -> UserPage:
    statement = select_visible(context, User)
    if query.search:
        description = func.concat_ws(" ", User.name, User.email)
        statement = statement.where(description.icontains(query.search, autoescape=True))
    if query.role:
        statement = statement.where(User.role.in_(query.role))
    if query.status:
        statement = statement.where(STATUS_FILTERS[query.status])
    users, cursor = fetch_page(context.session, statement, query, sort_key=[User.name, User.id])
    return UserPage(items=_build_summaries(context, users), next_cursor=cursor)


def build_user_detail(context: Context, user: User) -> UserDetail:
    [summary] = _build_summaries(context, [user])
    is_current = (Shift.driver_id == user.id) & (
        (Shift.status == ShiftStatus.ACTIVE)
        | ((Shift.status == ShiftStatus.PLANNED) & (Shift.planned_end > context.now))
    )
    shifts = context.session.scalars(
        select_shifts(context)
        .where(is_current)
        .order_by(Shift.started_at.nulls_last(), Shift.planned_start)
        .limit(MAX_LISTED_SHIFTS)
    ).all()
    shift_count = context.session.execute(
        select_visible(context, Shift).where(is_current).with_only_columns(func.count())
    ).scalar_one()
    return UserDetail(
        **dict(summary),
        phone=user.phone,
        licence_no=user.licence_no,
        licence_expiry=user.licence_expiry,
        base_time_zone=user.base_time_zone,
        time_zone=user.time_zone,
        last_synced_at=user.last_synced_at,
        created_at=user.created_at,
        deleted_at=user.deleted_at,
        is_last_admin=is_last_admin(context, user),
        shifts=[
            UserShift(
                id=shift.id,
                status=shift.status,
                starts_at=shift.started_at or shift.planned_start,
                regos=[vehicle.rego for vehicle in shift.vehicles],
            )
            for shift in shifts
        ],
        shift_count=shift_count,
    )


def _build_summaries(context: Context, users: Sequence[User]) -> list[UserSummary]:
    mail_by_user = group_pending_mail(context, users)
    return [
        UserSummary(
            id=user.id,
            role=user.role,
            status=user.status,
            name=user.name,
            email=None if user.deleted_at else user.email,
            invitation=_build_invitation(user, mail_by_user[user.id], now=context.now),
            mail_problem=get_mail_problem(mail_by_user[user.id], now=context.now),
        )
        for user in users
    ]


def _build_invitation(
    user: User, pending_mail: Sequence[PendingMail], *, now: datetime
) -> Invitation | None:
    expires_at = user.one_time_password_expires_at
    if expires_at is None or not user.active:
        return None
    if expires_at <= now:
        status = InvitationStatus.EXPIRED
    elif any(mail.kind is MailKind.INVITATION for mail in pending_mail):
        status = InvitationStatus.QUEUED
    else:
        status = InvitationStatus.SENT
    return Invitation(status=status, expires_at=expires_at)
