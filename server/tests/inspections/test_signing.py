import pytest

from haulbook.checklists.models import Checklist
from haulbook.inspections.models import Inspection
from haulbook.inspections.rules import compute_inspection_hash
from tests.builders.api import get_error, get_json, get_overview, get_vehicle, list_alerts
from tests.builders.inspections import (
    SIGNATURE,
    build_defect_answer,
    build_inspection,
    build_walk_around,
    sign_inspections,
)
from tests.builders.photos import build_photo_reference
from tests.builders.shifts import sign_pre_trips
from tests.builders.time import NOW, format_time


def add_checklist_version(fleet, vehicle_type):
    item = {"code": "brakes", "label": "Air brakes", "guidance": "New", "common_faults": []}
    with fleet.open_context(fleet.admin) as context:
        context.session.add(
            Checklist(
                operator_id=fleet.operator.id,
                vehicle_type=vehicle_type,
                version=2,
                items=[item],
                created_at=NOW,
            )
        )


def test_manager_reads_a_signed_inspection(fleet, driver_client, manager_client):
    [summary] = sign_pre_trips(driver_client, fleet, fleet.rigid)

    inspection = get_json(manager_client, f"/inspections/{summary['id']}")

    assert (inspection["result"], inspection["flags"]) == ("clear", [])
    assert inspection["signature"] == SIGNATURE
    assert [item["label"] for item in inspection["items"]][:2] == ["Brakes", "Lights"]


def test_signature_is_served_as_svg(fleet, driver_client):
    [summary] = sign_pre_trips(driver_client, fleet, fleet.rigid)

    response = driver_client.get(f"/inspections/{summary['id']}/signature")

    assert response.headers["Content-Type"] == "image/svg+xml"
    assert "L60 20 L140 90" in response.text


def test_walk_around_stores_one_inspection_per_vehicle(fleet, driver_client):
    truck, trailer = sign_pre_trips(driver_client, fleet, fleet.prime_mover, fleet.trailer)

    assert get_json(driver_client, f"/inspections/{truck['id']}")["otherInspections"] == [trailer]


def test_only_the_faulty_vehicle_goes_out_of_service(fleet, driver_client):
    summaries = sign_inspections(
        driver_client,
        build_inspection(fleet, fleet.prime_mover),
        build_inspection(fleet, fleet.trailer, brakes=build_defect_answer("major")),
    )

    assert [each["vehicle"]["status"] for each in summaries] == ["available", "out_of_service"]


def test_major_defect_raises_a_critical_alert_with_evidence(fleet, driver_client, manager_client):
    entry = build_inspection(fleet, fleet.rigid, brakes=build_defect_answer("major"))

    sign_inspections(driver_client, entry)

    [alert] = list_alerts(manager_client)
    brakes = get_json(manager_client, f"/inspections/{alert['inspectionId']}")["items"][0]
    assert (alert["severity"], alert["title"]) == ("critical", "XB18RD out of service")
    assert (alert["message"], alert["subjectId"]) == ("Brakes: Air leak", brakes["defectId"])


def test_minor_defect_warns_and_keeps_the_vehicle_available(fleet, driver_client, manager_client):
    entry = build_inspection(fleet, fleet.rigid, lights=build_defect_answer("minor"))

    sign_inspections(driver_client, entry)

    assert [alert["severity"] for alert in list_alerts(manager_client)] == ["warn"]
    assert get_vehicle(manager_client, fleet.rigid)["status"] == "available"


@pytest.mark.parametrize(
    ("flag", "answers", "overrides"),
    [
        ("very_quick", {}, {"startedAt": format_time(seconds=-38)}),
        ("critical_item_skipped", {"tyres": {"result": "na"}}, {}),
        ("clock_wrong", {}, {"clockOffsetMs": -3_600_000}),
        ("clock_wrong", {}, {"signedAt": format_time(hours=1)}),
        (
            "library_photo",
            {
                "lights": build_defect_answer(
                    "minor", photos=[build_photo_reference(source="library")]
                )
            },
            {},
        ),
    ],
)
def test_doubtful_inspection_is_stored_with_a_flag(fleet, driver_client, flag, answers, overrides):
    entry = build_inspection(fleet, fleet.rigid, **answers)

    [summary] = sign_inspections(driver_client, entry, **overrides)

    assert summary["flags"] == [flag]


