from datetime import datetime

from sqlalchemy.orm import Mapped

from haulbook.core.models import Model


class Operator(Model):
    __tablename__ = "operators"

    name: Mapped[str]
    timezone: Mapped[str]
    office_phone: Mapped[str | None]
    depot_address: Mapped[str | None]
    depot_lat: Mapped[float | None]
    depot_lng: Mapped[float | None]
    created_at: Mapped[datetime]
