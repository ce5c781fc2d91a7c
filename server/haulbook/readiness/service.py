from collections.abc import Callable, Mapping, Sequence
from itertools import dropwhile
from typing import Any, cast, get_args

from sqlalchemy import Subquery, func, select
from sqlalchemy.orm import Bundle

from haulbook.core.clock import get_local_date
from haulbook.core.context import Context
from haulbook.core.pagination import SortKey, fetch_page
from haulbook.fatigue.rules import RiskCategory
from haulbook.readiness import records, schemas
from haulbook.readiness.counts import aggregate_by_period, get_period_counts
from haulbook.readiness.periods import DayRange, get_period, join_periods, list_trend_periods

RISK_CATEGORIES = (*get_args(RiskCategory), None)


def get_readiness(context: Context) -> schemas.Readiness:
    periods = list_trend_periods(get_local_date(context.now, context.operator.timezone))
    days = join_periods(periods)
    counts = get_period_counts(context, periods)
    service_rows = records.select_services(context, days)
    services = aggregate_by_period(
        context, service_rows, days, func.count().filter(~service_rows.c.is_missed), func.count()
    )
    repair_rows = records.select_repairs(context, days)
    repairs = aggregate_by_period(
        context, repair_rows, days, func.sum(repair_rows.c.repair_minutes), func.count()
    )
    breaches = _count_breaches(context, days)

    results = [
        schemas.ReadinessPeriod(
            from_day=period.from_day,
            to_day=period.to_day,
            is_current=period == periods[-1],
            pre_trips=_build_kpi(counts[period].signed_shift_count, counts[period].shift_count),
            repairs=_build_kpi(*repairs[period]),
            services=_build_kpi(*services[period]),
            breaches=_build_kpi(sum(breaches[period]), counts[period].work_day_count),
            diary_days=_build_kpi(
                counts[period].confirmed_day_count, counts[period].diary_day_count
            ),
            breach_counts=[
                schemas.RiskCategoryCount(risk_category=category, count=count)
                for category, count in zip(RISK_CATEGORIES, breaches[period], strict=True)
                if count
            ],
        )
        for period in periods
    ]
    return schemas.Readiness(periods=list(dropwhile(_is_empty_past_period, results)))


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


def _is_empty_past_period(period: schemas.ReadinessPeriod) -> bool:
    kpis = (period.pre_trips, period.repairs, period.services, period.breaches)
    return not period.is_current and not any(kpi.denominator for kpi in kpis)


def _count_breaches(context: Context, days: DayRange) -> Mapping[DayRange, Sequence[int]]:
    """Return each period's counts in the order of RISK_CATEGORIES."""
    rows = records.select_breaches(context, days)
    counts = (func.count().filter(rows.c.risk_category == each) for each in RISK_CATEGORIES)
    return aggregate_by_period(context, rows, days, *counts)
