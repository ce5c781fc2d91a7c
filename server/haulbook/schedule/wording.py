from datetime import datetime
from zoneinfo import ZoneInfo

from haulbook.core.wording import format_time


def format_day(instant: datetime, time_zone: str) -> str:
    """Return text such as "Tue 10 Mar"."""
    local = instant.astimezone(ZoneInfo(time_zone))
    return f"{local:%a} {local.day} {local:%b}"


def format_period(start: datetime, end: datetime, time_zone: str) -> str:
    """Return text such as "Tue 10 Mar, 9:00 am – 6:00 pm"."""
    start_day, end_day = format_day(start, time_zone), format_day(end, time_zone)
    end_prefix = "" if end_day == start_day else f"{end_day}, "
    start_time, end_time = (
        format_time(each.astimezone(ZoneInfo(time_zone))) for each in (start, end)
    )
    return f"{start_day}, {start_time} – {end_prefix}{end_time}"
