from typing import Any
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import joinedload

from haulbook.alerts.models import AlertKind, AlertSeverity, AlertSubjectType
from haulbook.alerts.service import AlertCondition, raise_alert, resolve_alert
from haulbook.audit.service import record_audit_entry
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.core.models import RECORD_RETENTION
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import get_visible, select_visible
from haulbook.events.service import queue_change, queue_driver_change
from haulbook.reports import schemas
from haulbook.reports.models import Report, ReportStatus, ReportType
from haulbook.uploads.schemas import Photo
from haulbook.uploads.service import declare_photos, list_photos
from haulbook.vehicles.models import Vehicle

REPORT_UNREVIEWED = AlertCondition("report_unreviewed", AlertKind.REPORT, AlertSubjectType.REPORT)
NEXT_STATUSES = {
    ReportStatus.OPEN: ReportStatus.REVIEWED,
    ReportStatus.REVIEWED: ReportStatus.CLOSED,
}


def submit_report(context: Context, account: schemas.ReportCreate) -> UUID:
    vehicle = get_visible(context, Vehicle, account.vehicle_id)
    report = Report(
        **account.model_dump(exclude={"photos"}),
        operator_id=context.operator.id,
        driver_id=context.user.id,
        photo_ids=declare_photos(context, account.photos),
        status=ReportStatus.OPEN,
        received_at=context.now,
        retain_until=context.now + RECORD_RETENTION,
    )
    context.session.add(report)
    context.session.flush()
    location = f" at {report.location}" if report.location else ""
    raise_alert(
        context,
        REPORT_UNREVIEWED,
        report.id,
        # An incident may involve an injury, so it also reaches managers by e-mail.
        severity=AlertSeverity.CRITICAL
        if report.type is ReportType.INCIDENT
        else AlertSeverity.WARN,
        title=f"{report.type.capitalize()} reported for {vehicle.rego}",
        message=f"Reported by {context.user.name}{location}.",
        driver_id=context.user.id,
    )
    _queue_report_change(context, report)
    return report.id


def advance_report(context: Context, report_id: UUID, update: schemas.ReportUpdate) -> None:
    """Move the report one step along open, reviewed, closed. Repeating a step changes nothing."""
    report = get_visible(context, Report, report_id)
    context.session.refresh(report, with_for_update=True)
    current_note = report.close_note if report.closed_at else report.review_note
    if (update.status, update.note) == (report.status, current_note):
        return
    if update.status is not NEXT_STATUSES.get(report.status):
        raise ConflictError(
            "report_status_conflict",
            f"status cannot change from {report.status} to {update.status}",
        )

    report.status = update.status
    if update.status is ReportStatus.REVIEWED:
        report.reviewed_at = context.now
        report.reviewed_by_name = context.user.name
        report.review_note = update.note
        resolve_alert(context, REPORT_UNREVIEWED, report.id)
    else:
        report.closed_at = context.now
        report.closed_by_name = context.user.name
        report.close_note = update.note
    record_audit_entry(context, f"report.{update.status}", report, details={"type": report.type})
    _queue_report_change(context, report)


def get_report(context: Context, report_id: UUID) -> schemas.Report:
    report = get_visible(context, Report, report_id)
    photos = list_photos(context, report.photo_ids)
    return schemas.Report(
        **dict(schemas.ReportSummary.model_validate(report)),
        photos=[Photo.model_validate(photo) for photo in photos],
        photo_uris=[photo.uri for photo in photos],
    )


def select_reports(context: Context) -> Select[Any]:
    return select_visible(context, Report).options(
        joinedload(Report.vehicle, innerjoin=True), joinedload(Report.driver, innerjoin=True)
    )


def list_reports(context: Context, query: schemas.ReportQuery) -> schemas.ReportPage:
    statement = select_reports(context)
    if query.status:
        statement = statement.where(Report.status.in_(query.status))
    if query.type:
        statement = statement.where(Report.type.in_(query.type))
    if query.vehicle_id:
        statement = statement.where(Report.vehicle_id == query.vehicle_id)
    if query.driver_id:
        statement = statement.where(Report.driver_id == query.driver_id)
    sort_key = (Report.occurred_at, Report.id)
    rows, cursor = fetch_page(context.session, statement, query, sort_key=sort_key, descending=True)
    return schemas.ReportPage.model_validate({"items": rows, "next_cursor": cursor})


def _queue_report_change(context: Context, report: Report) -> None:
    queue_change(context, "reports")
    queue_driver_change(context, report.driver_id, "reports")
