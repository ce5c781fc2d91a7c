from tests.access.matrix import MANAGERS, NO_USER, Route
from tests.builders.integrations import create_key_client
from tests.builders.telematics import (
    build_camera_event,
    build_position,
    fit_device,
    send_camera_event,
)
from tests.builders.traccar import build_event_forward, build_position_forward


def build_body(body):
    def build_request(scene):
        fit_device(scene.fleet)
        return {"json": body}

    return build_request


def build_read(scene):
    fit_device(scene.fleet)
    key_client = create_key_client(scene.create_client(scene.fleet.admin))
    return {"path": {"id": send_camera_event(key_client)}}


ROUTES = [
    Route("GET /camera-events/{id}", MANAGERS, build_read, names_record=True),
    Route(
        "POST /v1/positions",
        NO_USER,
        build_body({"positions": [build_position()]}),
        scope="telematics",
    ),
    Route(
        "POST /v1/camera-events",
        NO_USER,
        build_body(build_camera_event()),
        names_record=True,
        scope="cameras",
    ),
    Route(
        "POST /v1/traccar/positions",
        NO_USER,
        build_body(build_position_forward()),
        scope="telematics",
    ),
    Route(
        "POST /v1/traccar/events",
        NO_USER,
        build_body(build_event_forward("alarm", alarm="sos")),
        scope="cameras",
    ),
]
