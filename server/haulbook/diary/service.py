"""A driver's diary writes. `apply_once` serialises them, so each one sees the ones before it."""

from datetime import datetime
from uuid import UUID

from haulbook.core.clock import get_day_start
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.core.models import RECORD_RETENTION
from haulbook.core.scoping import get_visible, select_visible
from haulbook.diary import schemas
from haulbook.diary.models import DiaryAnnotation, DiaryConfirmation, DiaryEntry
from haulbook.diary.queries import list_effective_entries
from haulbook.diary.rules import check_no_overlap, check_not_future
from haulbook.events.service import queue_change, queue_driver_change
from haulbook.fatigue_status.service import refresh_driver_fatigue
from haulbook.readiness.count_cache import invalidate_period_counts
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import lock_vehicles, record_odometer


def change_activity(context: Context, change: schemas.ActivityChange) -> UUID:
    check_not_future("start", change.start, now=context.now)
    fields = schemas.CorrectionEntry.model_validate(change.model_dump())
    entry = build_entry(context, fields, recorded_at=change.recorded_at or context.now)
    _store_entries(context, [entry], changed_from=entry.start)
    return entry.id


def correct_diary(context: Context, correction: schemas.DiaryCorrection) -> UUID:
    originals = _get_originals(context, correction)
    for fields in correction.entries:
        check_not_future("start", fields.start, now=context.now)
        check_not_future("end", fields.end or fields.start, now=context.now)
    since = min(fields.start for fields in correction.entries)
    driver_id = context.user.id
    check_no_overlap(
        correction, list_effective_entries(context, [driver_id], since=since)[driver_id]
    )

    entries = []
    for fields in correction.entries:
        entry = build_entry(context, fields, recorded_at=correction.recorded_at)
        entry.reason = correction.reason
        if fields.corrects_id:
            entry.root_id = originals[fields.corrects_id].root_id
        entries.append(entry)
    changed_from = min(entry.start for entry in [*entries, *originals.values()])
    _store_entries(context, entries, changed_from=changed_from)
    return entries[0].id


def annotate_entry(context: Context, annotation: schemas.DiaryAnnotationCreate) -> UUID:
    entry = get_visible(context, DiaryEntry, annotation.entry_id)
    context.session.add(
        DiaryAnnotation(
            **annotation.model_dump(),
            operator_id=context.operator.id,
            driver_id=context.user.id,
            retain_until=entry.retain_until,
        )
    )
    if entry.vehicle_id and annotation.start_odo is not None:
        [vehicle] = lock_vehicles(context, [entry.vehicle_id])
        record_odometer(context, vehicle, reading_km=annotation.start_odo, captured_at=entry.start)
    _queue_diary_change(context)
    return annotation.id


def confirm_day(context: Context, confirmation: schemas.DiaryConfirmationCreate) -> UUID:
    day_start = get_day_start(confirmation.date, context.user.time_zone)
    check_not_future("date", day_start, now=context.now)
    check_not_future("confirmedAt", confirmation.confirmed_at, now=context.now)
    context.session.add(
        DiaryConfirmation(
            id=confirmation.id,
            operator_id=context.operator.id,
            driver_id=context.user.id,
            day=confirmation.date,
            signature=confirmation.signature.model_dump(),
            confirmed_at=confirmation.confirmed_at,
            received_at=context.now,
            retain_until=context.now + RECORD_RETENTION,
        )
    )
    invalidate_period_counts(context, changed_from=day_start)
    _queue_diary_change(context)
    return confirmation.id


def build_entry(
    context: Context, fields: schemas.CorrectionEntry, *, recorded_at: datetime
) -> DiaryEntry:
    return DiaryEntry(
        **fields.model_dump(),
        operator_id=context.operator.id,
        driver_id=context.user.id,
        root_id=fields.id,
        recorded_at=recorded_at,
        received_at=context.now,
        retain_until=context.now + RECORD_RETENTION,
    )


def _get_originals(context: Context, correction: schemas.DiaryCorrection) -> dict[UUID, DiaryEntry]:
    """Return the entries that `correction` replaces. The first correction of an entry wins."""
    originals = {
        entry.corrects_id: get_visible(context, DiaryEntry, entry.corrects_id)
        for entry in correction.entries
        if entry.corrects_id
    }
    earlier_correction = context.session.scalar(
        select_visible(context, DiaryEntry).where(DiaryEntry.corrects_id.in_(originals))
    )
    if earlier_correction:
        raise ConflictError(
            "diary_entry_changed",
            f"correctsId {earlier_correction.corrects_id} was already replaced "
            f"by entry {earlier_correction.id}",
        )
    return originals


def _store_entries(context: Context, entries: list[DiaryEntry], *, changed_from: datetime) -> None:
    vehicles = _lock_known_vehicles(context, entries)
    for entry in entries:
        vehicle = vehicles.get(entry.vehicle_id)
        # An unknown vehicle is left out, because it must not cost the driver the entry.
        entry.vehicle_id, entry.rego = (vehicle.id, vehicle.rego) if vehicle else (None, None)
        if vehicle and entry.start_odo is not None and not entry.is_removed:
            record_odometer(context, vehicle, reading_km=entry.start_odo, captured_at=entry.start)
    context.session.add_all(entries)
    context.session.flush()
    refresh_driver_fatigue(context, context.user, changed_from=changed_from)
    invalidate_period_counts(context, changed_from=changed_from)
    _queue_diary_change(context)


def _lock_known_vehicles(context: Context, entries: list[DiaryEntry]) -> dict[UUID | None, Vehicle]:
    known_ids = context.session.scalars(
        select_visible(context, Vehicle)
        .with_only_columns(Vehicle.id)
        .where(Vehicle.id.in_([entry.vehicle_id for entry in entries]))
    ).all()
    return {vehicle.id: vehicle for vehicle in lock_vehicles(context, known_ids)}


def _queue_diary_change(context: Context) -> None:
    queue_change(context, "diary")
    queue_driver_change(context, context.user.id, "diary")
