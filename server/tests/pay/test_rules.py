from datetime import date
from decimal import Decimal

import pytest

from haulbook.pay.rules import calculate_earnings, has_hours_variance, has_km_variance
from haulbook.pay.schemas import RateTerms
from haulbook.pay.work_days import split_total
from tests.builders.pay import build_rate


def price_day(seconds, actual_km, **terms):
    rate = RateTerms(**build_rate(**terms))
    return calculate_earnings(work_day_seconds=[seconds], actual_km=actual_km, rate=rate)


def test_half_a_cent_rounds_up():
    assert price_day(600, 0, hourly="30.03").amount == Decimal("5.01")


def test_day_is_rounded_once_and_not_part_by_part():
    assert price_day(3600, 1, hourly="30.004", perKm="0.504").amount == Decimal("30.51")


def test_parts_add_up_to_the_amount():
    earnings = price_day(33_333, 333, hourly="33.3333", perKm="0.3333")

    parts = earnings.ordinary_amount + earnings.overtime_amount + earnings.distance_amount
    assert parts == earnings.amount


def test_unknown_distance_does_not_matter_without_a_km_rate():
    assert price_day(3600, None, perKm=0).amount == 40


@pytest.mark.parametrize(("hours", "expected"), [(9.5, False), (9.51, True), (8.49, True)])
def test_hours_vary_beyond_half_an_hour(hours, expected):
    assert has_hours_variance(roster_hours=9, diary_hours=hours) is expected


@pytest.mark.parametrize(
    ("km", "expected"), [(220, False), (221, True), (179, True), (None, False)]
)
def test_distance_varies_beyond_ten_percent(km, expected):
    assert has_km_variance(planned_km=200, actual_km=km) is expected


def test_split_loses_no_kilometre():
    weights = {date(2026, 3, day): 1 for day in (2, 3, 4)}

    assert list(split_total(1000, weights).values()) == [333, 333, 334]
