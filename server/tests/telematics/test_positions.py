import pytest

from tests.builders.api import get_error, get_vehicle
from tests.builders.fleet import ODOMETER_KM
from tests.builders.integrations import build_webhook, create_key_client, get_only_integration
from tests.builders.telematics import TELEMATICS_ID, build_position, send_positions
from tests.builders.time import NOW, format_time
from tests.builders.tracking import count_pings, get_position
from tests.builders.vehicles import update_vehicle

pytestmark = pytest.mark.usefixtures("tracked_vehicle")


def test_position_reaches_the_live_map(fleet, key_client, manager_client):
    send_positions(key_client, build_position(speedKmh=80))

    position = get_position(manager_client, fleet.rigid)

    assert (position["lat"], position["speedKmh"], position["source"]) == (-33.81, 80, "telematics")


def test_position_is_announced_after_the_commit(key_client, monkeypatch):
    committed_counts = []
    monkeypatch.setattr(
        "haulbook.telematics.router.announce_positions",
        lambda resources, operator_id: committed_counts.append(count_pings(resources)),
    )

    send_positions(key_client, build_position())

    assert committed_counts == [1]


def test_unknown_id_is_reported_and_the_rest_is_stored(key_client, resources):
    receipt = send_positions(key_client, build_position(telematicsId="spare"), build_position())

    assert (receipt["unknownTelematicsIds"], count_pings(resources)) == (["spare"], 1)


def test_another_operators_device_is_unknown(other_fleet, create_client):
    other_key_client = create_key_client(create_client(other_fleet.admin))

    receipt = send_positions(other_key_client, build_position())

    assert receipt["unknownTelematicsIds"] == [TELEMATICS_ID]


def test_batch_above_the_limit_is_refused(key_client):
    response = key_client.post("/v1/positions", json={"positions": [build_position()] * 1_001})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("step_km", "expected_step_km"), [(-500, 0), (24, 0), (25.9, 25), (2_500, 2_500), (2_501, 0)]
)
def test_odometer_follows_only_a_plausible_step(
    fleet, key_client, manager_client, step_km, expected_step_km
):
    send_positions(key_client, build_position(odometerKm=ODOMETER_KM + step_km))

    assert get_vehicle(manager_client, fleet.rigid)["odometerKm"] == ODOMETER_KM + expected_step_km


def test_future_reading_is_not_applied(fleet, key_client, manager_client):
    send_positions(key_client, build_position(ts=format_time(days=1), odometerKm=ODOMETER_KM + 50))

    assert get_vehicle(manager_client, fleet.rigid)["odometerKm"] == ODOMETER_KM


def test_implausible_reading_is_reported_to_caller_and_admin(key_client, admin_client):
    receipt = send_positions(key_client, build_position(odometerKm=ODOMETER_KM * 1_000))

    assert receipt["implausibleOdometerTelematicsIds"] == [TELEMATICS_ID]
    assert get_only_integration(admin_client)["lastErrorCode"] == "odometer_implausible"


def test_batch_of_readings_queues_one_webhook(admin_client):
    key_client = create_key_client(admin_client, **build_webhook())

    send_positions(key_client, *[build_position(odometerKm=ODOMETER_KM + km) for km in range(100)])

    assert get_only_integration(admin_client)["pendingEventCount"] == 1


def test_second_vehicle_cannot_take_a_telematics_id(fleet, admin_client):
    response = update_vehicle(admin_client, fleet.prime_mover, telematicsId=TELEMATICS_ID)

    assert get_error(response) == (409, "telematics_id_taken")


def test_device_moves_from_an_archived_vehicle(fleet, admin_client, key_client):
    fleet.update_row(fleet.rigid, archived_at=NOW)
    update_vehicle(admin_client, fleet.prime_mover, telematicsId=TELEMATICS_ID)

    send_positions(key_client, build_position())

    assert get_position(admin_client, fleet.prime_mover)["lat"] == -33.81
