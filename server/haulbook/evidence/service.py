from collections.abc import Iterator
from typing import BinaryIO
from uuid import UUID

from haulbook.audit.service import record_audit_entry
from haulbook.core.clock import get_local_date
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, InvalidInputError
from haulbook.core.pagination import PageQuery, fetch_page
from haulbook.core.scoping import get_visible, select_visible
from haulbook.events.service import queue_change
from haulbook.evidence import schemas
from haulbook.evidence.models import PENDING_STATUSES, EvidenceExport, ExportStatus

MAX_RANGE_DAYS = 366
MAX_PENDING_EXPORTS = 3
DOWNLOAD_CHUNK_BYTES = 1024 * 1024


def request_export(context: Context, request: schemas.EvidenceExportCreate) -> EvidenceExport:
    """Queue a build. A repeated request returns the pending one, or replaces one with no file."""
    _check_range(context, request)
    # Serialises this operator's requests, without blocking rows that refer to the operator.
    context.session.refresh(context.operator, with_for_update={"key_share": True})
    exports = select_visible(context, EvidenceExport)
    same_range = exports.where(
        EvidenceExport.from_day == request.from_day, EvidenceExport.to_day == request.to_day
    )
    is_pending = EvidenceExport.status.in_(PENDING_STATUSES)
    if pending_export := context.session.scalar(same_range.where(is_pending)):
        return pending_export
    if len(context.session.scalars(exports.where(is_pending)).all()) >= MAX_PENDING_EXPORTS:
        raise ConflictError(
            "export_queue_full", f"At most {MAX_PENDING_EXPORTS} exports can be pending at once"
        )
    has_no_file = EvidenceExport.status.in_([ExportStatus.FAILED, ExportStatus.EXPIRED])
    for replaced_export in context.session.scalars(same_range.where(has_no_file)).all():
        context.session.delete(replaced_export)

    export = EvidenceExport(
        operator_id=context.operator.id,
        from_day=request.from_day,
        to_day=request.to_day,
        requested_by_name=context.user.name,
        requested_at=context.now,
    )
    context.session.add(export)
    context.session.flush()
    _record_action(context, "evidence_export.requested", export)
    queue_change(context, "exports")
    return export


def list_exports(context: Context, query: PageQuery) -> schemas.EvidenceExportPage:
    exports, next_cursor = fetch_page(
        context.session,
        select_visible(context, EvidenceExport),
        query,
        sort_key=[EvidenceExport.requested_at, EvidenceExport.id],
        descending=True,
    )
    return schemas.EvidenceExportPage.model_validate({"items": exports, "next_cursor": next_cursor})


def open_download(context: Context, export_id: UUID) -> tuple[EvidenceExport, Iterator[bytes]]:
    """Return the export and its file's chunks, which can be read after the transaction ends."""
    export = get_visible(context, EvidenceExport, export_id)
    if export.expires_at is None:
        raise ConflictError("export_not_ready", f"Export {export_id} has status {export.status}")
    if export.expires_at <= context.now:
        raise ConflictError("export_expired", f"Export {export_id} expired at {export.expires_at}")
    reader = context.resources.storage.open_reader(export.storage_key)
    _record_action(context, "evidence_export.downloaded", export)
    return export, _read_chunks(reader)


def _read_chunks(reader: BinaryIO) -> Iterator[bytes]:
    with reader:
        while chunk := reader.read(DOWNLOAD_CHUNK_BYTES):
            yield chunk


def _check_range(context: Context, request: schemas.EvidenceExportCreate) -> None:
    if not 0 <= (request.to_day - request.from_day).days < MAX_RANGE_DAYS:
        raise InvalidInputError(
            "export_range_invalid",
            f"from and to must span 1 to {MAX_RANGE_DAYS} days, "
            f"got {request.from_day} and {request.to_day}",
        )
    today = get_local_date(context.now, context.operator.timezone)
    if request.to_day > today:
        raise InvalidInputError(
            "export_range_in_future", f"to must be on or before {today}, got {request.to_day}"
        )


def _record_action(context: Context, action: str, export: EvidenceExport) -> None:
    details = {"firstDay": export.from_day, "lastDay": export.to_day}
    record_audit_entry(context, action, export, details=details)
