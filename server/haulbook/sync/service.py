import logging

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from haulbook.core.context import Context
from haulbook.core.errors import DomainError, InvalidInputError
from haulbook.core.schemas import build_validation_error
from haulbook.core.scoping import select_visible
from haulbook.sync.receipts import apply_once, find_receipt, lock_user_writes
from haulbook.sync.rejections import record_rejection
from haulbook.sync.schemas import SyncItem, SyncPayload, SyncResult, VehicleState
from haulbook.sync.tables import SYNC_TABLES
from haulbook.vehicles.drivers import select_vehicle_drivers
from haulbook.vehicles.models import Vehicle, VehicleStatus

logger = logging.getLogger(__name__)

# "Program limit exceeded", which the same item would cause again.
LIMIT_SQLSTATE_CLASS = "54"


def apply_item(context: Context, item: SyncItem) -> SyncResult:
    """Apply `item` in a savepoint, and report a failure of its own as its result."""
    # Taken outside the savepoint, so that it still holds while a rejection is recorded.
    lock_user_writes(context)
    if item.depends_on_id and find_receipt(context, item.depends_on_id) is None:
        detail = f"dependsOnId {item.depends_on_id} has not been applied"
        return SyncResult(id=item.id, status=424, code="dependency_failed", detail=detail)
    try:
        with context.session.begin_nested():
            apply_once(context, item.table, _parse_payload(item))
    except DomainError as error:
        record_rejection(context, item, error)
        return SyncResult(id=item.id, status=error.status, code=error.code, detail=error.detail)
    except Exception as error:
        # Ends the batch, so that later items cannot overtake one that only needs a retry.
        if _is_transient(error):
            raise
        logger.exception("Sync item %s of table %s failed", item.id, item.table)
        detail = "Unexpected server error"
        return SyncResult(id=item.id, status=500, code="internal_error", detail=detail)
    return SyncResult(id=item.id, status=200, code=None, detail=None)


def record_sync_time(context: Context) -> None:
    context.user.last_synced_at = context.now


def list_vehicle_states(context: Context) -> list[VehicleState]:
    """Cover the driver's vehicles, and the out-of-service ones, which they could pick offline."""
    links = select_vehicle_drivers(context)
    own_vehicle_ids = select(links.c.vehicle_id).where(links.c.driver_id == context.user.id)
    rows = context.session.execute(
        select_visible(context, Vehicle)
        .where(Vehicle.archived_at.is_(None))
        .where(Vehicle.id.in_(own_vehicle_ids) | (Vehicle.status == VehicleStatus.OUT_OF_SERVICE))
        .with_only_columns(Vehicle.id, Vehicle.status)
    )
    return [VehicleState.model_validate(row) for row in rows]


def _is_transient(error: Exception) -> bool:
    """Return whether `error` is a lost connection, a deadlock or the like."""
    sqlstate = getattr(getattr(error, "orig", None), "sqlstate", None) or ""
    return isinstance(error, OperationalError) and not sqlstate.startswith(LIMIT_SQLSTATE_CLASS)


def _parse_payload(item: SyncItem) -> SyncPayload:
    if item.table not in SYNC_TABLES:
        raise InvalidInputError("table_unknown", f"table {item.table!r} is not a sync table")
    try:
        payload: SyncPayload = SYNC_TABLES[item.table].schema.model_validate(item.payload)
    except ValidationError as error:
        response = build_validation_error(error.errors())
        raise InvalidInputError(response.code, response.detail) from error
    if payload.id != item.id:
        raise InvalidInputError(
            "validation_failed", f"payload.id must equal id {item.id}, got {payload.id}"
        )
    return payload
