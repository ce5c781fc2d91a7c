from uuid import uuid4

from tests.builders.api import post_json
from tests.builders.fleet import ODOMETER_KM
from tests.builders.photos import build_photo_reference
from tests.builders.time import format_time

SIGNATURE = {"width": 300, "height": 150, "strokes": [[[10, 80], [60, 20], [140, 90]]]}


def build_defect_answer(severity, **overrides):
    answer = {"result": "defect", "severity": severity, "note": "Air leak"}
    return {**answer, "photos": [build_photo_reference()], **overrides}


def build_inspection(fleet, vehicle, *, reviews=(), **answers):
    """Pass every item of `vehicle`, except those given by code in `answers`."""
    checklist = fleet.checklists[vehicle.type]
    return {
        "id": str(uuid4()),
        "vehicleId": str(vehicle.id),
        "checklistId": str(checklist.id),
        "items": [
            {"code": item["code"], **answers.get(item["code"], {"result": "pass"})}
            for item in checklist.items
        ],
        "repairReviews": list(reviews),
    }


def build_walk_around(*inspections, **overrides):
    return {
        "id": str(uuid4()),
        "kind": "pre",
        "shiftId": None,
        "startedAt": format_time(minutes=-10),
        "signedAt": format_time(),
        "clockOffsetMs": 0,
        "odometerKm": ODOMETER_KM,
        "fitToDrive": True,
        "signature": SIGNATURE,
        "inspections": list(inspections),
        **overrides,
    }


def sign_inspections(client, *inspections, **overrides):
    """Submit one walk-around and return its inspection summaries."""
    return post_json(client, "/inspections", build_walk_around(*inspections, **overrides))["items"]
