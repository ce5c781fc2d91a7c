from haulbook.fatigue_status.tasks import scan_fatigue
from tests.builders.api import get_json
from tests.builders.diary import build_entry
from tests.builders.sync import build_item, sync_items
from tests.builders.time import format_time


def sync_changes(driver_client, *changes):
    """Send (activity, minutes from NOW) pairs in one batch, and return their entries."""
    entries = [build_entry(activity, format_time(minutes=minutes)) for activity, minutes in changes]
    results = sync_items(driver_client, *(build_item("diary_entries", entry) for entry in entries))
    assert results == [(200, None)] * len(entries)
    return entries


def scan_after(resources, **duration):
    resources.clock.advance(**duration)
    scan_fatigue(resources)


def list_breaches(manager_client, **params):
    return get_json(manager_client, "/fatigue/breaches", **params)["items"]
