from uuid import UUID

from fastapi import APIRouter

from haulbook.api.dependencies import ManagerContext, UserContext
from haulbook.core.context import publish_queued_events
from haulbook.core.scoping import get_visible
from haulbook.sync import schemas, service
from haulbook.sync.models import RejectedItem

router = APIRouter(tags=["sync"])


@router.post("/sync")
def sync_items(context: UserContext, body: schemas.SyncRequest) -> schemas.SyncResponse:
    results = []
    try:
        for item in body.items:
            results.append(service.apply_item(context, item))
            # Releases the item's row locks. Two batches that kept theirs could deadlock.
            context.session.commit()
    except Exception:
        # The earlier items are committed, and their retry will queue no events.
        publish_queued_events(context)
        raise
    service.record_sync_time(context)
    return schemas.SyncResponse(results=results, vehicles=service.list_vehicle_states(context))


@router.get("/rejected-items/{id:uuid}")
def get_rejected_item(context: ManagerContext, id: UUID) -> schemas.RejectedItem:
    return schemas.RejectedItem.model_validate(get_visible(context, RejectedItem, id))
