import pytest

from haulbook.vehicles.service import correct_odometer
from tests.builders.api import get_json, get_vehicle
from tests.builders.fleet import ODOMETER_KM
from tests.builders.shifts import sign_pre_trips
from tests.builders.time import NOW, format_time


@pytest.mark.parametrize(
    ("filters", "expected_regos"),
    [
        ({}, ["XB18RD", "XQ72LM", "YT41KP"]),
        ({"search": "yt4"}, ["YT41KP"]),
        ({"search": "yt-41 kp"}, ["YT41KP"]),
        ({"type": ["rigid", "prime_mover"]}, ["XB18RD", "XQ72LM"]),
        ({"status": "out_of_service"}, []),
    ],
    ids=str,
)
def test_filter_selects_matching_vehicles(manager_client, filters, expected_regos):
    items = get_json(manager_client, "/vehicles", **filters)["items"]

    assert [item["rego"] for item in items] == expected_regos


def test_archived_vehicle_is_not_listed(fleet, manager_client):
    fleet.update_row(fleet.rigid, archived_at=NOW)

    assert get_json(manager_client, "/vehicles", type="rigid")["items"] == []


def test_lower_reading_never_lowers_the_odometer(fleet, driver_client, manager_client):
    sign_pre_trips(driver_client, fleet, fleet.rigid, odometerKm=ODOMETER_KM - 1)

    assert get_vehicle(manager_client, fleet.rigid)["odometerKm"] == ODOMETER_KM


@pytest.mark.parametrize(("signed_minutes", "expected_km"), [(-1, 90_000), (1, 95_000)])
def test_only_a_reading_captured_after_a_correction_applies(
    fleet, driver_client, manager_client, signed_minutes, expected_km
):
    with fleet.open_context(fleet.manager) as context:
        correct_odometer(context, fleet.rigid.id, odometer_km=90_000, reason="Typo")
    signed_at = format_time(minutes=signed_minutes)

    sign_pre_trips(driver_client, fleet, fleet.rigid, odometerKm=95_000, signedAt=signed_at)

    assert get_vehicle(manager_client, fleet.rigid)["odometerKm"] == expected_km
