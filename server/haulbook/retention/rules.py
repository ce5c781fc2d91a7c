"""The retention rule of every table. A test fails for a table that is not declared here."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from haulbook.alerts.models import Alert
from haulbook.audit.models import AuditEntry
from haulbook.core.models import RECORD_RETENTION, TenantModel
from haulbook.defects.models import Defect, DefectEvent
from haulbook.deliveries.models import LoadSheet, Pod
from haulbook.diary.models import DiaryAnnotation, DiaryConfirmation, DiaryEntry
from haulbook.evidence.models import EvidenceExport
from haulbook.fatigue_status.models import FatigueBreach
from haulbook.inspections.models import Inspection
from haulbook.integrations.models import OutboundEvent
from haulbook.mail.models import AlertNotification
from haulbook.pay.models import PayApproval, PayDistance, PayFlag, PayRate
from haulbook.reports.models import Report
from haulbook.retention import criteria
from haulbook.runsheets.models import RunSheet, Stop
from haulbook.service_records.models import ServiceRecord
from haulbook.shifts.models import Shift, VehicleUse
from haulbook.sync.models import Receipt, RejectedItem
from haulbook.telematics.models import CameraEvent
from haulbook.uploads.models import Photo
from haulbook.uploads.schemas import PhotoSize
from haulbook.uploads.service import get_storage_key
from haulbook.users.models import User

ChildFilter = Callable[[Sequence[UUID]], ColumnElement[bool]]


@dataclass(frozen=True)
class RetentionRule:
    """An expired row is still kept while a row outside `children` has a foreign key to it."""

    model: type[TenantModel]
    is_expired: Callable[[datetime], ColumnElement[bool]]
    # Deleted in this order, in the transaction of the expired rows whose ids the filter takes.
    children: Mapping[type[TenantModel], ChildFilter] = field(default_factory=dict)
    list_storage_keys: Callable[[Any], list[str]] | None = None


def _select_stop_ids(shift_ids: Sequence[UUID]) -> Select[UUID]:
    return select(Stop.id).where(Stop.run_sheet_id.in_(shift_ids))


def _select_version_ids(root_ids: Sequence[UUID]) -> Select[UUID]:
    return select(DiaryEntry.id).where(DiaryEntry.root_id.in_(root_ids))


# A table precedes the tables that it refers to, so that one run deletes all that has expired.
RETENTION_RULES = [
    RetentionRule(Alert, criteria.is_alert_expired),
    RetentionRule(AlertNotification, criteria.is_alert_notification_expired),
    RetentionRule(
        Defect, criteria.is_defect_expired, children={DefectEvent: DefectEvent.defect_id.in_}
    ),
    RetentionRule(
        Shift,
        criteria.is_shift_expired,
        children={
            Pod: lambda ids: Pod.stop_id.in_(_select_stop_ids(ids)),
            LoadSheet: lambda ids: LoadSheet.stop_id.in_(_select_stop_ids(ids)),
            Stop: Stop.run_sheet_id.in_,
            RunSheet: RunSheet.id.in_,
            VehicleUse: VehicleUse.shift_id.in_,
        },
    ),
    RetentionRule(Inspection, lambda now: Inspection.retain_until <= now),
    RetentionRule(
        DiaryEntry,
        criteria.is_diary_entry_expired,
        children={
            DiaryAnnotation: lambda ids: DiaryAnnotation.entry_id.in_(_select_version_ids(ids)),
            DiaryEntry: lambda ids: DiaryEntry.root_id.in_(ids) & DiaryEntry.id.not_in(ids),
        },
    ),
    RetentionRule(DiaryConfirmation, lambda now: DiaryConfirmation.retain_until <= now),
    RetentionRule(FatigueBreach, lambda now: FatigueBreach.period_end <= now - RECORD_RETENTION),
    RetentionRule(Report, lambda now: Report.retain_until <= now),
    RetentionRule(CameraEvent, lambda now: CameraEvent.retain_until <= now),
    RetentionRule(ServiceRecord, lambda now: ServiceRecord.recorded_at <= now - RECORD_RETENTION),
    RetentionRule(Receipt, lambda now: Receipt.applied_at <= now - RECORD_RETENTION),
    RetentionRule(RejectedItem, lambda now: RejectedItem.rejected_at <= now - RECORD_RETENTION),
    RetentionRule(OutboundEvent, lambda now: OutboundEvent.created_at <= now - RECORD_RETENTION),
    RetentionRule(AuditEntry, lambda now: AuditEntry.retain_until <= now),
    RetentionRule(PayApproval, lambda now: PayApproval.retain_until <= now),
    RetentionRule(PayDistance, lambda now: PayDistance.retain_until <= now),
    RetentionRule(PayFlag, lambda now: PayFlag.retain_until <= now),
    RetentionRule(PayRate, criteria.is_pay_rate_expired),
    RetentionRule(
        EvidenceExport,
        lambda now: EvidenceExport.requested_at <= now - RECORD_RETENTION,
        list_storage_keys=lambda export: [export.storage_key],
    ),
    RetentionRule(
        Photo,
        criteria.is_photo_expired,
        list_storage_keys=lambda photo: [get_storage_key(photo, size) for size in PhotoSize],
    ),
    RetentionRule(User, lambda now: User.erased_at <= now - RECORD_RETENTION),
]

# What ends the life of a row in each table that `delete_expired_records` has no rule for.
EXEMPT_TABLES = {
    "allocations": "Deleted with its shift by ON DELETE CASCADE.",
    "checklists": "Configuration without personal data.",
    "fatigue_statuses": "Deleted with its driver by ON DELETE CASCADE.",
    "fleetbase_stop_links": "External ids only. Deleted with its integration by ON DELETE CASCADE.",
    "fleetbase_throttles": "Deleted with its integration by ON DELETE CASCADE.",
    "fleetbase_work_order_links": "Deleted with its defect by ON DELETE CASCADE.",
    "integrations": "Configuration that an admin deletes.",
    "operators": "The tenant itself.",
    "password_resets": "Deleted when used or replaced, and by erase_deleted_users.",
    "pending_mail": "Deleted by send_pending_mail and erase_deleted_users.",
    "pings": "Deleted by delete_old_pings and erase_deleted_users.",
    "readiness_period_counts": "Counts without personal data, of 13 periods a year.",
    "repair_proposals": "Deleted with its defect by ON DELETE CASCADE.",
    "sign_ins": "Deleted by delete_expired_sign_ins.",
    "sites": "The operator's address book.",
    "vehicle_positions": "Replaced by each newer ping, and deleted by erase_deleted_users.",
    "vehicles": "The fleet register, without personal data.",
}
