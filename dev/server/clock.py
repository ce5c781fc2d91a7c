from datetime import datetime, timedelta

from haulbook.core.clock import get_system_time


class AdjustableClock:
    """The system clock plus an offset, so that it keeps running after it is set."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def __call__(self) -> datetime:
        return get_system_time() + self._offset

    def set_time(self, now: datetime | None) -> None:
        self._offset = now - get_system_time() if now else timedelta()
