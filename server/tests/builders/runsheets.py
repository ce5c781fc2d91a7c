from datetime import timedelta
from uuid import UUID, uuid4

from haulbook.runsheets.locks import lock_shift
from haulbook.runsheets.planning import apply_shift_change
from tests.builders.api import get_json, post_json
from tests.builders.inspections import SIGNATURE
from tests.builders.shifts import plan_shift
from tests.builders.time import format_time


def build_site(**overrides):
    return {"siteName": "Hume Produce Markets", "address": "14 Finlay Rd, Goulburn", **overrides}


def build_stop(**overrides):
    return build_site(**{"id": str(uuid4()), "items": "8 pallets", **overrides})


def add_stop(manager_client, shift_id, **overrides):
    """Append a stop and return it."""
    path = f"/runsheets/{shift_id}/stops"
    return post_json(manager_client, path, build_stop(**overrides))["stops"][-1]


def plan_stop(fleet, manager_client, *, driver=None, start_hours=0, **overrides):
    """Plan a shift with one stop, and return the stop."""
    shift_id = plan_shift(fleet, driver or fleet.driver, fleet.rigid, start_hours=start_hours)
    return add_stop(manager_client, shift_id, **overrides)


def get_run_sheet(client, stop):
    return get_json(client, f"/runsheets/{stop['runSheetId']}")


def get_stop(client, stop):
    return next(each for each in get_run_sheet(client, stop)["stops"] if each["id"] == stop["id"])


def change_shift(fleet, stop, *, delay=timedelta(), **values):
    """Reassign, cancel or move the shift of `stop`."""
    with fleet.open_context(fleet.manager) as context:
        shift = lock_shift(context, UUID(stop["runSheetId"]))
        previous_start = shift.planned_start
        shift.planned_start += delay
        shift.planned_end += delay
        for column, value in values.items():
            setattr(shift, column, value)
        apply_shift_change(context, shift, previous_start=previous_start)


def build_stop_record(stop, **values):
    return {"id": str(uuid4()), "stopId": stop["id"], **values}


def build_arrival(stop, **overrides):
    return {**build_stop_record(stop, arrivedAt=format_time(hours=1)), **overrides}


def build_failure(stop, **overrides):
    failure = build_stop_record(stop, failedAt=format_time(hours=2), reason="Site closed")
    return {**failure, **overrides}


def build_load_sheet(stop, **overrides):
    capture = build_stop_record(stop, capturedAt=format_time(hours=1), items="7 pallets")
    return {**capture, **overrides}


def build_pod(stop, **overrides):
    proof = {"capturedAt": format_time(hours=3), "receiverName": "Jo Marsh", "signature": SIGNATURE}
    return build_stop_record(stop, stopRevision=stop["revision"], **{**proof, **overrides})


def deliver_stop(driver_client, stop, **overrides):
    return post_json(driver_client, "/pods", build_pod(stop, **overrides))
