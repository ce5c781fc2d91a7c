from uuid import uuid4

from tests.builders.api import get_json, post_json
from tests.builders.sync import build_item, sync_items
from tests.builders.time import format_time


def build_entry(activity, start, **overrides):
    return {"id": str(uuid4()), "activity": activity, "start": start, **overrides}


def change_activity(driver_client, activity, start, **overrides):
    return post_json(driver_client, "/diary", build_entry(activity, start, **overrides))


def correct_diary(driver_client, *entries, **overrides):
    """Return the (status, code) of a correction that holds `entries`."""
    correction = {"reason": "Forgot to tap", "recordedAt": format_time(), "entries": entries}
    return sync_payload(driver_client, "diary_corrections", **correction | overrides)


def sync_payload(driver_client, table, **payload):
    [result] = sync_items(driver_client, build_item(table, {"id": str(uuid4()), **payload}))
    return result


def get_diary(client, **params):
    return get_json(client, "/diary", **params)
