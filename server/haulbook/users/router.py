from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.api.dependencies import AdminContext
from haulbook.core.scoping import get_visible
from haulbook.mail import service as mail
from haulbook.mail.schemas import MailStatus
from haulbook.users import queries, schemas, service
from haulbook.users.models import User
from haulbook.users.responses import UserDetail, UserPage

router = APIRouter(tags=["users"])


@router.get("/users")
def list_users(context: AdminContext, query: Annotated[schemas.UserQuery, Query()]) -> UserPage:
    return queries.list_users(context, query)


@router.post("/users")
def create_user(context: AdminContext, body: schemas.UserCreate) -> UserDetail:
    """E-mails the user a one-time password."""
    user = service.create_user(context, body)
    service.invite_user(context, user)
    return queries.build_user_detail(context, user)


@router.get("/users/mail-status")
def get_mail_status(context: AdminContext) -> MailStatus:
    return mail.get_mail_status(context)


@router.get("/users/{id:uuid}")
def get_user(context: AdminContext, id: UUID) -> UserDetail:
    return queries.build_user_detail(context, get_visible(context, User, id))


@router.put("/users/{id:uuid}")
def update_user(context: AdminContext, id: UUID, body: schemas.UserUpdate) -> UserDetail:
    return queries.build_user_detail(context, service.update_user(context, id, body))


@router.put("/users/{id:uuid}/role")
def change_user_role(context: AdminContext, id: UUID, body: schemas.RoleChange) -> UserDetail:
    return queries.build_user_detail(context, service.change_role(context, id, body.role))


@router.post("/users/{id:uuid}/invitation")
def resend_invitation(context: AdminContext, id: UUID) -> UserDetail:
    return queries.build_user_detail(context, service.resend_invitation(context, id))


@router.post("/users/{id:uuid}/deactivation")
def deactivate_user(context: AdminContext, id: UUID) -> UserDetail:
    return queries.build_user_detail(context, service.deactivate_user(context, id))


@router.post("/users/{id:uuid}/reactivation")
def reactivate_user(context: AdminContext, id: UUID) -> UserDetail:
    return queries.build_user_detail(context, service.reactivate_user(context, id))
