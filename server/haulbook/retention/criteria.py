"""When the records that span several rows expire. Each function takes the current time."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, cast, exists, func, select, union_all
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlalchemy.orm import aliased

from haulbook.alerts.models import Alert
from haulbook.core.models import RECORD_RETENTION
from haulbook.defects.models import UNRESOLVED_DEFECT_STATUSES, Defect, DefectEvent
from haulbook.deliveries.models import LoadSheet, Pod
from haulbook.diary.models import DiaryEntry
from haulbook.inspections.models import Inspection
from haulbook.mail.models import AlertNotification
from haulbook.pay.models import PAY_RETENTION, PayRate
from haulbook.reports.models import Report
from haulbook.runsheets.models import Stop
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.uploads.models import Photo
from haulbook.users.models import User


def is_alert_expired(now: datetime) -> ColumnElement[bool]:
    is_about_unresolved_defect = exists().where(
        Defect.id == Alert.subject_id, Defect.status.in_(UNRESOLVED_DEFECT_STATUSES)
    )
    last_changed_at = func.greatest(Alert.raised_at, Alert.resolved_at)
    return (last_changed_at <= now - RECORD_RETENTION) & ~is_about_unresolved_defect


def is_alert_notification_expired(now: datetime) -> ColumnElement[bool]:
    has_alert = exists().where(Alert.id == AlertNotification.alert_id)
    return (AlertNotification.raised_at <= now - RECORD_RETENTION) & ~has_alert


def is_defect_expired(now: datetime) -> ColumnElement[bool]:
    has_retained_event = exists().where(
        DefectEvent.defect_id == Defect.id, DefectEvent.retain_until > now
    )
    return (
        (Defect.reported_at <= now - RECORD_RETENTION)
        & Defect.status.not_in(UNRESOLVED_DEFECT_STATUSES)
        & ~has_retained_event
    )


def is_shift_expired(now: datetime) -> ColumnElement[bool]:
    cutoff = now - RECORD_RETENTION
    stops = select(Stop.id).where(Stop.run_sheet_id == Shift.id)
    return (
        (func.greatest(Shift.planned_end, Shift.closed_at) <= cutoff)
        & (Shift.status != ShiftStatus.ACTIVE)
        & ~stops.where(Pod.stop_id == Stop.id, Pod.retain_until > now).exists()
        & ~stops.where(LoadSheet.stop_id == Stop.id, LoadSheet.received_at > cutoff).exists()
    )


def is_diary_entry_expired(now: datetime) -> ColumnElement[bool]:
    """Match an original entry once all of its corrections have expired too."""
    version = aliased(DiaryEntry)
    has_retained_version = exists().where(
        version.root_id == DiaryEntry.id, version.retain_until > now
    )
    is_original = DiaryEntry.id == DiaryEntry.root_id
    return (DiaryEntry.retain_until <= now) & is_original & ~has_retained_version


def is_pay_rate_expired(now: datetime) -> ColumnElement[bool]:
    """A rate's retention period starts when it is superseded or its driver is deleted."""
    cutoff = now - PAY_RETENTION
    successor = aliased(PayRate)
    is_superseded = exists().where(
        successor.operator_id == PayRate.operator_id,
        successor.driver_id.is_not_distinct_from(PayRate.driver_id),
        successor.effective_from > PayRate.effective_from,
        successor.effective_from < cutoff.date(),
    )
    return is_superseded | exists().where(User.id == PayRate.driver_id, User.deleted_at <= cutoff)


def is_photo_expired(now: datetime) -> ColumnElement[bool]:
    """No foreign key protects a photo, so every column that holds photo ids is listed here."""
    references = union_all(
        select(func.unnest(DefectEvent.photo_ids).label("photo_id")),
        select(func.unnest(LoadSheet.photo_ids)),
        select(func.unnest(Report.photo_ids)),
        select(_extract_ids(Pod.photos.expression, "$[*].id")),
        select(_extract_ids(Inspection.items.expression, "$[*].photos[*].id")).where(
            Inspection.defect_count > 0
        ),
    ).subquery()
    is_referenced = exists().where(references.c.photo_id == Photo.id)
    return (Photo.declared_at <= now - RECORD_RETENTION) & ~is_referenced


def _extract_ids(document: ColumnElement[Any], path: str) -> ColumnElement[UUID]:
    json_id = func.jsonb_path_query(document, cast(path, JSONPATH))
    return cast(func.btrim(cast(json_id, Text), '"'), Uuid)
