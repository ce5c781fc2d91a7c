"""Writes each worked shift into its driver's diary, with lawful breaks unless listed here."""

from datetime import datetime, timedelta
from itertools import pairwise
from random import Random
from uuid import uuid4

from dev.server.seed.demo import (
    DEPOT_LAT,
    DEPOT_LNG,
    TIME_ZONE,
    UNPAID_BREAK_MINUTES,
    Demo,
    DemoDriver,
    DemoShift,
)
from dev.server.seed.signatures import draw_signature
from haulbook.core.clock import get_local_date
from haulbook.core.context import Context, open_user_context
from haulbook.diary.models import Activity, DiaryEntry
from haulbook.diary.schemas import CorrectionEntry, DiaryConfirmationCreate, DiaryCorrection
from haulbook.diary.service import build_entry, confirm_day, correct_diary
from haulbook.sync.service import record_sync_time
from haulbook.vehicles.service import lock_vehicles, record_odometer

WORK, DRIVE, REST = Activity.WORK, Activity.DRIVE, Activity.REST
MINUTE = timedelta(minutes=1)
POST_TRIP_DURATION = 14 * MINUTE

# Steps are (activity, shortest minutes, longest minutes).
Step = tuple[Activity, int, int]
FINAL_DRIVE_STEP = (DRIVE, 600, 600)
LATE_BREAK_STEPS = [(DRIVE, 160, 165), (WORK, 30, 35), (DRIVE, 110, 115), (REST, 62, 70)]
NO_BREAK_STEPS = [(DRIVE, 95, 100), (WORK, 20, 25)]

# Rest falls due after 315 minutes of work.
MINUTES_WORKED_BY_DRIVER = {"Tom Walker": 225, "Liam O’Connor": 295}
LATE_BREAK_SHIFTS_AGO_BY_DRIVER = {"Ben Tuala": 3, "Harpreet Singh": 6, "Wayne Fletcher": 11}
CORRECTED_SHIFTS_AGO = (1, 9)
CORRECTION_REASONS = ["Forgot to tap Drive after loading", "Tapped before leaving the dock"]
NOTES = ["Queued at the dock", "Hand unload, no forklift on site", "Re-tensioned the straps"]

Change = tuple[Activity, datetime]


def seed_diary(demo: Demo) -> None:
    for driver in demo.drivers:
        with open_user_context(demo.resources, driver.id, now=demo.now) as context:
            _write_diary(context, driver)


def _write_diary(context: Context, driver: DemoDriver) -> None:
    random = Random(driver.profile.name)
    shifts = [shift for shift in driver.shifts if shift.started_at]
    entries_to_correct = []
    for index, shift in enumerate(shifts):
        shifts_ago = len(shifts) - 1 - index
        changes = _plan_changes(context.now, driver.profile.name, shift, shifts_ago, random)
        entries = _build_entries(context, driver, shift, changes, random)
        # Added directly: the service would evaluate fatigue after each one; seed_fatigue does.
        context.session.add_all(entries)
        if shift.closed_at is None:
            record_sync_time(context)
            [vehicle] = lock_vehicles(context, [driver.vehicles[0].id])
            latest = entries[-1]
            record_odometer(context, vehicle, reading_km=latest.start_odo, captured_at=latest.start)
            continue
        if shifts_ago in CORRECTED_SHIFTS_AGO:
            entries_to_correct.append(entries[:3])
        if shifts_ago > 1 and random.random() < 0.93:
            _confirm_shift_days(context, driver, shift.planned_start, shift.closed_at)
    for entries in entries_to_correct:
        _move_first_boundary(context, *entries, reason=random.choice(CORRECTION_REASONS))


