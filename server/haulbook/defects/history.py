from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.models import RECORD_RETENTION
from haulbook.core.signatures import Signature
from haulbook.defects.models import Defect, DefectEvent, DefectEventKind
from haulbook.events.service import queue_change
from haulbook.integrations.models import EventType
from haulbook.integrations.outbound_events import queue_outbound_event
from haulbook.uploads.schemas import PhotoReference
from haulbook.uploads.service import declare_photos
from haulbook.vehicles.drivers import queue_vehicle_drivers_change


@dataclass(frozen=True)
class Evidence:
    """What the acting user recorded at one step of a defect's history."""

    occurred_at: datetime
    note: str | None = None
    signature: Signature | None = None
    photos: Sequence[PhotoReference] = ()
    inspection_id: UUID | None = None
    lat: float | None = None
    lng: float | None = None


def append_event(
    context: Context, defect: Defect, kind: DefectEventKind, evidence: Evidence, **columns: object
) -> None:
    """Append an event. `columns` are the `DefectEvent` columns that only this `kind` uses."""
    context.session.add(
        DefectEvent(
            operator_id=context.operator.id,
            photo_ids=declare_photos(context, evidence.photos),
            defect=defect,
            kind=kind,
            actor_id=context.user.id,
            actor_name=context.user.name,
            occurred_at=evidence.occurred_at,
            received_at=context.now,
            note=evidence.note,
            signature=evidence.signature.model_dump() if evidence.signature else None,
            inspection_id=evidence.inspection_id,
            lat=evidence.lat,
            lng=evidence.lng,
            retain_until=context.now + RECORD_RETENTION,
            **columns,
        )
    )
    queue_defect_change(context, defect)


def queue_defect_change(context: Context, defect: Defect) -> None:
    queue_outbound_event(context, EventType.DEFECT_UPDATED, defect.id)
    queue_change(context, "defects", "today")
    queue_vehicle_drivers_change(context, defect.vehicle.id)
