import pytest

from tests.builders.api import list_alert_conditions, list_alerts
from tests.builders.diary import build_entry, correct_diary
from tests.builders.fatigue import list_breaches, scan_after, sync_changes
from tests.builders.time import format_time

DAY_MINUTES = 24 * 60


def record_late_break(resources, driver_client, *, days_ago=1):
    """Record 5 h 30 min of unbroken driving, and return its entry."""
    start = -days_ago * DAY_MINUTES
    drive, _ = sync_changes(driver_client, ("drive", start), ("rest", start + 330))
    scan_after(resources, seconds=20)
    return drive


def shorten_drive(resources, driver_client, drive, *, days_ago=1):
    end = format_time(days=-days_ago, minutes=300)
    replacement = build_entry("drive", drive["start"], end=end, correctsId=drive["id"])
    assert correct_diary(driver_client, replacement) == (200, None)
    scan_after(resources, seconds=20)


def test_late_sync_stores_the_breach(resources, driver_client, manager_client):
    record_late_break(resources, driver_client)

    [breach] = list_breaches(manager_client)

    expected = {
        "rule": "5.5h",
        "kind": "max_work",
        "actualMinutes": 330,
        "riskCategory": "minor",
        "occurredAt": format_time(days=-1, minutes=315),
        "day": "2026-03-09",
        "removedAt": None,
    }
    assert {key: breach[key] for key in expected} == expected


@pytest.mark.parametrize("days_ago", [1, 200])
def test_correction_marks_the_breach_as_removed(resources, driver_client, manager_client, days_ago):
    drive = record_late_break(resources, driver_client, days_ago=days_ago)

    shorten_drive(resources, driver_client, drive, days_ago=days_ago)

    [breach] = list_breaches(manager_client)
    assert breach["removedAt"] == format_time(seconds=40)
    assert list_breaches(manager_client, includeRemoved=False) == []


def test_alert_stays_open_after_a_correction(resources, driver_client, manager_client):
    drive = record_late_break(resources, driver_client)

    shorten_drive(resources, driver_client, drive)

    [alert] = list_alerts(manager_client)
    assert alert["message"].endswith("no longer shows this one.")


@pytest.mark.parametrize(("driving_minutes", "expected"), [(60, []), (330, ["excess_work"])])
def test_resolved_alert_opens_again_only_for_a_new_breach(
    resources, driver_client, manager_client, driving_minutes, expected
):
    record_late_break(resources, driver_client, days_ago=3)
    [alert] = list_alerts(manager_client)
    manager_client.patch(f"/alerts/{alert['id']}", json={"status": "resolved"})

    sync_changes(driver_client, ("drive", -400), ("rest", driving_minutes - 400))
    scan_after(resources, seconds=20)

    assert list_alert_conditions(manager_client) == expected


def test_partly_received_backlog_records_no_breach(resources, driver_client, manager_client):
    sync_changes(driver_client, ("drive", -600))
    scan_after(resources, seconds=2)
    sync_changes(driver_client, ("rest", -400))

    scan_after(resources, seconds=20)

    assert list_breaches(manager_client) == []


def test_breach_older_than_the_evaluated_history_is_kept(resources, driver_client, manager_client):
    record_late_break(resources, driver_client, days_ago=60)
    sync_changes(driver_client, ("drive", 0))

    scan_after(resources, seconds=20)

    assert [breach["removedAt"] for breach in list_breaches(manager_client)] == [None]


def test_list_is_filtered_by_inclusive_days(resources, driver_client, manager_client):
    for days_ago in (5, 3, 1):
        record_late_break(resources, driver_client, days_ago=days_ago)

    breaches = list_breaches(manager_client, **{"from": "2026-03-07", "to": "2026-03-07"})

    assert [breach["day"] for breach in breaches] == ["2026-03-07"]


def test_list_is_filtered_by_driver(resources, fleet, driver_client, manager_client):
    record_late_break(resources, driver_client)

    assert list_breaches(manager_client, driverId=str(fleet.other_driver.id)) == []
