from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from haulbook.core.schemas import RequestSchema, Schema, ShortText
from haulbook.vehicles.models import VehicleType

# A walk-around of four vehicles with a full-length note on every item must fit in one request.
MAX_ITEM_COUNT = 30
MAX_COMMON_FAULT_COUNT = 6

Label = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]
Guidance = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]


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


class ChecklistDetail(Checklist):
    created_at: datetime
    required_codes: list[str] = Field(description="Items that cannot be removed or renamed.")


class ChecklistList(Schema):
    items: list[ChecklistDetail]


class ChecklistItemDraft(RequestSchema):
    code: ShortText | None = Field(default=None, description="Null for a new item.")
    label: Label
    guidance: Guidance
    common_faults: list[Label] = Field(default=[], max_length=MAX_COMMON_FAULT_COUNT)

    @model_validator(mode="after")
    def check_common_faults(self) -> Self:
        if has_duplicates(self.common_faults):
            raise ValueError(f"commonFaults must not repeat, got {self.common_faults}")
        return self


class ChecklistDraft(RequestSchema):
    vehicle_type: VehicleType
    base_version: int = Field(description="The version that was edited.")
    items: list[ChecklistItemDraft] = Field(max_length=MAX_ITEM_COUNT)

    @model_validator(mode="after")
    def check_items(self) -> Self:
        if has_duplicates([item.code for item in self.items if item.code]):
            raise ValueError("items must not repeat a code")
        if has_duplicates([item.label for item in self.items]):
            raise ValueError("items must not repeat a label")
        return self


def has_duplicates(texts: list[str]) -> bool:
    return len({text.lower() for text in texts}) < len(texts)
