from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from haulbook.api.dependencies import ManagerContext
from haulbook.core.context import Context
from haulbook.integration_api.dependencies import CamerasCaller, TelematicsCaller
from haulbook.integration_api.schemas import RecordReceipt
from haulbook.telematics import camera_events, positions, queries, schemas, traccar
from haulbook.telematics.traccar_schemas import TraccarEventForward, TraccarPositionForward
from haulbook.tracking.announcements import announce_positions

router = APIRouter()


@router.get("/camera-events/{id:uuid}", tags=["telematics"])
def get_camera_event(context: ManagerContext, id: UUID) -> schemas.CameraEvent:
    return queries.get_camera_event(context, id)


@router.post("/v1/positions", tags=["integration API"])
def record_external_positions(
    caller: TelematicsCaller, body: schemas.ExternalPositionBatch, tasks: BackgroundTasks
) -> schemas.PositionReceipt:
    receipt, has_moved = positions.record_positions(
        caller.context, caller.integration, body.positions
    )
    if has_moved:
        _announce_after_commit(caller.context, tasks)
    return receipt


@router.post("/v1/camera-events", tags=["integration API"])
def record_external_camera_event(
    caller: CamerasCaller, body: schemas.ExternalCameraEvent
) -> RecordReceipt:
    event_id = camera_events.record_external_event(caller.context, caller.integration, body)
    return RecordReceipt(id=event_id)


@router.post("/v1/traccar/positions", status_code=204, tags=["integration API"])
def record_traccar_position(
    caller: TelematicsCaller, body: TraccarPositionForward, tasks: BackgroundTasks
) -> None:
    if traccar.record_position_forward(caller.context, caller.integration, body):
        _announce_after_commit(caller.context, tasks)


@router.post("/v1/traccar/events", status_code=204, tags=["integration API"])
def record_traccar_event(caller: CamerasCaller, body: TraccarEventForward) -> None:
    traccar.record_event_forward(caller.context, caller.integration, body)


def _announce_after_commit(context: Context, tasks: BackgroundTasks) -> None:
    """The transaction commits before the response is sent, and background tasks run after it."""
    tasks.add_task(announce_positions, context.resources, context.operator.id)
