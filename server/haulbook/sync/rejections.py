import math
from uuid import UUID, uuid4

from haulbook.alerts.models import AlertKind, AlertSeverity, AlertSubjectType
from haulbook.alerts.service import AlertCondition, raise_alert, resolve_alert
from haulbook.core.context import Context
from haulbook.core.errors import DomainError
from haulbook.core.schemas import replace_unstorable_characters
from haulbook.core.scoping import select_visible
from haulbook.sync.models import RejectedItem
from haulbook.sync.schemas import SyncItem
from haulbook.sync.tables import SYNC_TABLES

MAX_PAYLOAD_DEPTH = 32

ITEM_REJECTED = AlertCondition("item_rejected", AlertKind.SYNC, AlertSubjectType.REJECTED_ITEM)


def record_rejection(context: Context, item: SyncItem, error: DomainError) -> None:
    rejected_item = _find_rejected_item(context, item.id) or RejectedItem(
        id=uuid4(), operator_id=context.operator.id, driver_id=context.user.id, item_id=item.id
    )
    rejected_item.table = item.table
    rejected_item.payload = _make_storable(item.payload)
    rejected_item.status = error.status
    rejected_item.code = error.code
    rejected_item.detail = error.detail
    rejected_item.rejected_at = context.now
    rejected_item.applied_at = None
    context.session.add(rejected_item)

    label = SYNC_TABLES[item.table].label if item.table in SYNC_TABLES else "record"
    raise_alert(
        context,
        ITEM_REJECTED,
        rejected_item.id,
        severity=AlertSeverity.WARN,
        title=f"{context.user.name}’s {label} was not accepted",
        message="A copy has been kept. Check it with the driver.",
        driver_id=context.user.id,
    )


def clear_rejection(context: Context, item_id: UUID) -> None:
    if rejected_item := _find_rejected_item(context, item_id):
        rejected_item.applied_at = context.now
        resolve_alert(context, ITEM_REJECTED, rejected_item.id)


def _find_rejected_item(context: Context, item_id: UUID) -> RejectedItem | None:
    return context.session.scalar(
        select_visible(context, RejectedItem).where(
            RejectedItem.driver_id == context.user.id, RejectedItem.item_id == item_id
        )
    )


def _make_storable(value: object, depth: int = 0) -> object:
    """Replace what JSONB cannot hold, which is often the reason for the rejection."""
    if depth > MAX_PAYLOAD_DEPTH:
        return None
    if isinstance(value, dict):
        return {
            replace_unstorable_characters(key): _make_storable(element, depth + 1)
            for key, element in value.items()
        }
    if isinstance(value, list):
        return [_make_storable(element, depth + 1) for element in value]
    if isinstance(value, str):
        return replace_unstorable_characters(value)
    if isinstance(value, float) and not math.isfinite(value):
        return str(value)
    return value
