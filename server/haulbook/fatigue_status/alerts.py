"""Fatigue alerts for managers. The driver's phone raises its own, so none notifies the driver."""

from datetime import datetime
from zoneinfo import ZoneInfo

from haulbook.alerts.models import Alert, AlertKind, AlertSeverity, AlertSubjectType
from haulbook.alerts.service import AlertCondition, raise_alert, resolve_alert
from haulbook.core.context import Context
from haulbook.core.durations import format_minutes
from haulbook.core.scoping import select_operator_rows
from haulbook.core.wording import format_time
from haulbook.fatigue.rules import RULES_BY_ID, UNCHANGED_DIARY_MINUTES
from haulbook.fatigue_status.breaches import BreachChanges
from haulbook.fatigue_status.models import FatigueBreach
from haulbook.fatigue_status.schemas import FatigueState
from haulbook.users.models import User

# These resolve themselves.
REST_DUE = AlertCondition("rest_due", AlertKind.FATIGUE, AlertSubjectType.DRIVER)
DIARY_UNCHANGED = AlertCondition("diary_unchanged", AlertKind.FATIGUE, AlertSubjectType.DRIVER)
# These record something that happened, so only a manager resolves them.
EXCESS_WORK = AlertCondition("excess_work", AlertKind.FATIGUE, AlertSubjectType.DRIVER)
REST_SHORTFALL = AlertCondition("rest_shortfall", AlertKind.FATIGUE, AlertSubjectType.DRIVER)

PERIOD_NAMES = {
    "5.5h": "5½ hours",
    "8h": "8 hours",
    "11h": "11 hours",
    "24h": "24 hours",
    "7d": "7 days",
    "14d": "14 days",
    "rolling24h": "any 24 hours",
}


def refresh_state_alerts(context: Context, driver: User, state: FatigueState | None) -> None:
    if state and state.alert_severity and state.rest_due_at:
        is_critical = state.alert_severity == "critical"
        due_time = _format_instant(state.rest_due_at, driver)
        raise_alert(
            context,
            REST_DUE,
            driver.id,
            severity=AlertSeverity(state.alert_severity),
            title=f"{driver.name} must rest {'now' if is_critical else 'soon'}",
            message=f"Work limit for {PERIOD_NAMES[state.rule]}: rest due at {due_time}.",
            fingerprint=str(int(state.rest_due_at.timestamp())),
            due_at=state.rest_due_at,
            driver_id=driver.id,
        )
    else:
        resolve_alert(context, REST_DUE, driver.id)

    if state and state.is_diary_unchanged:
        duration = format_minutes(UNCHANGED_DIARY_MINUTES)
        since_time = _format_instant(state.activity_since, driver)
        raise_alert(
            context,
            DIARY_UNCHANGED,
            driver.id,
            severity=AlertSeverity.WARN,
            title=f"{driver.name}’s diary has not changed for {duration}",
            message=f"It has shown {state.activity.capitalize()} since {since_time}.",
            driver_id=driver.id,
        )
    else:
        resolve_alert(context, DIARY_UNCHANGED, driver.id)


def refresh_breach_alerts(context: Context, driver: User, changes: BreachChanges) -> None:
    """Each condition's alert describes the breach that it was last raised for."""
    for condition in (EXCESS_WORK, REST_SHORTFALL):
        raised = [breach for breach in changes.raised if _get_condition(breach) == condition]
        if raised:
            latest = max(raised, key=lambda breach: breach.occurred_at)
            _raise_breach_alert(context, driver, latest, other_count=len(raised) - 1)

    if not changes.removed:
        return
    alerted_fingerprints = context.session.scalars(
        select_operator_rows(context, Alert)
        .where(Alert.subject_id == driver.id, Alert.condition_ended_at.is_(None))
        .with_only_columns(Alert.fingerprint)
    ).all()
    for breach in changes.removed:
        if _get_fingerprint(breach) in alerted_fingerprints:
            _raise_breach_alert(context, driver, breach, other_count=0)


def _get_condition(breach: FatigueBreach) -> AlertCondition:
    return EXCESS_WORK if breach.kind == "max_work" else REST_SHORTFALL


def _get_fingerprint(breach: FatigueBreach) -> str:
    return f"{breach.id} {breach.risk_category}"


def _raise_breach_alert(
    context: Context, driver: User, breach: FatigueBreach, *, other_count: int
) -> None:
    condition = _get_condition(breach)
    problem = "too much work" if condition == EXCESS_WORK else "not enough rest"
    sentences = [
        f"{_describe_breach(breach)} in {PERIOD_NAMES[breach.rule]}, "
        f"at {_format_instant(breach.occurred_at, driver)}."
    ]
    if breach.risk_category:
        sentences.append(f"{breach.risk_category.capitalize()} risk.")
    if other_count:
        sentences.append(f"The diary shows {other_count} more.")
    if breach.removed_at:
        sentences.append("The diary has since changed and no longer shows this one.")
    raise_alert(
        context,
        condition,
        driver.id,
        severity=AlertSeverity.CRITICAL,
        title=f"Possible breach by {driver.name}: {problem}",
        message=" ".join(sentences),
        fingerprint=_get_fingerprint(breach),
        due_at=breach.occurred_at,
        driver_id=driver.id,
    )


def _describe_breach(breach: FatigueBreach) -> str:
    rule = RULES_BY_ID[breach.rule]
    if breach.kind == "max_work":
        return f"Over {format_minutes(rule.max_work_minutes)} of work"
    if breach.kind == "night_rest":
        return f"Fewer than {rule.min_night_rest_count} night rests, or none on consecutive days,"
    return f"Under {format_minutes(rule.min_rest_minutes)} of qualifying rest"


def _format_instant(instant: datetime, driver: User) -> str:
    """Return, for example, "1:55 pm on 11 Jan" in the driver's base time zone."""
    local = instant.astimezone(ZoneInfo(driver.time_zone))
    return f"{format_time(local)} on {local.day} {local:%b}"
