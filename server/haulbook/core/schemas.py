"""Base classes and bounded field types for request and response bodies."""

import re
from collections.abc import Iterable, Mapping
from datetime import UTC, date, datetime
from itertools import islice
from typing import Annotated, Any, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
    model_validator,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2100
MAX_NOTE_LENGTH = 4_000
MAX_ODOMETER_KM = 9_999_999
MAX_STRICT_FIELD_COUNT = 100
MAX_REPORTED_ERRORS = 100
# PostgreSQL can store neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")

DateT = TypeVar("DateT", bound=date)


class Schema(BaseModel):
    """A response body. Fields have no defaults, so that OpenAPI marks each one as present."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RequestSchema(BaseModel):
    """A request body or query string."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        for element in value if isinstance(value, list) else [value]:
            if isinstance(element, str) and UNSTORABLE_CHARACTERS.search(element):
                raise ValueError("text must not contain NUL or a lone surrogate")
        return value


class StrictRequestSchema(RequestSchema, extra="forbid"):
    """A request body that refuses unknown fields."""

    @model_validator(mode="before")
    @classmethod
    def check_field_count(cls, value: object) -> object:
        # Each unknown field costs an error of about 3 kB.
        if isinstance(value, dict) and len(value) > MAX_STRICT_FIELD_COUNT:
            raise ValueError(f"must have <= {MAX_STRICT_FIELD_COUNT} fields, got {len(value)}")
        return value


class FieldError(Schema):
    path: str
    message: str


class ErrorResponse(Schema):
    code: str
    detail: str


class ValidationErrorResponse(ErrorResponse):
    fields: list[FieldError] = Field(default=[], description="Set for code validation_failed.")


def replace_unstorable_characters(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("\N{REPLACEMENT CHARACTER}", text)


def build_validation_error(errors: Iterable[Mapping[str, Any]]) -> ValidationErrorResponse:
    """Describe Pydantic's `errors` without their input values, which may be passwords."""
    fields = [
        FieldError(
            path=replace_unstorable_characters(".".join(map(str, error["loc"]))),
            message=replace_unstorable_characters(error["msg"]),
        )
        for error in islice(errors, MAX_REPORTED_ERRORS)
    ]
    detail = f"{fields[0].path}: {fields[0].message}".removeprefix(": ")
    return ValidationErrorResponse(code="validation_failed", detail=detail, fields=fields)


def check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    # The first check prevents an overflow, and the second keeps a stored value valid as input.
    return check_year(check_year(value).astimezone(UTC))


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Day = Annotated[date, AfterValidator(check_year)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
SearchText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]
Note = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NOTE_LENGTH)
]
OptionalNote = Annotated[Note | None, BeforeValidator(convert_blank_to_none)]
OdometerKm = Annotated[int, Field(ge=0, le=MAX_ODOMETER_KM)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
