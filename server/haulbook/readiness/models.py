"""Indexes with which the KPIs and the evidence export read other domains' tables by date."""

from sqlalchemy import Index

from haulbook.defects.models import Defect, DefectEvent
from haulbook.diary.models import DiaryConfirmation, DiaryEntry
from haulbook.service_records.models import ServiceRecord
from haulbook.shifts.models import Shift

Index("ix_shifts_started", Shift.operator_id, Shift.started_at)
Index("ix_defects_reported", Defect.operator_id, Defect.reported_at)
Index("ix_defect_events_occurred", DefectEvent.operator_id, DefectEvent.occurred_at)
Index("ix_service_records_date", ServiceRecord.operator_id, ServiceRecord.date)
Index("ix_diary_entries_started", DiaryEntry.operator_id, DiaryEntry.start)
Index("ix_diary_confirmations_day", DiaryConfirmation.operator_id, DiaryConfirmation.day)
