"""Finds the drivers and vehicles whose alerts may have changed, and refreshes only those."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement

from haulbook.alerts.models import Alert
from haulbook.alerts.service import AlertCondition
from haulbook.compliance import rules, service
from haulbook.core.clock import get_local_date
from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle

SubjectT = TypeVar("SubjectT", User, Vehicle)

FIRST_EXPIRY_NOTICE = timedelta(days=rules.FIRST_EXPIRY_NOTICE_DAYS)
# A driver's calendar day can be ahead of the operator's.
TIME_ZONE_MARGIN = timedelta(days=2)


def refresh_due_licence_alerts(context: Context) -> None:
    expiry_horizon = _get_today(context) + FIRST_EXPIRY_NOTICE + TIME_ZONE_MARGIN
    is_due = User.active & (User.licence_expiry <= expiry_horizon)
    for user in _lock_subjects(context, User, service.LICENCE_EXPIRY, is_due):
        service.refresh_licence_alert(context, user)


def refresh_due_vehicle_alerts(context: Context, *criteria: ColumnElement[bool]) -> None:
    """Cover the vehicles that match `criteria`, or all of them."""
    today = _get_today(context)
    is_current = Vehicle.archived_at.is_(None)

    is_rego_due = is_current & (Vehicle.rego_expiry <= today + FIRST_EXPIRY_NOTICE)
    for vehicle in _lock_subjects(context, Vehicle, service.REGO_EXPIRY, is_rego_due, *criteria):
        service.refresh_rego_alert(context, vehicle)

    is_service_due = is_current & (
        (Vehicle.next_service_km - Vehicle.odometer_km <= rules.SERVICE_DUE_DISTANCE_KM)
        | (Vehicle.next_service_date <= today + timedelta(days=rules.SERVICE_DUE_DAYS))
    )
    for vehicle in _lock_subjects(context, Vehicle, service.SERVICE_DUE, is_service_due, *criteria):
        service.refresh_service_alert(context, vehicle)


def _get_today(context: Context) -> date:
    return get_local_date(context.now, context.operator.timezone)


def _lock_subjects(
    context: Context,
    model: type[SubjectT],
    condition: AlertCondition,
    is_due: ColumnElement[bool],
    *criteria: ColumnElement[bool],
) -> Sequence[SubjectT]:
    """Lock the rows that match `is_due` or have an alert for `condition` that may have ended.

    A row that a request holds is left to the next scan, so that the scan cannot deadlock.
    """
    alerted_ids = (
        select_operator_rows(context, Alert)
        .where(Alert.condition == condition.code, Alert.condition_ended_at.is_(None))
        .with_only_columns(Alert.subject_id)
    )
    return context.session.scalars(
        select_operator_rows(context, model)
        .where(is_due | model.id.in_(alerted_ids), *criteria)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
