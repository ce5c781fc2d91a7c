from uuid import uuid4

from tests.builders.api import get_json, post_json
from tests.builders.time import format_time

TELEMATICS_ID = "356307042441013"


def fit_device(fleet):
    fleet.update_row(fleet.rigid, telematics_id=TELEMATICS_ID)


def build_position(**overrides):
    position = {"telematicsId": TELEMATICS_ID, "ts": format_time(), "lat": -33.81, "lng": 150.85}
    return position | overrides


def send_positions(key_client, *positions):
    return post_json(key_client, "/v1/positions", {"positions": positions})


def build_camera_event(**overrides):
    return {
        "reference": str(uuid4()),
        "telematicsId": TELEMATICS_ID,
        "title": "Phone use",
        "severity": "warn",
        "occurredAt": format_time(),
        **overrides,
    }


def send_camera_event(key_client, **overrides):
    return post_json(key_client, "/v1/camera-events", build_camera_event(**overrides))["id"]


def list_camera_events(manager_client, vehicle):
    entries = get_json(manager_client, f"/vehicles/{vehicle.id}/timeline", type="camera")["items"]
    return [get_json(manager_client, f"/camera-events/{entry['id']}") for entry in entries]
