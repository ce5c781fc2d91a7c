from tests.builders.api import get_json
from tests.builders.fatigue import scan_after, sync_changes
from tests.builders.time import format_time


def test_fleet_is_ordered_by_when_rest_is_due(
    resources, driver_client, other_driver_client, manager_client
):
    sync_changes(driver_client, ("drive", -60))
    sync_changes(other_driver_client, ("work", -200))
    scan_after(resources, seconds=20)

    items = get_json(manager_client, "/fatigue/drivers")["items"]

    expected = [format_time(minutes=115), format_time(minutes=255)]
    assert [item["state"]["restDueAt"] for item in items] == expected


def test_driver_with_no_entries_has_no_allowance(fleet, manager_client):
    fatigue = get_json(manager_client, f"/fatigue/drivers/{fleet.driver.id}")

    assert (fatigue["state"], fatigue["limits"]) == (None, [])


def test_driver_is_evaluated_at_the_time_of_the_request(fleet, driver_client, manager_client):
    sync_changes(driver_client, ("drive", -180))

    limit = get_json(manager_client, f"/fatigue/drivers/{fleet.driver.id}")["limits"][0]

    assert (limit["rule"], limit["minutesRemaining"]) == ("5.5h", 135)


def test_required_rest_gives_when_work_is_allowed(fleet, driver_client, manager_client):
    sync_changes(driver_client, ("drive", -320), ("rest", -5))

    state = get_json(manager_client, f"/fatigue/drivers/{fleet.driver.id}")["state"]

    assert (state["activity"], state["workAllowedAt"]) == ("rest", format_time(minutes=10))


def test_manager_is_not_a_driver(fleet, manager_client):
    assert manager_client.get(f"/fatigue/drivers/{fleet.manager.id}").status_code == 404
