import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import IntegrityError

from haulbook.audit.models import AuditEntry
from tests.builders.api import get_error, get_json, list_alerts
from tests.builders.photos import build_photo_reference
from tests.builders.reports import build_report, submit_report
from tests.builders.sync import build_item, sync_items
from tests.builders.time import format_time


@pytest.fixture
def report(fleet, driver_client):
    return submit_report(driver_client, fleet.rigid)


def patch_report(manager_client, report, status, **fields):
    return manager_client.patch(f"/reports/{report['id']}", json={"status": status, **fields})


def list_report_ids(client, **params):
    return [report["id"] for report in get_json(client, "/reports", **params)["items"]]


def test_synced_report_reaches_the_manager(fleet, driver_client, manager_client):
    photo = build_photo_reference()
    body = build_report(fleet.rigid, photos=[photo])

    sync_items(driver_client, build_item("reports", body))

    report = get_json(manager_client, f"/reports/{body['id']}")
    assert (report["status"], report["photoUris"]) == ("open", [f"/uploads/{photo['id']}"])


def test_report_appears_only_in_its_own_vehicle_timeline(fleet, report, manager_client):
    def list_entry_ids(vehicle):
        page = get_json(manager_client, f"/vehicles/{vehicle.id}/timeline", type="report")
        return [entry["record"]["id"] for entry in page["items"]]

    assert (list_entry_ids(fleet.rigid), list_entry_ids(fleet.trailer)) == ([report["id"]], [])


def test_infringement_keeps_notice_number_and_amount(fleet, driver_client):
    report = submit_report(
        driver_client, fleet.rigid, type="infringement", noticeNo="7204418836", amount="320.5"
    )

    assert (report["noticeNo"], report["amount"]) == ("7204418836", "320.50")


@pytest.mark.parametrize(
    "overrides", [{"description": " "}, {"amount": "10"}, {"type": "infringement", "amount": "-1"}]
)
def test_invalid_report_is_refused(overrides, fleet, driver_client):
    response = driver_client.post("/reports", json=build_report(fleet.rigid, **overrides))

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("report_type", "severity"), [("incident", "critical"), ("damage", "warn")]
)
def test_new_report_alerts_managers(report_type, severity, fleet, driver_client, manager_client):
    report = submit_report(driver_client, fleet.rigid, type=report_type)

    [alert] = list_alerts(manager_client, kind="report")
    assert (alert["subjectId"], alert["severity"]) == (report["id"], severity)


def test_review_resolves_the_alert(report, manager_client):
    patch_report(manager_client, report, "reviewed")

    assert list_alerts(manager_client) == []


def test_each_step_keeps_its_note(report, manager_client):
    patch_report(manager_client, report, "reviewed", note="Quote requested")

    closed = patch_report(manager_client, report, "closed", note="Repaired").json()

    assert (closed["reviewNote"], closed["closeNote"]) == ("Quote requested", "Repaired")


def test_repeated_review_is_audited_once(fleet, report, manager_client):
    responses = [patch_report(manager_client, report, "reviewed") for _ in range(2)]

    with fleet.open_context(fleet.manager) as context:
        actions = context.session.scalars(select(AuditEntry.action)).all()
    assert [response.status_code for response in responses] == [200, 200]
    assert actions.count("report.reviewed") == 1


def test_open_report_cannot_be_closed(report, manager_client):
    response = patch_report(manager_client, report, "closed")

    assert get_error(response) == (409, "report_status_conflict")


def test_reviewed_report_cannot_be_reopened(report, manager_client):
    patch_report(manager_client, report, "reviewed")

    assert get_error(patch_report(manager_client, report, "open")) == (
        409,
        "report_status_conflict",
    )


def test_manager_cannot_alter_the_description(report, manager_client):
    response = patch_report(manager_client, report, "reviewed", description="Nothing happened")

    assert get_error(response) == (422, "validation_failed")


def test_description_cannot_be_altered_by_sql(fleet, report):
    with pytest.raises(IntegrityError, match="immutable"), fleet.resources.engine.begin() as sql:
        sql.execute(text("UPDATE reports SET description = 'Nothing happened'"))


def test_driver_lists_only_own_reports(fleet, report, driver_client, other_driver_client):
    submit_report(other_driver_client, fleet.rigid)

    assert list_report_ids(driver_client) == [report["id"]]


def test_reports_are_listed_newest_first(fleet, report, driver_client):
    earlier = submit_report(driver_client, fleet.rigid, occurredAt=format_time(days=-1))

    assert list_report_ids(driver_client) == [report["id"], earlier["id"]]


@pytest.mark.parametrize("parameter", ["status", "type", "vehicleId", "driverId"])
def test_filter_excludes_other_reports(
    parameter, fleet, report, other_driver_client, manager_client
):
    other = submit_report(other_driver_client, fleet.prime_mover, type="incident")
    patch_report(manager_client, other, "reviewed")
    values = {**report, "vehicleId": fleet.rigid.id, "driverId": fleet.driver.id}

    assert list_report_ids(manager_client, **{parameter: str(values[parameter])}) == [report["id"]]
