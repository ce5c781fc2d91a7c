"""The writes that a phone can queue. `POST /sync` and the single routes both use this table."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from haulbook.core.context import Context
from haulbook.defects.reporting import submit_defect_report
from haulbook.defects.schemas import DefectReportCreate
from haulbook.deliveries.schemas import LoadSheetCreate, PodCreate, StopArrival, StopFailure
from haulbook.deliveries.service import (
    record_arrival,
    record_failure,
    record_load_sheet,
    record_pod,
)
from haulbook.diary.schemas import (
    ActivityChange,
    DiaryAnnotationCreate,
    DiaryConfirmationCreate,
    DiaryCorrection,
)
from haulbook.diary.service import annotate_entry, change_activity, confirm_day, correct_diary
from haulbook.inspections.schemas import WalkAroundCreate
from haulbook.inspections.service import submit_walk_around
from haulbook.reports.schemas import ReportCreate
from haulbook.reports.service import submit_report
from haulbook.shifts.schemas import ShiftClose, ShiftStart, VehicleSwap
from haulbook.shifts.service import close_shift, start_shift, swap_vehicles
from haulbook.sync.schemas import SyncPayload
from haulbook.users.models import ALL_ROLES, DRIVER_ROLES, Role

PayloadT = TypeVar("PayloadT", bound=SyncPayload)


@dataclass(frozen=True)
class SyncTable(Generic[PayloadT]):
    # What managers call the record in an alert.
    label: str
    schema: type[PayloadT]
    # Returns the id of the record that it wrote.
    apply: Callable[[Context, PayloadT], UUID]
    roles: frozenset[Role] = DRIVER_ROLES


SYNC_TABLES: dict[str, SyncTable[Any]] = {
    "defect_reports": SyncTable(
        "defect report", DefectReportCreate, submit_defect_report, ALL_ROLES
    ),
    "diary_annotations": SyncTable("diary note", DiaryAnnotationCreate, annotate_entry),
    "diary_confirmations": SyncTable("diary confirmation", DiaryConfirmationCreate, confirm_day),
    "diary_corrections": SyncTable("diary correction", DiaryCorrection, correct_diary),
    "diary_entries": SyncTable("diary entry", ActivityChange, change_activity),
    "inspections": SyncTable("inspection", WalkAroundCreate, submit_walk_around),
    "load_sheets": SyncTable("load sheet", LoadSheetCreate, record_load_sheet),
    "pods": SyncTable("proof of delivery", PodCreate, record_pod),
    "reports": SyncTable("report", ReportCreate, submit_report),
    "shift_closes": SyncTable("shift close", ShiftClose, close_shift),
    "shift_starts": SyncTable("shift start", ShiftStart, start_shift),
    "stop_arrivals": SyncTable("arrival", StopArrival, record_arrival),
    "stop_failures": SyncTable("failed delivery", StopFailure, record_failure),
    "vehicle_swaps": SyncTable("vehicle swap", VehicleSwap, swap_vehicles),
}
