"""Fatigue rules as pure functions. src/domain/fatigue holds the app's twin of each module."""

from haulbook.fatigue.breaches import Breach
from haulbook.fatigue.evaluation import FatigueResult, evaluate_fatigue
from haulbook.fatigue.timeline import FatigueEntry

__all__ = ["Breach", "FatigueEntry", "FatigueResult", "evaluate_fatigue"]
