from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from haulbook.checklists.defaults import get_default_items
from haulbook.core.models import JsonObject, TenantModel, build_tenant_key
from haulbook.vehicles.models import VehicleType


class Checklist(TenantModel):
    """One version of a vehicle type's checklist. An edit adds a row with the next version."""

    __tablename__ = "checklists"
    __table_args__ = (
        build_tenant_key(),
        UniqueConstraint("operator_id", "vehicle_type", "version"),
    )

    vehicle_type: Mapped[VehicleType]
    version: Mapped[int]
    # Each element is a schemas.ChecklistItem.
    items: Mapped[list[JsonObject]]
    created_at: Mapped[datetime]

    @property
    def required_codes(self) -> list[str]:
        return [item.code for item in get_default_items(self.vehicle_type)]
