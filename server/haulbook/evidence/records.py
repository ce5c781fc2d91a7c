"""The form in which every kind of record reaches the CSV and HTML writers."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from haulbook.core.context import Context
from haulbook.core.csv_export import Cell
from haulbook.core.models import JsonObject

# Records are fetched in batches of this size, which bounds memory.
BATCH_SIZE = 100

# Values by column heading.
Row = dict[str, Cell]
Tone = Literal["neutral", "success", "warning", "danger"]


@dataclass(frozen=True)
class Week:
    """Up to seven days of the export's range, which make one page of each section."""

    from_day: date
    to_day: date
    # The days' bounds in the operator's time zone; `end` is exclusive.
    start: datetime
    end: datetime
    is_first: bool


@dataclass(frozen=True)
class Record:
    id: str
    title: str
    status: str
    tone: Tone
    fields: Row
    # The record's parts, such as checklist items or diary entries.
    details: Sequence[Row] = ()
    # Each has its caption.
    signatures: Sequence[tuple[str, JsonObject]] = ()
    photos: Sequence[tuple[str, UUID]] = ()


@dataclass(frozen=True)
class Section:
    # The name of its directory and of its CSV file.
    name: str
    title: str
    description: str
    iterate_records: Callable[[Context, Week], Iterator[Record]]
    details_name: str | None = None


def format_day(day: date | None) -> str | None:
    return f"{day:%d/%m/%Y}" if day else None


def format_instant(instant: datetime | None, time_zone: str) -> str | None:
    return f"{instant.astimezone(ZoneInfo(time_zone)):%d/%m/%Y %H:%M %Z}" if instant else None


def format_code(code: str | None) -> str:
    """Turn "no_repair_needed" into "No repair needed"."""
    return code.replace("_", " ").capitalize() if code else ""


def format_yes_no(value: bool | None) -> str | None:
    if value is None:
        return None
    return "Yes" if value else "No"
