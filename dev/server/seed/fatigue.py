"""Evaluates the demo diaries, which gives each driver a status and a few possible breaches."""

from datetime import timedelta

from dev.server.seed.demo import HISTORY_DAYS, Demo
from haulbook.alerts.models import Alert, AlertKind, AlertStatus
from haulbook.alerts.service import set_alert_status
from haulbook.core.context import open_user_context
from haulbook.core.scoping import select_operator_rows
from haulbook.fatigue_status.models import FatigueStatus
from haulbook.fatigue_status.service import evaluate_status, refresh_driver_fatigue
from haulbook.users.models import User

REVIEWED_BREACH_AGE = timedelta(days=5)


def seed_fatigue(demo: Demo) -> None:
    with open_user_context(demo.resources, demo.manager_id, now=demo.now) as context:
        history_start = demo.now - timedelta(days=HISTORY_DAYS)
        for demo_driver in demo.drivers:
            driver = context.session.get_one(User, demo_driver.id)
            refresh_driver_fatigue(context, driver, changed_from=history_start)
        for status in context.session.scalars(select_operator_rows(context, FatigueStatus)).all():
            evaluate_status(context, status)

        reviewed_alerts = select_operator_rows(context, Alert).where(
            Alert.kind == AlertKind.FATIGUE, Alert.due_at < demo.now - REVIEWED_BREACH_AGE
        )
        for alert in context.session.scalars(reviewed_alerts).all():
            set_alert_status(context, alert.id, AlertStatus.RESOLVED)
