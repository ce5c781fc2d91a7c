from uuid import UUID, uuid4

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


def repair_defect(fleet, defect_id):
    repair = RepairCreate(repairer="Workshop", work="New hose", cost="120.50", signature=SIGNATURE)
    with fleet.open_context(fleet.manager) as context:
        record_repair(context, defect_id, repair)


def defer_defect_until(fleet, defect_id, day="2026-03-20"):
    with fleet.open_context(fleet.manager) as context:
        defer_defect(context, defect_id, DeferralCreate(deferred_until=day, note="Part on order"))


def get_defect(fleet, defect_id):
    with fleet.open_context(fleet.manager) as context:
        defect = context.session.get_one(Defect, defect_id)
        context.session.expunge(defect)
    return defect
