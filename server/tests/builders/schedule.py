from uuid import uuid4

from tests.builders.api import get_json, post_json
from tests.builders.shifts import build_combination
from tests.builders.time import format_time

TODAY = "2026-03-10"


def build_plan(driver, *vehicles, start_hours=0, hours=9, **overrides):
    return {
        **build_combination(vehicles),
        "driverId": str(driver.id),
        "plannedStart": format_time(hours=start_hours),
        "plannedEnd": format_time(hours=start_hours + hours),
        **overrides,
    }


def build_shift_create(plan):
    return {"id": str(uuid4()), "plan": plan}


def create_shift(manager_client, plan):
    return post_json(manager_client, "/schedule/shifts", build_shift_create(plan))


def check_plan(manager_client, plan, **overrides):
    return post_json(manager_client, "/schedule/check", {"plan": plan, **overrides})


def list_shifts(manager_client, from_day=TODAY, to_day=None):
    params = {"from": from_day, "to": to_day or from_day}
    return get_json(manager_client, "/schedule", **params)["shifts"]


def list_messages(problems):
    return [problem["message"] for problem in problems]
