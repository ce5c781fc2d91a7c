from collections import Counter, defaultdict
from collections.abc import Callable
from typing import Any, cast, get_args

from sqlalchemy import ColumnElement, Subquery, func, select
from sqlalchemy.orm import Bundle

from haulbook.core.clock import get_local_date
from haulbook.core.context import Context
from haulbook.core.pagination import SortKey, fetch_page
from haulbook.fatigue.rules import RiskCategory
from haulbook.readiness import records, schemas
from haulbook.readiness.periods import DayRange, get_period, list_trend_periods

PeriodTotals = Counter[DayRange]


def get_readiness(context: Context) -> schemas.Readiness:
    periods = list_trend_periods(get_local_date(context.now, context.operator.timezone))
    days = DayRange(periods[0].from_day, periods[-1].to_day)

    signed_shifts, shifts = _count_met(context, records.select_shifts(context, days))
    on_time_services, services = _count_met(context, records.select_services(context, days))
    confirmed_days, diary_days = _count_met(context, records.select_diary_days(context, days))
    repair_rows = records.select_repairs(context, days)
    repair_minutes, repairs = _sum_by_period(
        context, repair_rows, func.sum(repair_rows.c.repair_minutes)
    )
    _, work_days = _sum_by_period(context, records.select_work_days(context, days), func.count())
    breaches = _count_breaches(context, days)

    record_counts = shifts + services + repairs + work_days
    first_period = next((period for period in periods if record_counts[period]), periods[-1])
    return schemas.Readiness(
        periods=[
            schemas.ReadinessPeriod(
                from_day=period.from_day,
                to_day=period.to_day,
                is_current=period == periods[-1],
                pre_trips=_build_kpi(signed_shifts[period], shifts[period]),
                repairs=_build_kpi(repair_minutes[period], repairs[period]),
                services=_build_kpi(on_time_services[period], services[period]),
                breaches=_build_kpi(breaches[period].total(), work_days[period]),
                diary_days=_build_kpi(confirmed_days[period], diary_days[period]),
                breach_counts=[
                    schemas.RiskCategoryCount(risk_category=category, count=count)
                    for category in (*get_args(RiskCategory), None)
                    if (count := breaches[period][category])
                ],
            )
            for period in periods[periods.index(first_period) :]
        ]
    )


def fetch_record_page(
    context: Context,
    select_records: Callable[[Context, DayRange], Subquery],
    query: schemas.KpiRecordQuery,
    *,
    sort_columns: tuple[str, ...],
) -> dict[str, Any]:
    """Return the fields of one page of a period's records, descending by `sort_columns`."""
    rows = select_records(context, get_period(query.period))
    items, next_cursor = fetch_page(
        context.session,
        select(Bundle[Any]("record", *rows.c)),
        query,
        sort_key=cast(SortKey, [rows.c[name] for name in sort_columns]),
        descending=True,
    )
    return {"items": items, "next_cursor": next_cursor}


def _build_kpi(numerator: int, denominator: int) -> schemas.Kpi:
    value = numerator / denominator if denominator else None
    return schemas.Kpi(numerator=numerator, denominator=denominator, value=value)


def _count_met(context: Context, rows: Subquery) -> tuple[PeriodTotals, PeriodTotals]:
    return _sum_by_period(context, rows, func.count().filter(~rows.c.is_missed))


def _sum_by_period(
    context: Context, rows: Subquery, aggregate: ColumnElement[int]
) -> tuple[PeriodTotals, PeriodTotals]:
    """Return each period's sum of `aggregate`, and its row count."""
    sums, row_counts = PeriodTotals(), PeriodTotals()
    statement = select(rows.c.day, aggregate, func.count()).group_by(rows.c.day)
    for day, day_sum, row_count in context.session.execute(statement):
        sums[get_period(day)] += day_sum
        row_counts[get_period(day)] += row_count
    return sums, row_counts


def _count_breaches(context: Context, days: DayRange) -> dict[DayRange, Counter[str | None]]:
    rows = records.select_breaches(context, days)
    counts: dict[DayRange, Counter[str | None]] = defaultdict(Counter)
    statement = select(rows.c.day, rows.c.risk_category, func.count()).group_by(*rows.c)
    for day, risk_category, count in context.session.execute(statement):
        counts[get_period(day)][risk_category] += count
    return counts
