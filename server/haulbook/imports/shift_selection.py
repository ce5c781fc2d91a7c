"""Finds the shift that a stop's row names by its date and its truck or driver."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Date, cast, func

from haulbook.core.clock import get_day_end, get_day_start, get_local_date
from haulbook.core.context import Context
from haulbook.core.wording import format_date
from haulbook.imports.cells import normalize_name
from haulbook.imports.rows import Row
from haulbook.runsheets.models import SHIFT_START
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.queries import select_shifts
from haulbook.users.schemas import normalize_email
from haulbook.vehicles.schemas import normalize_rego


class ShiftIndex:
    """The shifts that start on the given days, by day and by each rego, name and e-mail."""

    def __init__(self, context: Context, days: Collection[date]) -> None:
        self._time_zone = context.operator.timezone
        self._by_rego: dict[tuple[date, str], list[Shift]] = defaultdict(list)
        self._by_driver: dict[tuple[date, str], list[Shift]] = defaultdict(list)
        self.shifts = _list_shifts(context, days) if days else []
        for shift in self.shifts:
            day = get_local_date(_get_start(shift), self._time_zone)
            for vehicle in shift.vehicles:
                self._by_rego[day, vehicle.rego].append(shift)
            for name in {_normalize_driver(shift.driver.name), shift.driver.email}:
                self._by_driver[day, name].append(shift)

    def select_shift(self, row: Row) -> Shift | None:
        """Return the row's shift, or add an error to the row."""
        shifts = self._list_named_shifts(row)
        if len(shifts) > 1 and (start_time := row.values.get("window_start")):
            shifts = [shift for shift in shifts if self._is_during(shift, start_time)] or shifts
        if len(shifts) > 1:
            row.reject(
                f"{len(shifts)} shifts match this row. "
                "Give both the rego and the driver, or a window that starts during one shift."
            )
        return shifts[0] if len(shifts) == 1 else None

    def resolve_time(self, shift: Shift, local_time: time | None) -> datetime | None:
        """On an overnight shift, use whichever of its two days puts the time nearer the shift."""
        if local_time is None:
            return None
        start, end = _get_start(shift), shift.planned_end or _get_start(shift)
        days = sorted({get_local_date(instant, self._time_zone) for instant in (start, end)})
        instants = [datetime.combine(day, local_time, ZoneInfo(self._time_zone)) for day in days]
        return min(instants, key=lambda instant: max(start - instant, instant - end, timedelta()))

    def _is_during(self, shift: Shift, local_time: time) -> bool:
        instant = self.resolve_time(shift, local_time)
        end = shift.planned_end
        return bool(instant and end and _get_start(shift) <= instant < end)

    def _list_named_shifts(self, row: Row) -> list[Shift]:
        day = row.values["date"]
        matches = {}
        if rego := row.values.get("rego"):
            matches["rego"] = self._by_rego[day, normalize_rego(rego)]
        if driver := row.values.get("driver"):
            matches["driver"] = self._by_driver[day, _normalize_driver(driver)]
        if not matches:
            row.reject("Give the truck’s rego or the driver, to say whose stop this is.")
            return []
        for name, shifts in matches.items():
            if not shifts:
                advice = "Check the spelling, or plan the shift first."
                row.reject_cell(name, f"has no shift on {format_date(day)}. {advice}")
                return []
        shifts = list(set.intersection(*map(set, matches.values())))
        if not shifts:
            row.reject_cell("driver", f"is not on a shift with {rego} on {format_date(day)}.")
        return shifts


def _list_shifts(context: Context, days: Collection[date]) -> Sequence[Shift]:
    time_zone = context.operator.timezone
    statement = select_shifts(context).where(
        Shift.status != ShiftStatus.CANCELLED,
        # The range lets PostgreSQL use ix_shifts_start.
        get_day_start(min(days), time_zone) <= SHIFT_START,
        get_day_end(max(days), time_zone) > SHIFT_START,
        cast(func.timezone(time_zone, SHIFT_START), Date).in_(days),
    )
    return context.session.scalars(statement).all()


def _normalize_driver(name_or_email: str) -> str:
    return normalize_email(name_or_email) if "@" in name_or_email else normalize_name(name_or_email)


def _get_start(shift: Shift) -> datetime:
    start = shift.planned_start or shift.started_at
    if start is None:
        raise ValueError(f"Shift {shift.id} has neither planned_start nor started_at")
    return start
