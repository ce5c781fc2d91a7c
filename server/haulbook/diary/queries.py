from collections.abc import Collection
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, exists, select, true, union_all
from sqlalchemy.orm import aliased, selectinload

from haulbook.core.clock import get_day_end, get_day_start, get_local_date
from haulbook.core.context import Context
from haulbook.core.errors import InvalidInputError
from haulbook.core.filters import match_ids
from haulbook.core.scoping import get_visible, select_visible
from haulbook.core.signatures import Signature
from haulbook.diary import schemas
from haulbook.diary.models import DiaryConfirmation, DiaryEntry
from haulbook.diary.rules import EffectiveEntry, resolve_ends
from haulbook.users.models import User

DEFAULT_RANGE_DAYS = 28
MAX_RANGE_DAYS = 92

ENTRY_ORDER = (DiaryEntry.start, DiaryEntry.recorded_at, DiaryEntry.id)
EFFECTIVE_COLUMNS = [getattr(DiaryEntry, name) for name in EffectiveEntry._fields]
_correction = aliased(DiaryEntry)
IS_IN_FORCE = ~DiaryEntry.is_removed & ~exists().where(_correction.corrects_id == DiaryEntry.id)


def list_effective_entries(
    context: Context,
    driver_ids: Collection[UUID],
    *,
    since: datetime,
    until: datetime | None = None,
) -> dict[UUID, list[EffectiveEntry]]:
    """Return each driver's entries after corrections that overlap the range, in one query."""
    columns = [DiaryEntry.driver_id, *EFFECTIVE_COLUMNS]
    statement = union_all(*_select_range(context, driver_ids, columns, since=since, until=until))
    entries: dict[UUID, list[EffectiveEntry]] = {driver_id: [] for driver_id in driver_ids}
    for driver_id, *values in context.session.execute(statement):
        entries[driver_id].append(EffectiveEntry(*values))
    return {
        driver_id: [
            entry
            for entry in resolve_ends(driver_entries)
            if (entry.end is None or entry.end > since) and (until is None or entry.start < until)
        ]
        for driver_id, driver_entries in entries.items()
    }


def get_diary(context: Context, query: schemas.DiaryQuery) -> schemas.Diary:
    driver = get_visible(context, User, query.driver_id or context.user.id)
    to_day = query.to_day or get_local_date(context.now, driver.time_zone)
    from_day = query.from_day or to_day - timedelta(days=DEFAULT_RANGE_DAYS)
    if not 0 <= (to_day - from_day).days < MAX_RANGE_DAYS:
        raise InvalidInputError(
            "diary_range_invalid",
            f"from and to must span 1 to {MAX_RANGE_DAYS} days, got {from_day} and {to_day}",
        )
    since = get_day_start(from_day, driver.time_zone)
    entries = _list_entries(context, driver, since, get_day_end(to_day, driver.time_zone))
    replaced_ids = {entry.corrects_id for entry in entries}
    return schemas.Diary(
        driver=schemas.DiaryDriver.model_validate(driver),
        entries=[describe_entry(entry) for entry in entries],
        confirmations=_list_confirmations(context, driver, from_day, to_day),
        has_earlier_entries=any(
            entry.start < since and not entry.is_removed and entry.id not in replaced_ids
            for entry in entries
        ),
    )


def describe_entry(entry: DiaryEntry) -> schemas.DiaryEntry:
    """Return `entry` with its annotations, which add notes and fill what it left empty."""
    result = schemas.DiaryEntry.model_validate(entry)
    for annotation in entry.annotations:
        if result.start_odo is None:
            result.start_odo = annotation.start_odo
        if result.lat is None:
            result.lat, result.lng = annotation.lat, annotation.lng
        if annotation.note:
            result.note = f"{result.note}\n{annotation.note}" if result.note else annotation.note
    return result


def _select_range(
    context: Context,
    driver_ids: Collection[UUID],
    columns: list[Any],
    *,
    since: datetime,
    until: datetime | None,
) -> list[Select[Any]]:
    """Select the entries in force that start in the range, and each driver's adjacent ones."""
    in_force = select_visible(context, DiaryEntry).with_only_columns(*columns).where(IS_IN_FORCE)

    def select_first(
        criterion: ColumnElement[bool], *order: SQLColumnExpression[Any]
    ) -> Select[Any]:
        of_driver = in_force.where(DiaryEntry.driver_id == User.id, criterion)
        first = of_driver.order_by(*order).limit(1).lateral()
        return (
            select(first)
            .select_from(User)
            .join(first, true())
            .where(match_ids(User.id, driver_ids))
        )

    before = select_first(DiaryEntry.start < since, *(column.desc() for column in ENTRY_ORDER))
    inside = in_force.where(match_ids(DiaryEntry.driver_id, driver_ids), DiaryEntry.start >= since)
    if until is None:
        return [inside, before]
    after = select_first(DiaryEntry.start >= until, *ENTRY_ORDER)
    return [inside.where(DiaryEntry.start < until), before, after]


def _list_entries(
    context: Context, driver: User, since: datetime, until: datetime
) -> list[DiaryEntry]:
    # Replaced and removed entries count too, so that a day shows what was moved out of it.
    recorded_roots = select(DiaryEntry.root_id).where(
        DiaryEntry.driver_id == driver.id, DiaryEntry.start >= since, DiaryEntry.start < until
    )
    range_roots = _select_range(
        context, [driver.id], [DiaryEntry.root_id], since=since, until=until
    )
    root_ids = set(context.session.scalars(union_all(recorded_roots, *range_roots)))
    statement = (
        select_visible(context, DiaryEntry)
        .where(match_ids(DiaryEntry.root_id, root_ids))
        .order_by(*ENTRY_ORDER)
        .options(selectinload(DiaryEntry.annotations))
    )
    return list(context.session.scalars(statement))


def _list_confirmations(
    context: Context, driver: User, from_day: date, to_day: date
) -> list[schemas.DiaryConfirmation]:
    confirmations = context.session.scalars(
        select_visible(context, DiaryConfirmation)
        .where(
            DiaryConfirmation.driver_id == driver.id,
            DiaryConfirmation.day.between(from_day, to_day),
        )
        .order_by(DiaryConfirmation.day, DiaryConfirmation.confirmed_at)
    )
    latest_by_day = {confirmation.day: confirmation for confirmation in confirmations}
    return [
        schemas.DiaryConfirmation(
            id=each.id,
            date=each.day,
            signature=Signature.model_validate(each.signature),
            confirmed_at=each.confirmed_at,
        )
        for each in latest_by_day.values()
    ]
