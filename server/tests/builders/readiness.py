from tests.builders.api import get_json
from tests.builders.diary import sync_payload
from tests.builders.fatigue import sync_changes
from tests.builders.inspections import SIGNATURE
from tests.builders.time import format_time

DAY_MINUTES = 24 * 60


def list_periods(manager_client):
    return get_json(manager_client, "/readiness")["periods"]


def work_on_days(driver_client, *day_offsets):
    for offset in day_offsets:
        start = offset * DAY_MINUTES
        sync_changes(driver_client, ("work", start - 60), ("rest", start))


def confirm_day(driver_client, day):
    payload = {"date": day, "signature": SIGNATURE, "confirmedAt": format_time()}
    assert sync_payload(driver_client, "diary_confirmations", **payload) == (200, None)
