from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from haulbook.core.schemas import Day, RequestSchema, Schema, ShortText
from haulbook.operators.schemas import TimeZoneName
from haulbook.users.models import Role


def normalize_email(email: str) -> str:
    return email.strip().lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]


class PersonSummary(Schema):
    id: UUID
    name: str
    phone: str | None


class UserCreate(RequestSchema):
    role: Role
    name: ShortText
    email: Email
    phone: ShortText | None = None
    licence_no: ShortText | None = None
    licence_expiry: Day | None = None
    base_time_zone: TimeZoneName | None = None
