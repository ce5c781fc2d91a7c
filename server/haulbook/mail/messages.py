"""The wording of each kind of e-mail."""

from datetime import datetime
from zoneinfo import ZoneInfo

from haulbook.alerts.models import Alert
from haulbook.auth.codes import derive_one_time_password, derive_reset_code
from haulbook.core.context import Transaction
from haulbook.core.wording import format_date, format_time
from haulbook.mail.models import MailKind, PendingMail
from haulbook.mail.sender import Message
from haulbook.users.models import MANAGER_ROLES, User

INVITATION_BODY = """\
Hi {user.name},

{user.operator_name} has set you up on Haulbook. Open the app and sign in with:

E-mail: {user.email}
One-time password: {password}

You then choose your own password. This one works until {expiry}.
"""

PASSWORD_RESET_BODY = """\
Hi {user.name},

Enter this code in the Haulbook app to choose a new password:

Code: {code}

It works until {expiry}.
If you did not ask for it, ignore this e-mail. Your password has not changed.
"""

CRITICAL_ALERT_BODY = """\
{alert.title}
{alert.message}

Raised {raised_at}. Open Alerts in Haulbook to act on it.

You get critical alerts because you help manage the fleet of {user.operator_name}.
"""


def build_message(transaction: Transaction, mail: PendingMail) -> Message | None:
    """Return None when the recipient should no longer get `mail`."""
    user = mail.user
    if not user.active:
        return None
    secret_key = transaction.resources.settings.secret_key
    expiry = _format_instant(mail.expires_at, user)

    if mail.kind is MailKind.INVITATION and mail.code_seed:
        password = derive_one_time_password(mail.code_seed, secret_key)
        body = INVITATION_BODY.format(user=user, password=password, expiry=expiry)
        return Message(user.email, f"Your Haulbook login for {user.operator_name}", body)

    if mail.kind is MailKind.PASSWORD_RESET and mail.code_seed:
        code = derive_reset_code(mail.code_seed, secret_key)
        body = PASSWORD_RESET_BODY.format(user=user, code=code, expiry=expiry)
        return Message(user.email, "Your Haulbook password reset code", body)

    alert = transaction.session.get(Alert, mail.alert_id)
    if alert is None or user.role not in MANAGER_ROLES:
        return None
    raised_at = _format_instant(alert.raised_at, user)
    body = CRITICAL_ALERT_BODY.format(user=user, alert=alert, raised_at=raised_at)
    return Message(user.email, f"Critical: {alert.title}", body)


def _format_instant(instant: datetime, user: User) -> str:
    """Return the form "8 Mar 2027, 6:00 am AEDT"."""
    local = instant.astimezone(ZoneInfo(user.time_zone))
    return f"{format_date(local)}, {format_time(local)} {local:%Z}"
