import pytest

from tests.builders.api import get_vehicle, list_alerts
from tests.builders.fleet import ODOMETER_KM
from tests.builders.integrations import create_key_client, get_only_integration
from tests.builders.telematics import list_camera_events
from tests.builders.time import format_time
from tests.builders.traccar import GPS_EPOCH, build_event_forward, build_position_forward
from tests.builders.tracking import count_pings, get_position

pytestmark = pytest.mark.usefixtures("tracked_vehicle")


@pytest.fixture
def traccar_client(admin_client):
    return create_key_client(admin_client, kind="traccar", scopes=["telematics", "cameras"])


def forward_position(client, **overrides):
    response = client.post("/v1/traccar/positions", json=build_position_forward(**overrides))
    assert response.status_code == 204, response.text


def forward_event(client, body):
    response = client.post("/v1/traccar/events", json=body)
    assert response.status_code == 204, response.text


def test_speed_is_converted_from_knots(fleet, traccar_client, manager_client):
    forward_position(traccar_client, speed=50)

    assert get_position(manager_client, fleet.rigid)["speedKmh"] == 92.6


def test_impossible_speed_is_unknown(fleet, traccar_client, manager_client):
    forward_position(traccar_client, speed=1e308)

    assert get_position(manager_client, fleet.rigid)["speedKmh"] is None


def test_fix_from_1999_in_utc_is_skipped(traccar_client, resources):
    forward_position(traccar_client, fixTime="2000-01-01T00:00:00.000+10:00")

    assert count_pings(resources) == 0


def test_odometer_is_converted_from_metres(fleet, traccar_client, manager_client):
    forward_position(traccar_client, attributes={"odometer": (ODOMETER_KM + 40) * 1_000 + 900})

    assert get_vehicle(manager_client, fleet.rigid)["odometerKm"] == ODOMETER_KM + 40


@pytest.mark.parametrize("fields", [{"valid": False}, {"outdated": True}, {"fixTime": GPS_EPOCH}])
def test_position_without_a_current_fix_is_skipped(traccar_client, resources, fields):
    forward_position(traccar_client, **fields)

    assert count_pings(resources) == 0


def test_repeated_delivery_is_stored_once(fleet, traccar_client, manager_client, resources):
    for _ in range(2):
        forward_position(traccar_client, attributes={"alarm": "hardBraking"})

    assert (count_pings(resources), len(list_camera_events(manager_client, fleet.rigid))) == (1, 1)


def test_alarm_in_both_forwards_is_stored_once(fleet, traccar_client, manager_client):
    forward_position(traccar_client, attributes={"alarm": "sos"})

    forward_event(traccar_client, build_event_forward("alarm", alarm="sos"))

    assert len(list_camera_events(manager_client, fleet.rigid)) == 1


def test_alarm_event_raises_an_alert(traccar_client, manager_client):
    forward_event(traccar_client, build_event_forward("alarm", alarm="accident"))

    [alert] = list_alerts(manager_client)

    assert (alert["title"], alert["severity"]) == ("XB18RD: Possible crash", "critical")


def test_each_alarm_of_a_position_is_an_event(fleet, traccar_client, manager_client):
    forward_position(traccar_client, attributes={"alarm": "overspeed,lowBattery"})

    titles = {event["title"] for event in list_camera_events(manager_client, fleet.rigid)}

    assert titles == {"Speeding", "Low battery alarm"}


def test_alarm_without_a_fix_is_kept_without_a_position(fleet, traccar_client, manager_client):
    forward_position(
        traccar_client,
        valid=False,
        fixTime=GPS_EPOCH,
        deviceTime=GPS_EPOCH,
        attributes={"alarm": "sos"},
    )

    [event] = list_camera_events(manager_client, fleet.rigid)

    assert (event["title"], event["lat"]) == ("SOS button pressed", None)


def test_alarm_does_not_take_an_old_fix(fleet, traccar_client, manager_client):
    forward_position(traccar_client, fixTime=format_time(hours=-2), attributes={"alarm": "sos"})

    assert list_camera_events(manager_client, fleet.rigid)[0]["lat"] is None


def test_alarm_needs_the_cameras_scope(admin_client):
    client = create_key_client(admin_client, kind="traccar", scopes=["telematics"])

    forward_position(client, attributes={"alarm": "sos"})

    assert list_alerts(admin_client) == []


def test_event_that_is_not_an_alarm_is_ignored(traccar_client, manager_client):
    body = build_event_forward("deviceOnline")
    del body["position"]

    forward_event(traccar_client, body)

    assert list_alerts(manager_client) == []


def test_unknown_device_is_accepted_and_shown_to_the_admin(traccar_client, admin_client):
    forward_position(traccar_client, unique_id="spare")

    integration = get_only_integration(admin_client)

    assert integration["lastErrorCode"] == "unknown_device"
    assert "spare" in integration["lastErrorDetail"]
