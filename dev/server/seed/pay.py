"""Rates, and three past weeks of pay: two approved, and the last one under way."""

from datetime import date, timedelta
from decimal import Decimal

from dev.server.seed.demo import HISTORY_DAYS, TIME_ZONE, Demo
from haulbook.core.clock import get_day_start, get_local_date
from haulbook.core.context import Context, open_user_context
from haulbook.pay import schemas
from haulbook.pay.queries import get_payroll
from haulbook.pay.rates import add_rate
from haulbook.pay.service import approve_lines, build_period, flag_line

WEEK = timedelta(weeks=1)
OWN_HOURLY_BY_DRIVER = {"Wayne Fletcher": "44.50", "Harpreet Singh": "42.75"}
QUERIED_DRIVER_NAME = "Harpreet Singh"
LAST_WEEK_APPROVED_COUNT = 5


def seed_pay(demo: Demo) -> None:
    today = get_local_date(demo.now, TIME_ZONE)
    last_monday = today - timedelta(days=today.weekday()) - WEEK
    rates_added_at = demo.now - timedelta(days=HISTORY_DAYS + 3)
    with open_user_context(demo.resources, demo.admin_id, now=rates_added_at) as context:
        _add_rates(context, demo, rise_date=last_monday - WEEK)

    for monday in (last_monday - 2 * WEEK, last_monday - WEEK):
        approved_at = get_day_start(monday + WEEK, TIME_ZONE) + timedelta(hours=34)
        with open_user_context(demo.resources, demo.manager_id, now=approved_at) as context:
            period = build_period(monday, monday + timedelta(days=6))
            _approve_lines(context, period, get_payroll(context, period).lines)
    with open_user_context(demo.resources, demo.manager_id, now=demo.now) as context:
        _review_last_week(context, build_period(last_monday, last_monday + timedelta(days=6)))


def _add_rates(context: Context, demo: Demo, *, rise_date: date) -> None:
    rate = schemas.PayRateInput(
        effective_from=rise_date - 52 * WEEK,
        hourly=Decimal("38.50"),
        per_km=Decimal("0.12"),
        overtime_after_hours=Decimal(8),
        overtime_multiplier=Decimal("1.5"),
    )
    add_rate(context, rate)
    add_rate(context, rate.model_copy(update={"effective_from": rise_date, "hourly": Decimal(40)}))
    for driver in demo.drivers:
        if hourly := OWN_HOURLY_BY_DRIVER.get(driver.profile.name):
            changes = {"driver_id": driver.id, "hourly": Decimal(hourly)}
            add_rate(context, rate.model_copy(update=changes))


def _review_last_week(context: Context, period: schemas.PayPeriod) -> None:
    unflagged_lines = []
    for line in get_payroll(context, period).lines:
        if line.driver.name == QUERIED_DRIVER_NAME:
            note = "Says he waited at the port after signing off. Check before paying."
            flag = schemas.PayFlagCreate(**dict(period), driver_id=line.driver.id, note=note)
            flag_line(context, flag)
        elif line.status is schemas.PayStatus.DRAFT:
            unflagged_lines.append(line)
    _approve_lines(context, period, unflagged_lines[:LAST_WEEK_APPROVED_COUNT])


def _approve_lines(
    context: Context, period: schemas.PayPeriod, lines: list[schemas.PayLine]
) -> None:
    reviewed_lines = [
        schemas.ReviewedLine(driver_id=line.driver.id, fingerprint=line.fingerprint)
        for line in lines
        if not line.blockers
    ]
    approve_lines(context, schemas.PayApprovalCreate(**dict(period), lines=reviewed_lines))
