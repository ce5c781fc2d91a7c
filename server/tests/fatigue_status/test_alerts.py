from unittest.mock import Mock

import pytest

from haulbook.core.context import open_operator_context
from haulbook.fatigue_status import service, tasks
from haulbook.users.models import User
from tests.builders.api import get_overview, list_alert_conditions, list_alerts
from tests.builders.diary import get_diary
from tests.builders.fatigue import scan_after, sync_changes
from tests.builders.time import format_time


@pytest.mark.parametrize(
    ("minutes", "expected"), [(284, []), (285, ["warn"]), (314, ["warn"]), (315, ["critical"])]
)
def test_open_entry_raises_the_alert_that_is_due(
    resources, driver_client, manager_client, minutes, expected
):
    sync_changes(driver_client, ("drive", 0))
    scan_after(resources, seconds=0)

    scan_after(resources, minutes=minutes)

    assert [alert["severity"] for alert in list_alerts(manager_client)] == expected


def test_warning_escalates_instead_of_repeating(resources, driver_client, manager_client):
    sync_changes(driver_client, ("drive", 0))
    scan_after(resources, minutes=285)
    [warning] = list_alerts(manager_client)

    scan_after(resources, minutes=30)

    [alert] = list_alerts(manager_client)
    assert (alert["id"], alert["severity"]) == (warning["id"], "critical")


def test_alert_names_the_driver_and_the_local_time(resources, fleet, driver_client, manager_client):
    sync_changes(driver_client, ("drive", 0))

    scan_after(resources, minutes=285)

    [alert] = list_alerts(manager_client)
    assert (alert["driverId"], alert["dueAt"]) == (str(fleet.driver.id), format_time(minutes=315))
    assert alert["message"] == "Work limit for 5½ hours: rest due at 2:15 pm on 10 Mar."


def test_driver_is_not_sent_the_managers_alert(resources, driver_client):
    sync_changes(driver_client, ("drive", 0))

    scan_after(resources, minutes=320)

    assert get_overview(driver_client)["alerts"] == []


def test_rest_resolves_the_warning(resources, driver_client, manager_client):
    sync_changes(driver_client, ("drive", 0))
    scan_after(resources, minutes=290)
    sync_changes(driver_client, ("rest", 290))

    scan_after(resources, seconds=20)

    assert list_alerts(manager_client) == []


def test_rest_shortfall_is_raised_when_its_period_ends(resources, driver_client, manager_client):
    # An hour of work every six hours never leaves seven hours of rest.
    for start in (-1380, -1020, -660, -300):
        sync_changes(driver_client, ("work", start), ("rest", start + 60))
    scan_after(resources, minutes=59)
    assert list_alerts(manager_client) == []

    scan_after(resources, minutes=1)

    assert list_alert_conditions(manager_client) == ["rest_shortfall"]


@pytest.mark.parametrize(("minutes", "expected"), [(839, False), (840, True)])
def test_unchanged_work_entry_is_raised_after_14_hours(
    resources, driver_client, manager_client, minutes, expected
):
    sync_changes(driver_client, ("work", 0))
    scan_after(resources, minutes=830)

    scan_after(resources, minutes=minutes - 830)

    assert ("diary_unchanged" in list_alert_conditions(manager_client)) is expected


def test_long_rest_off_shift_raises_nothing(resources, driver_client, manager_client):
    sync_changes(driver_client, ("work", -60), ("rest", 0))

    scan_after(resources, hours=20)

    assert list_alerts(manager_client) == []


def test_deactivation_resolves_the_warning(resources, fleet, driver_client, manager_client):
    sync_changes(driver_client, ("drive", 0))
    scan_after(resources, minutes=290)
    with open_operator_context(resources, fleet.driver.operator_id) as context:
        context.session.get_one(User, fleet.driver.id).active = False

    scan_after(resources, minutes=25)

    assert list_alerts(manager_client) == []


def test_scan_skips_a_driver_who_is_not_due(resources, driver_client, monkeypatch):
    sync_changes(driver_client, ("drive", 0))
    scan_after(resources, seconds=0)
    monkeypatch.setattr(tasks, "evaluate_status", evaluate_status := Mock())

    scan_after(resources, minutes=60)

    evaluate_status.assert_not_called()


def test_one_drivers_failure_does_not_stop_the_scan(
    resources, fleet, driver_client, other_driver_client, manager_client, monkeypatch
):
    def fail_for_first_driver(context, status):
        if status.driver_id == fleet.driver.id:
            raise RuntimeError("Evaluation failed")
        service.evaluate_status(context, status)

    sync_changes(driver_client, ("drive", 0))
    sync_changes(other_driver_client, ("drive", -5))
    monkeypatch.setattr(tasks, "evaluate_status", fail_for_first_driver)

    scan_after(resources, minutes=290)

    [alert] = list_alerts(manager_client)
    assert alert["driverId"] == str(fleet.other_driver.id)


def test_diary_write_succeeds_when_the_status_cannot_be_stored(resources, driver_client):
    with resources.engine.begin() as connection:
        connection.exec_driver_sql("ALTER TABLE fatigue_statuses RENAME TO unavailable")
    try:
        sync_changes(driver_client, ("drive", 0))
    finally:
        with resources.engine.begin() as connection:
            connection.exec_driver_sql("ALTER TABLE unavailable RENAME TO fatigue_statuses")

    assert len(get_diary(driver_client)["entries"]) == 1
