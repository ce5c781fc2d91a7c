from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.core.hashing import compute_content_hash
from haulbook.core.scoping import select_visible
from haulbook.sync.authorization import authorize_write
from haulbook.sync.models import Receipt
from haulbook.sync.rejections import clear_rejection
from haulbook.sync.schemas import SyncPayload
from haulbook.sync.tables import SYNC_TABLES


def apply_once(context: Context, table_name: str, payload: SyncPayload) -> UUID:
    """Apply `payload` unless it was applied before, and return the id of the record it wrote."""
    # Defaults are left out, so that adding an optional field keeps earlier receipts valid.
    content_hash = compute_content_hash([table_name, payload.model_dump(exclude_defaults=True)])
    lock_user_writes(context)
    if receipt := find_receipt(context, payload.id):
        if receipt.content_hash != content_hash:
            raise ConflictError("id_conflict", f"id {payload.id} was applied with other content")
        return receipt.result_id

    table = SYNC_TABLES[table_name]
    context = authorize_write(context, table.roles)
    try:
        result_id = table.apply(context, payload)
        context.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("id_conflict", f"Item {payload.id} reuses a record's id") from error
        raise
    context.session.add(
        Receipt(
            operator_id=context.operator.id,
            user_id=context.user.id,
            item_id=payload.id,
            content_hash=content_hash,
            result_id=result_id,
            applied_at=context.now,
        )
    )
    clear_rejection(context, payload.id)
    return result_id


def find_receipt(context: Context, item_id: UUID) -> Receipt | None:
    return context.session.scalar(
        select_visible(context, Receipt).where(
            Receipt.user_id == context.user.id, Receipt.item_id == item_id
        )
    )


def lock_user_writes(context: Context) -> None:
    """Serialise one user's writes, because a retry can overtake a request that timed out."""
    lock_key = func.hashtextextended(str(context.user.id), 0)
    context.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
