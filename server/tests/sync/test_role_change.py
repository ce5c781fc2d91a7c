import pytest

from haulbook.fatigue_status.tasks import scan_fatigue
from tests.builders.api import get_error, get_json, list_alerts
from tests.builders.diary import build_entry, change_activity, correct_diary
from tests.builders.inspections import build_inspection, build_walk_around
from tests.builders.runsheets import build_pod, plan_stop
from tests.builders.shifts import build_shift_close, build_shift_start
from tests.builders.sync import build_item, sync_items
from tests.builders.time import format_time

APPLIED = (200, None)


@pytest.fixture
def promote_driver(fleet, admin_client):
    def promote_driver():
        path = f"/users/{fleet.driver.id}/role"
        admin_client.put(path, json={"role": "manager"}).raise_for_status()

    return promote_driver


@pytest.fixture
def walk_around(fleet):
    return build_walk_around(build_inspection(fleet, fleet.rigid))


def test_offline_day_of_a_promoted_driver_is_stored(
    fleet, driver_client, manager_client, promote_driver, walk_around
):
    stop = plan_stop(fleet, manager_client)
    start = build_shift_start([fleet.rigid], walk_around["inspections"], shiftId=stop["runSheetId"])
    promote_driver()

    results = sync_items(
        driver_client,
        build_item("diary_entries", build_entry("work", format_time())),
        build_item("inspections", walk_around),
        build_item("shift_starts", start),
        build_item("pods", build_pod(stop)),
        build_item("shift_closes", build_shift_close(start["shiftId"])),
    )

    assert results == [APPLIED] * 5


def test_record_of_a_promoted_driver_keeps_their_name(
    fleet, driver_client, manager_client, promote_driver, walk_around
):
    promote_driver()

    sync_items(driver_client, build_item("inspections", walk_around))

    [inspection] = get_json(manager_client, "/inspections")["items"]
    assert inspection["driver"]["id"] == str(fleet.driver.id)


def test_promoted_driver_cannot_correct_another_drivers_diary(
    driver_client, other_driver_client, promote_driver
):
    original = change_activity(other_driver_client, "work", format_time(hours=-2))
    promote_driver()

    entry = build_entry("rest", original["start"], correctsId=original["id"])

    assert correct_diary(driver_client, entry) == (404, "not_found")


def test_promoted_driver_cannot_use_the_single_routes(driver_client, promote_driver, walk_around):
    promote_driver()

    assert get_error(driver_client.post("/inspections", json=walk_around)) == (403, "forbidden")


def test_driver_records_are_refused_once_every_earlier_sign_in_has_expired(
    fleet, create_client, clock, promote_driver, walk_around
):
    promote_driver()
    clock.advance(days=61)

    results = sync_items(create_client(fleet.driver), build_item("inspections", walk_around))

    assert results == [(403, "forbidden")]


def test_open_entry_of_a_promoted_driver_raises_no_rest_alert(
    resources, clock, driver_client, manager_client, promote_driver
):
    promote_driver()
    sync_items(driver_client, build_item("diary_entries", build_entry("work", format_time())))
    clock.advance(hours=5)

    scan_fatigue(resources)

    assert list_alerts(manager_client) == []
