from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.alerts import schemas, service
from haulbook.alerts.models import AlertStatus
from haulbook.api.dependencies import ManagerContext

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
def list_alerts(
    context: ManagerContext, query: Annotated[schemas.AlertQuery, Query()]
) -> schemas.AlertPage:
    alerts, next_cursor = service.list_alerts(context, query)
    items = [schemas.Alert.model_validate(alert) for alert in alerts]
    return schemas.AlertPage(items=items, next_cursor=next_cursor)


@router.get("/alerts/counts")
def get_alert_counts(context: ManagerContext) -> schemas.AlertCounts:
    return service.count_open_alerts(context)


@router.patch("/alerts/{id:uuid}")
def update_alert(context: ManagerContext, id: UUID, body: schemas.AlertUpdate) -> schemas.Alert:
    alert = service.set_alert_status(context, id, AlertStatus(body.status))
    return schemas.Alert.model_validate(alert)
