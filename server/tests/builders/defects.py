from uuid import UUID, uuid4

from haulbook.defects import queries
from haulbook.defects.models import Defect
from haulbook.defects.schemas import DeferralCreate, RepairCreate
from haulbook.defects.sign_off import defer_defect, record_repair
from tests.builders.api import post_json
from tests.builders.inspections import SIGNATURE
from tests.builders.photos import build_photo_reference
from tests.builders.time import format_time


def build_defect_report(vehicle, severity="major", **overrides):
    return {
        "id": str(uuid4()),
        "vehicleId": str(vehicle.id),
        "itemCode": "brakes",
        "severity": severity,
        "note": "Air leak",
        "photos": [build_photo_reference()],
        "reportedAt": format_time(),
        "signature": SIGNATURE,
        **overrides,
    }


def report_defect(client, vehicle, severity="major", **overrides):
    report = build_defect_report(vehicle, severity, **overrides)
    return UUID(post_json(client, "/defects", report)["defectId"])


def build_review(defect_id, outcome, *, repaired_at):
    review = {"defectId": str(defect_id), "repairedAt": repaired_at, "outcome": outcome}
    return {**review, "note": "Still leaking" if outcome == "disputed" else None}


def build_repair(seen_report_count=1):
    return {
        "seenReportCount": seen_report_count,
        "repairer": "Workshop",
        "work": "New hose",
        "cost": "120.50",
        "signature": SIGNATURE,
    }


def build_no_repair_needed(seen_report_count=1):
    return {"seenReportCount": seen_report_count, "note": "No leak found", "signature": SIGNATURE}


def build_deferral(seen_report_count=1, day="2026-03-20"):
    return {"seenReportCount": seen_report_count, "deferredUntil": day, "note": "Part on order"}


def repair_defect(fleet, defect_id):
    with fleet.open_context(fleet.manager) as context:
        report_count = queries.get_defect(context, defect_id).report_count
        record_repair(context, defect_id, RepairCreate(**build_repair(report_count)))


def defer_defect_until(fleet, defect_id, day="2026-03-20"):
    with fleet.open_context(fleet.manager) as context:
        report_count = queries.get_defect(context, defect_id).report_count
        defer_defect(context, defect_id, DeferralCreate(**build_deferral(report_count, day)))


def get_defect(fleet, defect_id):
    with fleet.open_context(fleet.manager) as context:
        defect = context.session.get_one(Defect, defect_id)
        context.session.expunge(defect)
    return defect
