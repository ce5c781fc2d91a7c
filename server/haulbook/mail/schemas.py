from datetime import datetime

from pydantic import Field

from haulbook.core.schemas import Schema


class MailStatus(Schema):
    delayed_count: int = Field(description="Waiting on the mail server or the worker.")
    delayed_since: datetime | None
