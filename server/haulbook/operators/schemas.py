from functools import cache
from typing import Annotated, Self
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints, model_validator

from haulbook.core.schemas import (
    Latitude,
    Longitude,
    RequestSchema,
    Schema,
    ShortText,
    convert_blank_to_none,
)

get_time_zone_names = cache(available_timezones)


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError(f"time zone must be an IANA name such as Australia/Sydney, got {name!r}")
    return name


TimeZoneName = Annotated[ShortText, AfterValidator(check_time_zone)]
# At least six digits, with the separators that people type.
PhoneNumber = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=30, pattern=r"^\+?([ ()-]*[0-9]){6,}$")
]


class DepotInput(RequestSchema):
    depot_address: ShortText | None = None
    depot_lat: Latitude | None = None
    depot_lng: Longitude | None = None

    @model_validator(mode="after")
    def check_depot_position(self) -> Self:
        if (self.depot_lat is None) != (self.depot_lng is None):
            raise ValueError("depotLat and depotLng must be set together")
        if self.depot_address and self.depot_lat is None:
            raise ValueError("depotAddress requires depotLat and depotLng")
        return self


class OperatorCreate(DepotInput):
    name: ShortText
    timezone: TimeZoneName
    office_phone: ShortText | None = None


class OperatorUpdate(DepotInput):
    name: ShortText
    timezone: TimeZoneName
    office_phone: Annotated[PhoneNumber | None, BeforeValidator(convert_blank_to_none)]


class Operator(Schema):
    name: str
    timezone: str
    office_phone: str | None
    depot_address: str | None
    depot_lat: float | None
    depot_lng: float | None


class SetupProgress(Schema):
    """How far a new operator is from its first signed inspection."""

    has_vehicle: bool
    has_powered_vehicle: bool
    has_driver: bool
    has_signed_in_driver: bool = Field(description="A driver has replaced the one-time password.")
    has_office_phone: bool
    has_inspection: bool
