from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from haulbook.core.schemas import (
    Day,
    Instant,
    Latitude,
    Longitude,
    Note,
    OdometerKm,
    OptionalNote,
    RequestSchema,
    Schema,
)
from haulbook.core.signatures import Signature
from haulbook.diary.models import Activity
from haulbook.sync.schemas import SyncPayload

MAX_CORRECTION_ENTRIES = 50


class EntryDetails(RequestSchema):
    start_odo: OdometerKm | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    note: OptionalNote = None

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError(f"lat and lng must be given together, got {self.lat} and {self.lng}")
        return self


class EntryFields(EntryDetails):
    activity: Activity
    start: Instant
    vehicle_id: UUID | None = None
    is_stationary: bool = True
    is_other_employer: bool = False


class ActivityChange(SyncPayload, EntryFields):
    """An entry that lasts until the next one starts."""

    recorded_at: Instant | None = Field(default=None, description="Defaults to the server's time.")
    end: None = Field(default=None, description="Only table diary_corrections accepts an end.")
    corrects_id: None = Field(default=None, description="Use table diary_corrections.")


class CorrectionEntry(EntryFields):
    id: UUID
    end: Instant | None = None
    corrects_id: UUID | None = None
    is_removed: bool = False

    @model_validator(mode="after")
    def check_entry(self) -> Self:
        if self.end and self.end <= self.start:
            raise ValueError(f"end must be after {self.start.isoformat()}")
        if self.is_removed and self.corrects_id is None:
            raise ValueError("isRemoved needs correctsId")
        return self


class DiaryCorrection(SyncPayload):
    """Entries that replace others or fill unrecorded time. All are stored, or none."""

    reason: Note
    recorded_at: Instant
    entries: list[CorrectionEntry] = Field(min_length=1, max_length=MAX_CORRECTION_ENTRIES)

    @model_validator(mode="after")
    def check_distinct_ids(self) -> Self:
        ids = [each for entry in self.entries for each in (entry.id, entry.corrects_id) if each]
        if len(set(ids)) < len(ids):
            raise ValueError("entries must not repeat an id or correctsId")
        return self


class DiaryAnnotationCreate(SyncPayload, EntryDetails):
    entry_id: UUID
    recorded_at: Instant


class DiaryConfirmationCreate(SyncPayload):
    date: Day
    signature: Signature
    confirmed_at: Instant


class DiaryQuery(RequestSchema):
    driver_id: UUID | None = None
    from_day: Day | None = Field(default=None, alias="from")
    to_day: Day | None = Field(default=None, alias="to")


class DiaryEntry(Schema):
    id: UUID
    activity: Activity
    start: datetime
    end: datetime | None = Field(description="Null when the entry lasts until the next one starts.")
    start_odo: int | None
    lat: float | None
    lng: float | None
    vehicle_id: UUID | None
    rego: str | None
    corrects_id: UUID | None
    reason: str | None
    note: str | None
    is_stationary: bool
    is_other_employer: bool
    is_removed: bool = Field(description="Removes the entry correctsId, and replaces it with none.")
    recorded_at: datetime


class DiaryConfirmation(Schema):
    id: UUID
    date: date
    signature: Signature
    confirmed_at: datetime


class DiaryDriver(Schema):
    id: UUID
    name: str
    licence_no: str | None
    time_zone: str
    last_synced_at: datetime | None


class Diary(Schema):
    driver: DiaryDriver
    entries: list[DiaryEntry] = Field(
        description="The entries of the range, the one before and the one after, with originals."
    )
    confirmations: list[DiaryConfirmation] = Field(description="The latest of each day.")
    has_earlier_entries: bool
