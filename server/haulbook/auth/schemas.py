from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from haulbook.core.schemas import RequestSchema, Schema
from haulbook.users.models import Role
from haulbook.users.schemas import normalize_email

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256

Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
LoginEmail = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]


class LoginRequest(RequestSchema):
    email: LoginEmail
    password: Password


class RefreshRequest(RequestSchema):
    refresh_token: str = Field(max_length=200)


class PasswordChange(RequestSchema):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(RequestSchema):
    email: LoginEmail


class PasswordResetConfirmation(RequestSchema):
    email: LoginEmail
    code: str = Field(max_length=32)
    new_password: NewPassword


class CurrentUser(Schema):
    id: UUID
    operator_id: UUID
    role: Role
    name: str
    email: str
    phone: str | None
    licence_no: str | None
    licence_expiry: date | None
    time_zone: str
    must_change_password: bool
    operator_name: str
    office_phone: str | None


class RefreshResponse(Schema):
    token: str
    user: CurrentUser


class LoginResponse(RefreshResponse):
    refresh_token: str
