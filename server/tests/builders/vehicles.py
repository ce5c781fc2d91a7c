from uuid import uuid4

from tests.builders.api import get_vehicle, post_json
from tests.builders.fleet import ODOMETER_KM


def build_vehicle_details(**overrides):
    return {"rego": "XN55TA", "type": "rigid", "make": "Hino", "model": "500", **overrides}


def update_vehicle(admin_client, vehicle, **overrides):
    details = build_vehicle_details(rego=vehicle.rego, type=vehicle.type) | overrides
    return admin_client.put(f"/vehicles/{vehicle.id}", json=details)


def save_odometer(manager_client, vehicle, odometer_km, reason=None):
    body = {"odometerKm": odometer_km, "reason": reason}
    return manager_client.put(f"/vehicles/{vehicle.id}/odometer", json=body)


def build_service_record(vehicle, **overrides):
    return {
        "id": str(uuid4()),
        "vehicleId": str(vehicle.id),
        "date": "2026-03-10",
        "odometerKm": ODOMETER_KM,
        "work": "Oil and filters",
        "cost": "840.50",
        "nextServiceKm": ODOMETER_KM + 20_000,
        "nextServiceDate": "2026-09-10",
        **overrides,
    }


def add_service_record(manager_client, vehicle, **overrides):
    return post_json(manager_client, "/service-records", build_service_record(vehicle, **overrides))


def get_next_service(client, vehicle):
    details = get_vehicle(client, vehicle)
    return details["nextServiceKm"], details["nextServiceDate"]
