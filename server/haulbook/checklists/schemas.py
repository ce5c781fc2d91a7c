from uuid import UUID

from haulbook.core.schemas import Schema
from haulbook.vehicles.models import VehicleType


class ChecklistItem(Schema):
    code: str
    label: str
    guidance: str
    common_faults: list[str]


class Checklist(Schema):
    id: UUID
    vehicle_type: VehicleType
    version: int
    items: list[ChecklistItem]
