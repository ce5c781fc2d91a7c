from datetime import datetime
from uuid import UUID

from pydantic import Field

from haulbook.core.models import JsonObject
from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import Schema, ShortText


class AuditQuery(PageQuery):
    subject_table: ShortText | None = None
    actor_id: UUID | None = None


class AuditActor(Schema):
    id: UUID
    name: str


class AuditActorList(Schema):
    items: list[AuditActor]


class AuditEntry(Schema):
    id: UUID
    actor: AuditActor | None = Field(description="Null when the system acted.")
    action: str
    subject_table: str
    subject_id: UUID
    subject_label: str | None
    details: JsonObject
    occurred_at: datetime


class AuditPage(Page[AuditEntry]):
    pass
