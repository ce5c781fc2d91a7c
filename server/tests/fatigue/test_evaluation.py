from datetime import datetime, timedelta

import pytest

from haulbook.fatigue import FatigueEntry, evaluate_fatigue
from tests.fatigue.diaries import DIARY_START, Diary, get_instant

DAY_MINUTES = 24 * 60


def build_twelve_hour_shift():
    diary = Diary().add("drive", 300).add("rest", 30).add("drive", 300)
    return diary.add("rest", 30).add("work", 120)


@pytest.mark.parametrize(
    ("minutes", "expected_severity"), [(284, None), (285, "warn"), (314, "warn"), (315, "critical")]
)
def test_open_drive_warns_at_4_h_45_and_is_critical_at_5_h_15(minutes, expected_severity):
    assert Diary().add("drive", minutes).evaluate().alert_severity == expected_severity


def test_ten_minute_rest_leaves_the_countdown_running():
    result = Diary().add("work", 180).add("rest", 10).add("work", 0).evaluate()

    assert result.critical_at == get_instant(315)


@pytest.mark.parametrize("minutes", [0, 100, 315, 900])
def test_alert_instants_stay_fixed_while_work_continues(minutes):
    result = Diary().add("drive", minutes).evaluate()

    assert (result.warn_at, result.critical_at) == (get_instant(285), get_instant(315))


def test_rest_has_no_alert():
    result = Diary().add("drive", 315).add("rest", 1).evaluate()

    assert (result.warn_at, result.critical_at, result.alert_severity) == (None, None, None)


def test_rolling_limit_is_effective_when_it_comes_first():
    result = build_twelve_hour_shift().add("rest", 660).evaluate()

    assert (result.effective_rule, result.effective_minutes_remaining) == ("rolling24h", 300)


def test_earliest_start_comes_when_a_24_h_rest_moves_to_the_night_that_makes_a_pair():
    diary = Diary(now=datetime.fromisoformat("2026-11-03T00:00:00+10:00"))
    for day in range(1, 12):
        is_day_off = day in (3, 5)
        diary = (
            diary.advance(DAY_MINUTES) if is_day_off else diary.add("drive", 240).add("rest", 1200)
        )

    result = diary.add("drive", 150).evaluate()

    assert result.earliest_work_start == datetime.fromisoformat("2026-11-15T03:31:00+10:00")


@pytest.mark.parametrize("start_second", [0, 1, 30, 59])
def test_rest_of_14_min_59_s_does_not_count(start_second):
    diary = Diary().add("drive", 60, start_second).add("rest", 14, 59).add("drive", 0)

    assert diary.evaluate().critical_at == get_instant(315)


@pytest.mark.parametrize("start_second", [0, 1, 30, 59])
def test_rest_of_exactly_15_min_counts(start_second):
    diary = Diary().add("drive", 60, start_second).add("rest", 15).add("drive", 0)

    assert diary.evaluate().critical_at == get_instant(75 + 315)


def test_period_is_not_assessed_while_its_last_rest_minute_is_running():
    diary = Diary().add("drive", 315, 30).add("rest", 14, 40)

    assert diary.evaluate().breaches == []


@pytest.mark.parametrize(("days", "is_unknown"), [(13, True), (14, False)])
def test_history_is_unknown_until_it_covers_the_longest_period(days, is_unknown):
    assert Diary().add("rest", days * DAY_MINUTES).evaluate().is_history_unknown is is_unknown


@pytest.mark.parametrize(("minutes", "expected_minute"), [(0, 285), (285, 315), (315, 316)])
def test_next_evaluation_during_work_is_the_warning_then_limit_then_breach(
    minutes, expected_minute
):
    result = Diary().add("drive", minutes).evaluate()

    assert result.next_evaluation_at == get_instant(expected_minute)


def test_next_evaluation_during_rest_is_the_end_of_a_period_that_is_short_of_rest():
    diary = Diary().add("drive", 240).add("rest", 400).add("drive", 240).add("rest", 400)

    result = diary.add("drive", 60).add("rest", 70).evaluate()

    assert result.next_evaluation_at == get_instant(DAY_MINUTES)


def test_rested_driver_needs_no_further_evaluation():
    result = Diary().add("drive", 60).add("rest", 6 * DAY_MINUTES).evaluate()

    assert result.next_evaluation_at is None


def test_next_evaluation_is_the_start_of_an_entry_that_is_ahead_of_now():
    diary = Diary().add("drive", 0).advance(0, seconds=-5)

    assert diary.evaluate().next_evaluation_at == DIARY_START


def test_instant_without_an_offset_is_refused():
    with pytest.raises(ValueError, match="instant must have a UTC offset"):
        Diary(now=DIARY_START.replace(tzinfo=None)).evaluate()


def test_entry_that_ends_before_it_starts_is_refused():
    entry = FatigueEntry("drive", DIARY_START, DIARY_START - timedelta(minutes=1))

    with pytest.raises(ValueError, match="end must be >= start"):
        evaluate_fatigue(entries=[entry], now=DIARY_START, time_zone="Australia/Brisbane")