def _plan_lawful_steps(shift: DemoShift) -> list[Step]:
    """Split the work into three runs, with half of the unpaid break between each pair."""
    planned_minutes = (shift.planned_end - shift.planned_start) // MINUTE
    run_minutes = (planned_minutes - UNPAID_BREAK_MINUTES) // 3
    drive = (DRIVE, run_minutes // 2 - 25, run_minutes // 2 - 5)
    run = [drive, (WORK, 15, 25), drive]
    rest = (REST, UNPAID_BREAK_MINUTES // 2, UNPAID_BREAK_MINUTES // 2 + 2)
    return [*run, rest, *run, rest, *run]


def _plan_changes(
    now: datetime, driver_name: str, shift: DemoShift, shifts_ago: int, random: Random
) -> list[Change]:
    start, steps = shift.planned_start, _plan_lawful_steps(shift)
    if shift.closed_at is None and driver_name in MINUTES_WORKED_BY_DRIVER:
        start, steps = now - MINUTES_WORKED_BY_DRIVER[driver_name] * MINUTE, NO_BREAK_STEPS
    elif LATE_BREAK_SHIFTS_AGO_BY_DRIVER.get(driver_name) == shifts_ago:
        steps = LATE_BREAK_STEPS

    changes = [(WORK, start)]
    instant = shift.planned_start + random.randint(25, 35) * MINUTE
    last_start = shift.closed_at - 2 * POST_TRIP_DURATION if shift.closed_at else now
    for activity, shortest_minutes, longest_minutes in [*steps, FINAL_DRIVE_STEP]:
        if instant >= last_start:
            break
        changes.append((activity, instant))
        instant += random.randint(shortest_minutes, longest_minutes) * MINUTE
    if shift.closed_at:
        if changes[-1][0] is not DRIVE:
            changes.pop()
        changes += [(WORK, shift.closed_at - POST_TRIP_DURATION), (REST, shift.closed_at)]
    return changes


def _build_entries(
    context: Context, driver: DemoDriver, shift: DemoShift, changes: list[Change], random: Random
) -> list[DiaryEntry]:
    driven_minutes = [0.0]
    for (activity, start), (_, end) in pairwise(changes):
        driven_minutes.append(driven_minutes[-1] + (activity is DRIVE) * (end - start) / MINUTE)
    planned_minutes = (shift.planned_end - shift.planned_start) / MINUTE
    total_minutes = driven_minutes[-1] if shift.closed_at else planned_minutes

    vehicle = driver.vehicles[0]
    entries = []
    for (activity, start), minutes in zip(changes, driven_minutes, strict=True):
        progress = minutes / total_minutes
        degrees_from_depot = min(progress, 1 - progress) * shift.distance_km / 200
        has_note = activity is WORK and 0 < progress < 1 and random.random() < 0.15
        fields = CorrectionEntry(
            id=uuid4(),
            activity=activity,
            start=start,
            start_odo=shift.start_odometer_km + round(progress * shift.distance_km),
            lat=round(DEPOT_LAT - degrees_from_depot, 4),
            lng=round(DEPOT_LNG - degrees_from_depot, 4),
            vehicle_id=vehicle.id,
            note=random.choice(NOTES) if has_note else None,
        )
        entry = build_entry(context, fields, recorded_at=start)
        entry.rego = vehicle.rego
        entries.append(entry)
    return entries


def _move_first_boundary(
    context: Context, first: DiaryEntry, second: DiaryEntry, third: DiaryEntry, *, reason: str
) -> None:
    def build_replacement(entry: DiaryEntry, start: datetime, end: datetime) -> CorrectionEntry:
        fields = CorrectionEntry.model_validate(entry, from_attributes=True)
        changes = {"id": uuid4(), "corrects_id": entry.id, "start": start, "end": end}
        return fields.model_copy(update=changes)

    boundary = second.start + 10 * MINUTE
    entries = [
        build_replacement(first, first.start, boundary),
        build_replacement(second, boundary, third.start),
    ]
    correct_diary(
        context,
        DiaryCorrection(id=uuid4(), reason=reason, recorded_at=third.start, entries=entries),
    )


def _confirm_shift_days(
    context: Context, driver: DemoDriver, start: datetime, end: datetime
) -> None:
    """Sign each calendar day of a shift 28 hours after `end`, or now if that is earlier."""
    confirmed_at = min(end + timedelta(days=1, hours=4), context.now)
    signature = draw_signature(driver.profile.name, signed_at=confirmed_at)
    for day in {get_local_date(instant, TIME_ZONE) for instant in (start, end)}:
        confirmation = DiaryConfirmationCreate(
            id=uuid4(), date=day, signature=signature, confirmed_at=confirmed_at
        )
        confirm_day(context, confirmation)
