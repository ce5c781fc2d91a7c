from typing import Annotated, Self

from pydantic import BeforeValidator, model_validator

from haulbook.core.schemas import (
    Latitude,
    Longitude,
    RequestSchema,
    ShortText,
    convert_blank_to_none,
)

OptionalShortText = Annotated[ShortText | None, BeforeValidator(convert_blank_to_none)]


class OptionalPosition(RequestSchema):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError(f"lat and lng must be set together, got {self.lat} and {self.lng}")
        return self
