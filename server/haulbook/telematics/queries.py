from uuid import UUID

from sqlalchemy import Select, case, func
from sqlalchemy.orm import joinedload

from haulbook.alerts.models import AlertSeverity
from haulbook.core.context import Context
from haulbook.core.scoping import get_visible, select_visible
from haulbook.telematics import schemas
from haulbook.telematics.models import CameraEvent

MAX_RELATED_EVENTS = 10

SEVERITY_RANK = case(
    *[(CameraEvent.severity == severity, severity.rank) for severity in AlertSeverity]
)


def select_camera_events(context: Context) -> Select[CameraEvent]:
    return select_visible(context, CameraEvent).options(joinedload(CameraEvent.driver))


def select_burst(context: Context, burst_id: UUID) -> Select[CameraEvent]:
    """Select a burst's events, most severe first, then newest."""
    return (
        select_camera_events(context)
        .where(CameraEvent.burst_id == burst_id)
        .order_by(SEVERITY_RANK.desc(), CameraEvent.occurred_at.desc(), CameraEvent.id)
    )


def get_camera_event(context: Context, event_id: UUID) -> schemas.CameraEvent:
    event = get_visible(context, CameraEvent, event_id)
    statement = select_burst(context, event.burst_id).where(CameraEvent.id != event.id)
    related_events = context.session.scalars(statement.limit(MAX_RELATED_EVENTS)).all()
    count_statement = statement.with_only_columns(func.count()).order_by(None)
    return schemas.CameraEvent(
        **dict(schemas.CameraEventRecord.model_validate(event)),
        related_events=[schemas.CameraEventSummary.model_validate(each) for each in related_events],
        related_event_count=context.session.execute(count_statement).scalar_one(),
    )
