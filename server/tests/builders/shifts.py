from uuid import uuid4

from haulbook.shifts import planning
from haulbook.shifts.schemas import ShiftPlan
from tests.builders.api import post_json
from tests.builders.fleet import ODOMETER_KM
from tests.builders.inspections import build_inspection, sign_inspections
from tests.builders.time import format_time


def build_combination(vehicles):
    vehicle_id, *trailer_ids = (str(vehicle.id) for vehicle in vehicles)
    return {"vehicleId": vehicle_id, "trailerIds": trailer_ids}


def plan_shift(fleet, driver, *vehicles, start_hours=0):
    """Plan nine hours from NOW plus `start_hours`, and return the shift's id."""
    plan = ShiftPlan(
        **build_combination(vehicles),
        driverId=driver.id,
        plannedStart=format_time(hours=start_hours),
        plannedEnd=format_time(hours=start_hours + 9),
    )
    with fleet.open_context(fleet.manager) as context:
        return str(planning.plan_shift(context, plan).id)


def build_shift_start(vehicles, pre_trips, **overrides):
    return {
        "id": str(uuid4()),
        "shiftId": str(uuid4()),
        "startedAt": format_time(),
        **build_combination(vehicles),
        "preTripIds": [pre_trip["id"] for pre_trip in pre_trips],
        "odometerKm": ODOMETER_KM,
        **overrides,
    }


def build_vehicle_swap(shift_id, vehicles, pre_trips, **overrides):
    return {
        "id": str(uuid4()),
        "shiftId": shift_id,
        "swappedAt": format_time(hours=2),
        **build_combination(vehicles),
        "preTripIds": [pre_trip["id"] for pre_trip in pre_trips],
        "endOdometerKm": None,
        "odometerKm": ODOMETER_KM,
        **overrides,
    }


def build_shift_close(shift_id, **overrides):
    return {
        "id": str(uuid4()),
        "shiftId": shift_id,
        "closedAt": format_time(hours=8),
        "odometerKm": ODOMETER_KM + 250,
        **overrides,
    }


def sign_pre_trips(client, fleet, *vehicles, **overrides):
    inspections = [build_inspection(fleet, vehicle) for vehicle in vehicles]
    return sign_inspections(client, *inspections, **overrides)


def start_shift(client, fleet, *vehicles, **overrides):
    """Sign a clean pre-trip, start a shift and return it."""
    pre_trips = sign_pre_trips(client, fleet, *vehicles)
    return post_json(client, "/shifts/start", build_shift_start(vehicles, pre_trips, **overrides))


def close_shift(client, shift_id, **overrides):
    return post_json(client, "/shifts/close", build_shift_close(shift_id, **overrides))
