from dataclasses import replace
from datetime import timedelta

from hypothesis import assume, given
from hypothesis import strategies as st

from tests.fatigue.diaries import PROPERTY_SETTINGS, generate_diaries

# Long enough for every running period to end.
FINAL_REST_MINUTES = 15 * 24 * 60

FRACTIONS = st.floats(0, 1)


def find_existing_breaches(diary):
    # A period that has just ended is assessed once the running minute of rest is complete.
    return set(diary.add("rest", 1).evaluate().breaches)


def find_breaches_after_work(diary, minutes):
    return set(diary.add("drive", minutes).add("rest", FINAL_REST_MINUTES).evaluate().breaches)


def rest_until(diary, instant):
    return replace(diary.add("rest", 0), now=instant)


def sample_minute_before(diary, instant, fraction):
    """Return a whole minute from now up to the one before instant, or now if there is none."""
    last_minute = instant - timedelta(minutes=1)
    sampled = diary.now + (last_minute - diary.now) * fraction
    return max(diary.now, sampled.replace(second=0, microsecond=0))


def get_alert_state(result):
    breaches = {
        (item.rule, item.kind, item.period_start, item.risk_category) for item in result.breaches
    }
    return result.alert_severity, breaches


@PROPERTY_SETTINGS
@given(generate_diaries())
def test_working_the_time_remaining_then_resting_adds_no_breach(diary):
    result = diary.evaluate()
    assume(result.work_minutes_remaining > 0)

    breaches = find_breaches_after_work(diary, result.work_minutes_remaining)

    assert breaches == find_existing_breaches(diary)


@PROPERTY_SETTINGS
@given(generate_diaries())
def test_working_one_more_minute_breaches_the_limiting_rules(diary):
    result = diary.evaluate()
    assume(result.work_minutes_remaining > 0)

    breaches = find_breaches_after_work(diary, result.work_minutes_remaining + 1)

    new_breaches = breaches - find_existing_breaches(diary)
    assert {breach.rule for breach in new_breaches} == set(result.limiting_rules)


@PROPERTY_SETTINGS
@given(generate_diaries())
def test_time_remains_at_the_effective_work_start(diary):
    rested = rest_until(diary, diary.evaluate().effective_work_start)

    assert rested.evaluate().effective_minutes_remaining > 0


@PROPERTY_SETTINGS
@given(generate_diaries(), FRACTIONS)
def test_no_time_remains_before_the_effective_work_start(diary, fraction):
    work_start = diary.evaluate().effective_work_start
    assume(work_start > diary.now)

    rested = rest_until(diary, sample_minute_before(diary, work_start, fraction))

    assert rested.evaluate().effective_minutes_remaining == 0


@PROPERTY_SETTINGS
@given(generate_diaries(), st.integers(0, 900))
def test_countdown_during_work_runs_to_the_critical_instant(diary, minutes):
    working = diary.add("drive", 0)
    critical_at = working.evaluate().critical_at
    later = working.advance(minutes)

    result = later.evaluate()

    minutes_to_critical = (critical_at - later.now.replace(second=0, microsecond=0)) // timedelta(
        minutes=1
    )
    assert result.effective_minutes_remaining == max(0, minutes_to_critical)


@PROPERTY_SETTINGS
@given(generate_diaries(), FRACTIONS)
def test_no_alert_changes_before_the_next_evaluation(diary, fraction):
    result = diary.evaluate()
    next_evaluation_at = result.next_evaluation_at or diary.advance(FINAL_REST_MINUTES).now

    later = replace(diary, now=sample_minute_before(diary, next_evaluation_at, fraction))

    assert get_alert_state(later.evaluate()) == get_alert_state(result)
