from datetime import date
from uuid import UUID

from haulbook.alerts.models import AlertKind, AlertSeverity, AlertSubjectType
from haulbook.alerts.service import AlertCondition, raise_alert
from haulbook.core.context import Context
from haulbook.core.wording import format_date
from haulbook.defects.models import Defect, DefectSeverity
from haulbook.users.models import Role

REPAIR_PROPOSED = AlertCondition("repair_proposed", AlertKind.DEFECT, AlertSubjectType.DEFECT)
DEFECT_OPEN = AlertCondition("defect_open", AlertKind.DEFECT, AlertSubjectType.DEFECT)


def raise_defect_alert(context: Context, defect: Defect, *, inspection_id: UUID | None) -> None:
    is_major = defect.severity is DefectSeverity.MAJOR
    rego = defect.vehicle.rego
    raise_alert(
        context,
        DEFECT_OPEN,
        defect.id,
        severity=AlertSeverity.CRITICAL if is_major else AlertSeverity.WARN,
        title=f"{rego} out of service" if is_major else f"{rego} has a minor defect",
        message=f"{defect.item_label}: {defect.note}",
        inspection_id=inspection_id,
        driver_id=context.user.id if context.role is Role.DRIVER else None,
    )


def raise_overdue_alert(context: Context, defect: Defect, *, due_on: date) -> None:
    raise_alert(
        context,
        DEFECT_OPEN,
        defect.id,
        severity=AlertSeverity.WARN,
        title=f"{defect.vehicle.rego} has an overdue repair",
        message=f"{defect.item_label} was deferred until {format_date(due_on)}: {defect.note}",
    )
