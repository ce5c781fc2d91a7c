from datetime import timedelta

import pytest

from haulbook.core.context import open_user_context
from haulbook.diary.queries import list_effective_entries
from tests.builders.api import get_error
from tests.builders.diary import build_entry, change_activity, correct_diary, get_diary
from tests.builders.time import NOW, format_time


def write_days_ago(client, *day_counts):
    return [change_activity(client, "work", format_time(days=-count)) for count in day_counts]


def list_spans(fleet, **days_ago):
    """Return each driver's (start, end) pairs, in days before NOW."""
    limits = {name: NOW - timedelta(days=count) for name, count in days_ago.items()}
    with open_user_context(fleet.resources, fleet.manager.id) as context:
        entries = list_effective_entries(
            context, [fleet.driver.id, fleet.other_driver.id], **limits
        )
    return [
        [((NOW - entry.start).days, entry.end and (NOW - entry.end).days) for entry in each]
        for each in entries.values()
    ]


def test_default_range_includes_the_entry_that_runs_into_it(driver_client):
    _, *expected = write_days_ago(driver_client, 50, 40, 3)

    diary = get_diary(driver_client)

    assert (diary["entries"], diary["hasEarlierEntries"]) == (expected, True)


def test_diary_that_starts_inside_the_range_has_no_earlier_entries(driver_client):
    write_days_ago(driver_client, 3)

    assert get_diary(driver_client)["hasEarlierEntries"] is False


def test_past_range_includes_the_entry_that_ends_its_last_one(fleet, driver_client, manager_client):
    *expected, _ = write_days_ago(driver_client, 9, 5, 2)
    params = {"driverId": str(fleet.driver.id), "from": "2026-03-01", "to": "2026-03-01"}

    assert get_diary(manager_client, **params)["entries"] == expected


def test_correction_comes_with_an_original_from_outside_the_range(driver_client):
    [original] = write_days_ago(driver_client, 40)
    correct_diary(driver_client, build_entry("work", format_time(), correctsId=original["id"]))

    assert original in get_diary(driver_client)["entries"]


@pytest.mark.parametrize("from_day", ["2025-01-01", "2026-03-11"])
def test_range_that_is_too_long_or_reversed_is_refused(from_day, driver_client):
    response = driver_client.get("/diary", params={"from": from_day})

    assert get_error(response) == (422, "diary_range_invalid")


def test_effective_entries_are_those_that_overlap_the_range(
    fleet, driver_client, other_driver_client
):
    write_days_ago(driver_client, 12, 10, 6, 3, 1)
    write_days_ago(other_driver_client, 20)

    assert list_spans(fleet, since=8, until=4) == [[(10, 6), (6, 3)], [(20, None)]]


def test_effective_entries_leave_out_one_that_ended_before_the_range(fleet, driver_client):
    correct_diary(
        driver_client, build_entry("work", format_time(days=-9), end=format_time(days=-8))
    )

    assert list_spans(fleet, since=5) == [[], []]
