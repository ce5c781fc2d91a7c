"""Stores camera events, and keeps one alert for each burst of them."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from haulbook.alerts.models import AlertKind, AlertSeverity, AlertSubjectType
from haulbook.alerts.service import AlertCondition, change_alert_subject, raise_alert
from haulbook.core.context import Context
from haulbook.core.errors import NotFoundError
from haulbook.core.models import RECORD_RETENTION
from haulbook.core.scoping import select_operator_rows
from haulbook.events.service import queue_change
from haulbook.integrations.models import Integration
from haulbook.shifts.models import Shift, VehicleUse
from haulbook.telematics.devices import find_vehicles
from haulbook.telematics.models import CameraEvent
from haulbook.telematics.queries import select_burst
from haulbook.telematics.schemas import CameraEventDetails, ExternalCameraEvent
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import lock_vehicles

# Measured from a burst's first event, so that a burst ends even if its events never do.
BURST_WINDOW = timedelta(hours=1)

CAMERA_EVENT_RECEIVED = AlertCondition(
    "camera_event_received", AlertKind.CAMERA, AlertSubjectType.CAMERA_EVENT
)


def record_external_event(
    context: Context, integration: Integration, event: ExternalCameraEvent
) -> UUID:
    vehicle = find_vehicles(context, [event.telematics_id]).get(event.telematics_id)
    if vehicle is None:
        raise NotFoundError("A vehicle with telematicsId", event.telematics_id)
    return record_camera_event(context, integration, vehicle, event)


def record_camera_event(
    context: Context, integration: Integration, vehicle: Vehicle, details: CameraEventDetails
) -> UUID:
    """Store the event once for each reference, and return its id."""
    # Concurrent events of one vehicle would otherwise each start a burst.
    lock_vehicles(context, [vehicle.id])
    event_id = uuid4()
    occurred_at = min(details.occurred_at, context.now)
    burst_id = _find_burst_id(context, vehicle, occurred_at) or event_id
    previous_subject = context.session.scalar(select_burst(context, burst_id).limit(1))
    inserted_id = context.session.scalar(
        insert(CameraEvent)
        .values(
            **details.model_dump(
                include={"title", "severity", "description", "lat", "lng", "speed_kmh"}
            ),
            id=event_id,
            operator_id=context.operator.id,
            vehicle_id=vehicle.id,
            driver_id=_find_driver_id(context, vehicle, occurred_at),
            burst_id=burst_id,
            external_source=integration.source,
            external_reference=details.reference,
            source_name=integration.name,
            occurred_at=occurred_at,
            received_at=context.now,
            retain_until=context.now + RECORD_RETENTION,
        )
        .on_conflict_do_nothing()
        .returning(CameraEvent.id)
    )
    if inserted_id is None:
        return _get_event_id(context, integration, details.reference)
    _refresh_burst_alert(context, burst_id, previous_subject)
    queue_change(context, "vehicles")
    return event_id


def _get_event_id(context: Context, integration: Integration, reference: str) -> UUID:
    statement = select_operator_rows(context, CameraEvent).where(
        CameraEvent.external_source == integration.source,
        CameraEvent.external_reference == reference,
    )
    return context.session.scalars(statement.with_only_columns(CameraEvent.id)).one()


def _find_burst_id(context: Context, vehicle: Vehicle, occurred_at: datetime) -> UUID | None:
    return context.session.scalar(
        select_operator_rows(context, CameraEvent)
        .with_only_columns(CameraEvent.id)
        .where(
            CameraEvent.vehicle_id == vehicle.id,
            CameraEvent.id == CameraEvent.burst_id,
            CameraEvent.occurred_at.between(occurred_at - BURST_WINDOW, occurred_at + BURST_WINDOW),
        )
        .order_by(CameraEvent.occurred_at)
        .limit(1)
    )


def _find_driver_id(context: Context, vehicle: Vehicle, occurred_at: datetime) -> UUID | None:
    """Uses recorded offline may overlap. The one that started last names the driver."""
    return context.session.scalar(
        select_operator_rows(context, VehicleUse)
        .join(VehicleUse.shift)
        .with_only_columns(Shift.driver_id)
        .where(
            VehicleUse.vehicle_id == vehicle.id,
            VehicleUse.started_at <= occurred_at,
            VehicleUse.ended_at.is_(None) | (VehicleUse.ended_at >= occurred_at),
        )
        .order_by(VehicleUse.started_at.desc())
        .limit(1)
    )


def _refresh_burst_alert(
    context: Context, burst_id: UUID, previous_subject: CameraEvent | None
) -> None:
    """Point the burst's alert at its most severe event."""
    burst = select_burst(context, burst_id)
    subject = context.session.scalars(burst.limit(1)).one()
    event_count, critical_title_count = context.session.execute(
        burst.order_by(None).with_only_columns(
            func.count(),
            func.count(CameraEvent.title.distinct()).filter(
                CameraEvent.severity == AlertSeverity.CRITICAL
            ),
        )
    ).one()
    if previous_subject:
        change_alert_subject(
            context, CAMERA_EVENT_RECEIVED, from_id=previous_subject.id, to_id=subject.id
        )
    raise_alert(
        context,
        CAMERA_EVENT_RECEIVED,
        subject.id,
        severity=subject.severity,
        title=f"{subject.vehicle.rego}: {subject.title}",
        message=_describe_burst(subject, event_count),
        # A new type of critical event reopens the alert, although its severity cannot rise.
        fingerprint=str(critical_title_count),
        driver_id=subject.driver_id,
    )


def _describe_burst(subject: CameraEvent, event_count: int) -> str:
    sentences = [f"Reported by {subject.source_name}."]
    if subject.driver:
        sentences.append(f"{subject.driver.name} had the vehicle.")
    if event_count > 1:
        sentences.append(f"{event_count} events close together.")
    return " ".join(sentences)
