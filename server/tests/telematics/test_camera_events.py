from datetime import timedelta

import pytest

from tests.builders.api import get_error, get_json, list_alerts
from tests.builders.shifts import start_shift
from tests.builders.telematics import build_camera_event, list_camera_events, send_camera_event
from tests.builders.time import NOW, format_time

pytestmark = pytest.mark.usefixtures("tracked_vehicle")


def resolve_only_alert(manager_client):
    [alert] = list_alerts(manager_client)
    response = manager_client.patch(f"/alerts/{alert['id']}", json={"status": "resolved"})
    assert response.status_code == 200, response.text


def test_event_raises_an_alert_that_opens_it(key_client, manager_client):
    event_id = send_camera_event(key_client)

    [alert] = list_alerts(manager_client, kind="camera")

    assert (alert["title"], alert["subjectId"]) == ("XB18RD: Phone use", event_id)


def test_repeated_reference_is_stored_once(fleet, key_client, manager_client):
    event_ids = {send_camera_event(key_client, reference="EVENT-1") for _ in range(2)}

    assert [event["id"] for event in list_camera_events(manager_client, fleet.rigid)] == [
        *event_ids
    ]


@pytest.mark.parametrize(("minutes", "is_attributed"), [(30, True), (-600, False)])
def test_event_names_the_driver_who_had_the_vehicle_then(
    fleet, clock, driver_client, key_client, manager_client, minutes, is_attributed
):
    start_shift(driver_client, fleet, fleet.rigid)
    clock.now = NOW + timedelta(hours=1)

    send_camera_event(key_client, occurredAt=format_time(minutes=minutes))

    [alert] = list_alerts(manager_client, kind="camera")
    assert alert["driverId"] == (str(fleet.driver.id) if is_attributed else None)


def test_future_event_takes_the_time_of_receipt(fleet, key_client, manager_client):
    send_camera_event(key_client, occurredAt=format_time(days=3))

    assert list_camera_events(manager_client, fleet.rigid)[0]["occurredAt"] == format_time()


def test_latitude_without_longitude_is_refused(key_client):
    response = key_client.post("/v1/camera-events", json=build_camera_event(lat=-33.81))

    assert get_error(response) == (422, "validation_failed")


def test_burst_has_one_alert_for_its_most_severe_event(key_client, manager_client):
    send_camera_event(key_client, occurredAt=format_time(minutes=-9))
    crash_id = send_camera_event(
        key_client, title="Crash", severity="critical", occurredAt=format_time(minutes=-5)
    )
    send_camera_event(key_client, severity="info")

    [alert] = list_alerts(manager_client)

    assert (alert["severity"], alert["subjectId"]) == ("critical", crash_id)
    assert "3 events" in alert["message"]


def test_event_lists_the_rest_of_its_burst(key_client, manager_client):
    first_id, second_id = send_camera_event(key_client), send_camera_event(key_client)

    event = get_json(manager_client, f"/camera-events/{first_id}")

    assert [each["id"] for each in event["relatedEvents"]] == [second_id]
    assert event["relatedEventCount"] == 1


def test_event_after_the_burst_window_raises_another_alert(key_client, manager_client):
    for minutes in (-61, -30, 0):
        send_camera_event(key_client, occurredAt=format_time(minutes=minutes))

    assert len(list_alerts(manager_client)) == 2


def test_same_event_does_not_reopen_a_resolved_burst(key_client, manager_client):
    send_camera_event(key_client)
    resolve_only_alert(manager_client)

    send_camera_event(key_client)

    assert list_alerts(manager_client) == []


def test_new_type_of_critical_event_reopens_a_resolved_burst(key_client, manager_client):
    send_camera_event(key_client, severity="critical", occurredAt=format_time(minutes=-5))
    resolve_only_alert(manager_client)

    send_camera_event(key_client, title="Crash", severity="critical")

    assert [alert["title"] for alert in list_alerts(manager_client)] == ["XB18RD: Crash"]


def test_event_outlives_its_integration(fleet, key_client, admin_client):
    send_camera_event(key_client)

    assert admin_client.delete(f"/integrations/{key_client.integration_id}").is_success

    assert list_camera_events(admin_client, fleet.rigid)[0]["sourceName"] == "Depot system"
