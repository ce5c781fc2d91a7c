"""What an admin sees. Kept out of `schemas`, which many other domains import."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from haulbook.core.pagination import Page
from haulbook.core.schemas import Schema
from haulbook.mail.models import MailProblem
from haulbook.shifts.models import ShiftStatus
from haulbook.users.models import Role, UserStatus


class InvitationStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    EXPIRED = "expired"


class Invitation(Schema):
    status: InvitationStatus
    expires_at: datetime


class UserSummary(Schema):
    id: UUID
    role: Role
    status: UserStatus
    name: str
    email: str | None = Field(description="Null for a deleted user.")
    invitation: Invitation | None
    mail_problem: MailProblem | None


class UserPage(Page[UserSummary]):
    pass


class UserShift(Schema):
    id: UUID
    status: ShiftStatus
    starts_at: datetime
    regos: list[str]


class UserDetail(UserSummary):
    phone: str | None
    licence_no: str | None
    licence_expiry: date | None
    base_time_zone: str | None
    time_zone: str
    last_synced_at: datetime | None
    created_at: datetime
    deleted_at: datetime | None = None
    is_last_admin: bool
    shifts: list[UserShift] = Field(description="The active shift, then the next planned ones.")
    shift_count: int = Field(description="All active and upcoming shifts, listed or not.")
