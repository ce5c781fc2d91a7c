from tests.builders.api import get_json
from tests.builders.shifts import close_shift, plan_shift, start_shift


def list_names(client, **filters):
    return [driver["name"] for driver in get_json(client, "/drivers", **filters)["items"]]


def test_list_holds_only_drivers_in_name_order(manager_client):
    assert list_names(manager_client) == ["Mia Nguyen", "Tom Walker"]


def test_search_ignores_case(manager_client):
    assert list_names(manager_client, search="WALK") == ["Tom Walker"]


def test_deactivated_driver_is_not_listed(fleet, manager_client):
    fleet.update_row(fleet.driver, active=False)

    assert list_names(manager_client) == ["Tom Walker"]


def test_cursor_continues_the_list(manager_client):
    cursor = get_json(manager_client, "/drivers", limit=1)["nextCursor"]

    assert list_names(manager_client, cursor=cursor) == ["Tom Walker"]


def test_on_shift_filter_selects_drivers_with_an_active_shift(fleet, driver_client, manager_client):
    start_shift(driver_client, fleet, fleet.rigid)

    items = get_json(manager_client, "/drivers", isOnShift=True)["items"]

    assert [(item["name"], item["isOnShift"]) for item in items] == [("Mia Nguyen", True)]


def get_shifts(client, driver):
    return get_json(client, f"/drivers/{driver.id}/shifts")


def test_current_shift_names_its_vehicles(fleet, driver_client, manager_client):
    start_shift(driver_client, fleet, fleet.prime_mover, fleet.trailer)

    vehicles = get_shifts(manager_client, fleet.driver)["current"]["vehicles"]

    assert [vehicle["rego"] for vehicle in vehicles] == ["XQ72LM", "YT41KP"]


def test_next_shift_is_the_earliest_that_has_not_ended(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=-24)
    plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=48)
    expected_id = plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=24)

    assert get_shifts(manager_client, fleet.driver)["next"]["id"] == expected_id


def test_closed_shift_is_recent(fleet, driver_client, manager_client):
    shift_id = start_shift(driver_client, fleet, fleet.rigid)["id"]
    close_shift(driver_client, shift_id)

    shifts = get_shifts(manager_client, fleet.driver)

    assert (shifts["current"], [each["id"] for each in shifts["recent"]]) == (None, [shift_id])
