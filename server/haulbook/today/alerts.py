from sqlalchemy import Select, func
from sqlalchemy.orm import joinedload

from haulbook.alerts.models import Alert, AlertKind, AlertSeverity, AlertStatus
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.defects.alerts import DEFECT_OPEN
from haulbook.today.schemas import UrgentAlert

MAX_URGENT_ALERTS = 5

IS_URGENT = Alert.is_critical | (
    (Alert.kind == AlertKind.FATIGUE) & (Alert.severity == AlertSeverity.WARN)
)


def list_urgent_alerts(context: Context) -> list[UrgentAlert]:
    alerts = context.session.scalars(
        _select_unlisted_alerts(context)
        .options(joinedload(Alert.driver))
        .where(IS_URGENT)
        .order_by(Alert.is_critical.desc(), Alert.raised_at.desc(), Alert.id)
        .limit(MAX_URGENT_ALERTS)
    )
    return [UrgentAlert.model_validate(alert) for alert in alerts]


def count_unlisted_alerts(context: Context) -> int:
    statement = _select_unlisted_alerts(context).with_only_columns(func.count())
    return context.session.execute(statement).scalar_one()


def _select_unlisted_alerts(context: Context) -> Select[Alert]:
    """Select open alerts, except major defects, which are listed as out-of-service vehicles."""
    is_major_defect = (Alert.condition == DEFECT_OPEN.code) & Alert.is_critical
    return select_visible(context, Alert).where(Alert.status == AlertStatus.OPEN, ~is_major_defect)
