from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from haulbook.core.pagination import PageQuery
from haulbook.core.schemas import Day, RequestSchema, Schema, SearchText, ShortText
from haulbook.operators.schemas import TimeZoneName
from haulbook.users.models import Role, UserStatus


def normalize_email(email: str) -> str:
    return email.strip().lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]


class PersonSummary(Schema):
    id: UUID
    name: str
    phone: str | None


class UserUpdate(RequestSchema):
    name: ShortText
    email: Email
    phone: ShortText | None = None
    licence_no: ShortText | None = None
    licence_expiry: Day | None = None
    base_time_zone: TimeZoneName | None = None


class UserCreate(UserUpdate):
    role: Role


class RoleChange(RequestSchema):
    role: Role


class UserQuery(PageQuery):
    search: SearchText | None = None
    role: list[Role] = []
    status: UserStatus | None = None
