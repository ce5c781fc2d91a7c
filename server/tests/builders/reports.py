from uuid import uuid4

from tests.builders.api import post_json
from tests.builders.time import format_time


def build_report(vehicle, **overrides):
    return {
        "id": str(uuid4()),
        "type": "damage",
        "vehicleId": str(vehicle.id),
        "occurredAt": format_time(hours=-1),
        "description": "Clipped the gate post",
        **overrides,
    }


def submit_report(driver_client, vehicle, **overrides):
    return post_json(driver_client, "/reports", build_report(vehicle, **overrides))
