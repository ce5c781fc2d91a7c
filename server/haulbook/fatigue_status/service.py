from datetime import datetime

from haulbook.core.context import Context
from haulbook.users.models import User


def refresh_driver_fatigue(context: Context, driver: User, *, changed_from: datetime) -> None:
    pass
