from datetime import datetime

from sqlalchemy.orm import Mapped

from haulbook.core.models import Model


class Operator(Model):
    __tablename__ = "operators"

    name: Mapped[str]
    timezone: Mapped[str]
    office_phone: Mapped[str | None]
    created_at: Mapped[datetime]
