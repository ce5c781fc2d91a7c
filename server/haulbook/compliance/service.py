"""Licence, rego and service alerts. Each function raises, escalates or resolves one alert."""

from datetime import date

from haulbook.alerts.models import AlertKind, AlertSeverity, AlertSubjectType
from haulbook.alerts.service import AlertCondition, raise_alert, resolve_alert
from haulbook.compliance.rules import (
    SERVICE_DUE_DAYS,
    SERVICE_DUE_DISTANCE_KM,
    ExpiryStage,
    ServiceStage,
    get_expiry_stage,
    get_service_stage,
)
from haulbook.core.clock import get_day_end, get_local_date
from haulbook.core.context import Context
from haulbook.core.wording import format_date
from haulbook.users.models import Role, User
from haulbook.vehicles.models import Vehicle

LICENCE_EXPIRY = AlertCondition("licence_expiry", AlertKind.LICENCE, AlertSubjectType.DRIVER)
REGO_EXPIRY = AlertCondition("rego_expiry", AlertKind.REGO, AlertSubjectType.VEHICLE)
SERVICE_DUE = AlertCondition("service_due", AlertKind.SERVICE, AlertSubjectType.VEHICLE)

EXPIRY_SEVERITIES = {
    ExpiryStage.FIRST_NOTICE: AlertSeverity.INFO,
    ExpiryStage.FINAL_NOTICE: AlertSeverity.WARN,
    ExpiryStage.EXPIRY: AlertSeverity.CRITICAL,
}


def refresh_licence_alert(context: Context, user: User) -> None:
    expiry = user.licence_expiry if user.active and user.role is Role.DRIVER else None
    today = get_local_date(context.now, user.time_zone)
    if expiry is None or (stage := get_expiry_stage(expiry, today=today)) is None:
        resolve_alert(context, LICENCE_EXPIRY, user.id)
        return
    raise_alert(
        context,
        LICENCE_EXPIRY,
        user.id,
        severity=EXPIRY_SEVERITIES[stage],
        title=f"Licence {_describe_expiry(expiry, today)}",
        message=f"{user.name}, expiry {format_date(expiry)}. "
        "Once it is renewed, the office needs the new date.",
        fingerprint=f"{stage}:{expiry}",
        due_at=get_day_end(expiry, user.time_zone),
        driver_id=user.id,
        notify_driver=True,
    )


def refresh_vehicle_alerts(context: Context, vehicle: Vehicle) -> None:
    refresh_rego_alert(context, vehicle)
    refresh_service_alert(context, vehicle)


def refresh_rego_alert(context: Context, vehicle: Vehicle) -> None:
    expiry = None if vehicle.archived_at else vehicle.rego_expiry
    time_zone = context.operator.timezone
    today = get_local_date(context.now, time_zone)
    if expiry is None or (stage := get_expiry_stage(expiry, today=today)) is None:
        resolve_alert(context, REGO_EXPIRY, vehicle.id)
        return
    raise_alert(
        context,
        REGO_EXPIRY,
        vehicle.id,
        severity=EXPIRY_SEVERITIES[stage],
        title=f"{vehicle.rego} rego {_describe_expiry(expiry, today)}",
        message=f"Expiry {format_date(expiry)}. Renew it, then enter the new date.",
        fingerprint=f"{stage}:{expiry}",
        due_at=get_day_end(expiry, time_zone),
    )


def refresh_service_alert(context: Context, vehicle: Vehicle) -> None:
    time_zone = context.operator.timezone
    due_date = vehicle.next_service_date
    reasons = _list_service_reasons(vehicle, today=get_local_date(context.now, time_zone))
    if vehicle.archived_at or not reasons:
        resolve_alert(context, SERVICE_DUE, vehicle.id)
        return
    is_overdue = any(stage is ServiceStage.OVERDUE for stage, _ in reasons)
    raise_alert(
        context,
        SERVICE_DUE,
        vehicle.id,
        severity=AlertSeverity.CRITICAL if is_overdue else AlertSeverity.WARN,
        title=f"{vehicle.rego} service {'overdue' if is_overdue else 'due'}",
        message=" ".join(sentence for _, sentence in reasons),
        fingerprint=f"{vehicle.next_service_km}:{due_date}",
        due_at=get_day_end(due_date, time_zone) if due_date else None,
    )


def _list_service_reasons(vehicle: Vehicle, *, today: date) -> list[tuple[ServiceStage, str]]:
    """Return the stage and a sentence for each of distance and date that makes a service due."""
    reasons = []
    if (due_km := vehicle.next_service_km) is not None:
        km_left = due_km - vehicle.odometer_km
        if stage := get_service_stage(km_left, due_within=SERVICE_DUE_DISTANCE_KM):
            direction = "over" if stage is ServiceStage.OVERDUE else "to go"
            reasons.append((stage, f"Due at {due_km:,} km, {abs(km_left):,} km {direction}."))
    if (due_date := vehicle.next_service_date) is not None:
        days_left = (due_date - today).days
        if stage := get_service_stage(days_left, due_within=SERVICE_DUE_DAYS):
            reasons.append((stage, f"Due by {format_date(due_date)}."))
    return reasons


def _describe_expiry(expiry: date, today: date) -> str:
    days_left = (expiry - today).days
    if days_left < 0:
        return "has expired"
    return {0: "expires today", 1: "expires tomorrow"}.get(
        days_left, f"expires in {days_left} days"
    )
