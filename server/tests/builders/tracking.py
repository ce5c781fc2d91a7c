from sqlalchemy import func, select

from haulbook.tracking.models import PINGS
from tests.builders.api import get_json, post_json
from tests.builders.time import format_time


def build_ping(vehicle, *, minutes=0, **overrides):
    """Return a ping captured `minutes` after NOW."""
    return {
        "vehicleId": str(vehicle.id),
        "ts": format_time(minutes=minutes),
        "lat": -33.81,
        "lng": 150.85,
        "speedKmh": 62.5,
        "headingDeg": 90,
        "accuracyM": 8,
        **overrides,
    }


def send_pings(driver_client, *pings):
    return post_json(driver_client, "/pings", {"pings": pings})


def list_live_vehicles(manager_client):
    return get_json(manager_client, "/vehicles/live")["items"]


def get_live_vehicle(manager_client, vehicle):
    items = list_live_vehicles(manager_client)
    return next(item for item in items if item["vehicle"]["id"] == str(vehicle.id))


def get_position(manager_client, vehicle):
    return get_live_vehicle(manager_client, vehicle)["position"]


def count_pings(resources):
    with resources.engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(PINGS))
