import pytest

from tests.builders.pay import add_rate, get_instant, record_shift
from tests.builders.shifts import sign_pre_trips


@pytest.fixture
def default_rate_id(fleet):
    """$40 an hour, 1.5 times after 8 hours, and $0.50 a km."""
    return add_rate(fleet)


@pytest.fixture
def add_shift(fleet, driver_client):
    [pre_trip] = sign_pre_trips(driver_client, fleet, fleet.rigid)

    def add_shift(
        day_index,
        start_hour,
        end_hour,
        *distances_km,
        roster_hours=None,
        planned_km=None,
        unpaid_break_minutes=None,
    ):
        record_shift(
            fleet,
            pre_trip["id"],
            start=get_instant(day_index, start_hour),
            end=get_instant(day_index, end_hour),
            distances_km=distances_km,
            roster_hours=roster_hours or end_hour - start_hour,
            planned_km=planned_km,
            unpaid_break_minutes=unpaid_break_minutes,
        )

    return add_shift
