import logging
from datetime import timedelta

from sqlalchemy import func, select, update

from haulbook.core.context import Context, open_operator_context, open_transaction
from haulbook.core.resources import Resources
from haulbook.events.service import queue_change
from haulbook.evidence.builder import write_evidence
from haulbook.evidence.models import PENDING_STATUSES, EvidenceExport, ExportStatus
from haulbook.operators.models import Operator

logger = logging.getLogger(__name__)

FILE_RETENTION = timedelta(days=7)
# Stops an export that crashes its worker from doing so for ever.
MAX_ATTEMPTS = 3
BUILD_LOCK_NAME = "haulbook.evidence.build"


def build_pending_exports(resources: Resources) -> None:
    """Build the queued exports, oldest first, and delete the expired files."""
    while _build_next_export(resources):
        pass
    _delete_expired_files(resources)


def _build_next_export(resources: Resources) -> bool:
    """Return whether an export was processed.

    One lock admits one build across all workers, so builds never occupy a second worker thread.
    PostgreSQL releases it when a worker dies, so a `building` row found under it was abandoned.
    """
    with open_transaction(resources) as transaction:
        session = transaction.session
        if not session.scalar(
            select(func.pg_try_advisory_xact_lock(func.hashtext(BUILD_LOCK_NAME)))
        ):
            return False
        export = session.scalar(
            select(EvidenceExport)
            .where(EvidenceExport.status.in_(PENDING_STATUSES))
            .order_by(EvidenceExport.requested_at)
            .limit(1)
        )
        if export is None:
            return False
        # Detached, because _save_changes writes the row in transactions of its own.
        session.expunge(export)
        context = transaction.bind_operator(session.get_one(Operator, export.operator_id))
        try:
            with session.begin_nested():
                _build_export(context, export)
        except Exception:
            logger.exception("Evidence export %s failed", export.id)
            _save_changes(resources, export, status=ExportStatus.FAILED)
            resources.storage.delete_file(export.storage_key)
    return True


def _build_export(context: Context, export: EvidenceExport) -> None:
    resources = context.resources
    if export.attempt_count >= MAX_ATTEMPTS:
        raise RuntimeError(f"The build was abandoned {export.attempt_count} times")
    if export.status is ExportStatus.BUILDING:
        resources.storage.delete_file(export.storage_key)
    _save_changes(
        resources,
        export,
        status=ExportStatus.BUILDING,
        attempt_count=export.attempt_count + 1,
        progress_percent=0,
    )

    def save_progress(percent: int) -> None:
        if percent > export.progress_percent:
            _save_changes(resources, export, progress_percent=percent)

    with resources.storage.open_writer(export.storage_key) as output:
        summary = write_evidence(context, export, output, on_progress=save_progress)
        size_bytes = output.tell()
    _save_changes(
        resources,
        export,
        status=ExportStatus.READY,
        progress_percent=100,
        record_count=summary.record_count,
        pending_photo_count=summary.pending_photo_count,
        size_bytes=size_bytes,
        expires_at=resources.clock() + FILE_RETENTION,
    )


def _save_changes(resources: Resources, export: EvidenceExport, **values: object) -> None:
    """Commit `values` at once, so that the app sees them, unless a later attempt has begun."""
    with open_operator_context(resources, export.operator_id) as context:
        context.session.execute(
            update(EvidenceExport)
            .where(
                EvidenceExport.id == export.id, EvidenceExport.attempt_count == export.attempt_count
            )
            .values(values)
        )
        queue_change(context, "exports")
    for name, value in values.items():
        setattr(export, name, value)


def _delete_expired_files(resources: Resources) -> None:
    with open_transaction(resources) as transaction:
        exports = transaction.session.scalars(
            select(EvidenceExport).where(
                EvidenceExport.status == ExportStatus.READY,
                EvidenceExport.expires_at <= transaction.now,
            )
        ).all()
        transaction.session.expunge_all()
    for export in exports:
        try:
            resources.storage.delete_file(export.storage_key)
            _save_changes(resources, export, status=ExportStatus.EXPIRED)
        except Exception:
            logger.exception("The file of evidence export %s could not be deleted", export.id)
