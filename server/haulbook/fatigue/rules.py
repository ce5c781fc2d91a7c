"""The rule table. The app reads a copy of the same rules.json."""

import json
from dataclasses import dataclass
from datetime import time
from importlib.resources import files
from typing import Any, Literal

RiskCategory = Literal["minor", "substantial", "severe", "critical"]
RestKind = Literal["blocks", "stationary", "nights"]


@dataclass(frozen=True)
class WorkLimit:
    id: str
    period_minutes: int
    max_work_minutes: int


@dataclass(frozen=True)
class Rule(WorkLimit):
    rest_kind: RestKind
    min_rest_minutes: int
    min_night_rest_count: int
    excess_work_risk_from: dict[RiskCategory, int]
    rest_shortfall_risk_from: dict[RiskCategory, int]


@dataclass(frozen=True)
class NightRest:
    window_start: time
    window_end: time
    minutes: int
    substitute_minutes: int


def _parse_rule(row: dict[str, Any]) -> Rule:
    return Rule(
        id=row["id"],
        period_minutes=row["periodMinutes"],
        max_work_minutes=row["maxWorkMinutes"],
        rest_kind=row["restKind"],
        min_rest_minutes=row["minRestMinutes"],
        min_night_rest_count=row.get("minNightRestCount", 0),
        excess_work_risk_from=row["excessWorkRiskFrom"],
        rest_shortfall_risk_from=row["restShortfallRiskFrom"],
    )


_TABLE = json.loads(files("haulbook.fatigue").joinpath("rules.json").read_text(encoding="utf-8"))

# The law's rules, shortest period first.
RULES = [_parse_rule(row) for row in _TABLE["rules"]]
RULES_BY_ID = {rule.id: rule for rule in RULES}
ROLLING_LIMIT = WorkLimit(
    id=_TABLE["rollingLimit"]["id"],
    period_minutes=_TABLE["rollingLimit"]["periodMinutes"],
    max_work_minutes=_TABLE["rollingLimit"]["maxWorkMinutes"],
)
NIGHT_REST = NightRest(
    window_start=time.fromisoformat(_TABLE["nightRest"]["windowStart"]),
    window_end=time.fromisoformat(_TABLE["nightRest"]["windowEnd"]),
    minutes=_TABLE["nightRest"]["minutes"],
    substitute_minutes=_TABLE["nightRest"]["substituteMinutes"],
)
MIN_REST_BLOCK_MINUTES: int = _TABLE["minRestBlockMinutes"]
WARNING_MINUTES: int = _TABLE["warningMinutes"]
UNCHANGED_DIARY_MINUTES: int = _TABLE["unchangedDiaryMinutes"]
