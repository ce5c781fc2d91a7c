from tests.builders.api import get_json
from tests.builders.shifts import start_shift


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
