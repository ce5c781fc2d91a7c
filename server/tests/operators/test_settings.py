import pytest

from tests.builders.api import get_error, get_json
from tests.builders.operators import build_settings
from tests.events.test_websocket import open_socket


def test_settings_reach_a_drivers_user(admin_client, driver_client):
    admin_client.put("/operator", json=build_settings())

    user = get_json(driver_client, "/me")

    assert user["operatorName"] == "Western Freight"
    assert user["timeZone"] == "Australia/Perth"
    assert user["officePhone"] == "(08) 5550 0199"


def test_connected_drivers_are_told_to_reload_their_user(client, admin_client, driver_client):
    with open_socket(client, driver_client) as socket:
        admin_client.put("/operator", json=build_settings())

        assert "users" in socket.receive_json()["resources"]


def test_blank_office_phone_clears_it(admin_client):
    admin_client.put("/operator", json=build_settings())

    admin_client.put("/operator", json=build_settings(officePhone=" "))

    assert get_json(admin_client, "/operator")["officePhone"] is None


def test_depot_is_saved_when_nothing_else_changes(admin_client):
    depot = {"depotAddress": "1 Abernethy Rd, Kewdale", "depotLat": -31.97, "depotLng": 115.95}
    admin_client.put("/operator", json=build_settings())

    admin_client.put("/operator", json=build_settings(**depot))

    assert get_json(admin_client, "/operator") == build_settings(**depot)


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": " "},
        {"timezone": "Australia/Nowhere"},
        {"officePhone": "ring Dan"},
        {"depotLat": -31.97},
        {"depotAddress": "Kewdale"},
    ],
)
def test_invalid_settings_are_refused(overrides, admin_client):
    response = admin_client.put("/operator", json=build_settings(**overrides))

    assert get_error(response) == (422, "validation_failed")
