from datetime import timedelta

import pytest

from haulbook.defects.tasks import reopen_overdue_deferrals
from tests.builders.api import list_alerts
from tests.builders.defects import defer_defect_until, get_defect, report_defect

# From NOW to the midnight in Sydney that ends 11 March.
TIME_UNTIL_OVERDUE = timedelta(hours=39)


@pytest.fixture
def defect_id(fleet, driver_client):
    defect_id = report_defect(driver_client, fleet.rigid, "minor")
    defer_defect_until(fleet, defect_id, "2026-03-11")
    return defect_id


def test_deferral_holds_through_its_last_day(fleet, resources, clock, defect_id):
    clock.now += TIME_UNTIL_OVERDUE - timedelta(minutes=1)

    reopen_overdue_deferrals(resources)

    assert get_defect(fleet, defect_id).status == "deferred"


def test_deferral_reopens_at_the_operators_midnight(fleet, resources, clock, defect_id):
    clock.now += TIME_UNTIL_OVERDUE

    reopen_overdue_deferrals(resources)

    assert get_defect(fleet, defect_id).status == "open"


def test_repeated_scans_raise_one_overdue_alert(resources, clock, manager_client, defect_id):
    clock.now += TIME_UNTIL_OVERDUE

    reopen_overdue_deferrals(resources)
    reopen_overdue_deferrals(resources)

    [alert] = list_alerts(manager_client)
    assert alert["message"] == "Brakes was deferred until 11 Mar 2026: Air leak"
