"""When the records that span several rows expire. Each function takes the current time."""

from datetime import datetime

from sqlalchemy import (
    ColumnElement,
    and_,
    exists,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import array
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
from haulbook.runsheets.models import SHIFT_START, Stop
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.uploads.models import Photo
from haulbook.users.models import User


def is_alert_expired(now: datetime) -> ColumnElement[bool]:
    is_about_unresolved_defect = exists().where(
        Defect.id == Alert.subject_id, Defect.status.in_(UNRESOLVED_DEFECT_STATUSES)
    )
    cutoff = now - RECORD_RETENTION
    return (
        (Alert.raised_at <= cutoff)
        & (Alert.resolved_at.is_(None) | (Alert.resolved_at <= cutoff))
        & ~is_about_unresolved_defect
    )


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
        # The next term implies this one, which selects a range of ix_shifts_start.
        (cutoff >= SHIFT_START)
        & (func.greatest(Shift.planned_end, Shift.closed_at) <= cutoff)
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
    id_list = array([Photo.id])
    photo_list = func.jsonb_build_array(func.jsonb_build_object("id", Photo.id))
    item_list = func.jsonb_build_array(func.jsonb_build_object("photos", photo_list))
    # Each has a GIN index. The literal lets PostgreSQL match the partial ix_inspections_photos.
    references = [
        DefectEvent.photo_ids.contains(id_list),
        LoadSheet.photo_ids.contains(id_list),
        Report.photo_ids.contains(id_list),
        Pod.photos.contains(photo_list),
        Inspection.items.contains(item_list) & (Inspection.defect_count > literal_column("0")),
    ]
    return and_(
        Photo.declared_at <= now - RECORD_RETENTION,
        *(~exists().where(reference).correlate(Photo) for reference in references),
    )
