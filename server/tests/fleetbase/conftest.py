import pytest

from haulbook.fleetbase.tasks import poll_fleetbase
from tests.builders.api import get_json
from tests.builders.shifts import plan_shift


@pytest.fixture
def shift_id(fleet):
    return plan_shift(fleet, fleet.driver, fleet.rigid)


@pytest.fixture
def poll_stops(resources, manager_client, shift_id):
    """Poll Fleetbase, and return the stops of a shift."""

    def poll_and_list_stops(run_sheet_id=shift_id):
        poll_fleetbase(resources)
        return get_json(manager_client, f"/runsheets/{run_sheet_id}")["stops"]

    return poll_and_list_stops
