import pytest
from sqlalchemy import select, update

from haulbook.readiness.count_cache import invalidate_period_counts
from haulbook.readiness.models import PeriodCounts
from haulbook.readiness.tasks import cache_period_counts
from tests.builders.api import post_json
from tests.builders.diary import change_activity
from tests.builders.fatigue import sync_changes
from tests.builders.operators import build_settings
from tests.builders.readiness import confirm_day, list_periods, work_on_days
from tests.builders.shifts import build_shift_start, close_shift, sign_pre_trips, start_shift
from tests.builders.time import format_time
from tests.builders.users import build_user_details

# The first day of the period that holds NOW.
PERIOD_START = "2026-02-23"
# 1 am on that day in Sydney, when it is still the previous period in Perth.
PERIOD_START_MINUTES = -(15 * 24 + 8) * 60


@pytest.fixture
def cache_counts_later(resources, clock):
    """Return a function that runs the job once the period that holds NOW has settled."""

    def cache_counts():
        clock.advance(days=30)
        cache_period_counts(resources)

    return cache_counts


def list_cached_days(resources):
    with resources.engine.connect() as connection:
        return [str(day) for day in connection.scalars(select(PeriodCounts.from_day))]


def get_ratio(manager_client, kpi_name):
    [period] = (each for each in list_periods(manager_client) if each["from"] == PERIOD_START)
    return period[kpi_name]["numerator"], period[kpi_name]["denominator"]


def test_caching_changes_no_figure(fleet, resources, clock, driver_client, manager_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    close_shift(driver_client, shift["id"])
    work_on_days(driver_client, -50, -2, -1)
    confirm_day(driver_client, "2026-03-09")
    clock.advance(days=30)
    expected = list_periods(manager_client)

    cache_period_counts(resources)

    assert PERIOD_START in list_cached_days(resources)
    assert list_periods(manager_client) == expected


def test_cached_counts_are_read_instead_of_the_records(fleet, manager_client, cache_counts_later):
    cache_counts_later()

    with fleet.resources.engine.begin() as connection:
        connection.execute(update(PeriodCounts).values(shift_count=4, signed_shift_count=3))

    assert get_ratio(manager_client, "preTrips") == (3, 4)


def test_period_that_ended_this_week_is_not_cached(fleet, resources, clock):
    clock.advance(days=18)

    cache_period_counts(resources)

    assert max(list_cached_days(resources)) == "2026-01-26"


def test_period_with_an_open_shift_is_not_cached(fleet, driver_client, cache_counts_later):
    start_shift(driver_client, fleet, fleet.rigid)

    cache_counts_later()

    assert PERIOD_START not in list_cached_days(fleet.resources)


def test_job_skips_an_operator_during_a_late_write(fleet, cache_counts_later):
    with fleet.open_context(fleet.driver) as context:
        invalidate_period_counts(context)

        cache_counts_later()

    assert list_cached_days(fleet.resources) == []


def test_current_write_keeps_the_cache(resources, driver_client, cache_counts_later):
    cache_counts_later()

    work_on_days(driver_client, 30)

    assert PERIOD_START in list_cached_days(resources)


def test_late_diary_entry_is_counted(driver_client, manager_client, cache_counts_later):
    cache_counts_later()

    work_on_days(driver_client, -1)

    assert get_ratio(manager_client, "diaryDays") == (0, 1)


def test_late_confirmation_is_counted(driver_client, manager_client, cache_counts_later):
    work_on_days(driver_client, -1)
    cache_counts_later()

    confirm_day(driver_client, "2026-03-09")

    assert get_ratio(manager_client, "diaryDays") == (1, 1)


def test_late_shift_start_is_counted(fleet, driver_client, manager_client, cache_counts_later):
    pre_trips = sign_pre_trips(driver_client, fleet, fleet.rigid)
    cache_counts_later()

    post_json(driver_client, "/shifts/start", build_shift_start([fleet.rigid], pre_trips))

    assert get_ratio(manager_client, "preTrips") == (1, 1)


def test_late_pre_trip_is_counted(fleet, clock, driver_client, manager_client, cache_counts_later):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    clock.advance(hours=30)
    change_activity(driver_client, "drive", format_time(hours=24))
    close_shift(driver_client, shift["id"], closedAt=format_time(hours=30))
    cache_counts_later()

    times = {"startedAt": format_time(hours=23), "signedAt": format_time(hours=23.5)}
    sign_pre_trips(driver_client, fleet, fleet.rigid, **times)

    assert get_ratio(manager_client, "preTrips") == (1, 1)


def test_operators_time_zone_moves_a_cached_day(driver_client, admin_client, cache_counts_later):
    sync_changes(driver_client, ("work", PERIOD_START_MINUTES))
    cache_counts_later()

    admin_client.put("/operator", json=build_settings(timezone="Australia/Perth"))

    assert get_ratio(admin_client, "diaryDays") == (0, 0)


def test_drivers_time_zone_moves_a_cached_day(
    fleet, driver_client, admin_client, cache_counts_later
):
    sync_changes(driver_client, ("work", PERIOD_START_MINUTES))
    cache_counts_later()

    details = build_user_details(baseTimeZone="Australia/Perth")
    admin_client.put(f"/users/{fleet.driver.id}", json=details)

    assert get_ratio(admin_client, "diaryDays") == (0, 0)