@pytest.mark.parametrize(
    "overrides",
    [
        {"fitToDrive": False},
        {"signature": {**SIGNATURE, "strokes": []}},
        {"signature": {**SIGNATURE, "strokes": [[[5, 5], [6, 6]]]}},
        {"signature": {**SIGNATURE, "strokes": [[[5, 5], [301, 6]]]}},
        {"signature": {**SIGNATURE, "strokes": [[[5, 5], [50, 50]]] * 2_501}},
    ],
    ids=["unfit", "empty", "dot", "outside", "too_many_points"],
)
def test_incomplete_declaration_is_refused(fleet, driver_client, overrides):
    body = build_walk_around(build_inspection(fleet, fleet.rigid), **overrides)

    assert get_error(driver_client.post("/inspections", json=body)) == (422, "validation_failed")


@pytest.mark.parametrize("overrides", [{"note": " "}, {"photos": []}], ids=str)
def test_defect_without_evidence_is_refused(fleet, driver_client, overrides):
    entry = build_inspection(fleet, fleet.rigid, brakes=build_defect_answer("major", **overrides))

    response = driver_client.post("/inspections", json=build_walk_around(entry))

    assert get_error(response) == (422, "validation_failed")


def test_not_applicable_on_every_item_is_refused(fleet, driver_client):
    entry = build_inspection(fleet, fleet.rigid)
    entry["items"] = [{**item, "result": "na"} for item in entry["items"]]

    response = driver_client.post("/inspections", json=build_walk_around(entry))

    assert get_error(response) == (422, "validation_failed")


def test_unanswered_item_is_refused(fleet, driver_client):
    entry = build_inspection(fleet, fleet.rigid)
    entry["items"].pop()

    response = driver_client.post("/inspections", json=build_walk_around(entry))

    assert get_error(response) == (422, "checklist_mismatch")


def test_two_powered_vehicles_are_refused(fleet, driver_client):
    entries = [build_inspection(fleet, each) for each in (fleet.rigid, fleet.prime_mover)]

    response = driver_client.post("/inspections", json=build_walk_around(*entries))

    assert get_error(response) == (422, "combination_invalid")


def test_new_checklist_version_changes_no_signed_record(fleet, driver_client):
    [summary] = sign_pre_trips(driver_client, fleet, fleet.rigid)
    signed = get_json(driver_client, f"/inspections/{summary['id']}")

    add_checklist_version(fleet, fleet.rigid.type)

    assert get_json(driver_client, f"/inspections/{summary['id']}") == signed


def test_inspection_on_a_superseded_checklist_is_accepted(fleet, driver_client):
    add_checklist_version(fleet, fleet.rigid.type)

    [summary] = sign_pre_trips(driver_client, fleet, fleet.rigid)

    assert get_json(driver_client, f"/inspections/{summary['id']}")["checklistVersion"] == 1


def test_overview_offers_the_newest_checklist_version(fleet, driver_client):
    add_checklist_version(fleet, fleet.rigid.type)

    checklists = get_overview(driver_client)["checklists"]

    versions = {checklist["vehicleType"]: checklist["version"] for checklist in checklists}
    assert versions == {"rigid": 2, "prime_mover": 1, "trailer": 1}


def test_inspection_keeps_the_names_it_was_signed_with(fleet, driver_client):
    [summary] = sign_pre_trips(driver_client, fleet, fleet.rigid)
    fleet.update_row(fleet.rigid, rego="NEW001")
    fleet.update_row(fleet.driver, name="Mia Hart")

    inspection = get_json(driver_client, f"/inspections/{summary['id']}")

    assert (inspection["vehicle"]["rego"], inspection["driver"]["name"]) == ("XB18RD", "Mia Nguyen")


def test_content_hash_can_be_recomputed_from_the_stored_row(fleet, driver_client):
    entry = build_inspection(fleet, fleet.rigid, brakes=build_defect_answer("major"))
    sign_inspections(driver_client, entry, lat=-33, signedAt="2026-03-10T09:00:00.123+11:00")

    with fleet.open_context(fleet.manager) as context:
        inspection = context.session.get_one(Inspection, entry["id"])

        assert compute_inspection_hash(inspection) == inspection.content_hash
