"""Breaches by the law's counting, and their risk categories."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from haulbook.fatigue.intervals import to_datetime
from haulbook.fatigue.periods import get_periods
from haulbook.fatigue.rest_requirements import Period
from haulbook.fatigue.rules import RULES, RiskCategory
from haulbook.fatigue.timeline import Timeline

BreachKind = Literal["max_work", "min_rest", "night_rest"]


@dataclass(frozen=True)
class Breach:
    """A night_rest breach has night_rest_count; the other kinds have actual_minutes."""

    rule: str
    kind: BreachKind
    period_start: datetime
    actual_minutes: int | None = None
    night_rest_count: int | None = None
    risk_category: RiskCategory | None = None


def _get_risk_category(risk_from: dict[RiskCategory, int], minutes: int) -> RiskCategory | None:
    """risk_from maps each category, in ascending order, to the minutes at which it begins."""
    reached = [category for category in risk_from if minutes >= risk_from[category]]
    return reached[-1] if reached else None


def _create_work_breach(period: Period) -> Breach:
    rule = period.rule
    excess_minutes = period.work_minutes - rule.max_work_minutes
    return Breach(
        rule=rule.id,
        kind="max_work",
        period_start=to_datetime(period.start),
        actual_minutes=period.work_minutes,
        risk_category=_get_risk_category(rule.excess_work_risk_from, excess_minutes),
    )


def _create_rest_breach(period: Period) -> Breach:
    rule = period.rule
    if rule.rest_kind == "nights":
        return Breach(
            rule=rule.id,
            kind="night_rest",
            period_start=to_datetime(period.start),
            night_rest_count=len(period.rest_taken.night_indexes),
        )
    shortfall_minutes = rule.min_rest_minutes - period.rest_taken.minutes
    return Breach(
        rule=rule.id,
        kind="min_rest",
        period_start=to_datetime(period.start),
        actual_minutes=period.rest_taken.minutes,
        risk_category=_get_risk_category(rule.rest_shortfall_risk_from, shortfall_minutes),
    )


def has_work_breach(period: Period) -> bool:
    return period.work_minutes > period.rule.max_work_minutes


def has_rest_breach(period: Period) -> bool:
    # In the short periods maximum work plus minimum rest is the whole period: one offence, not two.
    is_suppressed = period.rule.rest_kind == "blocks" and has_work_breach(period)
    return period.has_ended and not period.rest_taken.is_met and not is_suppressed


def find_breaches(timeline: Timeline) -> list[Breach]:
    periods = [period for rule in RULES for period in get_periods(rule, timeline)]
    return [
        *(_create_work_breach(period) for period in periods if has_work_breach(period)),
        *(_create_rest_breach(period) for period in periods if has_rest_breach(period)),
    ]
