"""Bodies with the fields of Position, Event and Device in Traccar's openapi.yaml and models."""

from tests.builders.telematics import TELEMATICS_ID
from tests.builders.time import NOW

# Jackson's format: 2026-03-09T22:00:00.000+00:00.
DEVICE_TIME = NOW.isoformat(timespec="milliseconds")
GPS_EPOCH = "1980-01-06T00:00:00.000+00:00"


def build_device(unique_id):
    return {
        "id": 7,
        "attributes": {},
        "groupId": 0,
        "name": "Rigid 1",
        "uniqueId": unique_id,
        "status": "online",
        "lastUpdate": DEVICE_TIME,
        "positionId": 4411,
        "phone": None,
        "model": None,
        "contact": None,
        "category": "truck",
        "disabled": False,
    }


def build_position_forward(*, unique_id=TELEMATICS_ID, **overrides):
    position = {
        "id": 0,
        "attributes": {"sat": 11, "ignition": True, "totalDistance": 52_310.4, "motion": True},
        "deviceId": 7,
        "protocol": "teltonika",
        "serverTime": DEVICE_TIME,
        "deviceTime": DEVICE_TIME,
        "fixTime": DEVICE_TIME,
        "valid": True,
        "latitude": -33.81,
        "longitude": 150.85,
        "altitude": 62.0,
        "speed": 50.0,
        "course": 270.0,
        "address": None,
        "accuracy": 0.0,
        "network": None,
        "geofenceIds": None,
    }
    return {"position": position | overrides, "device": build_device(unique_id)}


def build_event_forward(event_type, **attributes):
    event = {
        "id": 912,
        "attributes": attributes,
        "deviceId": 7,
        "type": event_type,
        "eventTime": DEVICE_TIME,
        "positionId": 4412,
        "geofenceId": 0,
        "maintenanceId": 0,
    }
    return {"event": event, **build_position_forward(id=4412, attributes=attributes)}
