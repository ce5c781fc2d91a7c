from sqlalchemy import delete, update

from haulbook.alerts.models import AlertKind, AlertSeverity, AlertSubjectType
from haulbook.alerts.service import AlertCondition, raise_alert
from haulbook.auth.service import cancel_password_reset, verify_current_password
from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.events.service import queue_change
from haulbook.mail.models import PendingMail
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.telematics.models import CameraEvent
from haulbook.tracking.models import PINGS, VehiclePosition
from haulbook.users.models import User
from haulbook.users.service import mark_user_deleted
from haulbook.vehicles.models import Vehicle

DRIVER_DELETED = AlertCondition("driver_deleted", AlertKind.SHIFT, AlertSubjectType.SHIFT)
# RFC 2606 reserves .invalid, so the address is unique and can receive no mail.
ERASED_EMAIL_DOMAIN = "erased.invalid"


def request_deletion(context: Context, password: str) -> None:
    verify_current_password(context, context.user, password)
    user = mark_user_deleted(context, context.user.id)
    _raise_reassignment_alert(context, user)


def erase_user(context: Context, user: User) -> None:
    """Erase all but the name, licence number and time zone, which the retained records need.

    The sign-ins grant nothing and stay until they expire, so that the user's other phones
    receive `account_deleted` and erase their own data.
    """
    user.email = f"{user.id}@{ERASED_EMAIL_DOMAIN}"
    user.phone = None
    user.password_hash = None
    user.one_time_password_expires_at = None
    user.licence_expiry = None
    user.last_synced_at = None
    user.erased_at = context.now
    cancel_password_reset(context, user)
    context.session.execute(delete(PendingMail).where(PendingMail.user_id == user.id))
    _delete_location_history(context, user)
    queue_change(context, "users", "drivers", "vehicles")


def _delete_location_history(context: Context, user: User) -> None:
    # Filtering by vehicle lets the primary key skip other operators' pings.
    vehicle_ids = select_operator_rows(context, Vehicle).with_only_columns(Vehicle.id)
    context.session.execute(
        delete(PINGS).where(PINGS.c.vehicle_id.in_(vehicle_ids), PINGS.c.driver_id == user.id)
    )
    context.session.execute(delete(VehiclePosition).where(VehiclePosition.driver_id == user.id))
    context.session.execute(
        update(CameraEvent).where(CameraEvent.driver_id == user.id).values(lat=None, lng=None)
    )


def _raise_reassignment_alert(context: Context, user: User) -> None:
    """Planned shifts stay on the roster, because cancelling them would drop their stops."""
    shifts = context.session.scalars(
        select_operator_rows(context, Shift)
        .where(
            Shift.driver_id == user.id,
            Shift.status == ShiftStatus.PLANNED,
            Shift.planned_end > context.now,
        )
        .order_by(Shift.planned_start)
    ).all()
    if not shifts:
        return
    summary = "1 planned shift needs" if len(shifts) == 1 else f"{len(shifts)} planned shifts need"
    raise_alert(
        context,
        DRIVER_DELETED,
        shifts[0].id,
        severity=AlertSeverity.WARN,
        title=f"{summary} another driver",
        message=f"{user.name} deleted their account. Reassign or cancel in Schedule.",
    )
