from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from haulbook.defects.models import DefectEvent
from tests.builders.api import get_error, get_vehicle, list_alerts
from tests.builders.defects import (
    build_defect_report,
    build_review,
    defer_defect_until,
    get_defect,
    repair_defect,
    report_defect,
)
from tests.builders.inspections import build_inspection, sign_inspections
from tests.builders.shifts import close_shift, sign_pre_trips, start_shift
from tests.builders.time import format_time

REPAIRED_AT = format_time(hours=1)


@pytest.fixture
def create_repaired_defect(fleet, driver_client, clock):
    """Report at NOW, repair an hour later, and leave the clock two hours after NOW."""

    def create_repaired_defect(severity):
        defect_id = report_defect(driver_client, fleet.rigid, severity)
        clock.advance(hours=1)
        repair_defect(fleet, defect_id)
        clock.advance(hours=1)
        return defect_id

    return create_repaired_defect


def review_repair(client, fleet, defect_id, outcome):
    review = build_review(defect_id, outcome, repaired_at=REPAIRED_AT)
    entry = build_inspection(fleet, fleet.rigid, reviews=[review])
    return sign_inspections(client, entry, signedAt=format_time(minutes=90))[0]


@pytest.mark.parametrize("severities", [("minor", "major"), ("major", "minor")], ids=str)
def test_repeated_report_takes_the_highest_grade(fleet, driver_client, manager_client, severities):
    defect_ids = {report_defect(driver_client, fleet.rigid, each) for each in severities}

    assert [get_defect(fleet, defect_id).severity for defect_id in defect_ids] == ["major"]
    assert [alert["severity"] for alert in list_alerts(manager_client)] == ["critical"]


def test_other_reports_never_merge(fleet, driver_client):
    defect_ids = {report_defect(driver_client, fleet.rigid, itemCode="other") for _ in range(2)}

    assert len(defect_ids) == 2


def test_concurrent_reports_make_one_defect(fleet, create_client):
    users = [fleet.driver, fleet.other_driver, fleet.manager, fleet.admin]
    clients = [create_client(user) for user in users]

    with ThreadPoolExecutor() as executor:
        defect_ids = set(executor.map(lambda client: report_defect(client, fleet.rigid), clients))

    assert len(defect_ids) == 1


def test_late_report_keeps_the_newer_note(fleet, driver_client):
    defect_id = report_defect(driver_client, fleet.rigid, note="Newer")

    report_defect(driver_client, fleet.rigid, note="Older", reportedAt=format_time(hours=-1))

    assert get_defect(fleet, defect_id).note == "Newer"


@pytest.mark.parametrize("overrides", [{"photos": []}, {"signature": None}], ids=str)
def test_driver_report_needs_photo_and_signature(fleet, driver_client, overrides):
    response = driver_client.post("/defects", json=build_defect_report(fleet.rigid, **overrides))

    assert get_error(response) == (422, "defect_evidence_missing")


def test_manager_report_needs_no_photo_or_signature(fleet, manager_client):
    report_defect(manager_client, fleet.rigid, photos=[], signature=None)

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "out_of_service"


def test_item_that_the_vehicle_type_lacks_is_refused(fleet, driver_client):
    report = build_defect_report(fleet.trailer, itemCode="mirrors")

    assert get_error(driver_client.post("/defects", json=report)) == (422, "checklist_mismatch")


def test_later_passing_inspection_keeps_out_of_service(fleet, driver_client):
    report_defect(driver_client, fleet.rigid, reportedAt=format_time(hours=-1))

    [summary] = sign_pre_trips(driver_client, fleet, fleet.rigid)

    assert summary["vehicle"]["status"] == "out_of_service"


def test_closed_shift_keeps_out_of_service(fleet, driver_client, manager_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    report_defect(driver_client, fleet.rigid)

    close_shift(driver_client, shift["id"])

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "out_of_service"


def test_resolved_alert_keeps_out_of_service(fleet, driver_client, manager_client):
    report_defect(driver_client, fleet.rigid)
    [alert] = list_alerts(manager_client)

    manager_client.patch(f"/alerts/{alert['id']}", json={"status": "resolved"}).raise_for_status()

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "out_of_service"


@pytest.mark.parametrize(("severity", "status"), [("minor", "deferred"), ("major", "open")])
def test_only_a_major_report_cancels_a_deferral(fleet, driver_client, severity, status):
    defect_id = report_defect(driver_client, fleet.rigid, "minor")
    defer_defect_until(fleet, defect_id)

    report_defect(driver_client, fleet.rigid, severity)

    assert get_defect(fleet, defect_id).status == status


@pytest.mark.parametrize(
    ("known_severity", "severity", "captured_minutes", "status"),
    [
        pytest.param("major", "major", 90, "open", id="captured_after_repair_reopens"),
        pytest.param("major", "major", 30, "repaired", id="captured_before_repair_attaches"),
        pytest.param("minor", "major", 30, "open", id="higher_grade_before_repair_reopens"),
    ],
)
def test_report_arriving_after_a_repair(
    fleet, driver_client, create_repaired_defect, known_severity, severity, captured_minutes, status
):
    defect_id = create_repaired_defect(known_severity)
    captured_at = format_time(minutes=captured_minutes)

    reported_id = report_defect(driver_client, fleet.rigid, severity, reportedAt=captured_at)

    assert (reported_id, get_defect(fleet, defect_id).status) == (defect_id, status)


def test_next_driver_confirms_a_repair(fleet, other_driver_client, create_repaired_defect):
    defect_id = create_repaired_defect("major")

    review_repair(other_driver_client, fleet, defect_id, "confirmed")

    with fleet.open_context(fleet.manager) as context:
        events = context.session.scalars(select(DefectEvent).order_by(DefectEvent.sequence))
        signers = [(each.kind, each.actor_name) for each in events if each.signature]
    assert get_defect(fleet, defect_id).status == "confirmed"
    assert signers == [
        ("reported", "Mia Nguyen"),
        ("repaired", "Dan Murphy"),
        ("confirmed", "Tom Walker"),
    ]


def test_report_after_confirmation_opens_a_new_defect(fleet, driver_client, create_repaired_defect):
    defect_id = create_repaired_defect("major")
    review_repair(driver_client, fleet, defect_id, "confirmed")

    reported_id = report_defect(driver_client, fleet.rigid, reportedAt=format_time(hours=2))

    assert reported_id != defect_id


def test_disputed_major_repair_fails_the_inspection(fleet, driver_client, create_repaired_defect):
    defect_id = create_repaired_defect("major")

    summary = review_repair(driver_client, fleet, defect_id, "disputed")

    assert summary["majorDefect"] is True
    assert summary["vehicle"]["status"] == "out_of_service"


@pytest.mark.parametrize(
    "outcomes", [("confirmed", "disputed"), ("disputed", "confirmed")], ids=str
)
def test_dispute_wins_in_either_order(fleet, driver_client, create_repaired_defect, outcomes):
    defect_id = create_repaired_defect("major")

    for outcome in outcomes:
        review_repair(driver_client, fleet, defect_id, outcome)

    assert get_defect(fleet, defect_id).status == "open"


@pytest.mark.parametrize("outcome", ["confirmed", "disputed"])
def test_review_of_an_earlier_repair_changes_nothing(
    fleet, driver_client, create_repaired_defect, outcome
):
    defect_id = create_repaired_defect("major")
    report_defect(driver_client, fleet.rigid, reportedAt=format_time(minutes=100))
    repair_defect(fleet, defect_id)

    review_repair(driver_client, fleet, defect_id, outcome)

    assert get_defect(fleet, defect_id).status == "repaired"
