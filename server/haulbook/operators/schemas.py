from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

from haulbook.core.schemas import RequestSchema, ShortText

get_time_zone_names = cache(available_timezones)


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError(f"time zone must be an IANA name such as Australia/Sydney, got {name!r}")
    return name


TimeZoneName = Annotated[ShortText, AfterValidator(check_time_zone)]


class OperatorCreate(RequestSchema):
    name: ShortText
    timezone: TimeZoneName
    office_phone: ShortText | None = None
