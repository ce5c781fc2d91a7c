from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import selectinload

from haulbook.core.clock import get_day_end, get_day_start, get_local_date
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.diary.models import Activity, DiaryConfirmation, DiaryEntry
from haulbook.diary.queries import ENTRY_ORDER, describe_entry, list_effective_entries
from haulbook.evidence.records import (
    BATCH_SIZE,
    Record,
    Row,
    Section,
    Tone,
    Week,
    format_code,
    format_day,
    format_instant,
)
from haulbook.users.models import User


@dataclass
class DiaryDay:
    entries: list[DiaryEntry] = field(default_factory=list)
    confirmations: list[DiaryConfirmation] = field(default_factory=list)


def iterate_diary_days(context: Context, week: Week) -> Iterator[Record]:
    users = context.session.scalars(select_visible(context, User).order_by(User.name, User.id))
    for drivers in users.partitions(BATCH_SIZE):
        yield from _iterate_batch(context, drivers, week)


def _iterate_batch(context: Context, drivers: Sequence[User], week: Week) -> Iterator[Record]:
    time_zones = {driver.id: driver.time_zone for driver in drivers}
    since = min(get_day_start(week.from_day, zone) for zone in time_zones.values())
    until = max(get_day_end(week.to_day, zone) for zone in time_zones.values())
    days: dict[UUID, dict[date, DiaryDay]] = defaultdict(lambda: defaultdict(DiaryDay))
    for entry in _list_entries(context, time_zones.keys(), since, until):
        day = get_local_date(entry.start, time_zones[entry.driver_id])
        if week.from_day <= day <= week.to_day:
            days[entry.driver_id][day].entries.append(entry)
    for confirmation in _list_confirmations(context, time_zones.keys(), week):
        days[confirmation.driver_id][confirmation.day].confirmations.append(confirmation)
    effective_entries = list_effective_entries(context, days.keys(), since=since, until=until)
    ends = {entry.id: entry.end for entries in effective_entries.values() for entry in entries}
    for driver in drivers:
        for day, diary_day in sorted(days[driver.id].items()):
            yield _describe_day(driver, day, diary_day, ends)


def _list_entries(
    context: Context, driver_ids: Collection[UUID], since: datetime, until: datetime
) -> Iterator[DiaryEntry]:
    return context.session.scalars(
        select_visible(context, DiaryEntry)
        .where(
            DiaryEntry.driver_id.in_(driver_ids),
            DiaryEntry.start >= since,
            DiaryEntry.start < until,
        )
        .order_by(*ENTRY_ORDER)
        .options(selectinload(DiaryEntry.annotations))
    )


def _list_confirmations(
    context: Context, driver_ids: Collection[UUID], week: Week
) -> Iterator[DiaryConfirmation]:
    return context.session.scalars(
        select_visible(context, DiaryConfirmation)
        .where(
            DiaryConfirmation.driver_id.in_(driver_ids),
            DiaryConfirmation.day.between(week.from_day, week.to_day),
        )
        .order_by(DiaryConfirmation.confirmed_at)
    )


def _describe_day(
    driver: User, day: date, diary_day: DiaryDay, ends: dict[UUID, datetime | None]
) -> Record:
    """`ends` holds the effective end of each entry that is in force."""
    time_zone = driver.time_zone
    confirmations = diary_day.confirmations
    confirmed_at = confirmations[-1].confirmed_at if confirmations else None
    status, tone = _get_badge(diary_day.entries, confirmed_at)
    return Record(
        id=f"{driver.id}-{day}",
        title=f"{driver.name} · {day:%a} {format_day(day)}",
        status=status,
        tone=tone,
        fields={
            "Driver": driver.name,
            "Licence number": driver.licence_no,
            "Day": format_day(day),
            "Base time zone": time_zone,
            "Confirmed": format_instant(confirmed_at, time_zone),
        },
        details=[_describe_entry(entry, ends, time_zone) for entry in diary_day.entries],
        signatures=[
            (f"Confirmed {format_instant(each.confirmed_at, time_zone)}", each.signature)
            for each in confirmations
        ],
    )


def _get_badge(entries: list[DiaryEntry], confirmed_at: datetime | None) -> tuple[str, Tone]:
    if confirmed_at is None:
        return "Not confirmed", "warning"
    if any(entry.recorded_at > confirmed_at for entry in entries):
        return "Changed after confirmation", "warning"
    return "Confirmed", "success"


def _describe_entry(entry: DiaryEntry, ends: dict[UUID, datetime | None], time_zone: str) -> Row:
    annotated = describe_entry(entry)
    return {
        "Activity": _describe_activity(entry),
        "From": format_instant(entry.start, time_zone),
        "To": format_instant(ends.get(entry.id, entry.end), time_zone),
        "Entry": _describe_version(entry, is_in_force=entry.id in ends),
        "Reason": entry.reason,
        "Note": annotated.note,
        "Vehicle": entry.rego,
        "Odometer (km)": annotated.start_odo,
        "Latitude": annotated.lat,
        "Longitude": annotated.lng,
        "Recorded": format_instant(entry.recorded_at, time_zone),
        "Reference": _get_reference(entry.id),
    }


def _describe_activity(entry: DiaryEntry) -> str:
    activity = format_code(entry.activity)
    if entry.activity is Activity.REST and not entry.is_stationary:
        return f"{activity}, not stationary"
    return f"{activity}, other employer" if entry.is_other_employer else activity


def _describe_version(entry: DiaryEntry, *, is_in_force: bool) -> str:
    if entry.corrects_id is None:
        version = "Added later" if entry.reason else "Original"
    elif entry.is_removed:
        return f"Removes {_get_reference(entry.corrects_id)}"
    else:
        version = f"Corrects {_get_reference(entry.corrects_id)}"
    return version if is_in_force else f"{version}, replaced"


def _get_reference(entry_id: UUID) -> str:
    # The prefix stops a spreadsheet from reading a reference such as 1234e567 as a number.
    return f"#{entry_id.hex[-8:]}"


DIARIES = Section(
    name="diaries",
    title="Work diaries",
    description=(
        "Each driver's days, with original entries, corrections and signed confirmations. "
        "Haulbook is not approved by the NHVR and does not replace the written work diary."
    ),
    iterate_records=iterate_diary_days,
    details_name="diary-entries",
)
