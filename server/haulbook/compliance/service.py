from haulbook.core.context import Context
from haulbook.users.models import User


def refresh_licence_alert(context: Context, user: User) -> None:
    pass
