import json
from datetime import date
from enum import StrEnum
from importlib.resources import files

# `npm run generate:api` copies this file to the app.
THRESHOLDS: dict[str, int] = json.loads(
    files("haulbook.compliance").joinpath("thresholds.json").read_bytes()
)
FIRST_EXPIRY_NOTICE_DAYS = THRESHOLDS["firstExpiryNoticeDays"]
FINAL_EXPIRY_NOTICE_DAYS = THRESHOLDS["finalExpiryNoticeDays"]
SERVICE_DUE_DISTANCE_KM = THRESHOLDS["serviceDueDistanceKm"]
SERVICE_DUE_DAYS = THRESHOLDS["serviceDueDays"]


class ExpiryStage(StrEnum):
    FIRST_NOTICE = "first_notice"
    FINAL_NOTICE = "final_notice"
    EXPIRY = "expiry"


class ServiceStage(StrEnum):
    DUE = "due"
    OVERDUE = "overdue"


def get_expiry_stage(expiry: date, *, today: date) -> ExpiryStage | None:
    days_left = (expiry - today).days
    if days_left <= 0:
        return ExpiryStage.EXPIRY
    if days_left <= FINAL_EXPIRY_NOTICE_DAYS:
        return ExpiryStage.FINAL_NOTICE
    return ExpiryStage.FIRST_NOTICE if days_left <= FIRST_EXPIRY_NOTICE_DAYS else None


def get_service_stage(remaining: int, *, due_within: int) -> ServiceStage | None:
    """Grade the kilometres or days `remaining` until a service."""
    if remaining < 0:
        return ServiceStage.OVERDUE
    return ServiceStage.DUE if remaining <= due_within else None
