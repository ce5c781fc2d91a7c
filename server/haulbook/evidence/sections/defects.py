from collections import defaultdict
from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import joinedload

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.defects.models import (
    UNRESOLVED_DEFECT_STATUSES,
    Defect,
    DefectEvent,
    DefectSeverity,
)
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


def iterate_defects(context: Context, week: Week) -> Iterator[Record]:
    statement = (
        select_visible(context, Defect)
        .where(_is_listed_in(week))
        .order_by(Defect.reported_at, Defect.id)
        .options(joinedload(Defect.vehicle))
        .execution_options(yield_per=BATCH_SIZE)
    )
    for defects in context.session.scalars(statement).partitions():
        events = _list_events(context, defects)
        for defect in defects:
            yield _describe_defect(defect, events[defect.id], context.operator.timezone)


def _is_listed_in(week: Week) -> ColumnElement[bool]:
    """The first week also lists the older defects whose history had not ended by then."""
    if not week.is_first:
        return (Defect.reported_at >= week.start) & (Defect.reported_at < week.end)
    has_later_event = exists().where(
        DefectEvent.defect_id == Defect.id, DefectEvent.occurred_at >= week.start
    )
    is_unresolved = Defect.status.in_(UNRESOLVED_DEFECT_STATUSES)
    return (Defect.reported_at < week.end) & (is_unresolved | has_later_event)


def _list_events(context: Context, defects: Sequence[Defect]) -> dict[UUID, list[DefectEvent]]:
    events = defaultdict(list)
    for event in context.session.scalars(
        select_visible(context, DefectEvent)
        .where(DefectEvent.defect_id.in_([defect.id for defect in defects]))
        .order_by(DefectEvent.occurred_at, DefectEvent.sequence)
    ):
        events[event.defect_id].append(event)
    return events


def _describe_defect(defect: Defect, events: list[DefectEvent], time_zone: str) -> Record:
    reported_at = format_instant(defect.reported_at, time_zone)
    return Record(
        id=str(defect.id),
        title=f"{defect.vehicle.rego} · {defect.item_label} · {reported_at}",
        status=format_code(defect.status),
        tone=_get_tone(defect),
        fields={
            "Vehicle": defect.vehicle.rego,
            "Item": defect.item_label,
            "Grade": format_code(defect.severity),
            "Reported": reported_at,
            "Signed off": format_instant(defect.repaired_at, time_zone),
        },
        details=[_describe_event(event, time_zone) for event in events],
        signatures=[(_get_caption(event), event.signature) for event in events if event.signature],
        photos=[
            (_get_caption(event), photo_id) for event in events for photo_id in event.photo_ids
        ],
    )


def _describe_event(event: DefectEvent, time_zone: str) -> Row:
    return {
        "Time": format_instant(event.occurred_at, time_zone),
        "Step": format_code(event.kind),
        "By": event.actor_name,
        "Grade": format_code(event.severity),
        "Note": event.note,
        "Repairer": event.repairer,
        "Cost (AUD)": event.cost,
        "Deferred until": format_day(event.deferred_until),
    }


def _get_caption(event: DefectEvent) -> str:
    return f"{format_code(event.kind)} · {event.actor_name}"


def _get_tone(defect: Defect) -> Tone:
    if defect.status not in UNRESOLVED_DEFECT_STATUSES:
        return "success"
    return "danger" if defect.severity is DefectSeverity.MAJOR else "warning"


DEFECTS = Section(
    name="defects",
    title="Defects and repairs",
    description="Each defect's whole history. The first week includes older ones still in hand.",
    iterate_records=iterate_defects,
    details_name="defect-steps",
)
